import { defineStrings } from './defineStrings';

export const mediaStrings = defineStrings({
  en: {
    kinds: {
      photo: 'Photo',
      video: 'Video',
      gif: 'GIF',
      voice: 'Voice note',
      document: 'File',
    },
    sheet: {
      title: 'Attach',
      cameraPhoto: 'Camera',
      cameraVideo: 'Video',
      library: 'Library',
      documents: 'File',
      gif: 'GIF',
      location: 'Location',
      privacy:
        'Location, time and camera details are removed from photos and videos.',
      preparing: 'Preparing attachment',
      notAttached: 'Not attached',
    },
    openSettings: 'Open Settings',
    remove: 'Remove {{name}}',
    download: 'Download, {{size}}',
    cancelTransfer: 'Cancel transfer, {{percent}}% done',
    unavailable: 'No longer available',
    gifs: {
      title: 'GIFs',
      search: 'Search GIFs',
      categories: 'Categories',
      all: 'All',
      emptyTitle: 'No GIFs found',
      emptyMessage: 'Try another word, such as “thanks” or “party”.',
    },
    location: {
      title: 'Location',
      sheetTitle: 'Share your location',
      locating: 'Finding your location…',
      warning:
        'Everyone in this conversation will see exactly where you are now.',
      send: 'Send location',
      showMap: 'Tap to show the map',
      copy: 'Copy coordinates',
      noMap:
        'This version of Selvary has no map. The coordinates work in any maps app.',
    },
    viewer: {
      share: 'Share',
      saved: 'Saved',
      failed:
        'This can’t be shown on this phone. Save or share it to open it elsewhere.',
    },
    voice: {
      play: 'Play',
      pause: 'Pause',
      position: 'Playback position',
      discard: 'Discard recording',
      send: 'Send voice note',
    },
  },
  fr: {
    kinds: {
      photo: 'Photo',
      video: 'Vidéo',
      gif: 'GIF',
      voice: 'Message vocal',
      document: 'Fichier',
    },
    sheet: {
      title: 'Joindre',
      cameraPhoto: 'Photo',
      cameraVideo: 'Vidéo',
      library: 'Galerie',
      documents: 'Fichier',
      gif: 'GIF',
      location: 'Position',
      privacy:
        'Le lieu, l’heure et le modèle d’appareil sont retirés des photos et vidéos.',
      preparing: 'Préparation de la pièce jointe',
      notAttached: 'Ajout impossible',
    },
    openSettings: 'Ouvrir les réglages',
    remove: 'Retirer {{name}}',
    download: 'Télécharger, {{size}}',
    cancelTransfer: 'Annuler le transfert, {{percent}} % effectués',
    unavailable: 'Plus disponible',
    gifs: {
      title: 'GIF',
      search: 'Rechercher un GIF',
      categories: 'Catégories',
      all: 'Tous',
      emptyTitle: 'Aucun GIF trouvé',
      emptyMessage: 'Essayez un autre mot, comme « merci » ou « fête ».',
    },
    location: {
      title: 'Position',
      sheetTitle: 'Partager votre position',
      locating: 'Recherche de votre position…',
      warning:
        'Tous les participants verront exactement où vous êtes en ce moment.',
      send: 'Envoyer la position',
      showMap: 'Touchez pour voir la carte',
      copy: 'Copier les coordonnées',
      noMap:
        'Cette version de Selvary n’a pas de carte. Les coordonnées fonctionnent dans toute application de cartes.',
    },
    viewer: {
      share: 'Partager',
      saved: 'Enregistré',
      failed:
        'Ce téléphone ne peut pas l’afficher. Enregistrez-le ou partagez-le pour l’ouvrir ailleurs.',
    },
    voice: {
      play: 'Lire',
      pause: 'Pause',
      position: 'Position de lecture',
      discard: 'Supprimer l’enregistrement',
      send: 'Envoyer le message vocal',
    },
  },
});
