import { defineStrings } from './defineStrings';

export const settingsStrings = defineStrings({
  en: {
    title: 'Settings',
    sections: { privacy: 'Privacy', account: 'Account' },
    server: 'Server',
    version: 'Version {{version}}',
    privacy: {
      title: 'Your privacy',
      account: {
        title: 'No sign-up',
        text: 'Your account is a key made on this phone. Selvary never asks for your name, your own number or your own email address.',
      },
      encryption: {
        title: 'End-to-end encrypted',
        text: 'Messages between Selvary users can be read only by the people in the conversation. The server can’t open them.',
      },
      phone: {
        title: 'Encrypted on this phone',
        text: 'Your personas and messages are stored encrypted, with the key in the phone’s secure storage.',
      },
      separation: {
        title: 'Personas stay apart',
        text: 'Each number and address has its own keys. The people you contact never see a persona’s name, or that you have others.',
      },
      server: {
        title: 'What the server knows',
        text: 'It knows which numbers and addresses belong to one account, and who a message is from and for. It sees your IP address while you’re connected, but doesn’t store it. It can’t read persona names or notes.',
      },
      outside: {
        title: 'Outside Selvary',
        text: 'Ordinary texts, calls and email are not end-to-end encrypted. The server and the networks that carry them can see them on the way.',
      },
    },
  },
  fr: {
    title: 'Réglages',
    sections: { privacy: 'Confidentialité', account: 'Compte' },
    server: 'Serveur',
    version: 'Version {{version}}',
    privacy: {
      title: 'Votre vie privée',
      account: {
        title: 'Sans inscription',
        text: 'Votre compte est une clé créée sur ce téléphone. Selvary ne demande jamais votre nom, votre numéro ni votre adresse e-mail.',
      },
      encryption: {
        title: 'Chiffré de bout en bout',
        text: 'Seuls les participants peuvent lire les messages échangés entre utilisateurs de Selvary. Le serveur ne peut pas les ouvrir.',
      },
      phone: {
        title: 'Chiffré sur ce téléphone',
        text: 'Vos personas et messages sont stockés chiffrés, et la clé reste dans l’espace sécurisé du téléphone.',
      },
      separation: {
        title: 'Des personas séparés',
        text: 'Chaque numéro et chaque adresse a ses propres clés. Vos correspondants ne voient ni le nom d’un persona, ni que vous en avez d’autres.',
      },
      server: {
        title: 'Ce que sait le serveur',
        text: 'Il sait quels numéros et adresses appartiennent à un même compte, et qui écrit à qui. Il voit votre adresse IP pendant la connexion, sans la conserver. Il ne peut lire ni les noms ni les notes des personas.',
      },
      outside: {
        title: 'Hors de Selvary',
        text: 'Les SMS, appels et e-mails ordinaires ne sont pas chiffrés de bout en bout. Le serveur et les réseaux qui les acheminent peuvent les voir en chemin.',
      },
    },
  },
});
