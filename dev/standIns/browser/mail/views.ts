import type { MailViews } from '../../../../src/services/device/mailViews';

export const browserMailViews: MailViews = {};
