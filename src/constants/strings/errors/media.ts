import type { MEDIA_ERROR_STATUSES } from '../../../../common/errorStatuses/media';
import { MAX_ATTACHMENT_BYTES } from '../../../../common/limits';
import { defineStrings } from '../defineStrings';

const MAX_MEGABYTES = MAX_ATTACHMENT_BYTES / 2 ** 20;

export const mediaErrorStrings = defineStrings<
  Record<keyof typeof MEDIA_ERROR_STATUSES, string>
>({
  en: {
    ATTACHMENT_TOO_LARGE: `That file is too large. The limit is ${MAX_MEGABYTES} MB.`,
    ATTACHMENT_UNAVAILABLE: 'That attachment is no longer available.',
    CAMERA_DENIED:
      'To take photos and videos, allow camera access in Settings.',
    CAMERA_UNAVAILABLE:
      'The camera isn’t available. Choose from your library instead.',
    LOCATION_DENIED:
      'To share where you are, allow location access in Settings.',
    LOCATION_UNAVAILABLE:
      'Couldn’t find your location. Check that location services are on.',
    MEDIA_UNSUPPORTED:
      'Selvary can’t remove hidden details, such as location, from that file, so it wasn’t attached. Try a JPEG, PNG or MP4.',
    NO_FILE_VIEWER:
      'No app on this phone can open that file. Save or share it instead.',
    PHOTOS_DENIED:
      'To choose from your library, allow photo access in Settings.',
    RECORDING_DENIED: 'To record, allow microphone access in Settings.',
    TRANSFER_CANCELLED: 'You cancelled this transfer.',
    UPLOAD_QUOTA_EXCEEDED:
      'You’ve reached this server’s limit for attachments. Space frees up 30 days after each one was sent.',
  },
  fr: {
    ATTACHMENT_TOO_LARGE: `Ce fichier est trop volumineux. La limite est de ${MAX_MEGABYTES} Mo.`,
    ATTACHMENT_UNAVAILABLE: 'Cette pièce jointe n’est plus disponible.',
    CAMERA_DENIED:
      'Pour prendre des photos et des vidéos, autorisez l’appareil photo dans les réglages.',
    CAMERA_UNAVAILABLE:
      'L’appareil photo est indisponible. Choisissez plutôt dans votre galerie.',
    LOCATION_DENIED:
      'Pour partager votre position, autorisez la localisation dans les réglages.',
    LOCATION_UNAVAILABLE:
      'Position introuvable. Vérifiez que la localisation est activée.',
    MEDIA_UNSUPPORTED:
      'Selvary ne peut pas retirer de ce fichier les données cachées, comme le lieu, et ne l’a donc pas joint. Essayez un JPEG, un PNG ou un MP4.',
    NO_FILE_VIEWER:
      'Aucune application de ce téléphone n’ouvre ce fichier. Enregistrez-le ou partagez-le.',
    PHOTOS_DENIED:
      'Pour choisir dans votre galerie, autorisez l’accès aux photos dans les réglages.',
    RECORDING_DENIED: 'Pour enregistrer, autorisez le micro dans les réglages.',
    TRANSFER_CANCELLED: 'Vous avez annulé ce transfert.',
    UPLOAD_QUOTA_EXCEEDED:
      'Vous avez atteint la limite de pièces jointes de ce serveur. L’espace se libère 30 jours après chaque envoi.',
  },
});
