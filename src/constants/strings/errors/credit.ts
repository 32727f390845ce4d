import type { CREDIT_ERROR_STATUSES } from '../../../../common/errorStatuses/credit';
import { defineStrings } from '../defineStrings';

export const creditErrorStrings = defineStrings<
  Record<keyof typeof CREDIT_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
