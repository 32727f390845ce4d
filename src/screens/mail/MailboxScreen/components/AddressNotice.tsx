import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { formatDateTime } from '../../../../utils';

/** Warns of an address that is about to expire or has stopped. */
export function AddressNotice(): ReactElement | null {
  const { t } = useTranslation('mail');
  const navigation = useNavigation<PersonaNavigation>();
  const { address, formerAddresses } = useActivePersona();
  if (!address) {
    return (
      <Notice
        tone="warning"
        message={t('mailbox.addressStopped', {
          address: formerAddresses[formerAddresses.length - 1].address,
        })}
        action={{
          label: t('mailbox.getAddress'),
          onPress: () => navigation.navigate('NewAddress'),
        }}
      />
    );
  }
  if (address.status !== 'expiring' || address.expiresAt === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('mailbox.addressExpiring', {
        date: formatDateTime(address.expiresAt),
      })}
      action={{
        label: t('mailbox.manageAddress'),
        onPress: () =>
          navigation.navigate('Hub', { screen: 'PersonaSettings' }),
      }}
    />
  );
}
