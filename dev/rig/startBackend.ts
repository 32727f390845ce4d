import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { loadConfig } from '../../server/src/config';
import type { Environment } from '../../server/src/config';
import { createServer } from '../../server/src/createServer';
import type { Server } from '../../server/src/createServer';
import type { Gateways } from '../../server/src/gateways';
import { createOutsideApp } from '../outside/createOutsideApp';
import { OUTSIDE_SERVICES } from '../outside/services';
import type { OutsideServiceName, OutsideWorld } from '../outside/services';
import type { OutsideService, StartOutsideService } from '../outside/types';
import { loadOrGenerateFile } from './generatedFiles';
import { findFreePort, formatLoopbackUrl, LOOPBACK_HOST } from './ports';
import type { AllocatePort } from './ports';
import { startResources } from './resources';
import type { Closable } from './resources';
import { prepareDatabase } from './startErrors';

const MAIL_DOMAIN = 'selvary.test';

export interface BackendOptions extends Pick<
  Gateways,
  'clock' | 'logDestination'
> {
  /** Any free port by default. */
  allocatePort?: AllocatePort;
  databaseUrl: string;
  dataDirectory: string;
  /** Every outside service by default. */
  serviceNames?: OutsideServiceName[];
  /** Overrides the server settings of the rig and of its services. */
  settings?: Environment;
}

export interface Backend extends Closable {
  mailDomain: string;
  /** Holds only the services in `serviceNames`. */
  outside: OutsideWorld;
  /** The origin that serves `/outside`. */
  outsideUrl: string;
  server: Server;
  serverUrl: string;
}

async function buildCoreSettings(
  { databaseUrl, dataDirectory }: BackendOptions,
  port: number,
): Promise<Environment> {
  return {
    BLOB_DIRECTORY: join(dataDirectory, 'blobs'),
    DATABASE_POOL_SIZE: '4',
    DATABASE_URL: databaseUrl,
    HOST: LOOPBACK_HOST,
    MAIL_DOMAIN,
    PORT: String(port),
    PUBLIC_URL: formatLoopbackUrl(port),
    RATE_LIMIT_MULTIPLIER: '1000',
    SERVER_KEY: await loadOrGenerateFile(
      join(dataDirectory, 'server.key'),
      () => randomBytes(32).toString('base64'),
    ),
  };
}

/** Starts the real server and the stand-in outside world, with no stage. */
export function startBackend(options: BackendOptions): Promise<Backend> {
  const {
    allocatePort = findFreePort,
    clock,
    dataDirectory,
    logDestination,
    serviceNames = Object.keys(OUTSIDE_SERVICES) as OutsideServiceName[],
  } = options;
  const context = {
    allocatePort,
    clock,
    dataDirectory,
    mailDomain: MAIL_DOMAIN,
  };

  return startResources(async track => {
    await prepareDatabase(options.databaseUrl);
    const serverPort = await allocatePort();
    const settings = await buildCoreSettings(options, serverPort);
    const gateways: Gateways = { clock, logDestination };

    const outside: Record<string, OutsideService> = {};
    for (const name of serviceNames) {
      const startService: StartOutsideService = OUTSIDE_SERVICES[name];
      const service = await startService(context);
      track({ close: async () => service.close?.() });
      Object.assign(settings, service.settings);
      Object.assign(gateways, service.gateways);
      outside[name] = service;
    }

    const config = loadConfig({ ...settings, ...options.settings });
    const server = track(await createServer(config, gateways));
    const services = Object.values(outside);
    await Promise.all(services.map(service => service.attachServer?.(server)));

    const rigInfo = { serverUrl: server.url, mailDomain: MAIL_DOMAIN };
    const outsideApp = track(createOutsideApp(services, rigInfo));
    const outsideUrl = await outsideApp.listen({
      host: LOOPBACK_HOST,
      port: await allocatePort(),
    });
    return { ...rigInfo, outside: outside as OutsideWorld, outsideUrl, server };
  });
}
