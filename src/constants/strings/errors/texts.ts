import type { TEXTS_ERROR_STATUSES } from '../../../../common/errorStatuses/texts';
import { defineStrings } from '../defineStrings';

export const textsErrorStrings = defineStrings<
  Record<keyof typeof TEXTS_ERROR_STATUSES, string>
>({
  en: {
    CARRIER_UNREACHABLE:
      'The mobile network was out of reach for a day. You weren’t charged.',
    NUMBER_CANNOT_TEXT:
      'This persona’s number can’t send ordinary texts. Change it in the persona’s settings.',
    TEXT_ATTACHMENT_UNUSABLE:
      'This attachment can’t be made to fit a picture text. You weren’t charged.',
    TEXT_EXPIRED:
      'Their phone stayed out of reach, so the network gave up. You weren’t charged.',
    TEXT_REJECTED: 'The mobile network refused this text. You weren’t charged.',
    TEXT_TOO_LONG: 'This is too long for one text. Send it in shorter pieces.',
    TEXT_UNDELIVERABLE: 'This number can’t receive texts. You weren’t charged.',
    TEXTING_UNAVAILABLE:
      'This server isn’t connected to a mobile network, so you can only message other Selvary numbers.',
  },
  fr: {
    CARRIER_UNREACHABLE:
      'Le réseau mobile est resté injoignable une journée. Rien ne vous a été facturé.',
    NUMBER_CANNOT_TEXT:
      'Ce numéro ne peut pas envoyer de SMS. Changez-le dans ses réglages.',
    TEXT_ATTACHMENT_UNUSABLE:
      'Cette pièce jointe ne peut pas tenir dans un MMS. Rien ne vous a été facturé.',
    TEXT_EXPIRED:
      'Son téléphone est resté injoignable et le réseau a abandonné. Rien ne vous a été facturé.',
    TEXT_REJECTED:
      'Le réseau mobile a refusé ce SMS. Rien ne vous a été facturé.',
    TEXT_TOO_LONG:
      'Ce message est trop long pour un SMS. Envoyez-le en plusieurs fois.',
    TEXT_UNDELIVERABLE:
      'Ce numéro ne peut pas recevoir de SMS. Rien ne vous a été facturé.',
    TEXTING_UNAVAILABLE:
      'Ce serveur n’est relié à aucun réseau mobile. Vous ne pouvez écrire qu’à d’autres numéros Selvary.',
  },
});
