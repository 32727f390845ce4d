import { conversationDetailsStrings } from './conversationDetails';
import { defineStrings } from '../defineStrings';
import { mediaStrings } from '../media';

export const messagesStrings = defineStrings({
  en: {
    ...conversationDetailsStrings.en,
    you: 'You',
    unknownSender: 'Unknown sender',
    ownNumber: 'you',
    list: {
      emptyTitle: 'No conversations yet',
      emptyMessage: 'People you write to see only this persona’s number.',
      emptyAction: 'Write a message',
      senderPreview: '{{name}}: {{text}}',
      failedPreview: 'Not sent: {{text}}',
      draftPreview: 'Draft: {{text}}',
      blockedPreview: 'Blocked',
      filter: 'Conversations to show',
      all: 'All',
      unread: 'Unread',
      allReadTitle: 'You’re all caught up',
      allReadMessage: 'Conversations with new messages appear here.',
      markRead: 'Mark as read',
      closedPreview: 'Closed · {{text}}',
      select: 'Select',
      selectAll: 'Select all',
      selected_one: '{{count}} selected',
      selected_other: '{{count}} selected',
      deleteSelected: 'Delete selected',
      deleteTitle_one: 'Delete this conversation?',
      deleteTitle_other: 'Delete {{count}} conversations?',
      deleteMessage:
        'The messages are removed from this phone for good. Others keep their copy.',
      held: 'Held',
      heldExplanation: 'These came from strangers while Contacts only was on.',
    },
    search: {
      label: 'Search messages',
      emptyTitle: 'Nothing found',
      emptyMessage:
        'Try another word. Only this persona’s messages are searched.',
    },
    newConversation: {
      title: 'New conversation',
      numberLabel: 'Phone number',
      nameLabel: 'Name or number',
      numberHint: 'For another country, start with + and its code.',
      useLetters: 'Search contacts by name',
      useKeypad: 'Use the number pad',
      recipient: 'To',
      sender: 'They will see {{number}}',
      addAnother: 'Add another person',
      titleHint: 'Optional',
      createGroup: 'Create group',
    },
    conversation: {
      emptyTitle: 'No messages yet',
      emptyMessage: 'Write the first message below.',
      emptyEncryptedMessage:
        'Messages here are end-to-end encrypted. Only the people in this conversation can read them.',
      emptyUnreachableMessage: 'This number isn’t on Selvary.',
      emptyGroup: 'Empty group',
      details: 'Conversation details',
      showLatest: 'Latest messages',
    },
    kind: {
      ...mediaStrings.en.kinds,
      location: mediaStrings.en.location.title,
    },
    bubble: {
      encrypted: 'Encrypted',
      plain: 'Plain',
      edited: 'Edited',
      incomplete: 'Incomplete',
      deleted: 'This message was deleted',
      missingQuote: 'Original message unavailable',
      hint: 'Touch and hold for options',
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
      attach: 'Attach',
      record: 'Record a voice note',
      tooLong_one: 'This message is {{count}} character too long.',
      tooLong_other: 'This message is {{count}} characters too long.',
    },
    menu: {
      reactions: 'Reactions',
      reply: 'Reply',
      deleteForMe: 'Delete for me',
      deleteForEveryone: 'Delete for everyone',
    },
    editing: {
      title: 'Edit message',
      encrypted: 'Everyone will see the new text.',
      plain: 'This changes only your copy. They keep the text you sent.',
    },
    messageDeletion: {
      everyoneTitle: 'Delete for everyone?',
      everyoneMessage:
        'The message is removed from every phone. People will see that something was deleted.',
      localTitle: 'Delete from this phone?',
      localMessage: 'Anyone else who has this message keeps their copy.',
      plainMessage:
        'This removes only your copy. A text sent to an outside number can’t be taken back.',
    },
    request: {
      message:
        'New sender. They won’t know their messages arrived until you accept or reply.',
      groupMessage:
        'New group. Its members won’t know their messages arrived until you accept or reply.',
      plainMessage: 'New sender. They aren’t told what you choose.',
      accept: 'Accept',
      block: 'Block',
    },
    blocked: {
      message: 'You’ve blocked this sender. Nothing they send reaches you.',
      unblock: 'Unblock',
    },
    closed: {
      peerUnavailable:
        'This person no longer has this number on Selvary, so nothing more can be sent here. A new conversation may reach someone else, unencrypted.',
      ownNumberChanged:
        'This conversation used a number that you no longer have. A new one would show them your current number.',
      notMember: 'You’re no longer in this group.',
      receiveOnly: 'You can’t reply to this sender.',
      restart: 'Start a new conversation',
    },
  },
  fr: {
    ...conversationDetailsStrings.fr,
    you: 'Vous',
    unknownSender: 'Expéditeur inconnu',
    ownNumber: 'votre numéro',
    list: {
      emptyTitle: 'Aucune conversation',
      emptyMessage: 'Vos correspondants ne voient que le numéro de ce persona.',
      emptyAction: 'Écrire un message',
      senderPreview: '{{name}} : {{text}}',
      failedPreview: 'Non envoyé : {{text}}',
      draftPreview: 'Brouillon : {{text}}',
      blockedPreview: 'Bloqué',
      filter: 'Conversations à afficher',
      all: 'Toutes',
      unread: 'Non lues',
      allReadTitle: 'Vous êtes à jour',
      allReadMessage:
        'Les conversations avec de nouveaux messages s’affichent ici.',
      markRead: 'Marquer comme lue',
      closedPreview: 'Fermée · {{text}}',
      select: 'Sélectionner',
      selectAll: 'Tout sélectionner',
      selected_one: '{{count}} cochée',
      selected_other: '{{count}} cochées',
      deleteSelected: 'Supprimer la sélection',
      deleteTitle_one: 'Supprimer cette conversation ?',
      deleteTitle_other: 'Supprimer {{count}} conversations ?',
      deleteMessage:
        'Les messages seront définitivement effacés de ce téléphone. Les autres gardent leur copie.',
      held: 'En attente',
      heldExplanation:
        'Ces messages d’inconnus sont arrivés en mode Contacts uniquement.',
    },
    search: {
      label: 'Rechercher des messages',
      emptyTitle: 'Aucun résultat',
      emptyMessage:
        'Essayez un autre mot. La recherche ne porte que sur ce persona.',
    },
    newConversation: {
      title: 'Nouvelle conversation',
      numberLabel: 'Numéro de téléphone',
      nameLabel: 'Nom ou numéro',
      numberHint: 'Pour un autre pays, commencez par + et son indicatif.',
      useLetters: 'Chercher un contact par son nom',
      useKeypad: 'Utiliser le pavé numérique',
      recipient: 'À',
      sender: 'Cette personne verra le {{number}}',
      addAnother: 'Ajouter une autre personne',
      titleHint: 'Facultatif',
      createGroup: 'Créer le groupe',
    },
    conversation: {
      emptyTitle: 'Aucun message',
      emptyMessage: 'Écrivez le premier message.',
      emptyEncryptedMessage:
        'Ici, les messages sont chiffrés de bout en bout. Seuls les participants peuvent les lire.',
      emptyUnreachableMessage: 'Ce numéro n’est pas sur Selvary.',
      emptyGroup: 'Groupe vide',
      details: 'Détails de la conversation',
      showLatest: 'Derniers messages',
    },
    kind: {
      ...mediaStrings.fr.kinds,
      location: mediaStrings.fr.location.title,
    },
    bubble: {
      encrypted: 'Chiffré',
      plain: 'En clair',
      edited: 'Modifié',
      incomplete: 'Incomplet',
      deleted: 'Ce message a été supprimé',
      missingQuote: 'Message d’origine indisponible',
      hint: 'Appuyez longuement pour les options',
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
      attach: 'Joindre',
      record: 'Enregistrer un message vocal',
      tooLong_one: 'Ce message a {{count}} caractère de trop.',
      tooLong_other: 'Ce message a {{count}} caractères de trop.',
    },
    menu: {
      reactions: 'Réactions',
      reply: 'Répondre',
      deleteForMe: 'Supprimer pour moi',
      deleteForEveryone: 'Supprimer pour tous',
    },
    editing: {
      title: 'Modifier le message',
      encrypted: 'Tout le monde verra le nouveau texte.',
      plain: 'Seule votre copie change. Le SMS envoyé reste tel quel.',
    },
    messageDeletion: {
      everyoneTitle: 'Supprimer pour tous ?',
      everyoneMessage:
        'Le message sera effacé de tous les téléphones. Chacun verra qu’un message a été supprimé.',
      localTitle: 'Supprimer de ce téléphone ?',
      localMessage:
        'Les autres personnes qui ont ce message gardent leur copie.',
      plainMessage:
        'Seule votre copie est effacée. Un SMS envoyé à un numéro externe ne peut pas être repris.',
    },
    request: {
      message:
        'Nouvel expéditeur. Il ne saura que ses messages sont arrivés que si vous acceptez ou répondez.',
      groupMessage:
        'Nouveau groupe. Ses membres ne sauront que leurs messages sont arrivés que si vous acceptez ou répondez.',
      plainMessage: 'Nouvel expéditeur. Il ne connaîtra pas votre choix.',
      accept: 'Accepter',
      block: 'Bloquer',
    },
    blocked: {
      message:
        'Vous avez bloqué cet expéditeur. Rien de ce qu’il envoie ne vous parvient.',
      unblock: 'Débloquer',
    },
    closed: {
      peerUnavailable:
        'Cette personne n’a plus ce numéro sur Selvary : plus rien ne peut être envoyé ici. Une nouvelle conversation pourrait atteindre quelqu’un d’autre, sans chiffrement.',
      ownNumberChanged:
        'Cette conversation utilisait un numéro que vous n’avez plus. Une nouvelle lui montrerait votre numéro actuel.',
      notMember: 'Vous ne faites plus partie de ce groupe.',
      receiveOnly: 'Vous ne pouvez pas répondre à cet expéditeur.',
      restart: 'Démarrer une nouvelle conversation',
    },
  },
});
