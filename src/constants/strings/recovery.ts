import { defineStrings } from './defineStrings';

export const recoveryStrings = defineStrings({
  en: {
    unlock: {
      usePasscode: 'Use passcode',
      export: 'Unlock to see your recovery key',
      replace: 'Unlock to replace your recovery key',
      deletion: 'Unlock to delete everything',
    },
    reminder: {
      message:
        'Without your recovery key, losing this phone means losing your personas.',
      action: 'Save recovery key',
    },
    key: {
      title: 'Recovery key',
      saved: 'Saved',
      notSaved: 'Not saved',
      headline: 'Your only way back in',
      purpose:
        'If you lose this phone, the key brings your account back on a new one. Nobody can reset it for you.',
      backup:
        'Saving it starts an encrypted backup of your history, which you can turn off in Settings.',
      secrecy:
        'Anyone who has the key can take over your account. Selvary will never ask you to send it.',
      show: 'Show my key',
      confirm: 'Confirm',
      confirmed: 'Recovery key confirmed',
    },
    copy: {
      instructions:
        'Write down the key and the server, or save them in a password manager. Keep them away from this phone.',
      groupLabel: 'Group {{groupNumber}}: {{characters}}',
      copyKey: 'Copy key',
      saved: 'I’ve saved it',
      checkTitle: 'Check your copy',
      checkInstructions:
        'Enter the key from where you saved it, so you know it will work when you need it.',
    },
    field: {
      hint: '14 groups of 5 characters. Case and spaces don’t matter.',
      character:
        'Group {{groupNumber}} has “{{character}}”, which a key never contains.',
      group: 'There’s a typo in group {{groupNumber}}.',
      tooShort_one: '{{count}} more character',
      tooShort_other: '{{count}} more characters',
      tooLong_one: 'The key ends with {{count}} character too many.',
      tooLong_other: 'The key ends with {{count}} characters too many.',
      checksum: 'There’s more than one typo. Check every group.',
      mismatch: 'That’s a different key from the one just shown.',
    },
    replace: {
      row: 'Replace recovery key',
      title: 'Replace key',
      newKeyTitle: 'Your new key',
      headline: 'Shut out the old key',
      reason:
        'A lost phone holds a copy of your key. Replace it if a phone is missing or someone may have seen it.',
      oldKey:
        'Your current key works until you confirm the new one, and never again after that.',
      unchanged: 'Your personas, numbers and history stay as they are.',
      create: 'Create a new key',
      leaveTitle: 'Leave without replacing?',
      leaveMessage: 'The new key isn’t confirmed, so keep your old one.',
      leave: 'Leave',
      confirmed: 'Key replaced. The old one no longer works.',
      pending:
        'The server hasn’t confirmed your new recovery key yet. Keep both keys until this notice goes away.',
    },
    offer: {
      title: 'Your account is back',
      message:
        'Your old phone holds a copy of your recovery key. Replace the key now so that whoever has that phone can’t take the account back.',
      later: 'Not now',
    },
    backup: {
      title: 'History backup',
      on: 'On',
      off: 'Off',
      needsKey: 'Not started',
      state: {
        current: 'Up to date',
        pending: 'Changes waiting',
        full: 'Full',
      },
      usage: '{{used}} of {{quota}}',
      history: 'Back up history',
      historyDescription:
        'Messages, calls, voicemail and mail drafts, encrypted on this phone. Only your recovery key opens them.',
      disableTitle: 'Turn off history backup?',
      disableMessage:
        'Your messages, calls, voicemail and mail drafts are deleted from the backup. They stay on this phone, and are lost if you lose it.',
      disable: 'Turn off',
    },
    restoredItems: {
      title: 'What comes back',
      always:
        'Personas, numbers, addresses, credit, contacts, cards, settings, and mail with its attachments.',
      history:
        'Messages, calls, voicemail and mail drafts, if history backup is on.',
      media:
        'Photos, videos, voice notes and files in encrypted conversations, from the last 30 days.',
      never:
        'Not older media or files in drafts. Never deleted or disappearing messages.',
    },
    restore: {
      title: 'Restore',
      instructions:
        'Your recovery key moves your account to this phone. The old phone is shut out and erases its copy.',
      overwriteInstructions:
        'Once your recovery key is accepted, your backup replaces the data on this phone. Until then, nothing changes.',
      submit: 'Restore',
    },
    progress: {
      title: 'Restoring your account',
      pausedTitle: 'Restore paused',
      message:
        'Nothing is lost if the app closes or the connection drops. It carries on where it stopped.',
      stage: {
        connecting: 'Connecting',
        downloading: 'Downloading your backup',
        importing: 'Rebuilding your history',
      },
      percent: '{{percent}}%',
      retry: 'Try again',
      stop: 'Stop restoring',
      stopTitle: 'Stop restoring?',
      stopMessage:
        'What has been restored so far is erased from this phone. Your recovery key can start again at any time.',
      stopConfirm: 'Stop',
    },
    server: {
      title: 'Server',
      instructions:
        'Anyone can host a Selvary server. Your account stays on the one you start with.',
      address: 'Server address',
      required: 'Enter the server’s address.',
      trust:
        'Choose one you trust. Its operator knows which numbers and addresses are yours, and handles your outside calls, texts and mail.',
      submit: 'Use this server',
      useDefault: 'Use the default server',
    },
    deletion: {
      row: 'Delete everything',
      title: 'Delete everything?',
      message:
        'Your numbers are released and your addresses stop working. All personas, messages, calls, mail, contacts, cards, credit and the backup are erased from this phone and the server. Not even your recovery key can undo this.',
      confirm: 'Delete',
    },
  },
  fr: {
    unlock: {
      usePasscode: 'Utiliser le code',
      export: 'Déverrouillez pour voir votre clé de récupération',
      replace: 'Déverrouillez pour remplacer votre clé de récupération',
      deletion: 'Déverrouillez pour tout supprimer',
    },
    reminder: {
      message:
        'Sans votre clé de récupération, perdre ce téléphone, c’est perdre vos personas.',
      action: 'Enregistrer la clé',
    },
    key: {
      title: 'Clé de récupération',
      saved: 'Notée',
      notSaved: 'À noter',
      headline: 'Votre seul moyen de revenir',
      purpose:
        'Si vous perdez ce téléphone, la clé restaure votre compte sur un autre. Personne ne peut la réinitialiser.',
      backup:
        'L’enregistrer lance une sauvegarde chiffrée de votre historique, désactivable dans les réglages.',
      secrecy:
        'Quiconque détient la clé peut prendre votre compte. Selvary ne vous demandera jamais de l’envoyer.',
      show: 'Afficher ma clé',
      confirm: 'Confirmer',
      confirmed: 'Clé de récupération confirmée',
    },
    copy: {
      instructions:
        'Notez la clé et le serveur, ou placez-les dans un gestionnaire de mots de passe. Gardez-les loin de ce téléphone.',
      groupLabel: 'Groupe {{groupNumber}} : {{characters}}',
      copyKey: 'Copier la clé',
      saved: 'Je l’ai notée',
      checkTitle: 'Vérifiez votre copie',
      checkInstructions:
        'Saisissez la clé telle que vous l’avez notée, pour vérifier qu’elle fonctionnera le moment venu.',
    },
    field: {
      hint: '14 groupes de 5 caractères. Casse et espaces sont ignorés.',
      character:
        'Le groupe {{groupNumber}} contient « {{character}} », absent de toute clé.',
      group: 'Il y a une faute dans le groupe {{groupNumber}}.',
      tooShort_one: 'Encore {{count}} caractère',
      tooShort_other: 'Encore {{count}} caractères',
      tooLong_one: 'La clé se termine par {{count}} caractère de trop.',
      tooLong_other: 'La clé se termine par {{count}} caractères de trop.',
      checksum: 'Il y a plusieurs fautes. Vérifiez chaque groupe.',
      mismatch: 'Ce n’est pas la clé qui vient d’être affichée.',
    },
    replace: {
      row: 'Remplacer la clé de récupération',
      title: 'Remplacer la clé',
      newKeyTitle: 'Votre nouvelle clé',
      headline: 'Invalidez l’ancienne clé',
      reason:
        'Un téléphone perdu contient une copie de votre clé. Remplacez-la s’il a disparu ou si quelqu’un a pu la voir.',
      oldKey:
        'Votre clé actuelle fonctionne jusqu’à la confirmation de la nouvelle, puis plus jamais.',
      unchanged: 'Vos personas, numéros et historique ne changent pas.',
      create: 'Créer une nouvelle clé',
      leaveTitle: 'Quitter sans remplacer ?',
      leaveMessage: 'La nouvelle clé n’est pas confirmée : gardez l’ancienne.',
      leave: 'Quitter',
      confirmed: 'Clé remplacée. L’ancienne ne fonctionne plus.',
      pending:
        'Le serveur n’a pas encore confirmé votre nouvelle clé. Gardez les deux clés tant que cet avis est affiché.',
    },
    offer: {
      title: 'Votre compte est restauré',
      message:
        'Votre ancien téléphone contient une copie de votre clé. Remplacez-la pour que personne ne puisse s’en servir pour reprendre le compte.',
      later: 'Plus tard',
    },
    backup: {
      title: 'Sauvegarde',
      on: 'Activée',
      off: 'Désactivée',
      needsKey: 'En attente',
      state: { current: 'À jour', pending: 'Envoi en attente', full: 'Pleine' },
      usage: '{{used}} sur {{quota}}',
      history: 'Sauvegarder l’historique',
      historyDescription:
        'Messages, appels, enregistrements du répondeur et brouillons, chiffrés sur ce téléphone. Seule votre clé de récupération les ouvre.',
      disableTitle: 'Ne plus sauvegarder l’historique ?',
      disableMessage:
        'Vos messages, appels, enregistrements du répondeur et brouillons sont retirés de la sauvegarde. Ils restent sur ce téléphone et seront perdus avec lui.',
      disable: 'Désactiver',
    },
    restoredItems: {
      title: 'Ce qui est restauré',
      always:
        'Personas, numéros, adresses, crédit, contacts, cartes, réglages, et e-mails avec leurs pièces jointes.',
      history:
        'Messages, appels, enregistrements du répondeur et brouillons, si l’historique est sauvegardé.',
      media:
        'Photos, vidéos, messages vocaux et fichiers des conversations chiffrées, sur les 30 derniers jours.',
      never:
        'Ni les médias plus anciens, ni les fichiers des brouillons. Jamais les messages supprimés ou éphémères.',
    },
    restore: {
      title: 'Restaurer',
      instructions:
        'Votre clé de récupération transfère votre compte sur ce téléphone. L’ancien perd l’accès et efface sa copie.',
      overwriteInstructions:
        'Une fois votre clé acceptée, votre sauvegarde remplace les données de ce téléphone. D’ici là, rien ne change.',
      submit: 'Restaurer',
    },
    progress: {
      title: 'Restauration du compte',
      pausedTitle: 'Restauration en pause',
      message:
        'Rien n’est perdu si l’app se ferme ou si la connexion est coupée. La restauration reprend où elle s’est arrêtée.',
      stage: {
        connecting: 'Connexion',
        downloading: 'Téléchargement',
        importing: 'Reconstruction de l’historique',
      },
      percent: '{{percent}} %',
      retry: 'Réessayer',
      stop: 'Arrêter la restauration',
      stopTitle: 'Arrêter la restauration ?',
      stopMessage:
        'Ce qui a déjà été restauré est effacé de ce téléphone. Votre clé permet de recommencer à tout moment.',
      stopConfirm: 'Arrêter',
    },
    server: {
      title: 'Serveur',
      instructions:
        'Tout le monde peut héberger un serveur Selvary. Votre compte reste sur celui où vous le créez.',
      address: 'Adresse du serveur',
      required: 'Saisissez l’adresse du serveur.',
      trust:
        'Choisissez un serveur de confiance. Son opérateur sait quels numéros et adresses sont les vôtres, et achemine vos appels, SMS et e-mails externes.',
      submit: 'Utiliser ce serveur',
      useDefault: 'Utiliser le serveur par défaut',
    },
    deletion: {
      row: 'Tout supprimer',
      title: 'Tout supprimer ?',
      message:
        'Vos numéros sont libérés et vos adresses désactivées. Personas, messages, appels, e-mails, contacts, cartes, crédit et sauvegarde sont effacés de ce téléphone et du serveur. Même votre clé de récupération n’y pourra rien.',
      confirm: 'Supprimer',
    },
  },
});
