export const RECOVERY_ERROR_STATUSES = {} as const;
