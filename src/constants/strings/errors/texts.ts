import type { TEXTS_ERROR_STATUSES } from '../../../../common/errorStatuses/texts';
import { defineStrings } from '../defineStrings';

export const textsErrorStrings = defineStrings<
  Record<keyof typeof TEXTS_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
