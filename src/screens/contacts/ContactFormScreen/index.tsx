import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../common/dialling';
import { Button, FormField, Screen } from '../../../components';
import {
  useContacts,
  useContactSchema,
  useSaveContact,
} from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { ActivePersonaHeader } from '../../hub/components';
import { FieldGroup } from '../../personas/components/FieldGroup';
import { ForeignNumberSuggestion } from '../components/ForeignNumberSuggestion';

/** Every number and address is invalid until it is complete. */
const ERROR_DELAY_MS = 1200;

export function ContactFormScreen({
  navigation,
  route: { params = {} },
}: PersonaScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const persona = useActivePersona();
  const contact = useContacts(persona.id).data?.find(
    ({ id }) => id === params.contactId,
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(useContactSchema(persona.number)),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    values: {
      name: contact?.name ?? params.name ?? '',
      number: formatNumber(contact?.e164 ?? params.number ?? ''),
      email: contact?.email ?? params.email ?? '',
    },
  });
  const numberInput = useWatch({ control, name: 'number' });
  const saveContact = useSaveContact(persona.id, params.contactId);
  const guard = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    guard.allowRemoval();
    navigation.goBack();
  }

  const submitForm = handleSubmit(input =>
    saveContact.mutate(input, { onSuccess: closeForm }),
  );

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={
        <ActivePersonaHeader
          title={t(params.contactId ? 'form.editTitle' : 'form.newTitle')}
        />
      }
      footer={
        <Button
          label={t('common:save')}
          disabled={!formState.isValid}
          loading={saveContact.isPending}
          onPress={submitForm}
        />
      }
    >
      <FieldGroup>
        <FormField
          control={control}
          name="name"
          label={t('form.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!params.contactId}
        />
        <FormField
          control={control}
          name="number"
          label={t('form.number')}
          keyboardType="phone-pad"
          autoComplete="off"
        />
        <ForeignNumberSuggestion
          input={numberInput}
          onSelect={e164 =>
            setValue('number', formatNumber(e164), { shouldValidate: true })
          }
        />
        <FormField
          control={control}
          name="email"
          label={t('form.email')}
          hint={t('form.hint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      </FieldGroup>
      <DiscardConfirmation guard={guard} />
    </Screen>
  );
}
