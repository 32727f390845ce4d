import type { CREDIT_ERROR_STATUSES } from '../../../../common/errorStatuses/credit';
import { defineStrings } from '../defineStrings';

export const creditErrorStrings = defineStrings<
  Record<keyof typeof CREDIT_ERROR_STATUSES, string>
>({
  en: {
    FREE_TRAFFIC_PAUSED:
      'Free texts and calls are paused for today. Top up to carry on, or try again tomorrow.',
    NO_CREDIT_FOR_CALL: 'Top up to call this number',
    NO_CREDIT_FOR_TEXT: 'Top up to text this number',
    NO_RATE_FOR_COUNTRY: 'This service doesn’t reach that country.',
    PREMIUM_RATE_NUMBER: 'Premium-rate numbers can’t be called or texted.',
    PURCHASE_REFUSED: 'The store refused the payment. You weren’t charged.',
    RECEIPT_ALREADY_USED: 'That purchase was already added to another account.',
    RECEIPT_REJECTED:
      'The purchase couldn’t be confirmed, so no credit was added. If you were charged, ask the store for a refund.',
    TOP_UPS_UNAVAILABLE: 'This server doesn’t accept top-ups from your store.',
  },
  fr: {
    FREE_TRAFFIC_PAUSED:
      'Les SMS et appels gratuits sont suspendus pour aujourd’hui. Rechargez pour continuer, ou réessayez demain.',
    NO_CREDIT_FOR_CALL: 'Rechargez pour appeler ce numéro',
    NO_CREDIT_FOR_TEXT: 'Rechargez pour écrire à ce numéro',
    NO_RATE_FOR_COUNTRY: 'Ce service ne dessert pas ce pays.',
    PREMIUM_RATE_NUMBER:
      'Les appels et SMS vers les numéros surtaxés sont impossibles.',
    PURCHASE_REFUSED: 'La boutique a refusé le paiement. Rien n’a été débité.',
    RECEIPT_ALREADY_USED: 'Cet achat a déjà été ajouté à un autre compte.',
    RECEIPT_REJECTED:
      'L’achat n’a pas pu être confirmé et aucun crédit n’a été ajouté. En cas de débit, demandez un remboursement à la boutique.',
    TOP_UPS_UNAVAILABLE:
      'Ce serveur n’accepte pas les recharges de votre boutique.',
  },
});
