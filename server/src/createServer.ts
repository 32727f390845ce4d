import type { Config } from './config';
import { createContext } from './context';
import type { ServerContext } from './context';
import { createModules } from './createModules';
import type { Modules } from './createModules';
import type { Gateways } from './gateways';
import { openDatabase } from './services/database';
import { migrateDatabase } from './services/database/migrate';
import { createLogger } from './services/logger';

export interface Server {
  url: string;
  context: ServerContext;
  modules: Modules;
  /** Finishes the requests and jobs in progress, then releases everything. Idempotent. */
  close(): Promise<void>;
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
    const modules = createModules(context);
    await context.lifecycle.start();
    context.jobs.start();
    const url = await context.http.listen();
    return { url, context, modules, close };
  } catch (error) {
    await close();
    throw error;
  }
}
