import type { MAIL_ERROR_STATUSES } from '../../../../common/errorStatuses/mail';
import { defineStrings } from '../defineStrings';

export const mailErrorStrings = defineStrings<
  Record<keyof typeof MAIL_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
