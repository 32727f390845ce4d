import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Screen } from '../../../components';
import {
  useAddressAvailability,
  useAssignAddress,
} from '../../../modules/addresses/hooks';
import { useCreatePersona, usePersonas } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { RootScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { AccentProvider, PERSONA_COLOURS } from '../../../theme';
import { FieldGroup } from '../components/FieldGroup';
import { LineFields } from '../components/LineFields';
import { PersonaFields } from '../components/PersonaFields';
import { usePersonaForm } from '../usePersonaForm';

export function CreatePersonaScreen({
  navigation,
}: RootScreenProps<'CreatePersona'>): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const personas = usePersonas().data ?? [];
  const [isFirstPersona] = useState(personas.length === 0);
  const unusedColour = PERSONA_COLOURS.find(colour =>
    personas.every(persona => persona.colour !== colour),
  );
  const form = usePersonaForm({
    name: '',
    colour: unusedColour ?? PERSONA_COLOURS[0],
    note: '',
    expiresAt: null,
    includeNumber: true,
    includeAddress: false,
    addressExpiresAt: null,
  });
  const { dirtyFields, isValid } = form.formState;
  const [colour, localPart, includeNumber, includeAddress] = useWatch({
    control: form.control,
    name: ['colour', 'localPart', 'includeNumber', 'includeAddress'],
  });
  const availability = useAddressAvailability(includeAddress ? localPart : '');
  const createPersona = useCreatePersona();
  const assignAddress = useAssignAddress();
  const guard = useDiscardGuard(
    Boolean(dirtyFields.name || dirtyFields.note || dirtyFields.localPart),
  );

  function leaveForm(personaId: string): void {
    guard.allowRemoval();
    if (includeNumber) {
      navigation.replace('Persona', { personaId, screen: 'NumberPicker' });
    } else {
      navigation.goBack();
    }
  }

  const submitForm = form.handleSubmit(values => {
    const { name, note, expiresAt } = values;
    const assignAddressAndLeave = (personaId: string): void =>
      assignAddress.mutate(
        {
          personaId,
          localPart: values.localPart,
          expiresAt: values.addressExpiresAt,
        },
        { onSuccess: () => leaveForm(personaId) },
      );
    createPersona.mutate(
      { name, colour, note, expiresAt },
      { onSuccess: values.includeAddress ? assignAddressAndLeave : leaveForm },
    );
  });

  return (
    <AccentProvider colour={colour}>
      <Screen
        scroll
        background="surface"
        gutter="form"
        header={
          <Header
            title={t('form.createTitle')}
            onBack={() => navigation.goBack()}
          />
        }
        footer={
          <>
            {assignAddress.isError && (
              <Notice tone="warning" message={t('form.addressFailed')} />
            )}
            <Button
              label={t('common:save')}
              disabled={!isValid || availability === 'taken'}
              loading={createPersona.isPending || assignAddress.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <FormProvider {...form}>
          <FieldGroup>
            {isFirstPersona && (
              <Notice
                tone="warning"
                icon={KeyRound}
                message={t('form.recoveryWarning')}
              />
            )}
            <PersonaFields>
              <LineFields availability={availability} />
            </PersonaFields>
          </FieldGroup>
        </FormProvider>
        <DiscardConfirmation guard={guard} />
      </Screen>
    </AccentProvider>
  );
}
