import { defineStrings } from './defineStrings';

export const hubStrings = defineStrings({
  en: {
    tabs: {
      personas: 'Personas',
      credit: 'Credit',
      settings: 'Settings',
      messages: 'Messages',
      calls: 'Calls',
      email: 'Email',
    },
    connection: {
      connecting: 'Connecting…',
      offline: 'No connection. Messages will go out when you’re back online.',
      offlineCalls:
        'No connection. You can call again once you’re back online.',
      rejected:
        'The server no longer recognises this phone, so nothing can be sent or received.',
    },
    discard: {
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    noNumber: {
      caption: 'No number',
      title: 'No number yet',
      messages:
        'Give this persona its own number to send and receive messages.',
      calls: 'Give this persona its own number to make and take calls.',
      action: 'Get a number',
    },
    noAddress: {
      title: 'No address yet',
      message:
        'Give this persona its own email address and keep yours private.',
      action: 'Get an address',
    },
    noCalls: {
      title: 'No calls yet',
      message: 'Calls to and from this number appear here.',
    },
  },
  fr: {
    tabs: {
      personas: 'Personas',
      credit: 'Crédit',
      settings: 'Réglages',
      messages: 'Messages',
      calls: 'Appels',
      email: 'E-mail',
    },
    connection: {
      connecting: 'Connexion…',
      offline:
        'Pas de connexion. Les messages partiront dès le retour du réseau.',
      offlineCalls:
        'Pas de connexion. Vous pourrez appeler dès le retour du réseau.',
      rejected:
        'Le serveur ne reconnaît plus ce téléphone : rien ne peut être envoyé ni reçu.',
    },
    discard: {
      title: 'Abandonner les modifications ?',
      message: 'Ce que vous avez saisi n’a pas été enregistré.',
      confirm: 'Abandonner',
      cancel: 'Continuer',
    },
    noNumber: {
      caption: 'Aucun numéro',
      title: 'Pas encore de numéro',
      messages:
        'Donnez un numéro à ce persona pour envoyer et recevoir des messages.',
      calls:
        'Donnez un numéro à ce persona pour passer et recevoir des appels.',
      action: 'Obtenir un numéro',
    },
    noAddress: {
      title: 'Pas encore d’adresse',
      message:
        'Donnez une adresse e-mail à ce persona et gardez la vôtre pour vous.',
      action: 'Obtenir une adresse',
    },
    noCalls: {
      title: 'Aucun appel',
      message: 'Les appels émis et reçus avec ce numéro s’affichent ici.',
    },
  },
});
