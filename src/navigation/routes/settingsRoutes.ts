import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';

export type SettingsParamList = {
  Notifications: undefined;
  Privacy: undefined;
};

export const settingsScreens = {
  Notifications: NotificationSettingsScreen,
  Privacy: PrivacyScreen,
};
