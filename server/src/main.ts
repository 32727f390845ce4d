import { SECOND_MS, systemClock } from '../../common/clock';
import { ConfigError, loadConfig } from './config';
import { createServer } from './createServer';
import { createLogger } from './services/logger';
import { verifyServerKey } from './services/serverKey';

const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

function describeStartFailure(error: NodeJS.ErrnoException): string {
  // A refused connection to a host with several addresses has a code and no message.
  return error instanceof ConfigError
    ? error.message
    : `The server could not start: ${error.message || error.code}`;
}

async function runServer(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(process.stdout);
  await verifyServerKey(config, logger);
  const server = await createServer(config, {
    clock: systemClock,
    logDestination: process.stdout,
  });

  // Node's default handler would print the error's unredacted properties.
  process.on('uncaughtException', error => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });

  async function stopServer(): Promise<void> {
    logger.info('server draining');
    await server.drain();
    logger.info('server stopping');
    setTimeout(() => {
      logger.error('shutdown exceeded SHUTDOWN_TIMEOUT_MS');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
    logger.info('server stopped');
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);
  logger.info({ url: server.url, roles: config.ROLES }, 'server started');
}

runServer().catch(error => {
  process.stderr.write(`${describeStartFailure(error)}\n`);
  process.exitCode = 1;
});
