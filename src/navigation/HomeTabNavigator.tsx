import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTabIcon, renderTabBar } from '../components';
import { CreditScreen } from '../screens/credit/CreditScreen';
import { PersonaListScreen } from '../screens/personas/PersonaListScreen';
import { AppSettingsScreen } from '../screens/settings/AppSettingsScreen';
import type { HomeTabParamList } from './types';

const Tab = createBottomTabNavigator<HomeTabParamList>();

export function HomeTabNavigator(): ReactElement {
  const { t } = useTranslation('hub');
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Personas"
        component={PersonaListScreen}
        options={{
          title: t('tabs.personas'),
          tabBarIcon: createTabIcon(UsersRound),
        }}
      />
      <Tab.Screen
        name="Credit"
        component={CreditScreen}
        options={{ title: t('tabs.credit'), tabBarIcon: createTabIcon(Wallet) }}
      />
      <Tab.Screen
        name="AppSettings"
        component={AppSettingsScreen}
        options={{
          title: t('tabs.settings'),
          tabBarIcon: createTabIcon(Settings),
        }}
      />
    </Tab.Navigator>
  );
}
