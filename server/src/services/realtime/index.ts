import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { z } from 'zod';
import { SECOND_MS, type Clock } from '../../../../common/clock';
import { MAX_SOCKET_MESSAGE_BYTES } from '../../../../common/wire/socket';
import type { Database } from '../database';
import type { Lifecycle } from '../lifecycle';
import type { Bus, BusTopic } from './bus';
import { createConnectionRegistry } from './connectionRegistry';
import {
  parsePayload,
  startSocketSession,
  type RegisteredHandler,
} from './socketSession';
import {
  destroyOnClose,
  limitSendBuffer,
  limitUnauthenticatedInput,
} from './transportLimits';
import type { Realtime } from './types';

const AUTHENTICATION_TIMEOUT_MS = 20 * SECOND_MS;

const emitTopic = {
  name: 'realtime.emit',
  payload: z.object({
    accountId: z.string(),
    name: z.string(),
    payload: z.unknown(),
  }),
} as const satisfies BusTopic;

interface RealtimeOptions {
  httpServer: HttpServer;
  bus: Bus;
  database: Database;
  clock: Clock;
  logger: Logger;
  lifecycle: Lifecycle;
  authenticationTimeoutMs?: number;
}

export function createRealtime(options: RealtimeOptions): Realtime {
  const { bus, authenticationTimeoutMs = AUTHENTICATION_TIMEOUT_MS } = options;
  const handlers = new Map<string, RegisteredHandler>();
  const registry = createConnectionRegistry(options);
  const sessionOptions = {
    ...options,
    authenticationTimeoutMs,
    handlers,
    registry,
  };
  let isClosed = false;

  const io = new Server(options.httpServer, {
    transports: ['websocket'],
    serveClient: false,
    connectTimeout: authenticationTimeoutMs,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    allowRequest: (_request, decide) => decide(null, !isClosed),
  });
  io.engine.on('connection', limitSendBuffer);
  io.engine.on('connection', limitUnauthenticatedInput);
  io.engine.on('connection', destroyOnClose);
  io.on('connection', socket => startSocketSession(socket, sessionOptions));

  bus.subscribe(emitTopic, ({ accountId, name, payload }) => {
    const event = { name, payload: emitTopic.payload.shape.payload };
    registry.getConnection(accountId)?.emit(event, payload);
  });

  async function closeSockets(): Promise<void> {
    isClosed = true;
    // `io.close()` would also close the HTTP server, which Fastify owns.
    io.engine.close();
    await registry.waitUntilIdle();
  }
  options.lifecycle.onStop(closeSockets);

  return {
    handleRequest(request, handler) {
      if (handlers.has(request.name)) {
        throw new Error(`request.name ${request.name} already has a handler`);
      }
      handlers.set(request.name, {
        request,
        handlePayload: (payload, connection) =>
          handler(parsePayload(request, payload), connection),
      });
    },
    listRequests: () => [...handlers.values()].map(({ request }) => request),
    async emitToAccount(accountId, event, payload) {
      const connection = registry.getConnection(accountId);
      if (connection) {
        connection.emit(event, payload);
      } else {
        await bus.publish(emitTopic, { accountId, name: event.name, payload });
      }
    },
    disconnectAccount: registry.disconnectAccount,
    getConnectionCount: registry.getConnectionCount,
    onConnect: registry.onConnect,
    onDisconnect: registry.onDisconnect,
    close: closeSockets,
  };
}
