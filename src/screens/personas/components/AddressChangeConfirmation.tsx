import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import { formatAddress } from '../formatAddress';
import { ChangeSummary } from './ChangeSummary';

interface AddressChangeConfirmationProps {
  visible: boolean;
  previousAddress: string;
  nextLocalPart: string;
  onConfirm(): void;
  onClose(): void;
}

export function AddressChangeConfirmation({
  previousAddress,
  nextLocalPart,
  ...sheetProps
}: AddressChangeConfirmationProps): ReactElement {
  const { t } = useTranslation('personas');
  const [, domain] = previousAddress.split('@');
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={RefreshCw}
      title={t('address.changeTitle')}
      message={t('address.changeMessage')}
      confirmLabel={t('change.confirm')}
      destructive
    >
      <ChangeSummary
        previous={formatAddress(previousAddress)}
        next={formatAddress(`${nextLocalPart}@${domain}`)}
      />
    </ConfirmationSheet>
  );
}
