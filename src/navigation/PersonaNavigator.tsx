import { CommonActions, useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import type { ReactElement } from 'react';
import { ActivePersonaContext, usePersonas } from '../modules/personas/hooks';
import { useActivePersonaStore } from '../store/activePersona.store';
import { AccentProvider } from '../theme';
import { HubTabNavigator } from './HubTabNavigator';
import { messageScreens } from './routes/messageRoutes';
import { personaScreens } from './routes/personaRoutes';
import { ScreenStack } from './ScreenStack';
import type { ScreenTable } from './ScreenStack';
import type { PersonaStackParamList, RootScreenProps } from './types';
import { contactScreens } from './routes/contactRoutes';
import { mediaScreens } from './routes/mediaRoutes';
import { mailScreens } from './routes/mailRoutes';
import { callScreens } from './routes/callRoutes';
import { cardScreens } from './routes/cardRoutes';

const screens: ScreenTable<PersonaStackParamList> = {
  Hub: HubTabNavigator,
  ...personaScreens,
  ...messageScreens,
  ...contactScreens,
  ...mediaScreens,
  ...mailScreens,
  ...callScreens,
  ...cardScreens,
};

export function PersonaNavigator({
  navigation,
  route,
}: RootScreenProps<'Persona'>): ReactElement | null {
  const { personaId } = route.params;
  const personas = usePersonas();
  const persona = personas.data?.find(({ id }) => id === personaId);
  const isMissing = !persona && !personas.isPending && !personas.isFetching;

  useFocusEffect(
    useCallback(() => {
      const store = useActivePersonaStore.getState();
      store.activatePersona(personaId);
      return () => store.deactivatePersona(personaId);
    }, [personaId]),
  );

  // Only this route is removed: another persona's stack may be open above it.
  useEffect(() => {
    if (isMissing) {
      navigation.dispatch(state => {
        const routes = state.routes.filter(({ key }) => key !== route.key);
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }, [isMissing, navigation, route.key]);

  if (!persona) {
    return null;
  }
  return (
    <ActivePersonaContext key={persona.id} value={persona}>
      <AccentProvider colour={persona.colour}>
        <ScreenStack screens={screens} />
      </AccentProvider>
    </ActivePersonaContext>
  );
}
