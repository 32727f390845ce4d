import { defineStrings } from './defineStrings';

export const lockStrings = defineStrings({
  en: {
    title: 'App lock',
    on: 'On',
    off: 'Off',
    switch: {
      label: 'Lock Selvary',
      description: 'Open it with your face, fingerprint or phone passcode.',
    },
    timeout: {
      title: 'Lock when I leave the app',
      immediate: 'Immediately',
      delayed: 'After {{minutes}} min',
    },
    effects:
      'With the lock on, notifications show no names or text. You can still answer a call without unlocking.',
    unavailable:
      'This phone has no screen lock. Set a passcode in your phone’s settings to use the app lock.',
    reasons: { unlock: 'Unlock Selvary', change: 'Change the app lock' },
    screen: {
      title: 'Selvary is locked',
      message: 'Use your face, fingerprint or phone passcode.',
      failed: 'Still locked. Try again, or use your phone passcode.',
      unlock: 'Unlock',
    },
  },
  fr: {
    title: 'Verrouillage',
    on: 'Activé',
    off: 'Désactivé',
    switch: {
      label: 'Verrouiller Selvary',
      description:
        'Ouvrez l’app avec votre visage, votre empreinte ou le code du téléphone.',
    },
    timeout: {
      title: 'Verrouiller quand je quitte l’app',
      immediate: 'Immédiatement',
      delayed: 'Après {{minutes}} min',
    },
    effects:
      'Avec le verrouillage, les notifications n’affichent ni nom ni texte. Vous pouvez répondre à un appel sans déverrouiller.',
    unavailable:
      'Ce téléphone n’a pas de code. Définissez-en un dans ses réglages pour verrouiller l’app.',
    reasons: {
      unlock: 'Déverrouiller Selvary',
      change: 'Modifier le verrouillage',
    },
    screen: {
      title: 'Selvary est verrouillé',
      message:
        'Utilisez votre visage, votre empreinte ou le code du téléphone.',
      failed:
        'Toujours verrouillé. Réessayez ou utilisez le code du téléphone.',
      unlock: 'Déverrouiller',
    },
  },
});
