import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useModules } from '../../../hooks';
import { MAIL_DRAFTS_TOPIC } from '../types';
import type { Draft, DraftSource, SavedDraft } from '../types';

export function useDrafts(personaId: string): UseQueryResult<SavedDraft[]> {
  const { mail } = useModules();
  return useQuery({
    queryKey: [MAIL_DRAFTS_TOPIC, personaId],
    queryFn: () => mail.listDrafts(personaId),
  });
}

/** Prepared once for each mounted composer. */
export function useInitialDraft(
  personaId: string,
  source: DraftSource,
): UseQueryResult<Draft> {
  const { mail } = useModules();
  return useQuery({
    queryKey: ['initialMailDraft', useId(), source],
    queryFn: () => mail.prepareDraft(personaId, source),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveDraft(): UseMutationResult<void, Error, Draft> {
  const { mail } = useModules();
  return useMutation({ mutationFn: draft => mail.saveDraft(draft) });
}

export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const { mail } = useModules();
  return useMutation({ mutationFn: draftId => mail.deleteDraft(draftId) });
}

export function useSendDraft(): UseMutationResult<string, Error, Draft> {
  const { mail } = useModules();
  return useMutation({ mutationFn: draft => mail.sendDraft(draft) });
}
