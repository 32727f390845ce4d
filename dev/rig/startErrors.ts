import { inspect } from 'node:util';
import { DatabaseError } from 'pg';
import { createDatabaseIfMissing } from '../database';

/** A fault in the developer's set-up. Its message is one line that says what to do. */
export class SetupError extends Error {}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (cause) {
    const { host } = new URL(databaseUrl);
    throw new SetupError(
      cause instanceof DatabaseError
        ? `PostgreSQL at ${host} refused: ${cause.message}. Set DATABASE_URL to postgres://USER:PASSWORD@${host}/selvary_dev, with a user that may create databases.`
        : `Cannot reach PostgreSQL at ${host}. Start it, or set DATABASE_URL to its address.`,
      { cause },
    );
  }
}

export function describeStartError(
  error: NodeJS.ErrnoException & { port?: number },
): string {
  if (error.code === 'EADDRINUSE') {
    return `Port ${error.port} is in use. Stop the program that uses it, or set DEV_PORT to move the rig's ports.`;
  }
  return error instanceof SetupError ? error.message : inspect(error);
}
