import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseMutationResult,
} from '@tanstack/react-query';
import { useClient, useModules } from '../../../hooks';
import { addOptimisticText } from '../optimisticText';
import { readTimelinePage } from '../timelinePages';
import type { TimelinePage, TimelinePageParam } from '../timelinePages';
import { MESSAGES_TOPIC } from '../types';
import type {
  Conversation,
  Message,
  MessageCursor,
  MessageInput,
  TimelineMessage,
} from '../types';

const getTimelineKey = (
  conversationId: string,
  target?: MessageCursor,
): QueryKey => [MESSAGES_TOPIC, 'pages', conversationId, target];

const flattenPages = ({
  pages,
}: InfiniteData<TimelinePage>): TimelineMessage[] =>
  pages.flatMap(page => page.messages).reverse();

/**
 * The loaded messages, oldest first, starting at `target` or else at the end.
 * `fetchNextPage` loads older ones and `fetchPreviousPage` newer ones.
 */
export function useMessages(
  conversationId: string,
  target?: MessageCursor,
): UseInfiniteQueryResult<TimelineMessage[]> {
  const { messages } = useModules();
  return useInfiniteQuery({
    queryKey: getTimelineKey(conversationId, target),
    queryFn({ client, queryKey, pageParam }): Promise<TimelinePage> {
      const loaded = client.getQueryData<InfiniteData<TimelinePage>>(queryKey);
      return readTimelinePage(
        messages,
        conversationId,
        pageParam,
        loaded?.pages[0],
      );
    },
    initialPageParam: (target ? { from: target } : null) as TimelinePageParam,
    getNextPageParam: ({ nextCursor }) => nextCursor && { before: nextCursor },
    getPreviousPageParam: ({ newerCursor }) =>
      newerCursor && { from: newerCursor },
    select: flattenPages,
    // Reopening reads one page, however far back the last visit scrolled.
    gcTime: 0,
  });
}

/** A text is in the timeline before its commit. The refetch after the commit replaces it with the stored row. */
export function useSendMessages(
  conversation: Conversation,
): UseMutationResult<Message[], Error, MessageInput[]> {
  const { clock } = useClient();
  const { messages } = useModules();
  const queryClient = useQueryClient();
  const queryKey = getTimelineKey(conversation.id);
  return useMutation({
    async mutationFn([first, ...others]) {
      const input = { ...first, id: messages.createMessageId() };
      if (!input.fileId && !input.location) {
        // A refetch in flight predates the message, and would remove it again.
        await queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData<InfiniteData<TimelinePage>>(
          queryKey,
          timeline =>
            timeline && {
              ...timeline,
              pages: addOptimisticText(
                timeline.pages,
                conversation,
                input,
                clock.now(),
              ),
            },
        );
      }
      return messages.sendMessages(conversation.id, [input, ...others]);
    },
    onError: () => queryClient.invalidateQueries({ queryKey }),
  });
}
