import { defineStrings } from './defineStrings';

export const onboardingStrings = defineStrings({
  en: {
    welcome: {
      headline: 'A number for every side of your life',
      privacyStatement:
        'No sign-up, no password, no personal details. Your keys are made on this phone, and everything in the app is encrypted.',
      start: 'Start',
      privacyLink: 'How Selvary protects you',
      restore: 'Restore with a recovery key',
      otherServer: 'Use another server',
      chosenServer: 'Server: {{address}}',
      revoked:
        'Your account was restored on another phone, so it was erased from this one. If that wasn’t you, restore it now and replace your recovery key.',
      deletionPending:
        'Everything is erased from this phone. Keep Selvary installed until it can reach the server and delete your account there too.',
    },
    keys: {
      title: 'Selvary can’t reach its keys',
      message:
        'Your personas are still on this phone and nothing has been changed. Unlock or restart the phone, then try again.',
      retry: 'Try again',
      stillUnavailable: 'The keys are still unavailable.',
      erase: 'Erase and start over',
      eraseTitle: 'Erase Selvary on this phone?',
      eraseMessage:
        'Every persona and message on this phone is erased. Without your recovery key, your numbers and addresses are lost for good.',
      eraseConfirm: 'Erase',
    },
    update: {
      title: 'Update Selvary to continue',
      message:
        'Your data was saved by a newer version of the app. It is safe, and will open once you install the latest version.',
    },
  },
  fr: {
    welcome: {
      headline: 'Un numéro pour chaque facette de votre vie',
      privacyStatement:
        'Ni inscription, ni mot de passe, ni données personnelles. Vos clés sont créées sur ce téléphone, et tout est chiffré dans l’app.',
      start: 'Commencer',
      privacyLink: 'Comment Selvary vous protège',
      restore: 'Restaurer avec une clé',
      otherServer: 'Utiliser un autre serveur',
      chosenServer: 'Serveur : {{address}}',
      revoked:
        'Votre compte a été restauré sur un autre téléphone, et donc effacé de celui-ci. Si ce n’était pas vous, restaurez-le et remplacez votre clé de récupération.',
      deletionPending:
        'Tout est effacé de ce téléphone. Gardez l’app installée jusqu’à ce qu’elle puisse joindre le serveur et y supprimer votre compte.',
    },
    keys: {
      title: 'Selvary n’accède pas à ses clés',
      message:
        'Vos personas sont toujours sur ce téléphone et rien n’a été modifié. Déverrouillez ou redémarrez le téléphone, puis réessayez.',
      retry: 'Réessayer',
      stillUnavailable: 'Les clés sont toujours inaccessibles.',
      erase: 'Effacer et recommencer',
      eraseTitle: 'Effacer Selvary de ce téléphone ?',
      eraseMessage:
        'Tous les personas et messages de ce téléphone seront effacés. Sans votre clé de récupération, vos numéros et adresses seront définitivement perdus.',
      eraseConfirm: 'Effacer',
    },
    update: {
      title: 'Mettez Selvary à jour',
      message:
        'Vos données ont été enregistrées par une version plus récente de l’app. Elles sont intactes et s’ouvriront après la mise à jour.',
    },
  },
});
