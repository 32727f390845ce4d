import AtSign from 'lucide-react-native/icons/at-sign';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../common/dialling';
import { SwitchRow } from '../../../components';
import type { AddressAvailability } from '../../../modules/addresses/hooks';
import type { Persona } from '../../../modules/personas/types';
import { formatAddress } from '../formatAddress';
import type { PersonaFormValues } from '../formSchemas';
import { AddressExpiryField } from './AddressExpiryField';
import { AddressFields } from './AddressFields';

interface LineFieldsProps extends Partial<Pick<Persona, 'address' | 'number'>> {
  availability: AddressAvailability;
}

/** The number, address and temporary toggles. `number` and `address` are those that the persona has now. */
export function LineFields({
  number,
  address,
  availability,
}: LineFieldsProps): ReactElement {
  const { t } = useTranslation('personas');
  const { control } = useFormContext<PersonaFormValues>();
  const includeNumber = useController({ control, name: 'includeNumber' }).field;
  const includeAddress = useController({
    control,
    name: 'includeAddress',
  }).field;
  return (
    <>
      <SwitchRow
        icon={Phone}
        label={t(number ? 'number.title' : 'form.getNumber')}
        description={
          number ? formatNumber(number.e164) : t('form.getNumberDescription')
        }
        value={includeNumber.value}
        onValueChange={includeNumber.onChange}
      />
      <SwitchRow
        icon={AtSign}
        label={t(address ? 'address.title' : 'form.getAddress')}
        description={
          address
            ? formatAddress(address.address)
            : t('form.getAddressDescription')
        }
        value={includeAddress.value}
        onValueChange={includeAddress.onChange}
      />
      {includeAddress.value &&
        (address ? (
          <AddressExpiryField />
        ) : (
          <AddressFields availability={availability} />
        ))}
    </>
  );
}
