import type { CARDS_ERROR_STATUSES } from '../../../../common/errorStatuses/cards';
import { defineStrings } from '../defineStrings';

export const cardsErrorStrings = defineStrings<
  Record<keyof typeof CARDS_ERROR_STATUSES, string>
>({
  en: {
    CARD_NUMBER_REFUSED:
      'That looks like a full card number. Selvary never stores one.',
    CARD_LABEL_INVALID: 'Enter a label of up to 40 characters.',
    CARD_LAST4_INVALID: 'Enter the card’s last 4 digits.',
    CARD_TOKEN_INVALID: 'Enter a token reference of up to 200 characters.',
  },
  fr: {
    CARD_NUMBER_REFUSED:
      'Cela ressemble à un numéro de carte complet. Selvary n’en conserve jamais.',
    CARD_LABEL_INVALID: 'Saisissez un libellé de 40 caractères au plus.',
    CARD_LAST4_INVALID: 'Saisissez les 4 derniers chiffres de la carte.',
    CARD_TOKEN_INVALID: 'Saisissez une référence de 200 caractères au plus.',
  },
});
