/** The HTTP status for each error code that every feature shares. */
export const CORE_ERROR_STATUSES = {
  ADDRESS_TAKEN: 409,
  CLOCK_SKEW: 401,
  INTERNAL_ERROR: 500,
  INVALID_REQUEST: 400,
  INVALID_SIGNATURE: 401,
  NOT_FOUND: 404,
  NUMBER_TAKEN: 409,
  PAYLOAD_TOO_LARGE: 413,
  PERSONA_LIMIT_REACHED: 409,
  RATE_LIMITED: 429,
  RECIPIENT_NOT_READY: 503,
  RECIPIENT_QUEUE_FULL: 429,
  RECIPIENT_UNAVAILABLE: 410,
  REQUEST_REPLAYED: 401,
  UNKNOWN_DEVICE: 401,
  EMERGENCY_NUMBER: 422,
  INVALID_NUMBER: 422,
  SHORT_CODE: 422,
  NOT_AN_APP_USER: 422,
  OWN_NUMBER: 422,
  PERSONA_HAS_NO_NUMBER: 409,
  NO_CONNECTION: 503,
} as const;

export const ERROR_STATUSES = { ...CORE_ERROR_STATUSES } as const;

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
