import type { ServerContext } from '../../context';
import { createBatcher } from '../../services/batcher';
import type { Connection } from '../../services/realtime/types';
import {
  createDeliveryWindow,
  emitEnvelopes,
  getFreeSlotCount,
  type DeliveryWindow,
} from './deliveryWindow';
import { deleteEnvelopes, readBacklogs } from './repository';
import { enqueuedTopic } from './topics';
import type { EnvelopeKey, QueuedEnvelope } from './types';

const MAX_WINDOWS_PER_READ = 200;
const MAX_ENVELOPES_PER_DELETE = 5000;
/** Nobody waits for a deletion, so many share one commit. */
const MIN_DELETE_INTERVAL_MS = 25;

export interface Delivery {
  /** Hands just-committed envelopes to this process's connections, without a read where possible. */
  deliverCommitted(queued: QueuedEnvelope[]): void;
  acknowledge(connection: Connection, sequences: number[]): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function createDelivery(context: ServerContext): Delivery {
  const { bus, database, logger, realtime } = context;
  const windows = new Map<string, DeliveryWindow>();

  const deletions = createBatcher<EnvelopeKey[]>({
    maxWeight: MAX_ENVELOPES_PER_DELETE,
    minIntervalMs: MIN_DELETE_INTERVAL_MS,
    getWeight: keys => keys.length,
    runBatch: batch => deleteEnvelopes(database, batch.flat()),
  });

  const reads = createBatcher<DeliveryWindow>({
    maxWeight: MAX_WINDOWS_PER_READ,
    getWeight: () => 1,
    async runBatch(batch) {
      // Cleared before the query, so that a notification during it causes another read.
      batch.forEach(window => (window.hasBacklog = false));
      const backlogs = await readBacklogs(
        database,
        batch.map(window => ({
          accountId: window.connection.accountId,
          excludedSequences: [...window.sentSequences],
          maxCount: getFreeSlotCount(window),
        })),
      );
      batch.forEach((window, index) => {
        const { queued, hasMore } = backlogs[index]!;
        window.hasBacklog ||= hasMore;
        emitEnvelopes(window, queued);
      });
    },
  });

  const isOpen = (window: DeliveryWindow): boolean =>
    windows.get(window.connection.accountId) === window;

  async function sendBacklog(window: DeliveryWindow): Promise<void> {
    if (window.isReading) {
      return;
    }
    window.isReading = true;
    try {
      while (
        window.hasBacklog &&
        getFreeSlotCount(window) > 0 &&
        isOpen(window)
      ) {
        await reads.add(window);
      }
    } catch (error) {
      // The phone reconnects with backoff, and delivery restarts from the queue.
      logger.warn({ err: error }, 'reading an envelope queue failed');
      window.connection.disconnect();
    } finally {
      window.isReading = false;
    }
  }

  function markBacklog(window: DeliveryWindow | undefined): void {
    if (window) {
      window.hasBacklog = true;
      sendBacklog(window);
    }
  }

  realtime.onConnect(connection => {
    const window = createDeliveryWindow(connection);
    windows.set(connection.accountId, window);
    return sendBacklog(window);
  });
  realtime.onDisconnect(connection => {
    if (windows.get(connection.accountId)?.connection === connection) {
      windows.delete(connection.accountId);
    }
  });
  bus.subscribe(enqueuedTopic, (notification, sourceProcessId) => {
    if (!notification.skipSource || sourceProcessId !== bus.processId) {
      notification.accountIds.forEach(id => markBacklog(windows.get(id)));
    }
  });
  bus.onResynchronise(() => windows.forEach(markBacklog));

  return {
    deliverCommitted(committed) {
      const queuedByWindow = new Map<DeliveryWindow, QueuedEnvelope[]>();
      for (const queued of committed) {
        const window = windows.get(queued.recipientAccountId);
        if (window) {
          const group = queuedByWindow.get(window) ?? [];
          group.push(queued);
          queuedByWindow.set(window, group);
        }
      }
      for (const [window, queued] of queuedByWindow) {
        // While the bus is down, older envelopes may be waiting unannounced.
        const isCaughtUp =
          !window.hasBacklog && !window.isReading && bus.isListening();
        if (isCaughtUp && queued.length <= getFreeSlotCount(window)) {
          emitEnvelopes(window, queued);
        } else {
          markBacklog(window);
        }
      }
    },

    async acknowledge(connection, sequences) {
      const { accountId } = connection;
      try {
        await deletions.add(
          sequences.map(sequence => ({ accountId, sequence })),
        );
      } catch (error) {
        // Otherwise these sequences would occupy the window for as long as the connection lasts.
        connection.disconnect();
        throw error;
      }
      const window = windows.get(accountId);
      if (window?.connection === connection) {
        sequences.forEach(sequence => window.sentSequences.delete(sequence));
        sendBacklog(window);
      }
    },

    async waitUntilIdle() {
      await deletions.waitUntilIdle();
      await reads.waitUntilIdle();
    },
  };
}
