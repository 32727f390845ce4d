import { defineStrings } from './defineStrings';

export const mailStrings = defineStrings({
  "en": {
    "lists": {
      "label": "Folders",
      "inbox": "Inbox",
      "promotions": "Promotions",
      "sent": "Sent",
      "drafts": "Drafts",
      "trash": "Trash",
      "blocked": "Blocked"
    },
    "empty": {
      "inbox": {
        "title": "No mail yet",
        "message": "Give out the address above, and mail sent to it appears here."
      },
      "promotions": {
        "title": "No promotions",
        "message": "Newsletters and offers land here, without a notification."
      },
      "sent": {
        "title": "Nothing sent yet",
        "message": "Mail that you send as this persona appears here."
      },
      "trash": {
        "title": "Trash is empty",
        "message": "Swipe a mail to the left to move it here."
      },
      "blocked": {
        "title": "No blocked mail",
        "message": "Mail from senders you block lands here, without a notification."
      },
      "search": {
        "title": "No matches",
        "message": "Search covers senders, subjects and the text of mail you’ve opened."
      }
    },
    "mailbox": {
      "compose": "New mail",
      "search": "Search mail",
      "closeSearch": "Close search",
      "copyAddress": "Copy {{address}}",
      "selected_one": "{{count}} selected",
      "selected_other": "{{count}} selected",
      "retention": "Mail here is deleted after 30 days.",
      "addressExpiring": "This address stops receiving mail on {{date}}.",
      "manageAddress": "Manage address",
      "addressStopped": "{{address}} was deleted and no longer receives mail.",
      "getAddress": "Get a new address"
    },
    "storage": {
      "label": "Mail storage",
      "usage": "{{used}} of {{limit}}",
      "warningTitle": "Mail storage is almost full",
      "warningMessage": "All your personas share it. Once it’s full, new mail bounces.",
      "fullTitle": "Mail storage is full",
      "fullMessage": "New mail is bouncing. Delete mail and empty Trash to receive again.",
      "openTrash": "Open Trash"
    },
    "summary": {
      "noSubject": "(No subject)",
      "unknownSender": "Unknown sender",
      "noRecipient": "No recipient yet",
      "to": "To: {{addresses}}",
      "cc": "Cc: {{addresses}}",
      "unread": "Unread",
      "hasAttachments": "Has attachments",
      "sending": "Sending…",
      "failed": "Not delivered"
    },
    "actions": {
      "more": "More actions",
      "select": "Select",
      "undo": "Undo",
      "trash": "Move to Trash",
      "restore": "Restore",
      "markRead": "Mark as read",
      "markUnread": "Mark as unread",
      "deleteForever": "Delete forever",
      "reply": "Reply",
      "replyAll": "Reply all",
      "forward": "Forward",
      "copy": "Edit as new mail",
      "blockSender": "Block sender",
      "blockDomain": "Block {{domain}}",
      "unblockSender": "Unblock sender",
      "unblockDomain": "Unblock {{domain}}",
      "unsubscribe": "Unsubscribe"
    },
    "toasts": {
      "trashed": "Moved to Trash",
      "restored": "Restored",
      "restoredToInbox": "Moved to Inbox",
      "unsubscribed": "Unsubscribe request sent",
      "saved": "Saved",
      "draftSaved": "Draft saved",
      "queued": "Sending. You’ll find it in Sent."
    },
    "deletion": {
      "title_one": "Delete this mail forever?",
      "title_other": "Delete {{count}} mails forever?",
      "message": "This frees the space at once and can’t be undone.",
      "trash": {
        "action": "Empty Trash",
        "title": "Empty Trash?"
      },
      "blocked": {
        "action": "Empty Blocked",
        "title": "Delete all blocked mail?"
      }
    },
    "reader": {
      "title": "Mail",
      "body": "Mail content",
      "endToEnd": "End-to-end encrypted",
      "notEndToEnd": "Not end-to-end encrypted",
      "trackers_one": "{{count}} tracker blocked",
      "trackers_other": "{{count}} trackers blocked",
      "loadImages": "Load images",
      "loadingImages": "Loading images…",
      "retryImages": "Retry missing images",
      "forgedTitle": "This sender may be forged",
      "forgedMessage": "It failed the sender check. Don’t trust its links or attachments.",
      "cancelled": "Sending was cancelled.",
      "retry": "Retry",
      "goneTitle": "This mail was deleted",
      "unreadableTitle": "This mail can’t be opened",
      "unreadableMessage": "It’s damaged, or needs a newer version of Selvary. Ask the sender to send it again."
    },
    "attachment": {
      "unnamed": "Attachment",
      "options": "Options for {{name}}",
      "save": "Save to phone",
      "share": "Share"
    },
    "link": {
      "title": "This link goes to",
      "warning": "It opens in your browser, so the site can see your IP address.",
      "open": "Open link",
      "write": "Write to this address",
      "copy": "Copy link"
    },
    "composer": {
      "titles": {
        "new": "New mail",
        "saved": "Draft",
        "reply": "Reply",
        "replyAll": "Reply all",
        "forward": "Forward",
        "copy": "New mail"
      },
      "from": "From {{address}}",
      "to": "To",
      "cc": "Cc",
      "addCc": "Add Cc",
      "subject": "Subject",
      "body": "Mail body",
      "placeholder": "Write your mail",
      "send": "Send",
      "attach": "Attach",
      "showFields": "Show recipients and subject",
      "invalidAddress": "“{{address}}” isn’t an email address.",
      "addressChangedTitle": "This reveals your new address",
      "addressChangedMessage": "The original used {{formerAddress}}, which has stopped. This mail leaves from {{address}}.",
      "sendAnyway": "Send anyway",
      "omittedFiles": "Left out because they’re too large or their hidden details can’t be removed: {{names}}",
      "discard": "Discard draft",
      "discardTitle": "Discard this draft?",
      "discardMessage": "Its text and attachments will be deleted.",
      "discardConfirm": "Discard"
    },
    "format": {
      "bold": "Bold",
      "italic": "Italic",
      "insertUnorderedList": "Bulleted list",
      "insertOrderedList": "Numbered list",
      "link": "Link",
      "linkAddress": "Web address",
      "linkInvalid": "Enter a web address, such as example.org.",
      "addLink": "Add link"
    }
  },
  "fr": {
    "lists": {
      "label": "Dossiers",
      "inbox": "Réception",
      "promotions": "Promotions",
      "sent": "Envoyés",
      "drafts": "Brouillons",
      "trash": "Corbeille",
      "blocked": "Bloqués"
    },
    "empty": {
      "inbox": {
        "title": "Aucun e-mail",
        "message": "Donnez l’adresse ci-dessus : les e-mails reçus s’affichent ici."
      },
      "promotions": {
        "title": "Aucune promotion",
        "message": "Les newsletters et les offres arrivent ici, sans notification."
      },
      "sent": {
        "title": "Aucun envoi",
        "message": "Les e-mails envoyés avec ce persona s’affichent ici."
      },
      "trash": {
        "title": "La corbeille est vide",
        "message": "Balayez un e-mail vers la gauche pour le placer ici."
      },
      "blocked": {
        "title": "Aucun e-mail bloqué",
        "message": "Les e-mails des expéditeurs bloqués arrivent ici, sans notification."
      },
      "search": {
        "title": "Aucun résultat",
        "message": "La recherche porte sur les expéditeurs, les objets et le texte des e-mails déjà ouverts."
      }
    },
    "mailbox": {
      "compose": "Nouvel e-mail",
      "search": "Rechercher un e-mail",
      "closeSearch": "Fermer la recherche",
      "copyAddress": "Copier {{address}}",
      "selected_one": "{{count}} sélectionné",
      "selected_other": "{{count}} sélectionnés",
      "retention": "Ces e-mails sont supprimés après 30 jours.",
      "addressExpiring": "Cette adresse cesse de recevoir le {{date}}.",
      "manageAddress": "Gérer l’adresse",
      "addressStopped": "{{address}} a été supprimée et ne reçoit plus d’e-mails.",
      "getAddress": "Obtenir une nouvelle adresse"
    },
    "storage": {
      "label": "Stockage",
      "usage": "{{used}} sur {{limit}}",
      "warningTitle": "Le stockage est presque plein",
      "warningMessage": "Tous vos personas le partagent. Une fois plein, les nouveaux e-mails sont refusés.",
      "fullTitle": "Le stockage est plein",
      "fullMessage": "Les nouveaux e-mails sont refusés. Supprimez des e-mails et videz la corbeille.",
      "openTrash": "Ouvrir la corbeille"
    },
    "summary": {
      "noSubject": "(Sans objet)",
      "unknownSender": "Expéditeur inconnu",
      "noRecipient": "Aucun destinataire",
      "to": "À : {{addresses}}",
      "cc": "Cc : {{addresses}}",
      "unread": "Non lu",
      "hasAttachments": "Avec pièces jointes",
      "sending": "Envoi…",
      "failed": "Non distribué"
    },
    "actions": {
      "more": "Autres actions",
      "select": "Sélectionner",
      "undo": "Annuler",
      "trash": "Mettre à la corbeille",
      "restore": "Restaurer",
      "markRead": "Marquer comme lu",
      "markUnread": "Marquer comme non lu",
      "deleteForever": "Supprimer définitivement",
      "reply": "Répondre",
      "replyAll": "Répondre à tous",
      "forward": "Transférer",
      "copy": "Modifier comme nouveau",
      "blockSender": "Bloquer l’expéditeur",
      "blockDomain": "Bloquer {{domain}}",
      "unblockSender": "Débloquer l’expéditeur",
      "unblockDomain": "Débloquer {{domain}}",
      "unsubscribe": "Se désabonner"
    },
    "toasts": {
      "trashed": "Placé dans la corbeille",
      "restored": "Restauré",
      "restoredToInbox": "Replacé dans Réception",
      "unsubscribed": "Demande de désabonnement envoyée",
      "saved": "Enregistré",
      "draftSaved": "Brouillon enregistré",
      "queued": "Envoi en cours. Retrouvez-le dans Envoyés."
    },
    "deletion": {
      "title_one": "Supprimer définitivement cet e-mail ?",
      "title_other": "Supprimer définitivement {{count}} e-mails ?",
      "message": "L’espace est libéré aussitôt. Cette action est irréversible.",
      "trash": {
        "action": "Vider la corbeille",
        "title": "Vider la corbeille ?"
      },
      "blocked": {
        "action": "Vider les e-mails bloqués",
        "title": "Supprimer tous les e-mails bloqués ?"
      }
    },
    "reader": {
      "title": "E-mail",
      "body": "Contenu de l’e-mail",
      "endToEnd": "Chiffré de bout en bout",
      "notEndToEnd": "Non chiffré de bout en bout",
      "trackers_one": "{{count}} traqueur bloqué",
      "trackers_other": "{{count}} traqueurs bloqués",
      "loadImages": "Charger les images",
      "loadingImages": "Chargement des images…",
      "retryImages": "Recharger les images",
      "forgedTitle": "Cet expéditeur est peut-être usurpé",
      "forgedMessage": "La vérification a échoué. Méfiez-vous des liens et des pièces jointes.",
      "cancelled": "L’envoi a été annulé.",
      "retry": "Réessayer",
      "goneTitle": "Cet e-mail a été supprimé",
      "unreadableTitle": "Impossible d’ouvrir cet e-mail",
      "unreadableMessage": "Il est endommagé ou nécessite une version plus récente de Selvary. Demandez à l’expéditeur de le renvoyer."
    },
    "attachment": {
      "unnamed": "Pièce jointe",
      "options": "Options pour {{name}}",
      "save": "Enregistrer sur le téléphone",
      "share": "Partager"
    },
    "link": {
      "title": "Ce lien mène à",
      "warning": "Il s’ouvre dans votre navigateur : le site peut voir votre adresse IP.",
      "open": "Ouvrir le lien",
      "write": "Écrire à cette adresse",
      "copy": "Copier le lien"
    },
    "composer": {
      "titles": {
        "new": "Nouvel e-mail",
        "saved": "Brouillon",
        "reply": "Répondre",
        "replyAll": "Répondre à tous",
        "forward": "Transférer",
        "copy": "Nouvel e-mail"
      },
      "from": "De {{address}}",
      "to": "À",
      "cc": "Cc",
      "addCc": "Ajouter un Cc",
      "subject": "Objet",
      "body": "Corps de l’e-mail",
      "placeholder": "Écrivez votre e-mail",
      "send": "Envoyer",
      "attach": "Joindre",
      "showFields": "Afficher les destinataires et l’objet",
      "invalidAddress": "« {{address}} » n’est pas une adresse e-mail.",
      "addressChangedTitle": "Cet e-mail révèle votre nouvelle adresse",
      "addressChangedMessage": "L’original utilisait {{formerAddress}}, qui n’est plus active. Cet e-mail part de {{address}}.",
      "sendAnyway": "Envoyer quand même",
      "omittedFiles": "Non joints, car trop volumineux ou impossibles à nettoyer de leurs métadonnées : {{names}}",
      "discard": "Supprimer le brouillon",
      "discardTitle": "Supprimer ce brouillon ?",
      "discardMessage": "Son texte et ses pièces jointes seront supprimés.",
      "discardConfirm": "Supprimer"
    },
    "format": {
      "bold": "Gras",
      "italic": "Italique",
      "insertUnorderedList": "Liste à puces",
      "insertOrderedList": "Liste numérotée",
      "link": "Lien",
      "linkAddress": "Adresse web",
      "linkInvalid": "Saisissez une adresse web, par exemple example.org.",
      "addLink": "Ajouter le lien"
    }
  }
});
