export const MEDIA_ERROR_STATUSES = {} as const;
