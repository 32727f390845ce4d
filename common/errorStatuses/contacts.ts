export const CONTACTS_ERROR_STATUSES = {} as const;
