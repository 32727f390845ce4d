export const CALLS_ERROR_STATUSES = {} as const;
