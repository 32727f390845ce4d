import type { MEDIA_ERROR_STATUSES } from '../../../../common/errorStatuses/media';
import { defineStrings } from '../defineStrings';

export const mediaErrorStrings = defineStrings<
  Record<keyof typeof MEDIA_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
