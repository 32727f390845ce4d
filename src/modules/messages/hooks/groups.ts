import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useModules } from '../../../hooks';
import type { Conversation } from '../types';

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
