import type { CORE_ERROR_STATUSES } from '../../../../common/errorStatuses/core';
import { MAX_PERSONAS } from '../../../../common/limits';
import { defineStrings } from '../defineStrings';

export const coreErrorStrings = defineStrings<
  Record<keyof typeof CORE_ERROR_STATUSES, string>
>({
  en: {
    ACCOUNT_RESTRICTED:
      'Your server’s operator has suspended one of your numbers or addresses. You can’t get a new one until they lift the suspension.',
    ADDRESS_SUSPENDED:
      'Your server’s operator has suspended this address, so it can’t send. Your mail is safe, and new mail still arrives.',
    ADDRESS_TAKEN: 'That address is taken. Try another.',
    CLOCK_SKEW: 'Check your phone’s date and time, then try again.',
    EMERGENCY_NUMBER:
      'Emergency calls are not supported; use your phone dialer.',
    INTERNAL_ERROR: 'Something went wrong. Try again.',
    INVALID_NUMBER:
      'That isn’t a valid phone number. Check the digits and country code.',
    INVALID_REQUEST:
      'That wasn’t accepted. Check what you entered and try again.',
    INVALID_SIGNATURE: 'The server couldn’t verify this phone. Try again.',
    NO_CONNECTION: 'No connection. Check your network and try again.',
    NOT_AN_APP_USER: 'That number isn’t on Selvary.',
    NOT_FOUND: 'That no longer exists.',
    NUMBER_SUSPENDED:
      'Your server’s operator has suspended this number, so it can’t send or call. Your messages are safe, and new ones still arrive.',
    NUMBER_TAKEN: 'Number just taken, pick another',
    OWN_NUMBER: 'That’s this persona’s own number.',
    PAYLOAD_TOO_LARGE: 'That’s too large to send.',
    PERSONA_HAS_NO_NUMBER: 'Get a number for this persona first.',
    PERSONA_LIMIT_REACHED: `You can have up to ${MAX_PERSONAS} personas. Delete one to add another.`,
    RATE_LIMITED: 'Too many attempts. Wait a moment and try again.',
    RECIPIENT_NOT_READY:
      'That number is still being set up. Try again in a moment.',
    RECIPIENT_QUEUE_FULL:
      'That number can’t receive more messages right now. Try again later.',
    RECIPIENT_UNAVAILABLE: 'That number can no longer be reached on Selvary.',
    REQUEST_REPLAYED: 'That didn’t go through. Try again.',
    SHORT_CODE: 'Short codes can’t be called or texted from Selvary.',
    UNKNOWN_DEVICE: 'This phone is no longer linked to your account.',
  },
  fr: {
    ACCOUNT_RESTRICTED:
      'L’opérateur du serveur a suspendu un de vos numéros ou une de vos adresses. Vous ne pouvez pas en obtenir d’autres avant la levée de la suspension.',
    ADDRESS_SUSPENDED:
      'L’opérateur du serveur a suspendu cette adresse, qui ne peut plus rien envoyer. Vos e-mails sont conservés et les nouveaux arrivent toujours.',
    ADDRESS_TAKEN: 'Cette adresse est déjà prise. Essayez-en une autre.',
    CLOCK_SKEW: 'Vérifiez la date et l’heure du téléphone, puis réessayez.',
    EMERGENCY_NUMBER:
      'Les appels d’urgence ne sont pas pris en charge. Utilisez l’application Téléphone.',
    INTERNAL_ERROR: 'Une erreur s’est produite. Réessayez.',
    INVALID_NUMBER:
      'Ce numéro n’est pas valide. Vérifiez les chiffres et l’indicatif du pays.',
    INVALID_REQUEST:
      'La demande a été refusée. Vérifiez votre saisie et réessayez.',
    INVALID_SIGNATURE:
      'Le serveur n’a pas pu vérifier ce téléphone. Réessayez.',
    NO_CONNECTION: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    NOT_AN_APP_USER: 'Ce numéro n’est pas sur Selvary.',
    NOT_FOUND: 'Cet élément n’existe plus.',
    NUMBER_SUSPENDED:
      'L’opérateur du serveur a suspendu ce numéro, qui ne peut plus ni écrire ni appeler. Vos messages sont conservés et les nouveaux arrivent toujours.',
    NUMBER_TAKEN: 'Ce numéro vient d’être pris, choisissez-en un autre',
    OWN_NUMBER: 'C’est le numéro de ce persona.',
    PAYLOAD_TOO_LARGE: 'Ce contenu est trop volumineux pour être envoyé.',
    PERSONA_HAS_NO_NUMBER: 'Obtenez d’abord un numéro pour ce persona.',
    PERSONA_LIMIT_REACHED: `Vous pouvez avoir jusqu’à ${MAX_PERSONAS} personas. Supprimez-en un pour en ajouter un autre.`,
    RATE_LIMITED: 'Trop de tentatives. Patientez un instant et réessayez.',
    RECIPIENT_NOT_READY:
      'Ce numéro est en cours de configuration. Réessayez dans un instant.',
    RECIPIENT_QUEUE_FULL:
      'Ce numéro ne peut plus recevoir de messages pour le moment. Réessayez plus tard.',
    RECIPIENT_UNAVAILABLE: 'Ce numéro n’est plus joignable sur Selvary.',
    REQUEST_REPLAYED: 'La demande n’a pas abouti. Réessayez.',
    SHORT_CODE: 'Selvary ne permet pas de joindre les numéros courts.',
    UNKNOWN_DEVICE: 'Ce téléphone n’est plus associé à votre compte.',
  },
});
