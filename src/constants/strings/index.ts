import { commonStrings } from './common';
import { errorsStrings } from './errors';
import { messagesStrings } from './messages';
import { hubStrings } from './hub';
import { onboardingStrings } from './onboarding';
import { personasStrings } from './personas';
import { settingsStrings } from './settings';
import { contactsStrings } from './contacts';
import { notificationsStrings } from './notifications';
import { mediaStrings } from './media';
import { textsStrings } from './texts';
import { creditStrings } from './credit';
import { mailStrings } from './mail';
import { callsStrings } from './calls';
import { recoveryStrings } from './recovery';
import { lockStrings } from './lock';
import { cardsStrings } from './cards';

/** Each key is an i18next namespace. */
export const STRING_GROUPS = {
  common: commonStrings,
  errors: errorsStrings,
  messages: messagesStrings,
  hub: hubStrings,
  onboarding: onboardingStrings,
  personas: personasStrings,
  settings: settingsStrings,
  contacts: contactsStrings,
  notifications: notificationsStrings,
  media: mediaStrings,
  texts: textsStrings,
  credit: creditStrings,
  mail: mailStrings,
  calls: callsStrings,
  recovery: recoveryStrings,
  lock: lockStrings,
  cards: cardsStrings,
};
