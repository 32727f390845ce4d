import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { encodeUtf8 } from '../../../common/encoding';
import { useModules } from '../../hooks';
import { readTimelinePage } from './timelinePages';
import type { TimelinePage, TimelinePageParam } from './timelinePages';
import { MESSAGES_TOPIC } from './types';
import type {
  Conversation,
  ConversationSummary,
  Message,
  MessageCursor,
  MessageInput,
  TimelineMessage,
} from './types';

export function useUnreadMessageCounts(): UseQueryResult<
  Record<string, number>
> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'unreadCounts'],
    queryFn: () => messages.getUnreadCounts(),
  });
}

export function useConversations(
  personaId: string,
): UseQueryResult<ConversationSummary[]> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'conversations', personaId],
    queryFn: () => messages.listConversations(personaId),
  });
}

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'conversation', conversationId],
    queryFn: () => messages.getConversation(conversationId),
    // The composer starts from the first draft that it sees, which must not be a cached one.
    gcTime: 0,
  });
}

export function useMessage(
  messageId: string | undefined,
): UseQueryResult<Message> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'message', messageId],
    queryFn: messageId ? () => messages.getMessage(messageId) : skipToken,
    gcTime: 0,
  });
}

export function useFirstMessage(
  conversationId: string,
): UseQueryResult<Message | undefined> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'firstMessage', conversationId],
    queryFn: () => messages.listMessagesSince(conversationId, null, 1),
    select: ([first]) => first,
  });
}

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
    queryKey: [MESSAGES_TOPIC, 'pages', conversationId, target],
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

export function useMessageSearch(
  personaId: string,
  query: string,
): UseQueryResult<Message[]> {
  const { messages } = useModules();
  return useQuery({
    queryKey: [MESSAGES_TOPIC, 'search', personaId, query],
    queryFn: () => messages.searchMessages(personaId, query),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Null before the first message between the two lines. */
export function useSafetyNumber(
  ownLineId: string,
  lineId: string,
  e164: string,
): UseQueryResult<string | null> {
  const { sessions } = useModules();
  return useQuery({
    queryKey: ['safetyNumber', ownLineId, lineId, e164],
    queryFn: () => sessions.getSafetyNumber(ownLineId, { lineId, e164 }),
  });
}

/** Takes the number as typed. */
export function useStartConversation(
  personaId: string,
): UseMutationResult<Conversation, Error, string> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: input => messages.startConversation(personaId, input),
  });
}

/** A single number opens the one-to-one conversation. */
export function useStartGroup(
  personaId: string,
): UseMutationResult<
  Conversation,
  Error,
  { numbers: string[]; title?: string }
> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: ({ numbers, title }) =>
      messages.startGroup(personaId, numbers, title),
  });
}

export function useAddMembers(
  conversationId: string,
): UseMutationResult<void, Error, string[]> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: numbers => messages.addMembers(conversationId, numbers),
    meta: { suppressErrorToast: true },
  });
}

export function useRemoveMember(
  conversationId: string,
): UseMutationResult<void, Error, string> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: lineId => messages.removeMember(conversationId, lineId),
  });
}

export function useLeaveGroup(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const { messages } = useModules();
  return useMutation({ mutationFn: () => messages.leaveGroup(conversationId) });
}

export function useRenameGroup(
  conversationId: string,
): UseMutationResult<void, Error, string> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: title => messages.renameGroup(conversationId, title),
  });
}

export function useSetTimer(
  conversationId: string,
): UseMutationResult<void, Error, number | null> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: timerMs => messages.setTimer(conversationId, timerMs),
  });
}

export function useSaveDraft(
  conversationId: string,
): UseMutationResult<void, Error, string> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: draft => messages.saveDraft(conversationId, draft),
  });
}

export function useSendMessages(
  conversationId: string,
): UseMutationResult<Message[], Error, MessageInput[]> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: inputs => messages.sendMessages(conversationId, inputs),
  });
}

export function useEditMessage(): UseMutationResult<
  void,
  Error,
  { messageId: string; text: string }
> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: ({ messageId, text }) => messages.editMessage(messageId, text),
  });
}

export function useDeleteMessage(): UseMutationResult<
  void,
  Error,
  { messageId: string; isForEveryone: boolean }
> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: ({ messageId, isForEveryone }) =>
      isForEveryone
        ? messages.deleteMessage(messageId)
        : messages.deleteLocalMessage(messageId),
  });
}

export function useSetReaction(): UseMutationResult<
  void,
  Error,
  { messageId: string; emoji: string | null }
> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: ({ messageId, emoji }) =>
      messages.setReaction(messageId, emoji),
  });
}

export function useRetryMessage(
  messageId: string,
): UseMutationResult<void, Error, void> {
  const { messages } = useModules();
  return useMutation({ mutationFn: () => messages.retryMessage(messageId) });
}

export function useAcceptConversation(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: () => messages.acceptConversation(conversationId),
  });
}

export function useMarkConversationRead(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: () => messages.markConversationRead(conversationId),
  });
}

export function useDeleteConversation(
  conversationId: string,
): UseMutationResult<void, Error, void> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: () => messages.deleteConversation(conversationId),
  });
}

/** Offers the text that `formatMessages` makes of every message, oldest first, as a file. False if the user cancels. */
export function useExportConversation(
  { id, personaId }: Conversation,
  formatMessages: (messages: TimelineMessage[]) => string,
): UseMutationResult<boolean, Error, void> {
  const { media, messages } = useModules();
  return useMutation({
    async mutationFn() {
      const timeline = await messages.listMessagesSince(id, null);
      const file = await media.storeBytes(personaId, {
        bytes: encodeUtf8(formatMessages(timeline.reverse())),
        name: 'conversation.txt',
        mimeType: 'text/plain',
      });
      return media.saveFile(file.id).finally(() => media.discardFile(file.id));
    },
  });
}
