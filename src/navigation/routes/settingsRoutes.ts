import { LockSettingsScreen } from '../../screens/lock/LockSettingsScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';

export type SettingsParamList = {
  AppLock: undefined;
  Notifications: undefined;
  Privacy: undefined;
};

export const settingsScreens = {
  AppLock: LockSettingsScreen,
  Notifications: NotificationSettingsScreen,
  Privacy: PrivacyScreen,
};
