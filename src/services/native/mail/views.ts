import type { MailViews } from '../../device/mailViews';

export const nativeMailViews: MailViews = {};
