import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { encodeUtf8 } from '../../../../common/encoding';
import { useModules } from '../../../hooks';
import { MESSAGES_TOPIC } from '../types';
import type {
  Conversation,
  ConversationSummary,
  TimelineMessage,
} from '../types';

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

/** Starts the successor of a closed conversation. */
export function useRestartConversation({
  personaId,
  members,
}: Conversation): UseMutationResult<Conversation, Error, void> {
  const { messages } = useModules();
  const parties = members.map(({ party }) => party);
  return useMutation({
    mutationFn: () =>
      parties.length === 1
        ? messages.restartConversation(personaId, parties[0])
        : messages.startGroup(personaId, parties),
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

/** Applies `action` to each conversation. The variable is their ids. */
export function useConversationBatch(
  action: 'deleteConversation' | 'markConversationRead',
): UseMutationResult<void, Error, string[]> {
  const { messages } = useModules();
  return useMutation({
    async mutationFn(conversationIds) {
      await Promise.all(conversationIds.map(id => messages[action](id)));
    },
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
