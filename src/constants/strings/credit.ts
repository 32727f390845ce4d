import { defineStrings } from './defineStrings';

export const creditStrings = defineStrings({
  en: {
    title: 'Credit',
    balance: 'Balance',
    balanceHint:
      'Shared by all your personas, and used only after your free allowance.',
    alwaysFree:
      'Calls and messages between Selvary users are always free, and so is everything you receive.',
    offline: 'No connection. This is your last known balance.',
    allowance: {
      title: 'Free this month',
      text: 'Texts',
      call: 'Minutes',
      used: '{{used}} of {{total}} used',
      resets: 'Resets {{date}}',
    },
    topUp: {
      title: 'Top up',
      buy: 'Add {{credit}} of credit for {{price}}',
      credit: 'credit',
      paid: 'Credit added',
      cancelled: 'Purchase cancelled. You weren’t charged.',
      deferred:
        'The store is waiting for your payment or its approval. Your credit is added after that.',
      pendingTitle: 'Top-up pending',
      pending:
        'Your payment is being checked. The credit will arrive even if you close the app.',
      notInBuild: 'Top-ups aren’t available in this build.',
      notOnServer: 'This server doesn’t sell top-ups.',
      notInStore: 'The store has no packs on sale right now.',
    },
    rates: {
      title: 'Rates by country',
      common: 'Rates after your free allowance',
      hint: 'Prices after your free allowance. Calls are rounded up to the minute. Premium-rate numbers are blocked.',
      search: 'Country or dialling code',
      perText: '{{price}} a text',
      perMinute: '{{price}} a minute',
      noTexts: 'No texts',
      noCalls: 'No calls',
      noMatch: 'No country found',
      noMatchMessage:
        'Check the spelling. A country that isn’t listed can’t be called or texted.',
      empty: 'No rates yet',
      emptyMessage:
        'Outside numbers can be reached once this server’s operator sets rates.',
    },
    history: {
      title: 'History',
      hint: 'The last {{dayCount}} days. Who you called or texted isn’t recorded here.',
      empty: 'Nothing here yet',
      emptyMessage:
        'Top-ups, and texts and calls to outside numbers, appear here.',
      text_one: '{{count}} text',
      text_other: '{{count}} texts',
      call_one: 'Call, {{count}} minute',
      call_other: 'Call, {{count}} minutes',
      topUp: 'Top-up',
      free: 'Free',
      pending: 'Pending',
      failed: 'Failed',
    },
  },
  fr: {
    title: 'Crédit',
    balance: 'Solde',
    balanceHint:
      'Commun à tous vos personas, et utilisé seulement après votre forfait gratuit.',
    alwaysFree:
      'Les appels et messages entre utilisateurs de Selvary sont toujours gratuits, comme tout ce que vous recevez.',
    offline: 'Pas de connexion. Voici votre dernier solde connu.',
    allowance: {
      title: 'Gratuit ce mois-ci',
      text: 'SMS',
      call: 'Minutes',
      used: '{{used}} sur {{total}}',
      resets: 'Remise à zéro le {{date}}',
    },
    topUp: {
      title: 'Recharger',
      buy: 'Ajouter {{credit}} de crédit pour {{price}}',
      credit: 'de crédit',
      paid: 'Crédit ajouté',
      cancelled: 'Achat annulé. Rien n’a été débité.',
      deferred:
        'La boutique attend votre paiement ou son approbation. Le crédit sera ajouté ensuite.',
      pendingTitle: 'Recharge en attente',
      pending:
        'Votre paiement est en cours de vérification. Le crédit arrivera même si vous fermez l’app.',
      notInBuild: 'Les recharges ne sont pas disponibles dans cette version.',
      notOnServer: 'Ce serveur ne vend pas de recharges.',
      notInStore: 'La boutique ne propose aucune recharge pour le moment.',
    },
    rates: {
      title: 'Tarifs par pays',
      common: 'Tarifs au-delà du forfait gratuit',
      hint: 'Prix au-delà de votre forfait gratuit. Toute minute entamée est due. Les numéros surtaxés sont bloqués.',
      search: 'Pays ou indicatif',
      perText: '{{price}}/SMS',
      perMinute: '{{price}}/min',
      noTexts: 'Pas de SMS',
      noCalls: 'Pas d’appels',
      noMatch: 'Aucun pays trouvé',
      noMatchMessage:
        'Vérifiez l’orthographe. Un pays absent de la liste n’est pas desservi.',
      empty: 'Pas encore de tarifs',
      emptyMessage:
        'Les numéros externes seront joignables quand l’opérateur de ce serveur aura fixé ses tarifs.',
    },
    history: {
      title: 'Historique',
      hint: 'Les {{dayCount}} derniers jours. Vos correspondants n’y sont pas enregistrés.',
      empty: 'Rien pour l’instant',
      emptyMessage:
        'Vos recharges, SMS et appels vers des numéros externes s’afficheront ici.',
      text_one: '{{count}} SMS',
      text_other: '{{count}} SMS',
      call_one: 'Appel, {{count}} minute',
      call_other: 'Appel, {{count}} minutes',
      topUp: 'Recharge',
      free: 'Gratuit',
      pending: 'En attente',
      failed: 'Échec',
    },
  },
});
