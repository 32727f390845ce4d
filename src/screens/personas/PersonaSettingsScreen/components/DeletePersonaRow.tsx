import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../../common/dialling';
import { ConfirmationSheet, SettingsRow } from '../../../../components';
import {
  useActivePersona,
  useDeletePersona,
} from '../../../../modules/personas/hooks';
import { showToast } from '../../../../services/toast';

export function DeletePersonaRow(): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const { id, name, number, address } = useActivePersona();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletePersona = useDeletePersona(id, () => showToast(t('delete.done')));
  const consequences = [
    number && t('delete.number', { number: formatNumber(number.e164) }),
    address && t('delete.address', { address: address.address }),
    t('delete.data'),
  ];
  return (
    <>
      <SettingsRow
        icon={Trash}
        label={t('delete.action')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        visible={isConfirming}
        icon={Trash}
        title={t('delete.title', { name })}
        message={consequences.filter(Boolean).join('\n')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => deletePersona.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
