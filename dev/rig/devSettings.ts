import { resolve } from 'node:path';
import { resolveDatabaseUrl } from '../database';
import { SetupError } from './startErrors';

const DEFAULT_PORT = 5173;
const MIN_PORT = 1024;
// Leaves room for the ports that follow DEV_PORT.
const MAX_PORT = 65500;

interface DevSettings {
  databaseUrl: string;
  dataDirectory: string;
  port: number;
}

export function loadDevSettings(): DevSettings {
  const { DATABASE_URL, DEV_DATA_DIR, DEV_PORT } = process.env;
  const port = Number(DEV_PORT || DEFAULT_PORT);
  if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT) {
    throw new SetupError(
      `DEV_PORT is "${DEV_PORT}". Set it to an integer from ${MIN_PORT} to ${MAX_PORT}.`,
    );
  }
  if (
    DATABASE_URL &&
    !(
      URL.canParse(DATABASE_URL) &&
      /^postgres(ql)?:\/\/[^/]*\/[^?]/.test(DATABASE_URL)
    )
  ) {
    throw new SetupError(
      'DATABASE_URL is malformed. Set it to a URL such as postgres://localhost:5432/selvary_dev.',
    );
  }
  return {
    databaseUrl: resolveDatabaseUrl(),
    dataDirectory: resolve(DEV_DATA_DIR || '.dev'),
    port,
  };
}
