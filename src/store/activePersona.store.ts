import { create } from 'zustand';

interface ActivePersonaState {
  /** Null while no persona's stack has focus. */
  personaId: string | null;
  activatePersona(personaId: string): void;
  /** Does nothing if another persona has been activated since `personaId` was. */
  deactivatePersona(personaId: string): void;
}

/**
 * The persona on screen, for code outside its stack. Screens call `useActivePersona`
 * instead, because two personas' stacks can be mounted at once.
 */
export const useActivePersonaStore = create<ActivePersonaState>()(set => ({
  personaId: null,
  activatePersona: personaId => set({ personaId }),
  deactivatePersona: personaId =>
    set(state => (state.personaId === personaId ? { personaId: null } : state)),
}));
