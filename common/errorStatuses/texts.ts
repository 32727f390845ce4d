export const TEXTS_ERROR_STATUSES = {} as const;
