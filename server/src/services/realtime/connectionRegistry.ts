import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import { z } from 'zod';
import type { Database } from '../database';
import { filterRevoked, type ConnectionIdentity } from './authentication';
import { createBatcher } from '../batcher';
import type { Bus, BusTopic } from './bus';
import { createHooks } from './hooks';
import type { Connection, Realtime } from './types';

const MAX_CONNECTIONS_PER_ANNOUNCEMENT = 1000;

const connectedTopic = {
  name: 'realtime.connected',
  payload: z.array(
    z.object({ accountId: z.string(), connectionNumber: z.int() }),
  ),
} as const satisfies BusTopic;

const disconnectTopic = {
  name: 'realtime.disconnect',
  payload: z.object({ accountId: z.string() }),
} as const satisfies BusTopic;

type RegisteredConnection = Connection & ConnectionIdentity;

export interface ConnectionRegistry extends Pick<
  Realtime,
  'disconnectAccount' | 'getConnectionCount' | 'onConnect' | 'onDisconnect'
> {
  /** Closes the older of this socket and any other of the same account. */
  register(socket: Socket, identity: ConnectionIdentity): Connection;
  getConnection(accountId: string): Connection | undefined;
  waitUntilIdle(): Promise<void>;
}

interface ConnectionRegistryOptions {
  bus: Bus;
  database: Database;
  logger: Logger;
}

/** Keeps one connection an account across all processes. */
export function createConnectionRegistry(
  options: ConnectionRegistryOptions,
): ConnectionRegistry {
  const { bus, database, logger } = options;
  const connections = new Map<string, RegisteredConnection>();
  const connectHooks = createHooks<Connection>(logger);
  const disconnectHooks = createHooks<Connection>(logger);

  const announcements = createBatcher<RegisteredConnection>({
    maxWeight: MAX_CONNECTIONS_PER_ANNOUNCEMENT,
    getWeight: () => 1,
    async runBatch(batch) {
      // Catches a revocation that was published before registration or during a bus gap.
      const revoked = await filterRevoked(database, batch);
      revoked.forEach(connection => connection.disconnect());
      await bus.publish(
        connectedTopic,
        batch.map(({ accountId, connectionNumber }) => ({
          accountId,
          connectionNumber,
        })),
      );
    },
  });

  function announceConnection(connection: RegisteredConnection): void {
    announcements.add(connection).catch(error => {
      logger.warn({ err: error }, 'connection announcement failed');
      connection.disconnect();
    });
  }

  bus.subscribe(connectedTopic, announced => {
    for (const { accountId, connectionNumber } of announced) {
      const local = connections.get(accountId);
      if (local && local.connectionNumber < connectionNumber) {
        local.disconnect();
      } else if (local && local.connectionNumber > connectionNumber) {
        announceConnection(local);
      }
    }
  });
  bus.subscribe(disconnectTopic, ({ accountId }) =>
    connections.get(accountId)?.disconnect(),
  );
  bus.onResynchronise(() => connections.forEach(announceConnection));

  function register(socket: Socket, identity: ConnectionIdentity): Connection {
    const connection: RegisteredConnection = {
      ...identity,
      emit: (event, payload) => socket.emit(event.name, payload),
      // Closing the transport, not the namespace, lets socket.io clients reconnect.
      disconnect: () => socket.conn.close(true),
    };
    const previous = connections.get(identity.accountId);
    if (previous && previous.connectionNumber > identity.connectionNumber) {
      connection.disconnect();
      return connection;
    }
    previous?.disconnect();
    connections.set(identity.accountId, connection);
    socket.on('disconnect', () => {
      if (connections.get(identity.accountId) === connection) {
        connections.delete(identity.accountId);
      }
      disconnectHooks.run(connection);
    });
    announceConnection(connection);
    connectHooks.run(connection);
    return connection;
  }

  return {
    register,
    getConnection: accountId => connections.get(accountId),
    getConnectionCount: () => connections.size,
    disconnectAccount: (accountId, transaction) =>
      bus.publish(disconnectTopic, { accountId }, { transaction }),
    onConnect: connectHooks.subscribe,
    onDisconnect: disconnectHooks.subscribe,
    waitUntilIdle: announcements.waitUntilIdle,
  };
}
