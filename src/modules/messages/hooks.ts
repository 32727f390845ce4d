import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useModules } from '../../hooks';
import { MESSAGES_TOPIC } from './types';
import type {
  Conversation,
  ConversationSummary,
  Message,
  MessagePage,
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
  });
}

const flattenPages = ({ pages }: InfiniteData<MessagePage>): Message[] =>
  pages.flatMap(page => page.messages).reverse();

/** The loaded messages, oldest first. `fetchNextPage` loads older ones. */
export function useMessages(
  conversationId: string,
): UseInfiniteQueryResult<Message[]> {
  const { messages } = useModules();
  return useInfiniteQuery({
    queryKey: [MESSAGES_TOPIC, 'pages', conversationId],
    async queryFn({ client, queryKey, pageParam }): Promise<MessagePage> {
      const loaded = client.getQueryData<InfiniteData<MessagePage>>(queryKey);
      if (pageParam !== null || !loaded) {
        return messages.listMessages(conversationId, pageParam);
      }
      // The newest page keeps its lower bound, so that an arrival pushes no row out of the list.
      const { nextCursor } = loaded.pages[0];
      return {
        messages: await messages.listMessagesSince(conversationId, nextCursor),
        nextCursor,
      };
    },
    initialPageParam: null as MessagePage['nextCursor'],
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    // Reopening reads one page, however far back the last visit scrolled.
    gcTime: 0,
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

export function useSendText(
  conversationId: string,
): UseMutationResult<Message, Error, string> {
  const { messages } = useModules();
  return useMutation({
    mutationFn: text => messages.sendText(conversationId, text),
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
