import type { CALLS_ERROR_STATUSES } from '../../../../common/errorStatuses/calls';
import { defineStrings } from '../defineStrings';

export const callsErrorStrings = defineStrings<
  Record<keyof typeof CALLS_ERROR_STATUSES, string>
>({
  en: {
    CALL_IN_PROGRESS: 'Finish your current call first.',
    CALL_MEDIA_FAILED: 'The call’s audio couldn’t be connected. Try again.',
    CALL_NOT_FOUND: 'That call has ended.',
    CALLEE_IS_APP_USER:
      'That number is now on Selvary. Call again for a free, encrypted call.',
    CALLING_NOT_CONFIGURED: 'This server isn’t set up for this kind of call.',
    MICROPHONE_DENIED:
      'Allow microphone access in Settings to make and take calls.',
    NUMBER_CANNOT_CALL: 'This number can’t call numbers outside Selvary.',
    SERVER_RESTARTING: 'The server is restarting. Try again in a minute.',
    VOICE_CARRIER_UNAVAILABLE:
      'The phone network can’t be reached. Try again in a moment.',
  },
  fr: {
    CALL_IN_PROGRESS: 'Terminez d’abord votre appel en cours.',
    CALL_MEDIA_FAILED: 'Le son de l’appel n’a pas pu être établi. Réessayez.',
    CALL_NOT_FOUND: 'Cet appel est terminé.',
    CALLEE_IS_APP_USER:
      'Ce numéro est désormais sur Selvary. Rappelez-le pour un appel gratuit et chiffré.',
    CALLING_NOT_CONFIGURED:
      'Ce serveur n’est pas configuré pour ce type d’appel.',
    MICROPHONE_DENIED:
      'Autorisez l’accès au micro dans les réglages pour passer et recevoir des appels.',
    NUMBER_CANNOT_CALL: 'Ce numéro ne peut pas appeler en dehors de Selvary.',
    SERVER_RESTARTING: 'Le serveur redémarre. Réessayez dans une minute.',
    VOICE_CARRIER_UNAVAILABLE:
      'Le réseau téléphonique est injoignable. Réessayez dans un instant.',
  },
});
