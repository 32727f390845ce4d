import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TextField } from '../../../components';
import { useStartGroup } from '../../../modules/messages/hooks';
import { MAX_GROUP_TITLE_LENGTH } from '../../../modules/messages/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { ActivePersonaHeader } from '../../hub/components';
import { RecipientsField } from '../components/RecipientsField';
import { useRecipients } from '../hooks/useRecipients';

export function NewConversationScreen({
  navigation,
}: PersonaScreenProps<'NewConversation'>): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const startGroup = useStartGroup(useActivePersona().id);
  const recipients = useRecipients();
  const [title, setTitle] = useState('');
  const isGroup = recipients.numbers.length > 1;
  const guard = useDiscardGuard(isGroup);

  function openConversation(): void {
    startGroup.mutate(
      { numbers: recipients.numbers, title },
      {
        onSuccess({ id }) {
          guard.allowRemoval();
          navigation.replace('Conversation', { conversationId: id });
        },
      },
    );
  }

  return (
    <Screen
      scroll
      gutter="form"
      header={<ActivePersonaHeader title={t('newConversation.title')} />}
      footer={
        <Button
          label={t(isGroup ? 'newConversation.createGroup' : 'common:continue')}
          disabled={!recipients.isValid}
          loading={startGroup.isPending}
          onPress={openConversation}
        />
      }
    >
      <RecipientsField recipients={recipients}>
        {isGroup && (
          <TextField
            label={t('details.groupName')}
            hint={t('newConversation.titleHint')}
            value={title}
            onChangeText={setTitle}
            maxLength={MAX_GROUP_TITLE_LENGTH}
          />
        )}
      </RecipientsField>
      <DiscardConfirmation guard={guard} />
    </Screen>
  );
}
