import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useActivePersonaStore } from '../store/activePersona.store';
import type { PersonaStackParamList, RootStackParamList } from './types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

let pendingNavigation: (() => void) | null = null;

/**
 * Opens `screen` as the persona `personaId`, over its Hub. A request made before the
 * navigator has mounted, as when a notification starts the app, runs once it has.
 */
export function openPersonaScreen<Name extends keyof PersonaStackParamList>(
  personaId: string,
  screen: Name,
  params: PersonaStackParamList[Name],
): void {
  if (!navigationRef.isReady()) {
    pendingNavigation = () => openPersonaScreen(personaId, screen, params);
    return;
  }
  const isHub = screen === 'Hub';
  const target = { personaId, screen, params, initial: isHub, pop: isHub };
  // Another persona gets a new stack, so that no mounted screen ever changes persona.
  navigationRef.dispatch(
    useActivePersonaStore.getState().personaId === personaId
      ? CommonActions.navigate('Persona', target)
      : StackActions.push('Persona', target),
  );
}

export function flushPendingNavigation(): void {
  const navigate = pendingNavigation;
  pendingNavigation = null;
  navigate?.();
}
