import { useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useModules } from '../../hooks';
import { createFieldSchema } from '../../utils/createFieldSchema';
import { parseCardLabel, parseLast4, parseTokenRef } from './parsing';
import { CARDS_TOPIC } from './types';
import type { CardDetails, LinkedCard } from './types';

export const cardSchema = z.object({
  label: createFieldSchema(parseCardLabel),
  last4: createFieldSchema(parseLast4),
  tokenRef: createFieldSchema(parseTokenRef),
});

export function useLinkedCard(
  personaId: string,
): UseQueryResult<LinkedCard | null> {
  const { cards } = useModules();
  return useQuery({
    queryKey: [CARDS_TOPIC, personaId],
    queryFn: () => cards.findCard(personaId),
  });
}

export function useSaveCard(
  personaId: string,
): UseMutationResult<void, Error, CardDetails> {
  const { cards } = useModules();
  return useMutation({ mutationFn: input => cards.saveCard(personaId, input) });
}

export function useUnlinkCard(
  personaId: string,
): UseMutationResult<void, Error, void> {
  const { cards } = useModules();
  return useMutation({ mutationFn: () => cards.unlinkCard(personaId) });
}
