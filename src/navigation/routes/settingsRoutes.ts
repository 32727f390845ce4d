import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';

export type SettingsParamList = {
  Privacy: undefined;
};

export const settingsScreens = {
  Privacy: PrivacyScreen,
};
