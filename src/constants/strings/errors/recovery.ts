import type { RECOVERY_ERROR_STATUSES } from '../../../../common/errorStatuses/recovery';
import { defineStrings } from '../defineStrings';

export const recoveryErrorStrings = defineStrings<
  Record<keyof typeof RECOVERY_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
