import { defineStrings } from './defineStrings';

export const cardsStrings = defineStrings({
  en: {
    section: 'Virtual card',
    link: 'Link a card',
    linked: 'Linked card',
    ending: 'Ends in {{last4}}',
    label: 'Card label',
    last4: 'Last 4 digits',
    tokenRef: 'Token reference',
    tokenHint: 'The ID that your card provider gives this card.',
    notice:
      'Selvary keeps only these three details, encrypted. It never contacts your provider or charges the card.',
    submit: 'Link card',
    saved: 'Card saved',
    unlink: {
      action: 'Unlink card',
      title: 'Unlink this card?',
      message:
        'Its details are removed from Selvary. The card keeps working until you close it with your provider.',
      confirm: 'Unlink',
      done: 'Card unlinked',
    },
  },
  fr: {
    section: 'Carte virtuelle',
    link: 'Associer une carte',
    linked: 'Carte associée',
    ending: 'Se termine par {{last4}}',
    label: 'Libellé de la carte',
    last4: '4 derniers chiffres',
    tokenRef: 'Référence du jeton',
    tokenHint: 'L’identifiant que votre émetteur donne à cette carte.',
    notice:
      'Selvary ne garde que ces trois informations, chiffrées. L’app ne contacte jamais l’émetteur et ne débite pas la carte.',
    submit: 'Associer la carte',
    saved: 'Carte enregistrée',
    unlink: {
      action: 'Dissocier la carte',
      title: 'Dissocier cette carte ?',
      message:
        'Ses informations sont retirées de Selvary. La carte reste active tant que vous ne la fermez pas auprès de l’émetteur.',
      confirm: 'Dissocier',
      done: 'Carte dissociée',
    },
  },
});
