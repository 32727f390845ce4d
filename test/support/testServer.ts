import { createHash } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '../../dev/database';
import { stockFictionalNumbers } from '../../dev/outside/numberStock';
import { loadConfig } from '../../server/src/config';
import type { Environment } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import type { Server } from '../../server/src/createServer';
import type { Gateways } from '../../server/src/gateways';
import { createManualClock } from './manualClock';
import type { ManualClock } from './manualClock';
import { copyTemplateDatabase } from './testDatabase';

export const TEST_MAIL_DOMAIN = 'selvary.test';

export interface TestServerOptions {
  env?: Environment;
  gateways?: Partial<Gateways> & { clock?: ManualClock };
  /** Joins another test server's database, server key and blobs, and leaves them in place on close. */
  databaseUrl?: string;
}

export interface TestServer extends Server {
  databaseUrl: string;
  clock: ManualClock;
  logLines: string[];
}

export function buildTestEnvironment(databaseUrl: string) {
  return {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    PORT: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    MAIL_DOMAIN: TEST_MAIL_DOMAIN,
    SERVER_KEY: createHash('sha256').update(databaseUrl).digest('base64'),
    BLOB_DIRECTORY: join(tmpdir(), new URL(databaseUrl).pathname),
    RATE_LIMIT_MULTIPLIER: '1000',
  };
}

export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const databaseUrl = options.databaseUrl ?? (await copyTemplateDatabase()).url;
  const environment = buildTestEnvironment(databaseUrl);
  const clock = options.gateways?.clock ?? createManualClock();
  const logLines: string[] = [];
  let server: Server | undefined;

  async function close() {
    await server?.close();
    if (!options.databaseUrl) {
      await dropDatabase(databaseUrl);
      await rm(environment.BLOB_DIRECTORY, { recursive: true, force: true });
    }
  }

  try {
    server = await createServer(
      loadConfig({ ...environment, ...options.env }),
      {
        logDestination: { write: line => logLines.push(line) },
        ...options.gateways,
        clock,
      },
    );
    await stockFictionalNumbers(server.context.database);
    return { ...server, databaseUrl, clock, logLines, close };
  } catch (error) {
    await close();
    throw error;
  }
}
