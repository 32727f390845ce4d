import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useModules } from '../../../hooks';
import { MESSAGES_TOPIC } from '../types';
import type { Message } from '../types';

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
