import type { Logger } from 'pino';
import type { Clock } from '../../common/clock';
import type { Config } from './config';
import type { Gateways } from './gateways';
import { createAuthenticator } from './services/authenticator';
import type { Authenticator } from './services/authenticator';
import { createBlobs } from './services/blobs';
import type { Blobs } from './services/blobs';
import { createServerCrypto } from './services/crypto';
import type { ServerCrypto } from './services/crypto';
import type { Database, DatabaseConnection } from './services/database';
import { createHttp } from './services/http';
import type { Http } from './services/http/types';
import { createJobs } from './services/jobs';
import type { Jobs } from './services/jobs';
import { createLifecycle } from './services/lifecycle';
import type { Lifecycle } from './services/lifecycle';
import { createMetrics } from './services/metrics';
import type { Metrics } from './services/metrics';
import { createRateLimits } from './services/rateLimits';
import type { RateLimits } from './services/rateLimits';
import { createRealtime } from './services/realtime';
import { createBus } from './services/realtime/bus';
import type { Bus } from './services/realtime/bus';
import type { Realtime } from './services/realtime/types';

/** The services that every module may use. */
export interface ServerContext {
  config: Config;
  gateways: Gateways;
  clock: Clock;
  logger: Logger;
  database: Database;
  lifecycle: Lifecycle;
  metrics: Metrics;
  crypto: ServerCrypto;
  jobs: Jobs;
  rateLimits: RateLimits;
  blobs: Blobs;
  authenticator: Authenticator;
  http: Http;
  bus: Bus;
  realtime: Realtime;
}

export function createContext(
  config: Config,
  gateways: Gateways,
  logger: Logger,
  { database, pool }: DatabaseConnection,
): ServerContext {
  const base = { config, clock: gateways.clock, logger, database };
  const crypto = createServerCrypto(config.SERVER_KEY);
  const jobs = createJobs({ ...base, pool });
  const authenticator = createAuthenticator({ ...base, crypto, jobs });
  const lifecycle = createLifecycle(logger);
  const metrics = createMetrics({ ...base, lifecycle });
  metrics.addGauge({
    name: 'database_waiting_queries',
    help: 'Queries that wait for a pooled connection.',
    readValue: () => pool.waitingCount,
  });
  const http = createHttp({
    ...base,
    crypto,
    authenticator,
    lifecycle,
    metrics,
  });
  const bus = createBus({ ...base, lifecycle });
  return {
    ...base,
    gateways,
    crypto,
    jobs,
    authenticator,
    lifecycle,
    metrics,
    http,
    bus,
    rateLimits: createRateLimits({ ...base, crypto, jobs }),
    blobs: createBlobs({ ...base, jobs }),
    realtime: createRealtime({
      ...base,
      bus,
      lifecycle,
      httpServer: http.server,
    }),
  };
}
