import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountStatus } from '../modules/account/hooks';
import { CallBarLayout } from '../screens/calls/CallBarLayout';
import { CallManager } from '../screens/calls/CallManager';
import { DialManager } from '../screens/calls/DialManager';
import { LockGate, UnlockedOnly } from '../screens/lock/LockGate';
import { RestoreProgressScreen } from '../screens/onboarding/RestoreProgressScreen';
import { SplashScreen } from '../screens/onboarding/SplashScreen';
import { UpdateRequiredScreen } from '../screens/onboarding/UpdateRequiredScreen';
import { useNavigationTheme } from '../theme';
import { HomeTabNavigator } from './HomeTabNavigator';
import { flushPendingNavigation, navigationRef } from './navigationRef';
import { NotificationManager } from './NotificationManager';
import { PersonaNavigator } from './PersonaNavigator';
import {
  keysUnavailableScreens,
  onboardingScreens,
} from './routes/onboardingRoutes';
import { personaCreationScreens } from './routes/personaRoutes';
import { recoveryScreens } from './routes/recoveryRoutes';
import { settingsScreens } from './routes/settingsRoutes';
import { ScreenStack } from './ScreenStack';
import type { ScreenTable } from './ScreenStack';
import type { RootStackParamList } from './types';
import { creditScreens } from './routes/creditRoutes';

const rootScreens: ScreenTable<RootStackParamList> = {
  Home: HomeTabNavigator,
  Persona: PersonaNavigator,
  ...personaCreationScreens,
  ...creditScreens,
  ...recoveryScreens,
  ...settingsScreens,
};

export function RootNavigator(): ReactElement {
  const status = useAccountStatus();
  const theme = useNavigationTheme();

  switch (status) {
    case 'loading':
      return <SplashScreen />;
    case 'keysUnavailable':
      return (
        <NavigationContainer key={status} theme={theme}>
          <ScreenStack screens={keysUnavailableScreens} />
        </NavigationContainer>
      );
    case 'restoring':
      return <RestoreProgressScreen />;
    case 'updateRequired':
      return <UpdateRequiredScreen />;
    case 'absent':
      return (
        <NavigationContainer key={status} theme={theme}>
          <ScreenStack screens={onboardingScreens} />
        </NavigationContainer>
      );
    case 'ready':
      return (
        <>
          <LockGate>
            <CallBarLayout>
              <NavigationContainer
                key={status}
                ref={navigationRef}
                theme={theme}
                onReady={flushPendingNavigation}
              >
                <ScreenStack screens={rootScreens} />
                <UnlockedOnly>
                  <NotificationManager />
                  <DialManager />
                </UnlockedOnly>
              </NavigationContainer>
            </CallBarLayout>
          </LockGate>
          <CallManager />
        </>
      );
  }
}
