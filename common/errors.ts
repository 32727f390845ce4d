import { CALLS_ERROR_STATUSES } from './errorStatuses/calls';
import { CARDS_ERROR_STATUSES } from './errorStatuses/cards';
import { CONTACTS_ERROR_STATUSES } from './errorStatuses/contacts';
import { CORE_ERROR_STATUSES } from './errorStatuses/core';
import { CREDIT_ERROR_STATUSES } from './errorStatuses/credit';
import { MAIL_ERROR_STATUSES } from './errorStatuses/mail';
import { MEDIA_ERROR_STATUSES } from './errorStatuses/media';
import { MESSAGES_ERROR_STATUSES } from './errorStatuses/messages';
import { RECOVERY_ERROR_STATUSES } from './errorStatuses/recovery';
import { TEXTS_ERROR_STATUSES } from './errorStatuses/texts';

export const ERROR_STATUSES = {
  ...CORE_ERROR_STATUSES,
  ...MESSAGES_ERROR_STATUSES,
  ...CONTACTS_ERROR_STATUSES,
  ...MEDIA_ERROR_STATUSES,
  ...TEXTS_ERROR_STATUSES,
  ...CREDIT_ERROR_STATUSES,
  ...MAIL_ERROR_STATUSES,
  ...CALLS_ERROR_STATUSES,
  ...RECOVERY_ERROR_STATUSES,
  ...CARDS_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** The body of every failed HTTP response and socket acknowledgement. */
export interface ErrorBody {
  error: ErrorCode;
  message: string;
}

/** An expected failure. `message` is for developers and must hold no personal data. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'INTERNAL_ERROR';
}

/** Whether the same request may succeed later without any change to it. */
export function isRetryableError(code: ErrorCode): boolean {
  const status: number = ERROR_STATUSES[code];
  return status === 401 || status === 429 || status >= 500;
}

/** A code that only a newer server knows becomes INTERNAL_ERROR. */
export function parseErrorBody(body: unknown): AppError {
  const { error, message } = body as ErrorBody;
  return new AppError(
    error in ERROR_STATUSES ? error : 'INTERNAL_ERROR',
    message,
  );
}
