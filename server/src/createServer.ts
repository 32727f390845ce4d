import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../common/clock';
import type { Config } from './config';
import { createContext } from './context';
import type { ServerContext } from './context';
import { createModules } from './createModules';
import type { Modules } from './createModules';
import type { Gateways } from './gateways';
import { registerGauges } from './registerGauges';
import { openDatabase } from './services/database';
import { migrateDatabase } from './services/database/migrate';
import { createLogger } from './services/logger';

const DRAIN_POLL_INTERVAL_MS = 100;

export interface Server {
  url: string;
  context: ServerContext;
  modules: Modules;
  /** Fails `/ready` and refuses new calls, then waits for the calls in progress. All else is served until `close`. */
  drain(): Promise<void>;
  /** Finishes the requests and jobs in progress, then releases everything. Idempotent. */
  close(): Promise<void>;
}

async function drainServer(
  { config, lifecycle }: ServerContext,
  { calls }: Modules,
): Promise<void> {
  lifecycle.startDraining();
  await sleep(config.DRAIN_DELAY_SECONDS * SECOND_MS);
  const deadline = performance.now() + config.DRAIN_TIMEOUT_SECONDS * SECOND_MS;
  while (calls.getCallCount() > 0 && performance.now() < deadline) {
    await sleep(DRAIN_POLL_INTERVAL_MS);
  }
}

async function stopServices(context: ServerContext): Promise<void> {
  // Running jobs may need a module's links, and HTTP closes only after its sockets do.
  await Promise.all([
    context.http.close(),
    context.jobs.stop().finally(() => context.lifecycle.stop()),
  ]);
  await context.database.destroy();
}

/** Resolves once the database is migrated and every listener is up. */
export async function createServer(
  config: Config,
  gateways: Gateways,
): Promise<Server> {
  const logger = createLogger(gateways.logDestination);
  const connection = openDatabase(config, logger);
  const context = createContext(config, gateways, logger, connection);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= stopServices(context));

  try {
    await migrateDatabase(connection, logger);
    await context.http.registerOpenApi();
    const modules = createModules(context);
    registerGauges(context, modules);
    await context.lifecycle.start();
    context.jobs.start();
    const url = await context.http.listen();
    const drain = (): Promise<void> => drainServer(context, modules);
    return { url, context, modules, drain, close };
  } catch (error) {
    await close();
    throw error;
  }
}
