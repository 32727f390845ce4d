import type { ErrorCode } from '../../../../common/errors';
import { defineStrings } from '../defineStrings';
import { callsErrorStrings } from './calls';
import { cardsErrorStrings } from './cards';
import { contactsErrorStrings } from './contacts';
import { coreErrorStrings } from './core';
import { creditErrorStrings } from './credit';
import { mailErrorStrings } from './mail';
import { mediaErrorStrings } from './media';
import { messagesErrorStrings } from './messages';
import { recoveryErrorStrings } from './recovery';
import { textsErrorStrings } from './texts';

export const errorsStrings = defineStrings<Record<ErrorCode, string>>({
  en: {
    ...callsErrorStrings.en,
    ...cardsErrorStrings.en,
    ...contactsErrorStrings.en,
    ...coreErrorStrings.en,
    ...creditErrorStrings.en,
    ...mailErrorStrings.en,
    ...mediaErrorStrings.en,
    ...messagesErrorStrings.en,
    ...recoveryErrorStrings.en,
    ...textsErrorStrings.en,
  },
  fr: {
    ...callsErrorStrings.fr,
    ...cardsErrorStrings.fr,
    ...contactsErrorStrings.fr,
    ...coreErrorStrings.fr,
    ...creditErrorStrings.fr,
    ...mailErrorStrings.fr,
    ...mediaErrorStrings.fr,
    ...messagesErrorStrings.fr,
    ...recoveryErrorStrings.fr,
    ...textsErrorStrings.fr,
  },
});
