import type { CONTACTS_ERROR_STATUSES } from '../../../../common/errorStatuses/contacts';
import { defineStrings } from '../defineStrings';

export const contactsErrorStrings = defineStrings<
  Record<keyof typeof CONTACTS_ERROR_STATUSES, string>
>({
  en: {
    CONTACT_EXISTS: 'Another contact already has this number or email address.',
    CONTACT_LIST_FULL:
      'This persona has 2,000 contacts. Delete one to add another.',
    CONTACT_NAME_INVALID: 'Enter a name of up to 60 characters.',
    CONTACT_EMAIL_INVALID: 'Enter an email address like name@example.com.',
    CONTACT_INCOMPLETE: 'Enter a phone number or an email address.',
    BLOCKED_LIST_FULL:
      'This persona has blocked 2,000 numbers and senders. Unblock one to add another.',
    COUNTRY_CODE_REQUIRED: 'Start the number with + and its country code.',
    INVALID_PARTY:
      'Enter one full number, sender name, email address or @domain.',
  },
  fr: {
    CONTACT_EXISTS:
      'Un autre contact a déjà ce numéro ou cette adresse e-mail.',
    CONTACT_LIST_FULL:
      'Ce persona a 2 000 contacts. Supprimez-en un pour en ajouter un autre.',
    CONTACT_NAME_INVALID: 'Saisissez un nom de 60 caractères au plus.',
    CONTACT_EMAIL_INVALID:
      'Saisissez une adresse e-mail comme nom@example.com.',
    CONTACT_INCOMPLETE: 'Saisissez un numéro ou une adresse e-mail.',
    BLOCKED_LIST_FULL:
      'Ce persona a bloqué 2 000 numéros et expéditeurs. Débloquez-en un pour en ajouter un autre.',
    COUNTRY_CODE_REQUIRED: 'Commencez le numéro par + et l’indicatif du pays.',
    INVALID_PARTY:
      'Saisissez un numéro complet, un nom d’expéditeur, une adresse e-mail ou un @domaine.',
  },
});
