import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { ListCard, SelectionMark } from '../../../../components';
import { useIsBlocked } from '../../../../modules/contacts/hooks';
import type {
  ConversationSummary,
  Message,
} from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { formatListTimestamp } from '../../../../utils';
import { ConversationAvatar } from '../../components/ConversationAvatar';
import { formatPreview, formatSender, formatTitle } from '../../formatting';
import type { FormatContext } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';
import { getExcerpt } from '../searchText';

export interface ConversationEntry {
  conversation: ConversationSummary;
  /** A search result, shown in place of the latest message. */
  match?: { message: Message; query: string };
}

interface ConversationCardProps extends ConversationEntry {
  /** Undefined unless a selection is under way. */
  isSelected: boolean | undefined;
  onToggle(): void;
  onLongPress(event: GestureResponderEvent): void;
}

function formatSubtitle(
  { draft, isGroup, lastMessage, unreadCount }: ConversationSummary,
  context: FormatContext,
): string {
  const { t } = context;
  if (draft && unreadCount === 0) {
    return t('list.draftPreview', { text: draft.replace(/\s+/g, ' ') });
  }
  if (!lastMessage) {
    return t('conversation.emptyTitle');
  }
  const text = formatPreview(lastMessage, context);
  if (lastMessage.status === 'failed') {
    return t('list.failedPreview', { text });
  }
  const showsSender =
    (isGroup || lastMessage.isOutgoing) && !lastMessage.notice;
  return showsSender
    ? t('list.senderPreview', {
        name: formatSender(lastMessage, context),
        text,
      })
    : text;
}

export function ConversationCard({
  conversation,
  match,
  isSelected,
  onToggle,
  onLongPress,
}: ConversationCardProps): ReactElement {
  const context = useFormatContext();
  const navigation = useNavigation<PersonaNavigation>();
  const { isGroup, members, personaId } = conversation;
  const isBlocked = useIsBlocked(personaId, isGroup ? '' : members[0].party);
  const usesCurrentNumber =
    useActivePersona().number?.lineId === conversation.ownLineId;
  const text = formatSubtitle(conversation, context);
  const subtitle = usesCurrentNumber
    ? text
    : context.t('list.closedPreview', { text });
  // A blocked sender's last words stay out of sight until the conversation is opened.
  const preview = isBlocked ? context.t('list.blockedPreview') : subtitle;
  const message = match?.message ?? conversation.lastMessage;
  const target = match && {
    sequence: match.message.sequence,
    position: match.message.position,
  };
  const isSelecting = isSelected !== undefined;
  const openConversation = (): void =>
    navigation.navigate('Conversation', {
      conversationId: conversation.id,
      target,
    });
  return (
    <ListCard
      title={formatTitle(conversation, context)}
      subtitle={
        match
          ? getExcerpt(formatPreview(match.message, context), match.query)
          : preview
      }
      subtitleTone={message?.status === 'failed' ? 'danger' : undefined}
      meta={message ? formatListTimestamp(message.sentAt) : undefined}
      leading={
        isSelecting ? (
          <SelectionMark isSelected={isSelected} />
        ) : (
          <ConversationAvatar conversation={conversation} />
        )
      }
      unreadCount={match ? 0 : conversation.unreadCount}
      checked={isSelected}
      onLongPress={isSelecting ? onToggle : onLongPress}
      onPress={isSelecting ? onToggle : openConversation}
    />
  );
}
