import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { FactList } from './FactList';

export function RestoredItems(): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <>
      <Text variant="row" role="heading">
        {t('restoredItems.title')}
      </Text>
      <FactList
        facts={[
          { icon: Check, text: t('restoredItems.always') },
          { icon: MessageCircle, text: t('restoredItems.history') },
          { icon: ImageIcon, text: t('restoredItems.media') },
          { icon: X, text: t('restoredItems.never'), tone: 'warning' },
        ]}
      />
    </>
  );
}
