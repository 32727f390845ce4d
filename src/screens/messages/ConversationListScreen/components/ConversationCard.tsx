import type { TFunction } from 'i18next';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard } from '../../../../components';
import type {
  ConversationSummary,
  Message,
} from '../../../../modules/messages/types';
import { formatListTimestamp } from '../../../../utils';
import { getConversationTitle } from '../../getConversationTitle';

interface ConversationCardProps {
  conversation: ConversationSummary;
  onPress(): void;
}

function formatPreview(message: Message, t: TFunction<'messages'>): string {
  const text =
    message.kind === 'gap'
      ? t('bubble.gap')
      : message.text.replace(/\s+/g, ' ');
  if (message.status === 'failed') {
    return t('list.failedPreview', { text });
  }
  return message.isOutgoing ? t('list.ownPreview', { text }) : text;
}

export function ConversationCard({
  conversation,
  onPress,
}: ConversationCardProps): ReactElement {
  const { t } = useTranslation('messages');
  const { lastMessage, unreadCount } = conversation;
  return (
    <ListCard
      title={getConversationTitle(conversation)}
      subtitle={
        lastMessage
          ? formatPreview(lastMessage, t)
          : t('conversation.emptyTitle')
      }
      subtitleTone={lastMessage?.status === 'failed' ? 'danger' : undefined}
      meta={lastMessage ? formatListTimestamp(lastMessage.sentAt) : undefined}
      leading={<Avatar icon={UserRound} />}
      unreadCount={unreadCount}
      onPress={onPress}
    />
  );
}
