import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import { BlockingMessage } from '../components/BlockingMessage';

export function UpdateRequiredScreen(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <Screen scroll background="surface" gutter="form">
      <BlockingMessage
        icon={Download}
        title={t('update.title')}
        message={t('update.message')}
      />
    </Screen>
  );
}
