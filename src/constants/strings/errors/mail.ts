import type { MAIL_ERROR_STATUSES } from '../../../../common/errorStatuses/mail';
import { MAX_MAIL_RECIPIENTS } from '../../../../common/wire/mailContent';
import { defineStrings } from '../defineStrings';

export const mailErrorStrings = defineStrings<
  Record<keyof typeof MAIL_ERROR_STATUSES, string>
>({
  en: {
    MAIL_ADDRESS_UNKNOWN: 'That address doesn’t exist. Check its spelling.',
    MAIL_DELIVERY_TIMEOUT:
      'The email couldn’t be delivered after a day of trying.',
    MAIL_IMAGE_UNAVAILABLE: 'That image couldn’t be loaded.',
    MAIL_INVALID_ADDRESS: 'That isn’t a valid email address.',
    MAIL_KEY_CHANGED:
      'The encryption key for this address isn’t the one you used before, so the mail wasn’t sent.',
    MAIL_RECIPIENT_FULL: 'The recipient’s mailbox is full.',
    MAIL_REJECTED: 'The recipient’s mail server refused this email.',
    MAIL_SENDER_STOPPED: 'The address you’re sending from has stopped.',
    MAIL_SENDING_UNAVAILABLE:
      'This server can only send mail to Selvary addresses.',
    MAIL_STORAGE_FULL: 'Your mail storage is full. Delete some mail to send.',
    MAIL_TOO_LARGE: 'An email can carry up to 25 MB of attachments.',
    MAIL_TOO_MANY_RECIPIENTS: `An email can go to up to ${MAX_MAIL_RECIPIENTS} people.`,
    MAIL_UNSUBSCRIBE_FAILED:
      'The sender didn’t accept the request. You can block them instead.',
    MAIL_UPLOAD_INCOMPLETE: 'The email didn’t finish uploading. Try again.',
    PERSONA_HAS_NO_ADDRESS: 'Get an email address for this persona first.',
  },
  fr: {
    MAIL_ADDRESS_UNKNOWN:
      'Cette adresse n’existe pas. Vérifiez son orthographe.',
    MAIL_DELIVERY_TIMEOUT:
      'L’e-mail n’a pas pu être remis après une journée de tentatives.',
    MAIL_IMAGE_UNAVAILABLE: 'Cette image n’a pas pu être chargée.',
    MAIL_INVALID_ADDRESS: 'Cette adresse e-mail n’est pas valide.',
    MAIL_KEY_CHANGED:
      'La clé de chiffrement de cette adresse a changé ; l’e-mail n’a pas été envoyé.',
    MAIL_RECIPIENT_FULL: 'La boîte du destinataire est pleine.',
    MAIL_REJECTED: 'Le serveur du destinataire a refusé cet e-mail.',
    MAIL_SENDER_STOPPED: 'L’adresse d’expédition n’est plus active.',
    MAIL_SENDING_UNAVAILABLE:
      'Ce serveur ne peut écrire qu’à des adresses Selvary.',
    MAIL_STORAGE_FULL:
      'Votre espace est plein. Supprimez des e-mails pour en envoyer.',
    MAIL_TOO_LARGE: 'Un e-mail peut contenir 25 Mo de pièces jointes au plus.',
    MAIL_TOO_MANY_RECIPIENTS: `Un e-mail peut avoir ${MAX_MAIL_RECIPIENTS} destinataires au plus.`,
    MAIL_UNSUBSCRIBE_FAILED:
      'L’expéditeur n’a pas accepté la demande. Vous pouvez le bloquer.',
    MAIL_UPLOAD_INCOMPLETE: 'L’envoi de l’e-mail est incomplet. Réessayez.',
    PERSONA_HAS_NO_ADDRESS:
      'Obtenez d’abord une adresse e-mail pour ce persona.',
  },
});
