import type { FastifyInstance } from 'fastify';
import type { Clock } from '../../common/clock';
import type { Environment } from '../../server/src/config';
import type { Server } from '../../server/src/createServer';
import type { Gateways } from '../../server/src/gateways';
import type { AllocatePort } from '../rig/ports';

export interface OutsideContext {
  /** The next port after DEV_PORT under `npm run dev`, and any free port in tests. */
  allocatePort: AllocatePort;
  clock: Clock;
  /** Holds what must survive a restart; see `loadOrGenerateFile`. */
  dataDirectory: string;
  mailDomain: string;
}

/** The far end of one of the server's links. It starts before the server and closes after it. */
export interface OutsideService {
  /** Added to the server's environment. */
  settings?: Environment;
  gateways?: Partial<Gateways>;
  /** Added to `GET /outside/info`. */
  info?: Record<string, string | number>;
  /** Called once the server is listening. The rig is ready when this resolves. */
  attachServer?(server: Server): Promise<void>;
  /** Paths are relative to `/outside`. A thrown ZodError is answered with status 400. */
  registerRoutes?(app: FastifyInstance): void;
  close?(): Promise<void>;
}

export type StartOutsideService = (
  context: OutsideContext,
) => Promise<OutsideService>;
