import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonaAddress } from '../../../modules/personas/types';
import { formatDateTime } from '../../../utils';
import { formatAddress } from '../formatAddress';
import { LineCard } from './LineCard';

interface AddressCardProps {
  address: PersonaAddress;
}

export function AddressCard({
  address: { address, expiresAt, status },
}: AddressCardProps): ReactElement {
  const { t } = useTranslation('personas');
  return (
    <LineCard
      title={formatAddress(address)}
      caption={
        expiresAt === null
          ? t('address.permanent')
          : t('until', { date: formatDateTime(expiresAt) })
      }
      isExpiring={status === 'expiring'}
      copyLabel={t('address.copy')}
      clipboardText={address}
    />
  );
}
