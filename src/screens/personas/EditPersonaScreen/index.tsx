import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../components';
import {
  useActivePersona,
  useUpdatePersona,
} from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { AccentProvider } from '../../../theme';
import { ActivePersonaHeader } from '../../hub/components';
import { FieldGroup } from '../components/FieldGroup';
import { PersonaFields } from '../components/PersonaFields';
import { personaFormSchema } from '../formSchemas';

export function EditPersonaScreen({
  navigation,
}: PersonaScreenProps<'EditPersona'>): ReactElement {
  const { t } = useTranslation(['personas', 'common']);
  const { id, name, colour, note, expiresAt } = useActivePersona();
  const form = useForm({
    resolver: zodResolver(personaFormSchema),
    mode: 'onChange',
    defaultValues: { name, colour, note, expiresAt },
  });
  const { isDirty, isValid } = form.formState;
  const selectedColour = useWatch({ control: form.control, name: 'colour' });
  const updatePersona = useUpdatePersona(id);
  const guard = useDiscardGuard(isDirty);

  const submitForm = form.handleSubmit(values =>
    updatePersona.mutate(values, {
      onSuccess: () => {
        guard.allowRemoval();
        navigation.goBack();
      },
    }),
  );

  return (
    <AccentProvider colour={selectedColour}>
      <Screen
        scroll
        background="surface"
        gutter="form"
        header={<ActivePersonaHeader title={t('form.editTitle')} />}
        footer={
          <Button
            label={t('common:save')}
            disabled={!isValid}
            loading={updatePersona.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormProvider {...form}>
          <FieldGroup>
            <PersonaFields />
          </FieldGroup>
        </FormProvider>
        <DiscardConfirmation guard={guard} />
      </Screen>
    </AccentProvider>
  );
}
