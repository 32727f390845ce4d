import type { MESSAGES_ERROR_STATUSES } from '../../../../common/errorStatuses/messages';
import { defineStrings } from '../defineStrings';

export const messagesErrorStrings = defineStrings<
  Record<keyof typeof MESSAGES_ERROR_STATUSES, string>
>({
  en: {
    GROUP_FULL: 'A group can have up to 20 people, including you.',
    IDENTITY_MISMATCH:
      'Their encryption keys don’t check out. Reach them another way before you retry.',
    NOT_GROUP_MEMBER: 'You’re no longer in this group.',
    NOT_MESSAGE_AUTHOR: 'Only the person who sent a message can change it.',
  },
  fr: {
    GROUP_FULL: 'Un groupe compte au plus 20 personnes, vous compris.',
    IDENTITY_MISMATCH:
      'Ses clés de chiffrement sont invalides. Contactez cette personne autrement avant de réessayer.',
    NOT_GROUP_MEMBER: 'Vous ne faites plus partie de ce groupe.',
    NOT_MESSAGE_AUTHOR:
      'Seule la personne qui a envoyé un message peut le modifier.',
  },
});
