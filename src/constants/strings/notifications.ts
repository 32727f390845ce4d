import { defineStrings } from './defineStrings';

export const notificationsStrings = defineStrings({
  en: {
    title: 'Notifications',
    defaultTitle: 'Selvary',
    defaultBodies: {
      message: 'New message',
      mail: 'New email',
      call: 'Missed call',
      expiry: 'Something you set up ends within a day',
    },
    expiry: {
      persona: 'A persona will be deleted within a day',
      address: 'A temporary address stops within a day',
    },
    hiddenByLock: 'App lock is on, so notifications show no names or text.',
    channels: {
      message: 'Messages',
      mail: 'Email',
      call: 'Missed calls',
      expiry: 'Reminders',
    },
    preview: {
      title: 'Preview',
      persona: 'Selling',
      sender: 'Bike buyer',
      text: 'Is it still for sale?',
    },
    contentTitle: 'Show in notifications',
    showsSender: 'Sender',
    showsText: 'Message text and email subject',
    showsPersona: 'Persona name',
    warning:
      'Anyone who can see your screen may read what you turn on, even while the phone is locked.',
    permission: {
      message: 'Notifications are off, so you won’t hear about new messages.',
      action: 'Turn on',
    },
  },
  fr: {
    title: 'Notifications',
    defaultTitle: 'Selvary',
    defaultBodies: {
      message: 'Nouveau message',
      mail: 'Nouvel e-mail',
      call: 'Appel manqué',
      expiry: 'Une échéance arrive dans moins d’un jour',
    },
    expiry: {
      persona: 'Un persona sera supprimé dans moins d’un jour',
      address: 'Une adresse temporaire expire dans moins d’un jour',
    },
    hiddenByLock:
      'Avec le verrouillage de l’app, les notifications n’affichent ni nom ni texte.',
    channels: {
      message: 'Messages',
      mail: 'E-mails',
      call: 'Appels manqués',
      expiry: 'Rappels',
    },
    preview: {
      title: 'Aperçu',
      persona: 'Ventes',
      sender: 'Acheteur du vélo',
      text: 'Est-il toujours à vendre ?',
    },
    contentTitle: 'Afficher dans les notifications',
    showsSender: 'Expéditeur',
    showsText: 'Texte du message et objet de l’e-mail',
    showsPersona: 'Nom du persona',
    warning:
      'Toute personne qui voit votre écran peut lire ce que vous activez, même si le téléphone est verrouillé.',
    permission: {
      message:
        'Les notifications sont désactivées : rien ne signalera les nouveaux messages.',
      action: 'Activer',
    },
  },
});
