import type { CONTACTS_ERROR_STATUSES } from '../../../../common/errorStatuses/contacts';
import { defineStrings } from '../defineStrings';

export const contactsErrorStrings = defineStrings<
  Record<keyof typeof CONTACTS_ERROR_STATUSES, string>
>({ en: {}, fr: {} });
