import { defineStrings } from '../defineStrings';

/** Part of the `messages` namespace. */
export const conversationDetailsStrings = defineStrings({
  en: {
    notice: {
      created: '{{name}} created the group',
      added: '{{name}} added {{members}}',
      removed: '{{name}} removed {{members}}',
      left: '{{name}} left the group',
      renamed: '{{name}} named the group “{{title}}”',
      unnamed: '{{name}} removed the group’s name',
      timer: '{{name}} set messages to disappear after {{duration}}',
      timerOff: '{{name}} turned off disappearing messages',
      keyChanged:
        'The encryption key for {{name}} has changed. This may be a different person: check another way before you share anything private.',
    },
    ownNotice: {
      created: 'You created the group',
      added: 'You added {{members}}',
      removed: 'You removed {{members}}',
      left: 'You left the group',
      renamed: 'You named the group “{{title}}”',
      unnamed: 'You removed the group’s name',
      timer: 'You set messages to disappear after {{duration}}',
      timerOff: 'You turned off disappearing messages',
    },
    details: {
      title: 'Details',
      encrypted: 'End-to-end encrypted',
      plain: 'Not encrypted. Phone carriers can read these texts.',
      groupName: 'Group name',
      rename: 'Rename group',
      sharedNameHint: 'Everyone in the group sees this name.',
      localNameHint: 'Only you see this name.',
      members_one: '{{count}} member',
      members_other: '{{count}} members',
      membersWithYou_one: 'You and {{count}} other',
      membersWithYou_other: 'You and {{count}} others',
      addContact: 'Add to contacts',
      editContact: 'Edit contact',
    },
    timer: {
      title: 'Disappearing messages',
      explanation:
        'New messages are deleted this long after they’re sent or read, on every phone. People can still take screenshots.',
      off: 'Off',
      seconds_one: '{{count}} second',
      seconds_other: '{{count}} seconds',
      minutes_one: '{{count}} minute',
      minutes_other: '{{count}} minutes',
      hours_one: '{{count}} hour',
      hours_other: '{{count}} hours',
      days_one: '{{count}} day',
      days_other: '{{count}} days',
      weeks_one: '{{count}} week',
      weeks_other: '{{count}} weeks',
    },
    addMembers: {
      title: 'Add people',
      confirm: 'Add to group',
      plainTitle: 'Start a new, plain group?',
      outsiderMessage:
        'Someone you chose isn’t on Selvary. A new conversation with everyone won’t be encrypted and may be charged. This group stays as it is.',
      plainMessage:
        'A group text can’t change its members, so this starts a new conversation with everyone.',
      plainConfirm: 'Start group',
    },
    removal: {
      action: 'Remove from group',
      title: 'Remove {{name}}?',
      message:
        'They keep what they’ve received, but can’t read or post anything new.',
      confirm: 'Remove',
    },
    leave: {
      action: 'Leave group',
      title: 'Leave this group?',
      message:
        'The others will see that you left. You keep the messages you already have.',
      confirm: 'Leave',
    },
    safety: {
      title: 'Safety number',
      explanation:
        'Compare these digits with the ones on their phone, in person or on a call. If they match, nobody is between you.',
      copy: 'Copy safety number',
      emptyTitle: 'No safety number yet',
      emptyMessage: 'It appears after the first message between you.',
    },
    export: {
      action: 'Export conversation',
      done: 'Conversation saved. The file isn’t encrypted.',
      heading: 'Selvary conversation, exported {{time}}',
      members: 'With',
      attachments:
        'Photos, videos and voice notes are listed but not included. Save them from the conversation.',
    },
    deletion: {
      action: 'Delete conversation',
      title: 'Delete this conversation?',
      message:
        'Its messages are removed from this phone for good. Others keep their copy.',
      groupMessage:
        'Its messages are removed from this phone for good. You stay in the group, so it returns with the next message.',
    },
  },
  fr: {
    notice: {
      created: '{{name}} a créé le groupe',
      added: '{{name}} a ajouté {{members}}',
      removed: '{{name}} a retiré {{members}}',
      left: '{{name}} a quitté le groupe',
      renamed: '{{name}} a nommé le groupe « {{title}} »',
      unnamed: '{{name}} a retiré le nom du groupe',
      timer: '{{name}} a réglé les messages éphémères sur {{duration}}',
      timerOff: '{{name}} a désactivé les messages éphémères',
      keyChanged:
        'La clé de chiffrement de {{name}} a changé. Il peut s’agir d’une autre personne : vérifiez par un autre moyen avant de vous confier.',
    },
    ownNotice: {
      created: 'Vous avez créé le groupe',
      added: 'Vous avez ajouté {{members}}',
      removed: 'Vous avez retiré {{members}}',
      left: 'Vous avez quitté le groupe',
      renamed: 'Vous avez nommé le groupe « {{title}} »',
      unnamed: 'Vous avez retiré le nom du groupe',
      timer: 'Vous avez réglé les messages éphémères sur {{duration}}',
      timerOff: 'Vous avez désactivé les messages éphémères',
    },
    details: {
      title: 'Détails',
      encrypted: 'Chiffré de bout en bout',
      plain: 'Non chiffré. Les opérateurs peuvent lire ces SMS.',
      groupName: 'Nom du groupe',
      rename: 'Renommer le groupe',
      sharedNameHint: 'Tous les membres voient ce nom.',
      localNameHint: 'Ce nom n’est visible que par vous.',
      members_one: '{{count}} membre',
      members_other: '{{count}} membres',
      membersWithYou_one: 'Vous et {{count}} autre personne',
      membersWithYou_other: 'Vous et {{count}} autres personnes',
      addContact: 'Ajouter aux contacts',
      editContact: 'Modifier le contact',
    },
    timer: {
      title: 'Messages éphémères',
      explanation:
        'Les nouveaux messages s’effacent de chaque téléphone ce délai après leur envoi ou leur lecture. Les captures d’écran restent possibles.',
      off: 'Désactivés',
      seconds_one: '{{count}} seconde',
      seconds_other: '{{count}} secondes',
      minutes_one: '{{count}} minute',
      minutes_other: '{{count}} minutes',
      hours_one: '{{count}} heure',
      hours_other: '{{count}} heures',
      days_one: '{{count}} jour',
      days_other: '{{count}} jours',
      weeks_one: '{{count}} semaine',
      weeks_other: '{{count}} semaines',
    },
    addMembers: {
      title: 'Ajouter des personnes',
      confirm: 'Ajouter au groupe',
      plainTitle: 'Créer un nouveau groupe en clair ?',
      outsiderMessage:
        'Une des personnes choisies n’est pas sur Selvary. La nouvelle conversation ne sera pas chiffrée et pourra être facturée. Ce groupe reste tel quel.',
      plainMessage:
        'Un SMS groupé ne peut pas changer de membres : une nouvelle conversation sera créée avec tout le monde.',
      plainConfirm: 'Créer',
    },
    removal: {
      action: 'Retirer du groupe',
      title: 'Retirer {{name}} ?',
      message:
        'Cette personne garde ce qu’elle a reçu, mais ne pourra plus rien lire ni écrire.',
      confirm: 'Retirer',
    },
    leave: {
      action: 'Quitter le groupe',
      title: 'Quitter ce groupe ?',
      message:
        'Les autres verront votre départ. Vous gardez les messages déjà reçus.',
      confirm: 'Quitter',
    },
    safety: {
      title: 'Numéro de sécurité',
      explanation:
        'Comparez ces chiffres avec ceux de son téléphone, en personne ou par appel. S’ils sont identiques, personne ne s’interpose.',
      copy: 'Copier les chiffres',
      emptyTitle: 'Pas encore de numéro de sécurité',
      emptyMessage: 'Il apparaîtra après votre premier message.',
    },
    export: {
      action: 'Exporter la conversation',
      done: 'Conversation enregistrée. Le fichier n’est pas chiffré.',
      heading: 'Conversation Selvary, exportée le {{time}}',
      members: 'Avec',
      attachments:
        'Les photos, vidéos et messages vocaux sont mentionnés mais non inclus. Enregistrez-les depuis la conversation.',
    },
    deletion: {
      action: 'Supprimer la conversation',
      title: 'Supprimer cette conversation ?',
      message:
        'Ses messages seront définitivement effacés de ce téléphone. Les autres gardent leur copie.',
      groupMessage:
        'Ses messages seront définitivement effacés de ce téléphone. Vous restez dans le groupe : il reviendra au prochain message.',
    },
  },
});
