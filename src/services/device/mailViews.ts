export interface MailViews {}
