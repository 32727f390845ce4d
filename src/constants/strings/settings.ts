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
        text: 'Messages between Selvary users can be read only by the people in the conversation. The server can’t open them. The encryption has not been independently audited.',
      },
      phone: {
        title: 'Encrypted on this phone',
        text: 'Your personas and messages are stored encrypted, with the key in the phone’s secure storage. Anyone who knows your phone’s passcode can open them.',
      },
      separation: {
        title: 'Personas stay apart',
        text: 'Each number and address has its own keys. The people you contact never see a persona’s name, or that you have others. Someone you accept can tell when your phone is online, so don’t accept the same person in two personas.',
      },
      server: {
        title: 'What the server knows',
        text: 'It knows which numbers and addresses belong to one account, and who a message is from and for. It sees your IP address while you’re connected, but doesn’t store it. It can’t read persona names or notes. A top-up can tie your account to your app store account.',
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
        text: 'Seuls les participants peuvent lire les messages échangés entre utilisateurs de Selvary. Le serveur ne peut pas les ouvrir. Le chiffrement n’a fait l’objet d’aucun audit indépendant.',
      },
      phone: {
        title: 'Chiffré sur ce téléphone',
        text: 'Vos personas et messages sont stockés chiffrés, et la clé reste dans l’espace sécurisé du téléphone. Quiconque connaît le code de votre téléphone peut les ouvrir.',
      },
      separation: {
        title: 'Des personas séparés',
        text: 'Chaque numéro et chaque adresse a ses propres clés. Vos correspondants ne voient ni le nom d’un persona, ni que vous en avez d’autres. Une personne acceptée peut savoir quand votre téléphone est en ligne : n’acceptez pas la même personne dans deux personas.',
      },
      server: {
        title: 'Ce que sait le serveur',
        text: 'Il sait quels numéros et adresses appartiennent à un même compte, et qui écrit à qui. Il voit votre adresse IP pendant la connexion, sans la conserver. Il ne peut lire ni les noms ni les notes des personas. Une recharge peut relier votre compte à celui de votre boutique d’applications.',
      },
      outside: {
        title: 'Hors de Selvary',
        text: 'Les SMS, appels et e-mails ordinaires ne sont pas chiffrés de bout en bout. Le serveur et les réseaux qui les acheminent peuvent les voir en chemin.',
      },
    },
  },
});
