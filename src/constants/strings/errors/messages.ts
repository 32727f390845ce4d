import type { MESSAGES_ERROR_STATUSES } from '../../../../common/errorStatuses/messages';
import { defineStrings } from '../defineStrings';

export const messagesErrorStrings = defineStrings<
  Record<keyof typeof MESSAGES_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
