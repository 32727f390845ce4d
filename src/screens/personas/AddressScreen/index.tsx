import Hourglass from 'lucide-react-native/icons/hourglass';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ConfirmationSheet,
  Screen,
  SettingsRow,
} from '../../../components';
import {
  useDeleteAddress,
  useSetAddressExpiry,
} from '../../../modules/addresses/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { showToast } from '../../../services/toast';
import { ActivePersonaHeader, NoAddressState } from '../../hub/components';
import { AddressCard } from '../components/AddressCard';
import { ExpiryField } from '../components/ExpiryField';
import { useStyles } from './styles';

export function AddressScreen({
  navigation,
}: PersonaScreenProps<'Address'>): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const styles = useStyles();
  const { id, address } = useActivePersona();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const setExpiry = useSetAddressExpiry(id);
  const deleteAddress = useDeleteAddress(id);
  return (
    <Screen
      scroll
      gutter="list"
      header={<ActivePersonaHeader title={t('address.title')} />}
    >
      {address ? (
        <View style={styles.rows}>
          <AddressCard address={address} />
          <Card style={styles.rows}>
            <ExpiryField
              subject="address"
              icon={Hourglass}
              value={
                setExpiry.isPending ? setExpiry.variables : address.expiresAt
              }
              onChange={setExpiry.mutate}
            />
          </Card>
          <SettingsRow
            icon={RefreshCw}
            label={t('address.change')}
            onPress={() => navigation.navigate('NewAddress')}
          />
          <SettingsRow
            icon={Trash}
            label={t('address.delete')}
            destructive
            onPress={() => setIsConfirmingDelete(true)}
          />
          <ConfirmationSheet
            visible={isConfirmingDelete}
            icon={Trash}
            title={t('address.deleteTitle')}
            message={t('address.stopMessage', { address: address.address })}
            confirmLabel={t('common:delete')}
            destructive
            onConfirm={() =>
              deleteAddress.mutate(undefined, {
                onSuccess: () => showToast(t('address.deleted')),
              })
            }
            onClose={() => setIsConfirmingDelete(false)}
          />
        </View>
      ) : (
        <NoAddressState />
      )}
    </Screen>
  );
}
