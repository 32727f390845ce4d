import { defineStrings } from './defineStrings';

export const notificationsStrings = defineStrings({
  en: {
    title: 'Notifications',
    defaultTitle: 'Selvary',
    defaultBodies: {
      message: 'New message',
      mail: 'New email',
      call: 'Missed call',
    },
    channels: { message: 'Messages', mail: 'Email', call: 'Missed calls' },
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
      'Anyone who can see your screen may read what you turn on, even while the phone or the app is locked.',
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
    },
    channels: { message: 'Messages', mail: 'E-mails', call: 'Appels manqués' },
    preview: {
      title: 'Aperçu',
      persona: 'Ventes',
      sender: 'Acheteur du vélo',
      text: 'Est-il toujours à vendre ?',
    },
    contentTitle: 'Afficher dans les notifications',
    showsSender: 'Expéditeur',
    showsText: 'Texte du message et objet de l’e-mail',
    showsPersona: 'Nom du persona',
    warning:
      'Toute personne qui voit votre écran peut lire ce que vous activez, même si le téléphone ou l’app est verrouillé.',
    permission: {
      message:
        'Les notifications sont désactivées : rien ne signalera les nouveaux messages.',
      action: 'Activer',
    },
  },
});
