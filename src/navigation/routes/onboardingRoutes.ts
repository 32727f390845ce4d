import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';

export type OnboardingParamList = {
  Welcome: undefined;
  Privacy: undefined;
};

export const onboardingScreens = {
  Welcome: WelcomeScreen,
  Privacy: PrivacyScreen,
};
