import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseAddressList } from '../../../../../common/mailRecipients';
import { Text, TextField } from '../../../../components';
import type { DraftFields } from '../../../../modules/mail/types';
import { ContactPicker } from '../../../contacts/components/ContactPicker';

interface RecipientFieldProps {
  control: Control<DraftFields>;
  name: 'to' | 'cc';
  trailing?: ReactNode;
}

export function RecipientField({
  control,
  name,
  trailing,
}: RecipientFieldProps): ReactElement {
  const { t } = useTranslation('mail');
  const { field, fieldState } = useController({ control, name });
  const label = t(`composer.${name}`);
  const entries = field.value.split(/[,;]/).map(entry => entry.trim());
  const lastEntry = entries[entries.length - 1];
  const addresses = parseAddressList(field.value);
  // The field has one line, which shows little more than one address.
  const hint =
    addresses.length > 1
      ? t('composer.recipientList', {
          total: addresses.length,
          addresses: addresses.join(', '),
        })
      : undefined;
  return (
    <>
      <TextField
        ref={field.ref}
        hideLabel
        label={label}
        leading={
          <Text aria-hidden tone="muted">
            {label}
          </Text>
        }
        trailing={trailing}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hint={hint}
        error={
          fieldState.error &&
          t('composer.invalidAddress', { address: fieldState.error.message })
        }
        autoFocus={field.value === '' && !fieldState.isTouched}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
      />
      {lastEntry !== '' && (
        <ContactPicker
          field="email"
          query={lastEntry}
          excluded={addresses}
          onSelect={address =>
            field.onChange([...entries.slice(0, -1), address, ''].join(', '))
          }
        />
      )}
    </>
  );
}
