import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';
import type { Conversation } from '../../../../modules/messages/types';
import { useIsTextingUnavailable } from '../../../texts';

interface EmptyConversationProps {
  conversation: Conversation;
}

export function EmptyConversation({
  conversation,
}: EmptyConversationProps): ReactElement {
  const { t } = useTranslation('messages');
  const isTextingUnavailable = useIsTextingUnavailable(conversation);
  const promptKey =
    conversation.transport === 'encrypted'
      ? 'conversation.emptyEncryptedMessage'
      : 'conversation.emptyMessage';
  return (
    <EmptyState
      illustration="messages"
      title={t('conversation.emptyTitle')}
      message={t(
        isTextingUnavailable
          ? 'conversation.emptyUnreachableMessage'
          : promptKey,
      )}
    />
  );
}
