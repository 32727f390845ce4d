export const CREDIT_ERROR_STATUSES = {} as const;
