import { KeysUnavailableScreen } from '../../screens/onboarding/KeysUnavailableScreen';
import { RestoreScreen } from '../../screens/onboarding/RestoreScreen';
import { ServerScreen } from '../../screens/onboarding/ServerScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';

export type OnboardingParamList = {
  Welcome: undefined;
  KeysUnavailable: undefined;
  Privacy: undefined;
  Restore: undefined;
  Server: undefined;
};

const restoreScreens = { Restore: RestoreScreen, Server: ServerScreen };

export const onboardingScreens = {
  Welcome: WelcomeScreen,
  Privacy: PrivacyScreen,
  ...restoreScreens,
};

export const keysUnavailableScreens = {
  KeysUnavailable: KeysUnavailableScreen,
  ...restoreScreens,
};
