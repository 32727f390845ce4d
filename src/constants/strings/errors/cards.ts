import type { CARDS_ERROR_STATUSES } from '../../../../common/errorStatuses/cards';
import { defineStrings } from '../defineStrings';

export const cardsErrorStrings = defineStrings<
  Record<keyof typeof CARDS_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
