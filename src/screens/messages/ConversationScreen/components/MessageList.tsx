import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { QueryBoundary } from '../../../../components';
import { useMessages } from '../../../../modules/messages/hooks';
import type {
  Conversation,
  MessageCursor,
} from '../../../../modules/messages/types';
import { buildTimeline } from '../buildTimeline';
import type { TimelineItem } from '../buildTimeline';
import { useFollowLatestMessage } from '../hooks/useFollowLatestMessage';
import { useMarkReadWhileVisible } from '../hooks/useMarkReadWhileVisible';
import { usePageRequest } from '../hooks/usePageRequest';
import { DatePill } from './DatePill';
import { EmptyConversation } from './EmptyConversation';
import { MessageRow } from './MessageRow';
import type { MessageRowHandlers } from './MessageRow';
import { MessagesSkeleton } from './MessagesSkeleton';
import { NoticeRow } from './NoticeRow';

interface MessageListProps extends MessageRowHandlers {
  conversation: Conversation;
  /** The message to start at and highlight. Without it the list follows the latest. */
  target?: MessageCursor;
}

export function MessageList({
  conversation,
  target,
  ...handlers
}: MessageListProps): ReactElement {
  const query = useMessages(conversation.id, target);
  // The list holds its place by its first row, and a leading date goes when an older page loads.
  const timeline = useMemo(
    () => buildTimeline(query.data ?? []).slice(query.hasNextPage ? 1 : 0),
    [query.data, query.hasNextPage],
  );
  const scrollProps = useFollowLatestMessage(query.data?.at(-1), !target);
  const loadOlderMessages = usePageRequest(query, 'older');
  const loadNewerMessages = usePageRequest(query, 'newer');
  useMarkReadWhileVisible(
    conversation.id,
    query.hasPreviousPage ? 0 : query.dataUpdatedAt,
  );

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.type === 'date') {
      return <DatePill timestamp={item.timestamp} />;
    }
    const { message, startsRun } = item;
    return message.notice ? (
      <NoticeRow message={message} />
    ) : (
      <MessageRow
        {...handlers}
        isGroup={conversation.isGroup}
        transport={conversation.transport}
        closedReason={conversation.closedReason}
        message={message}
        startsRun={startsRun}
        isHighlighted={message.position === target?.position}
      />
    );
  }

  return (
    <QueryBoundary query={query} skeleton={<MessagesSkeleton />}>
      {messages =>
        messages.length === 0 ? (
          <EmptyConversation conversation={conversation} />
        ) : (
          <FlashList
            {...scrollProps}
            data={timeline}
            keyExtractor={item => item.key}
            getItemType={item =>
              item.type === 'date' ? item.type : item.message.kind
            }
            renderItem={renderItem}
            maintainVisibleContentPosition={{
              startRenderingFromBottom: !target,
            }}
            onStartReached={loadOlderMessages}
            onStartReachedThreshold={1}
            onEndReached={loadNewerMessages}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        )
      }
    </QueryBoundary>
  );
}
