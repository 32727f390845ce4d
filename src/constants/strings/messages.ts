import { defineStrings } from './defineStrings';

export const messagesStrings = defineStrings({
  en: {
    list: {
      emptyTitle: 'No conversations yet',
      emptyMessage: 'People you write to see only this persona’s number.',
      emptyAction: 'Write a message',
      ownPreview: 'You: {{text}}',
      failedPreview: 'Not sent: {{text}}',
    },
    newConversation: {
      title: 'New conversation',
      numberLabel: 'Phone number',
      numberHint: 'For another country, start with + and its code.',
      recipient: 'To',
      sender: 'They will see {{number}}',
    },
    conversation: {
      emptyTitle: 'No messages yet',
      emptyMessage: 'Write the first message below.',
      emptyEncryptedMessage:
        'Messages here are end-to-end encrypted. Only the two of you can read them.',
      options: 'Conversation options',
    },
    deletion: {
      action: 'Delete conversation',
      title: 'Delete this conversation?',
      message:
        'Its messages are removed from this phone for good. The other person keeps their copy.',
    },
    bubble: {
      encrypted: 'Encrypted',
      plain: 'Plain',
      retry: 'Retry',
      gap: 'This message couldn’t be decrypted. It will appear here if the sender’s phone can send it again.',
    },
    status: {
      sending: 'Sending',
      sent: 'Sent',
      delivered: 'Delivered',
      failed: 'Failed',
    },
    composer: {
      label: 'Message',
      send: 'Send',
      tooLong_one: 'This message is {{count}} character too long.',
      tooLong_other: 'This message is {{count}} characters too long.',
    },
    request: {
      message:
        'New sender. They won’t know their messages arrived until you accept or reply.',
      accept: 'Accept',
    },
    closed: {
      peerUnavailable:
        'This person no longer has this number on Selvary, so nothing more can be sent here.',
      ownNumberChanged:
        'This conversation used a number that you no longer have. A new one would show them your current number.',
      restart: 'Start a new conversation',
    },
  },
  fr: {
    list: {
      emptyTitle: 'Aucune conversation',
      emptyMessage: 'Vos correspondants ne voient que le numéro de ce persona.',
      emptyAction: 'Écrire un message',
      ownPreview: 'Vous : {{text}}',
      failedPreview: 'Non envoyé : {{text}}',
    },
    newConversation: {
      title: 'Nouvelle conversation',
      numberLabel: 'Numéro de téléphone',
      numberHint: 'Pour un autre pays, commencez par + et son indicatif.',
      recipient: 'À',
      sender: 'Cette personne verra le {{number}}',
    },
    conversation: {
      emptyTitle: 'Aucun message',
      emptyMessage: 'Écrivez le premier message ci-dessous.',
      emptyEncryptedMessage:
        'Ici, les messages sont chiffrés de bout en bout. Vous deux seuls pouvez les lire.',
      options: 'Options de la conversation',
    },
    deletion: {
      action: 'Supprimer la conversation',
      title: 'Supprimer cette conversation ?',
      message:
        'Ses messages seront définitivement effacés de ce téléphone. Votre correspondant garde sa copie.',
    },
    bubble: {
      encrypted: 'Chiffré',
      plain: 'En clair',
      retry: 'Réessayer',
      gap: 'Ce message n’a pas pu être déchiffré. Il s’affichera ici si le téléphone de l’expéditeur peut le renvoyer.',
    },
    status: {
      sending: 'Envoi en cours',
      sent: 'Envoyé',
      delivered: 'Distribué',
      failed: 'Échec',
    },
    composer: {
      label: 'Message',
      send: 'Envoyer',
      tooLong_one: 'Ce message a {{count}} caractère de trop.',
      tooLong_other: 'Ce message a {{count}} caractères de trop.',
    },
    request: {
      message:
        'Nouvel expéditeur. Il ne saura que ses messages sont arrivés que si vous acceptez ou répondez.',
      accept: 'Accepter',
    },
    closed: {
      peerUnavailable:
        'Cette personne n’a plus ce numéro sur Selvary : plus rien ne peut être envoyé ici.',
      ownNumberChanged:
        'Cette conversation utilisait un numéro que vous n’avez plus. Une nouvelle lui montrerait votre numéro actuel.',
      restart: 'Démarrer une nouvelle conversation',
    },
  },
});
