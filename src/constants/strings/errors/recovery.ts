import type { RECOVERY_ERROR_STATUSES } from '../../../../common/errorStatuses/recovery';
import { defineStrings } from '../defineStrings';

export const recoveryErrorStrings = defineStrings<
  Record<keyof typeof RECOVERY_ERROR_STATUSES, string>
>({
  en: {
    BACKUP_FULL:
      'Your backup is full, so new items aren’t being saved. Delete old conversations to make room.',
    BACKUP_TOO_NEW:
      'This backup was made by a newer version of Selvary. Update the app to finish restoring.',
    INSECURE_SERVER_ADDRESS: 'The address must start with https://.',
    INVALID_RECOVERY_KEY:
      'That recovery key has a typo. Check it and try again.',
    INVALID_SERVER_ADDRESS: 'Enter an address such as selvary.example.org.',
    SERVER_NOT_FOUND:
      'No Selvary server answered there. Check the address and your connection.',
    UNKNOWN_RECOVERY_KEY:
      'No account on this server has that key. It may have been replaced, or belong to another server.',
    UNLOCK_FAILED: 'Selvary couldn’t confirm it’s you. Try again.',
  },
  fr: {
    BACKUP_FULL:
      'Votre sauvegarde est pleine : les nouveaux éléments n’y sont plus ajoutés. Supprimez d’anciennes conversations.',
    BACKUP_TOO_NEW:
      'Cette sauvegarde vient d’une version plus récente de Selvary. Mettez l’app à jour pour terminer la restauration.',
    INSECURE_SERVER_ADDRESS: 'L’adresse doit commencer par https://.',
    INVALID_RECOVERY_KEY:
      'Cette clé de récupération contient une faute. Vérifiez-la et réessayez.',
    INVALID_SERVER_ADDRESS: 'Saisissez une adresse comme selvary.example.org.',
    SERVER_NOT_FOUND:
      'Aucun serveur Selvary n’a répondu. Vérifiez l’adresse et votre connexion.',
    UNKNOWN_RECOVERY_KEY:
      'Aucun compte de ce serveur n’a cette clé. Elle a peut-être été remplacée, ou vient d’un autre serveur.',
    UNLOCK_FAILED: 'Selvary n’a pas pu confirmer votre identité. Réessayez.',
  },
});
