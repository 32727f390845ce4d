import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet } from '../../../components';
import {
  useGenerateReplacementKey,
  useReplaceKey,
} from '../../../modules/recovery/hooks';
import type { RootScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { showToast } from '../../../services/toast';
import { KeyExportFlow } from '../components/KeyExportFlow';
import { KeyIntroduction } from '../components/KeyIntroduction';
import { PendingReplacementNotice } from '../components/PendingReplacementNotice';

export function ReplaceRecoveryKeyScreen({
  navigation,
}: RootScreenProps<'ReplaceRecoveryKey'>): ReactElement {
  const { t } = useTranslation('recovery');
  const generateKey = useGenerateReplacementKey();
  const replaceKey = useReplaceKey();
  const newKey = generateKey.data;
  const discardGuard = useDiscardGuard(newKey !== undefined);

  function closeScreen(): void {
    showToast(t('replace.confirmed'));
    discardGuard.allowRemoval();
    navigation.goBack();
  }

  return newKey ? (
    <>
      {' '}
      <KeyExportFlow
        title={t('replace.newKeyTitle')}
        writtenKey={newKey}
        confirmLabel={t('replace.title')}
        isConfirming={replaceKey.isPending}
        onConfirm={() => replaceKey.mutate(newKey, { onSuccess: closeScreen })}
      >
        {replaceKey.isError && <PendingReplacementNotice />}
      </KeyExportFlow>
      <ConfirmationSheet
        visible={discardGuard.isConfirming}
        icon={KeyRound}
        title={t('replace.leaveTitle')}
        message={t('replace.leaveMessage')}
        confirmLabel={t('replace.leave')}
        onConfirm={discardGuard.discardInput}
        onClose={discardGuard.closeConfirmation}
      />
    </>
  ) : (
    <KeyIntroduction
      title={t('replace.title')}
      icon={RefreshCw}
      headline={t('replace.headline')}
      facts={[
        { icon: Smartphone, text: t('replace.reason'), tone: 'warning' },
        { icon: KeyRound, text: t('replace.oldKey') },
        { icon: Check, text: t('replace.unchanged') },
      ]}
      footer={
        <Button
          label={t('replace.create')}
          loading={generateKey.isPending}
          onPress={() => generateKey.mutate(t('unlock.replace'))}
        />
      }
    />
  );
}
