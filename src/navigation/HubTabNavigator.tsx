import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createTabIcon, renderTabBar } from '../components';
import { useUnseenCallCounts } from '../modules/calls/hooks';
import { useUnreadMailCounts } from '../modules/mail/hooks';
import { useUnreadMessageCounts } from '../modules/messages/hooks';
import { useActivePersona } from '../modules/personas/hooks';
import { CallHistoryScreen } from '../screens/calls/CallHistoryScreen';
import { MailboxScreen } from '../screens/mail/MailboxScreen';
import { ConversationListScreen } from '../screens/messages/ConversationListScreen';
import { PersonaSettingsScreen } from '../screens/personas/PersonaSettingsScreen';
import type { HubTabParamList } from './types';

const Tab = createBottomTabNavigator<HubTabParamList>();

export function HubTabNavigator(): ReactElement {
  const { t } = useTranslation('hub');
  const persona = useActivePersona();
  const unreadMessageCount = useUnreadMessageCounts().data?.[persona.id];
  const unreadMailCount = useUnreadMailCounts().data?.[persona.id];
  const unseenCallCount = useUnseenCallCounts().data?.[persona.id];
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Messages"
        component={ConversationListScreen}
        options={{
          title: t('tabs.messages'),
          tabBarIcon: createTabIcon(MessageCircle),
          tabBarBadge: unreadMessageCount || undefined,
        }}
      />
      <Tab.Screen
        name="Calls"
        component={CallHistoryScreen}
        options={{
          title: t('tabs.calls'),
          tabBarIcon: createTabIcon(Phone),
          tabBarBadge: unseenCallCount || undefined,
        }}
      />
      <Tab.Screen
        name="Email"
        component={MailboxScreen}
        options={{
          title: t('tabs.email'),
          tabBarIcon: createTabIcon(Mail),
          tabBarBadge: unreadMailCount || undefined,
        }}
      />
      <Tab.Screen
        name="PersonaSettings"
        component={PersonaSettingsScreen}
        options={{
          title: t('tabs.settings'),
          tabBarIcon: createTabIcon(SlidersHorizontal),
        }}
      />
    </Tab.Navigator>
  );
}
