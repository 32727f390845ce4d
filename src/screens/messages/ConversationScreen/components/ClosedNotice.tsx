import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';
import { useStartConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import type { PersonaNavigation } from '../../../../navigation/types';

interface ClosedNoticeProps {
  conversation: Conversation;
}

export function ClosedNotice({
  conversation,
}: ClosedNoticeProps): ReactElement | null {
  const { t } = useTranslation('messages');
  const navigation = useNavigation<PersonaNavigation>();
  const startConversation = useStartConversation(conversation.personaId);
  if (!conversation.closedReason) {
    return null;
  }

  function restartConversation(): void {
    startConversation.mutate(conversation.members[0].party, {
      onSuccess: ({ id }) =>
        navigation.replace('Conversation', { conversationId: id }),
    });
  }

  return (
    <Notice
      tone="warning"
      message={t(`closed.${conversation.closedReason}`)}
      action={{ label: t('closed.restart'), onPress: restartConversation }}
    />
  );
}
