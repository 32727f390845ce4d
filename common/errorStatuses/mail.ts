export const MAIL_ERROR_STATUSES = {} as const;
