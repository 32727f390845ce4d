import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import type { Persona } from '../../../modules/personas/types';
import { formatInlineNumber } from '../../../utils';

interface RemovalConfirmationProps extends Pick<Persona, 'address' | 'number'> {
  visible: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** `number` and `address` are null unless saving removes them. */
export function RemovalConfirmation({
  number,
  address,
  ...sheetProps
}: RemovalConfirmationProps): ReactElement {
  const { t } = useTranslation('personas');
  const singleSubject = number ? 'number' : 'address';
  const subject = number && address ? 'both' : singleSubject;
  const consequences = [
    number &&
      t('number.stopMessage', { number: formatInlineNumber(number.e164) }),
    address && t('address.stopMessage', { address: address.address }),
  ];
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={Trash}
      title={t(`removal.titles.${subject}`)}
      message={consequences.filter(Boolean).join('\n\n')}
      confirmLabel={t('removal.confirm')}
      destructive
    />
  );
}
