import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, SettingsRow } from '../../components';
import { useDeleteAccount } from '../../modules/recovery/hooks';

export function DeleteEverythingRow(): ReactElement {
  const { t } = useTranslation('recovery');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccount();
  return (
    <>
      <SettingsRow
        icon={Trash}
        label={t('deletion.row')}
        destructive
        disabled={deleteAccount.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        icon={Trash}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        destructive
        onConfirm={() => deleteAccount.mutate(t('unlock.deletion'))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
