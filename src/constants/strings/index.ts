import { commonStrings } from './common';
import { errorsStrings } from './errors';
import { messagesStrings } from './messages';
import { hubStrings } from './hub';
import { onboardingStrings } from './onboarding';
import { personasStrings } from './personas';
import { settingsStrings } from './settings';

/** Each key is an i18next namespace. */
export const STRING_GROUPS = {
  common: commonStrings,
  errors: errorsStrings,
  messages: messagesStrings,
  hub: hubStrings,
  onboarding: onboardingStrings,
  personas: personasStrings,
  settings: settingsStrings,
};
