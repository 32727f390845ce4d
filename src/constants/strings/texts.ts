import { defineStrings } from './defineStrings';

export const textsStrings = defineStrings({
  en: {
    copyCode: 'Copy code',
    routeUnknown:
      'This applies only if someone here isn’t on Selvary, which is checked once you’re online.',
    banner: {
      mayBeCharged: 'Texts to outside numbers may be charged.',
      noCredit:
        'You’ve used this month’s free texts, and your credit doesn’t cover another.',
      topUp: 'Top up',
      direct: {
        title: 'Outside number, not encrypted',
        free_one:
          '{{count}} free text left this month. After that, they’re charged at {{price}} each.',
        free_other:
          '{{count}} free texts left this month. After that, they’re charged at {{price}} each.',
        paid_one:
          'Texts are charged at {{price}} each. Your credit covers {{count}} more.',
        paid_other:
          'Texts are charged at {{price}} each. Your credit covers {{count}} more.',
      },
      group: {
        title: 'Has an outside number, so it’s plain for everyone',
        free_one:
          '{{count}} free text left this month, then they’re charged. Each outside number uses one.',
        free_other:
          '{{count}} free texts left this month, then they’re charged. Each outside number uses one.',
        paid: 'A message is charged once for each outside number.',
      },
    },
    link: {
      title: 'Send as a link?',
      noMms: 'This number can’t send picture texts.',
      overLimit: 'A picture text can’t carry this attachment.',
      effect:
        'They’ll get a link instead. Anyone who has it can open the file for {{dayCount}} days.',
      confirm: 'Send link',
    },
    separate: {
      title: 'Send separate texts?',
      noMms: 'This number can’t send group texts.',
      overLimit: 'A group text reaches at most {{limit}} people.',
      effect:
        'Each person gets their own text and won’t see the others. Replies arrive in separate conversations.',
      confirm: 'Send texts',
    },
  },
  fr: {
    copyCode: 'Copier le code',
    routeUnknown:
      'Ceci ne vaut que si quelqu’un ici n’utilise pas Selvary, ce qui sera vérifié une fois en ligne.',
    banner: {
      mayBeCharged: 'Les SMS vers des numéros externes peuvent être facturés.',
      noCredit:
        'Vos SMS gratuits du mois sont épuisés et votre crédit ne suffit pas.',
      topUp: 'Recharger',
      direct: {
        title: 'Numéro externe, non chiffré',
        free_one:
          'Encore {{count}} SMS gratuit ce mois-ci, puis {{price}} par SMS.',
        free_other:
          'Encore {{count}} SMS gratuits ce mois-ci, puis {{price}} par SMS.',
        paid_one: '{{price}} par SMS. Votre crédit en couvre encore {{count}}.',
        paid_other:
          '{{price}} par SMS. Votre crédit en couvre encore {{count}}.',
      },
      group: {
        title: 'Avec un numéro externe, rien n’est chiffré',
        free_one:
          'Encore {{count}} SMS gratuit ce mois-ci, puis ils sont facturés. Chaque numéro externe en utilise un.',
        free_other:
          'Encore {{count}} SMS gratuits ce mois-ci, puis ils sont facturés. Chaque numéro externe en utilise un.',
        paid: 'Un message est facturé une fois par numéro externe.',
      },
    },
    link: {
      title: 'Envoyer un lien ?',
      noMms: 'Ce numéro ne peut pas envoyer de MMS.',
      overLimit: 'Un MMS ne peut pas contenir cette pièce jointe.',
      effect:
        'Un lien sera envoyé à la place. Toute personne qui l’a peut ouvrir le fichier pendant {{dayCount}} jours.',
      confirm: 'Envoyer le lien',
    },
    separate: {
      title: 'Envoyer des SMS séparés ?',
      noMms: 'Ce numéro ne peut pas envoyer de SMS de groupe.',
      overLimit: 'Un SMS de groupe atteint au plus {{limit}} personnes.',
      effect:
        'Chaque personne reçoit son propre SMS sans voir les autres. Les réponses arrivent dans des conversations séparées.',
      confirm: 'Envoyer les SMS',
    },
  },
});
