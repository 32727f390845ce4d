import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../../components';
import {
  useAddressAvailability,
  useAssignAddress,
  useSuggestLocalPart,
} from '../../../modules/addresses/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { ActivePersonaHeader } from '../../hub/components';
import { AddressChangeConfirmation } from '../components/AddressChangeConfirmation';
import { AddressFields } from '../components/AddressFields';
import { FieldGroup } from '../components/FieldGroup';
import { addressFormSchema } from '../formSchemas';

/** Creates the persona's address, or replaces the one that it has. */
export function NewAddressScreen({
  navigation,
}: PersonaScreenProps<'NewAddress'>): ReactElement {
  const { t } = useTranslation('personas');
  const persona = useActivePersona();
  const [previousAddress] = useState(persona.address?.address);
  const [localPart] = useState(useSuggestLocalPart());
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(addressFormSchema),
    mode: 'onChange',
    defaultValues: {
      localPart,
      addressExpiresAt: persona.address?.expiresAt ?? null,
    },
  });
  const { dirtyFields, isValid } = form.formState;
  const typedLocalPart = useWatch({ control: form.control, name: 'localPart' });
  const availability = useAddressAvailability(typedLocalPart);
  const assignAddress = useAssignAddress();
  const guard = useDiscardGuard(Boolean(dirtyFields.localPart));

  const submitForm = form.handleSubmit(values =>
    assignAddress.mutate(
      {
        personaId: persona.id,
        localPart: values.localPart,
        expiresAt: values.addressExpiresAt,
      },
      {
        onSuccess: () => {
          guard.allowRemoval();
          navigation.goBack();
        },
      },
    ),
  );

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={<ActivePersonaHeader title={t('address.newTitle')} />}
      footer={
        <Button
          label={t(previousAddress ? 'address.change' : 'address.create')}
          disabled={!isValid || availability === 'taken'}
          loading={assignAddress.isPending}
          onPress={previousAddress ? () => setIsConfirming(true) : submitForm}
        />
      }
    >
      <FormProvider {...form}>
        <FieldGroup>
          <Text tone="muted">{t('address.introduction')}</Text>
          <AddressFields availability={availability} />
        </FieldGroup>
      </FormProvider>
      {previousAddress && (
        <AddressChangeConfirmation
          visible={isConfirming}
          previousAddress={previousAddress}
          nextLocalPart={typedLocalPart.trim().toLowerCase()}
          onConfirm={submitForm}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardConfirmation guard={guard} />
    </Screen>
  );
}
