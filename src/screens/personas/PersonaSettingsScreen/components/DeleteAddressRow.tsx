import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, SettingsRow } from '../../../../components';
import { useDeleteAddress } from '../../../../modules/addresses/hooks';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { showToast } from '../../../../services/toast';

export function DeleteAddressRow({
  address,
}: {
  address: string;
}): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAddress = useDeleteAddress(useActivePersona().id, () =>
    showToast(t('address.deleted')),
  );
  return (
    <>
      <SettingsRow
        icon={Trash}
        label={t('address.delete')}
        destructive
        disabled={deleteAddress.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        icon={Trash}
        title={t('address.deleteTitle')}
        message={t('address.stopMessage', { address })}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => deleteAddress.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
