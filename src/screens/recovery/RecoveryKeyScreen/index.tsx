import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import {
  useConfirmExport,
  useRevealKey,
} from '../../../modules/recovery/hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { showToast } from '../../../services/toast';
import { KeyExportFlow } from '../components/KeyExportFlow';
import { KeyIntroduction } from '../components/KeyIntroduction';

export function RecoveryKeyScreen({
  navigation,
}: RootScreenProps<'RecoveryKey'>): ReactElement {
  const { t } = useTranslation('recovery');
  const revealKey = useRevealKey();
  const confirmExport = useConfirmExport();

  function closeScreen(): void {
    showToast(t('key.confirmed'));
    navigation.goBack();
  }

  return revealKey.data ? (
    <KeyExportFlow
      title={t('key.title')}
      writtenKey={revealKey.data}
      confirmLabel={t('key.confirm')}
      isConfirming={confirmExport.isPending}
      onConfirm={() =>
        confirmExport.mutate(undefined, { onSuccess: closeScreen })
      }
    />
  ) : (
    <KeyIntroduction
      title={t('key.title')}
      icon={KeyRound}
      headline={t('key.headline')}
      facts={[
        { icon: Smartphone, text: t('key.purpose') },
        { icon: CloudUpload, text: t('key.backup') },
        { icon: ShieldAlert, text: t('key.secrecy'), tone: 'warning' },
      ]}
      footer={
        <Button
          label={t('key.show')}
          loading={revealKey.isPending}
          onPress={() => revealKey.mutate(t('unlock.export'))}
        />
      }
    />
  );
}
