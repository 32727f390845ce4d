import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, SettingsRow } from '../../../../components';
import { useSetAddressExpiry } from '../../../../modules/addresses/hooks';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { AddressCard } from '../../components/AddressCard';
import { ExpiryField } from '../../components/ExpiryField';
import { useStyles } from '../styles';
import { DeleteAddressRow } from './DeleteAddressRow';
import { SuggestedAddressRow } from './SuggestedAddressRow';

export function AddressRows(): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const navigation = useNavigation<PersonaNavigation>();
  const { id, address } = useActivePersona();
  const setExpiry = useSetAddressExpiry(id);
  return (
    <>
      <SectionTitle>{t('address.title')}</SectionTitle>
      {address && (
        <>
          <AddressCard address={address} />
          <Card style={styles.expiry}>
            <ExpiryField
              subject="address"
              icon={Hourglass}
              value={
                setExpiry.isPending ? setExpiry.variables : address.expiresAt
              }
              onChange={setExpiry.mutate}
            />
          </Card>
        </>
      )}
      <SuggestedAddressRow />
      <SettingsRow
        icon={Keyboard}
        label={t('address.typeOwn')}
        onPress={() => navigation.navigate('NewAddress')}
      />
      {address && <DeleteAddressRow address={address.address} />}
    </>
  );
}
