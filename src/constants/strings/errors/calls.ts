import type { CALLS_ERROR_STATUSES } from '../../../../common/errorStatuses/calls';
import { defineStrings } from '../defineStrings';

export const callsErrorStrings = defineStrings<
  Record<keyof typeof CALLS_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
