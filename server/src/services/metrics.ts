import { fastify } from 'fastify';
import type { Logger } from 'pino';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Config } from '../config';
import type { Lifecycle } from './lifecycle';

const METRIC_PREFIX = 'selvary_';
const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

interface GaugeDefinition {
  name: string;
  help: string;
  /** Runs at each scrape. A rejection is reported as NaN. */
  readValue(): Promise<number> | number;
}

interface RequestLabels {
  method: string;
  /** The route's pattern, never the path. */
  route: string;
  status: number;
}

/** Totals only. A gauge takes no labels, so that none can name a user. */
export interface Metrics {
  addGauge(definition: GaugeDefinition): void;
  recordRequest(labels: RequestLabels, durationSeconds: number): void;
}

interface Dependencies {
  config: Config;
  lifecycle: Lifecycle;
  logger: Logger;
}

/** Collects and serves nothing unless METRICS_PORT is set. */
export function createMetrics({
  config,
  lifecycle,
  logger,
}: Dependencies): Metrics {
  const { METRICS_HOST: host, METRICS_PORT: port } = config;
  if (port === undefined) {
    return { addGauge: () => undefined, recordRequest: () => undefined };
  }

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const requestDurations = new Histogram({
    name: `${METRIC_PREFIX}http_request_duration_seconds`,
    help: 'Time to answer an HTTP request.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  const app = fastify({ forceCloseConnections: true });
  app.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  lifecycle.onStart(async () => {
    logger.info(
      { metricsUrl: await app.listen({ host, port }) },
      'metrics listening',
    );
  });
  lifecycle.onStop(() => app.close());

  return {
    addGauge({ name, help, readValue }) {
      const gauge = new Gauge({
        name: METRIC_PREFIX + name,
        help,
        registers: [],
        async collect(): Promise<void> {
          try {
            this.set(await readValue());
          } catch (error) {
            logger.warn({ err: error, name }, 'gauge could not be read');
            this.set(NaN);
          }
        },
      });
      registry.registerMetric(gauge);
    },
    recordRequest: (labels, durationSeconds) =>
      requestDurations.observe(labels, durationSeconds),
  };
}
