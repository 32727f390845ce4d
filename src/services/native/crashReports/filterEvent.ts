import type { ErrorEvent, Exception } from '@sentry/react-native';
import { AppError } from '../../../../common/errors';

const ERROR_CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;

function filterException(
  { type = '', mechanism, stacktrace }: Exception,
  thrownValue: unknown,
): Exception {
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    value: thrownValue instanceof AppError ? thrownValue.code : undefined,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map(frame => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  };
}

/** Copies the allowed fields into a new event. No free text is among them. */
export function filterEvent(
  event: ErrorEvent,
  thrownValue: unknown,
): ErrorEvent | null {
  const exception = event.exception?.values?.at(-1);
  if (!exception) {
    return null;
  }
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    exception: { values: [filterException(exception, thrownValue)] },
  };
}
