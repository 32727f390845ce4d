import pg from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../../../../common/clock';

const RECONNECT_DELAY_MS = 250;
const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

export const LISTENER_APPLICATION_NAME = 'selvary-bus';

interface NotificationListenerOptions {
  databaseUrl: string;
  channels: string[];
  logger: Logger;
  onNotification(payload: string): void;
  onReconnect(): void;
}

export interface NotificationListener {
  isListening(): boolean;
  close(): Promise<void>;
}

/** Holds one LISTEN connection and replaces it when it fails or stops answering. */
export async function createNotificationListener(
  options: NotificationListenerOptions,
): Promise<NotificationListener> {
  const { databaseUrl, channels, logger } = options;
  const listenStatements = channels
    .map(channel => `listen ${pg.escapeIdentifier(channel)}`)
    .join(';');
  let activeClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let reconnection: Promise<void> | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('notification', ({ payload = '' }) =>
      options.onNotification(payload),
    );
    client.on('error', error => discardClient(client, error));
    try {
      await client.connect();
      await client.query(listenStatements);
    } catch (error) {
      await client.end();
      throw error;
    }
    activeClient = client;
  }

  async function discardClient(
    client: pg.Client,
    error: unknown,
  ): Promise<void> {
    if (client === activeClient) {
      activeClient = undefined;
      scheduleReconnect(error);
      await client.end();
    }
  }

  function scheduleReconnect(error: unknown): void {
    if (isClosed) {
      return;
    }
    logger.warn({ err: error }, 'bus connection failed');
    reconnectTimer = setTimeout(() => {
      reconnection = connectClient().then(
        options.onReconnect,
        scheduleReconnect,
      );
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  const heartbeatTimer = setInterval(() => {
    const client = activeClient;
    client?.query('select 1').catch(error => discardClient(client, error));
  }, HEARTBEAT_INTERVAL_MS);

  return {
    isListening: () => activeClient !== undefined,
    async close() {
      isClosed = true;
      clearInterval(heartbeatTimer);
      clearTimeout(reconnectTimer);
      await reconnection;
      await activeClient?.end();
    },
  };
}
