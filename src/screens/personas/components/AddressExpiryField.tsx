import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { AddressFormValues } from '../formSchemas';
import { ExpiryField } from './ExpiryField';

export function AddressExpiryField(): ReactElement {
  const { field, fieldState } = useController<
    AddressFormValues,
    'addressExpiresAt'
  >({ name: 'addressExpiresAt' });
  return (
    <ExpiryField
      subject="address"
      icon={Hourglass}
      value={field.value}
      isInPast={fieldState.invalid}
      onChange={field.onChange}
    />
  );
}
