import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import { useAddressAvailability } from '../../../modules/addresses/hooks';
import {
  useActivePersona,
  useEditPersona,
} from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { AccentProvider } from '../../../theme';
import { ActivePersonaHeader } from '../../hub/components';
import { FieldGroup } from '../components/FieldGroup';
import { LineFields } from '../components/LineFields';
import { PersonaFields } from '../components/PersonaFields';
import { usePersonaForm } from '../usePersonaForm';
import { RemovalConfirmation } from './RemovalConfirmation';

export function EditPersonaScreen({
  navigation,
}: PersonaScreenProps<'EditPersona'>): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const persona = useActivePersona();
  const { number, address } = persona;
  const form = usePersonaForm({
    name: persona.name,
    colour: persona.colour,
    note: persona.note,
    expiresAt: persona.expiresAt,
    includeNumber: number !== null,
    includeAddress: address !== null,
    addressExpiresAt: address?.expiresAt ?? null,
  });
  const { isDirty, isValid } = form.formState;
  const [colour, localPart, includeNumber, includeAddress] = useWatch({
    control: form.control,
    name: ['colour', 'localPart', 'includeNumber', 'includeAddress'],
  });
  const availability = useAddressAvailability(
    includeAddress && !address ? localPart : '',
  );
  const removedNumber = includeNumber ? null : number;
  const removedAddress = includeAddress ? null : address;
  const [isConfirming, setIsConfirming] = useState(false);
  const editPersona = useEditPersona(persona.id);
  const guard = useDiscardGuard(isDirty);

  function leaveForm(): void {
    guard.allowRemoval();
    if (includeNumber && !number) {
      navigation.replace('NumberPicker');
    } else {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(values =>
    editPersona.mutate(
      {
        name: values.name,
        colour: values.colour,
        note: values.note,
        expiresAt: values.expiresAt,
        keepsNumber: removedNumber === null,
        address: values.includeAddress
          ? { localPart: values.localPart, expiresAt: values.addressExpiresAt }
          : null,
      },
      { onSuccess: leaveForm },
    ),
  );

  return (
    <AccentProvider colour={colour}>
      <Screen
        scroll
        background="surface"
        gutter="form"
        header={<ActivePersonaHeader title={t('form.editTitle')} />}
        footer={
          <Button
            label={t('common:save')}
            disabled={!isValid || availability === 'taken'}
            loading={editPersona.isPending}
            onPress={
              removedNumber || removedAddress
                ? () => setIsConfirming(true)
                : submitForm
            }
          />
        }
      >
        <FormProvider {...form}>
          <FieldGroup>
            <PersonaFields>
              <LineFields
                number={number}
                address={address}
                availability={availability}
              />
            </PersonaFields>
          </FieldGroup>
        </FormProvider>
        <RemovalConfirmation
          visible={isConfirming}
          number={removedNumber}
          address={removedAddress}
          onConfirm={submitForm}
          onClose={() => setIsConfirming(false)}
        />
        <DiscardConfirmation guard={guard} />
      </Screen>
    </AccentProvider>
  );
}
