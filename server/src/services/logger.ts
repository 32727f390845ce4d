import { Logger as WorkerLogger } from 'graphile-worker';
import { DatabaseError } from 'pg';
import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

const MAX_MESSAGE_LENGTH = 300;

/** Libraries quote their input in messages, and numbers, addresses and ids have a digit or `@`. */
const redactMessage = (message: string): string =>
  message
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(/["'`].*|\S*[\d@]\S*/gs, '[redacted]');

/** Allows known fields only: errors carry rows, recipients and peer addresses as properties. */
function serializeError(value: unknown): Record<string, unknown> {
  const error: Partial<NodeJS.ErrnoException> = Object(value);
  const common = {
    type: error.name,
    code: error.code,
    stack: error.stack
      ?.replace(error.message ?? '', '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .join('\n'),
  };
  return value instanceof DatabaseError
    ? { ...common, table: value.table, constraint: value.constraint }
    : { ...common, message: redactMessage(String(error.message ?? value)) };
}

/** Log errors under the `err` key, which is redacted. */
export function createLogger(destination: DestinationStream): Logger {
  return pino(
    {
      base: null,
      serializers: { err: serializeError },
      hooks: {
        // Without a message of its own, pino would log the error's unredacted one.
        logMethod(parameters, writeLog): void {
          if (parameters.length === 1 && typeof parameters[0] === 'object') {
            parameters.push('');
          }
          writeLog.apply(this, parameters);
        },
      },
    },
    destination,
  );
}

/** Forwards graphile-worker's errors, whose messages can quote PostgreSQL's. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error') {
      logger.warn({ reason: redactMessage(message) }, 'job queue error');
    }
  });
}
