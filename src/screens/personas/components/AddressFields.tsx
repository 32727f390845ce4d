import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalPartProblem } from '../../../../common/addresses';
import { FormField, IconButton } from '../../../components';
import { useServerInfo } from '../../../modules/account/hooks';
import { useSuggestLocalPart } from '../../../modules/addresses/hooks';
import type { AddressAvailability } from '../../../modules/addresses/hooks';
import type { AddressFormValues } from '../formSchemas';
import { AddressExpiryField } from './AddressExpiryField';

interface AddressFieldsProps {
  availability: AddressAvailability;
}

export function AddressFields({
  availability,
}: AddressFieldsProps): ReactElement {
  const { t } = useTranslation('personas');
  const { control } = useFormContext<AddressFormValues>();
  const localPart = useController({ control, name: 'localPart' });
  const mailDomain = useServerInfo().data?.mailDomain ?? '…';
  const address = `${localPart.field.value.trim().toLowerCase()}@${mailDomain}`;
  const suggestLocalPart = useSuggestLocalPart();
  const problem =
    availability === 'taken'
      ? availability
      : (localPart.fieldState.error?.message as LocalPartProblem | undefined);
  return (
    <>
      <FormField
        control={control}
        name="localPart"
        label={t('address.field')}
        error={problem && t(`address.problems.${problem}`)}
        keyboardType="email-address"
        autoCapitalize="none"
        hint={
          availability === 'taken'
            ? undefined
            : t(`address.availability.${availability}`, { address })
        }
        trailing={
          <IconButton
            icon={Shuffle}
            variant="plain"
            size={44}
            label={t('address.suggest')}
            onPress={() => localPart.field.onChange(suggestLocalPart())}
          />
        }
        autoCorrect={false}
        returnKeyType="done"
      />
      <AddressExpiryField />
    </>
  );
}
