export const CARDS_ERROR_STATUSES = {} as const;
