import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useRef } from 'react';
import { useModules } from '../../hooks';
import { applyEdit } from './applyEdit';
import type { Persona, PersonaEdit, PersonaInput } from './types';

const PERSONA_LIST_KEY = ['personas', 'list'];

/** Provided by each persona's stack. */
export const ActivePersonaContext = createContext<Persona | null>(null);

/** The persona whose stack holds the calling screen. Its id never changes while mounted. */
export function useActivePersona(): Persona {
  const persona = useContext(ActivePersonaContext);
  if (!persona) {
    throw new Error('useActivePersona must be called inside PersonaNavigator');
  }
  return persona;
}

export function usePersonas(): UseQueryResult<Persona[]> {
  const { personas } = useModules();
  return useQuery({
    queryKey: PERSONA_LIST_KEY,
    queryFn: () => personas.listPersonas(),
  });
}

/**
 * Resolves with the persona's id. All calls from one mounted form use the same id, so a
 * retry after a lost response or a failed later step never creates a second persona.
 */
export function useCreatePersona(): UseMutationResult<
  string,
  Error,
  PersonaInput
> {
  const { personas } = useModules();
  const queryClient = useQueryClient();
  const personaIdRef = useRef<string | null>(null);
  return useMutation({
    mutationFn: async input => {
      const isRetry = personaIdRef.current !== null;
      const personaId = personaIdRef.current ?? personas.createPersonaId();
      personaIdRef.current = personaId;
      await personas.createPersona(input, personaId);
      if (isRetry) {
        await personas.updatePersona(personaId, input);
      }
      return personaId;
    },
    // The list must hold the persona before the caller opens its stack.
    onSuccess: async () =>
      queryClient.setQueryData(PERSONA_LIST_KEY, await personas.listPersonas()),
  });
}

export function useEditPersona(
  personaId: string,
): UseMutationResult<void, Error, PersonaEdit> {
  const modules = useModules();
  return useMutation({
    mutationFn: edit => applyEdit(modules, personaId, edit),
  });
}

/** Deletion unmounts the caller, so a callback passed to `mutate` would not run; `onDeleted` does. */
export function useDeletePersona(
  personaId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { personas } = useModules();
  return useMutation({
    mutationFn: () => personas.deletePersona(personaId),
    onSuccess: onDeleted,
  });
}
