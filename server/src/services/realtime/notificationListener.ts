import { Client, escapeIdentifier } from 'pg';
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
  start(): Promise<void>;
  isListening(): boolean;
  close(): Promise<void>;
}

/** Holds one LISTEN connection and replaces it when it fails or stops answering. */
export function createNotificationListener(
  options: NotificationListenerOptions,
): NotificationListener {
  const { databaseUrl, channels, logger } = options;
  const listenStatements = channels
    .map(channel => `listen ${escapeIdentifier(channel)}`)
    .join(';');
  let activeClient: Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let reconnection: Promise<void> | undefined;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connectClient(): Promise<void> {
    const client = new Client({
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

  async function discardClient(client: Client, error: unknown): Promise<void> {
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

  function sendHeartbeat(): void {
    const client = activeClient;
    client?.query('select 1').catch(error => discardClient(client, error));
  }

  return {
    async start() {
      await connectClient();
      heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    },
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
