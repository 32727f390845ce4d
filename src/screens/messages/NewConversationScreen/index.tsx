import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../../common/dialling';
import {
  Button,
  PersonaHeader,
  Screen,
  Text,
  TextField,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks';
import { useStartConversation } from '../../../modules/messages/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { createRecipientSchema } from './recipientSchema';
import { useStyles } from './styles';

/** Every number starts out as a short code, so errors wait for a pause in typing. */
const ERROR_DELAY_MS = 1200;

export function NewConversationScreen({
  navigation,
}: PersonaScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const persona = useActivePersona();
  const ownNumber = persona.number
    ? formatNumber(persona.number.e164)
    : undefined;
  const startConversation = useStartConversation(persona.id);
  const schema = useMemo(
    () => createRecipientSchema(persona.number),
    [persona.number],
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { number: '' },
  });
  const { field, fieldState } = useController({ control, name: 'number' });
  const isTyping =
    useDebouncedValue(field.value, ERROR_DELAY_MS) !== field.value;
  const recipient = schema.safeParse({ number: field.value }).data;

  const submitForm = handleSubmit(({ number }) =>
    startConversation.mutate(number, {
      onSuccess: ({ id }) =>
        navigation.replace('Conversation', { conversationId: id }),
    }),
  );

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={
        <PersonaHeader
          title={t('newConversation.title')}
          personaName={persona.name}
          personaNumber={ownNumber}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('common:continue')}
          disabled={!recipient}
          loading={startConversation.isPending}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.form}>
        <TextField
          label={t('newConversation.numberLabel')}
          hint={t('newConversation.numberHint')}
          error={
            isTyping || !field.value ? undefined : fieldState.error?.message
          }
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={submitForm}
          keyboardType="phone-pad"
          autoComplete="off"
          autoFocus
        />
        {recipient && (
          <View style={styles.preview} aria-live="polite">
            <Text variant="label">{t('newConversation.recipient')}</Text>
            <Text variant="heading3" tabular>
              {formatNumber(recipient.number)}
            </Text>
            <Text variant="label">
              {t('newConversation.sender', { number: ownNumber })}
            </Text>
          </View>
        )}
      </View>
    </Screen>
  );
}
