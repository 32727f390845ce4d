import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Header, Notice, Screen, SwitchRow } from '../../../components';
import {
  useAddressAvailability,
  useAssignAddress,
} from '../../../modules/addresses/hooks';
import { useCreatePersona, usePersonas } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { RootScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { AccentProvider } from '../../../theme';
import { AddressFields } from '../components/AddressFields';
import { FieldGroup } from '../components/FieldGroup';
import { PersonaFields } from '../components/PersonaFields';
import { useNewPersonaForm } from './useNewPersonaForm';

export function CreatePersonaScreen({
  navigation,
}: RootScreenProps<'CreatePersona'>): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const personas = usePersonas().data ?? [];
  const [isFirstPersona] = useState(personas.length === 0);
  const form = useNewPersonaForm(personas);
  const { control } = form;
  const { dirtyFields, isValid } = form.formState;
  const [colour, localPart] = useWatch({
    control,
    name: ['colour', 'localPart'],
  });
  const includeNumber = useController({ control, name: 'includeNumber' }).field;
  const includeAddress = useController({
    control,
    name: 'includeAddress',
  }).field;
  const availability = useAddressAvailability(
    includeAddress.value ? localPart : '',
  );
  const createPersona = useCreatePersona();
  const assignAddress = useAssignAddress();
  const guard = useDiscardGuard(
    Boolean(dirtyFields.name || dirtyFields.note || dirtyFields.localPart),
  );

  function leaveForm(personaId: string): void {
    guard.allowRemoval();
    if (includeNumber.value) {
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
              <SwitchRow
                icon={Phone}
                label={t('form.getNumber')}
                description={t('form.getNumberDescription')}
                value={includeNumber.value}
                onValueChange={includeNumber.onChange}
              />
              <SwitchRow
                icon={AtSign}
                label={t('form.getAddress')}
                description={t('form.getAddressDescription')}
                value={includeAddress.value}
                onValueChange={includeAddress.onChange}
              />
              {includeAddress.value && (
                <AddressFields availability={availability} />
              )}
            </PersonaFields>
          </FieldGroup>
        </FormProvider>
        <DiscardConfirmation guard={guard} />
      </Screen>
    </AccentProvider>
  );
}
