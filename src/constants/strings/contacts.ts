import { defineStrings } from './defineStrings';

export const contactsStrings = defineStrings({
  en: {
    title: 'Contacts',
    add: 'Add contact',
    search: 'Search contacts',
    appUser: { mark: 'Selvary', label: 'On Selvary' },
    foreignNumber: 'Did you mean {{number}}?',
    emptyTitle: 'No contacts yet',
    emptyMessage:
      'Contacts belong to this persona alone and stay out of your phone’s address book.',
    emptyAction: 'Add your first contact',
    noMatchTitle: 'No contact matches',
    noMatchMessage: 'Try part of a name, number or email address.',
    form: {
      newTitle: 'New contact',
      editTitle: 'Edit contact',
      name: 'Name',
      number: 'Phone number',
      email: 'Email address',
      hint: 'Add a number, an email address or both.',
    },
    actions: {
      message: 'Send a message',
      call: 'Call',
      email: 'Send an email',
      copyNumber: 'Copy number',
      copyEmail: 'Copy email address',
    },
    delete: {
      title: 'Delete {{name}}?',
      message:
        'Your conversations stay. If this contact is blocked, they stay blocked.',
      done: 'Contact deleted',
    },
    block: {
      action: 'Block',
      status: 'Blocked',
      title: 'Block {{name}}?',
      message:
        'This persona won’t get their messages or calls, and email from a blocked address goes to Blocked. They won’t be told.',
      done: '{{name}} is blocked',
    },
    unblock: {
      action: 'Unblock',
      label: 'Unblock {{name}}',
      title: 'Unblock {{name}}?',
      message:
        'They will be able to reach this persona again. Messages sent while they were blocked won’t arrive.',
    },
    blocked: {
      title: 'Blocked',
      field: 'Number, sender or email',
      hint: 'To block all email from a domain, type @example.com.',
      emptyTitle: 'Nobody is blocked',
      emptyMessage: 'Blocking is silent, and applies to this persona only.',
      kinds: {
        number: 'Phone number',
        senderName: 'Text sender',
        mailAddress: 'Email sender',
        mailDomain: 'All email from this domain',
      },
    },
    settings: {
      title: 'Who can reach you',
      doNotDisturb: 'Do not disturb',
      doNotDisturbHint:
        'Messages and email arrive silently. Calls go to voicemail.',
      contactsOnly: 'Contacts only',
      contactsOnlyHint:
        'Calls and texts from anyone else are held silently. Codes from services still arrive.',
    },
  },
  fr: {
    title: 'Contacts',
    add: 'Ajouter un contact',
    search: 'Rechercher un contact',
    appUser: { mark: 'Selvary', label: 'Sur Selvary' },
    foreignNumber: 'Plutôt le {{number}} ?',
    emptyTitle: 'Aucun contact',
    emptyMessage:
      'Les contacts n’appartiennent qu’à ce persona et restent hors du carnet d’adresses du téléphone.',
    emptyAction: 'Ajouter un premier contact',
    noMatchTitle: 'Aucun contact trouvé',
    noMatchMessage: 'Essayez une partie du nom, du numéro ou de l’adresse.',
    form: {
      newTitle: 'Nouveau contact',
      editTitle: 'Modifier le contact',
      name: 'Nom',
      number: 'Numéro de téléphone',
      email: 'Adresse e-mail',
      hint: 'Ajoutez un numéro, une adresse e-mail ou les deux.',
    },
    actions: {
      message: 'Envoyer un message',
      call: 'Appeler',
      email: 'Envoyer un e-mail',
      copyNumber: 'Copier le numéro',
      copyEmail: 'Copier l’adresse e-mail',
    },
    delete: {
      title: 'Supprimer {{name}} ?',
      message: 'Vos conversations sont conservées. Un contact bloqué le reste.',
      done: 'Contact supprimé',
    },
    block: {
      action: 'Bloquer',
      status: 'Bloqué',
      title: 'Bloquer {{name}} ?',
      message:
        'Ce persona ne recevra plus ses messages ni ses appels, et les e-mails d’une adresse bloquée iront dans Bloqués. Cette personne n’en saura rien.',
      done: 'Vous avez bloqué {{name}}',
    },
    unblock: {
      action: 'Débloquer',
      label: 'Débloquer {{name}}',
      title: 'Débloquer {{name}} ?',
      message:
        'Cette personne pourra de nouveau joindre ce persona. Les messages envoyés pendant le blocage n’arriveront pas.',
    },
    blocked: {
      title: 'Bloqués',
      field: 'Numéro, expéditeur ou e-mail',
      hint: 'Pour bloquer tout un domaine, saisissez @example.com.',
      emptyTitle: 'Personne n’est bloqué',
      emptyMessage: 'Le blocage est silencieux et ne concerne que ce persona.',
      kinds: {
        number: 'Numéro',
        senderName: 'Expéditeur de SMS',
        mailAddress: 'Expéditeur d’e-mails',
        mailDomain: 'Tous les e-mails de ce domaine',
      },
    },
    settings: {
      title: 'Qui peut vous joindre',
      doNotDisturb: 'Ne pas déranger',
      doNotDisturbHint:
        'Messages et e-mails arrivent en silence. Les appels vont sur la messagerie.',
      contactsOnly: 'Contacts uniquement',
      contactsOnlyHint:
        'Les autres appels et SMS sont retenus en silence. Les codes des services arrivent toujours.',
    },
  },
});
