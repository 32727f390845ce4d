import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  Notice,
  Text,
  useDeferredAction,
} from '../../../../components';
import { useCopyText } from '../../../../hooks';
import { useOpenUrl } from '../../../../modules/mail/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { parseLink } from '../parseLink';

interface LinkSheetProps {
  url: string;
  visible: boolean;
  onClose(): void;
}

const ACTION_LABELS = {
  mail: 'link.write',
  phone: 'link.dial',
  web: 'link.open',
} as const;

/** mailto and tel links stay in the app, because the phone's own apps would use the owner's real address or number. */
export function LinkSheet({
  url,
  visible,
  onClose,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation('mail');
  const navigation = useNavigation<PersonaNavigation>();
  const copyText = useCopyText();
  const openUrl = useOpenUrl();
  const { closeWithAction, runPendingAction } = useDeferredAction(onClose);
  const { kind, target } = parseLink(url);

  function followLink(): void {
    if (kind === 'mail') {
      navigation.navigate('MailComposer', {
        source: { kind: 'new', to: target },
      });
    } else if (kind === 'phone') {
      navigation.navigate('Dialpad', { input: target });
    } else {
      openUrl.mutate(url);
    }
  }

  return (
    <BottomSheet
      title={t('link.title')}
      visible={visible}
      onClose={onClose}
      onClosed={runPendingAction}
    >
      <View>
        <Text variant="subhead" tone="accent">
          {target}
        </Text>
        <Text variant="label" tone="muted" numberOfLines={4}>
          {url}
        </Text>
      </View>
      {kind === 'web' && <Notice message={t('link.warning')} />}
      <Button
        label={t(ACTION_LABELS[kind])}
        onPress={() => closeWithAction(followLink)}
      />
      <Button
        variant="secondary"
        label={t('link.copy')}
        onPress={() => closeWithAction(() => copyText(url))}
      />
    </BottomSheet>
  );
}
