import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../../../common/clock';
import type { Clock } from '../../../common/clock';
import { decodeBase64, decodeJson } from '../../../common/encoding';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import {
  acknowledgeEnvelopesRequest,
  INCOMING_EVENT_NAMES,
  incomingEnvelopesSchema,
} from '../../../common/wire/envelopes';
import type { IncomingEnvelope } from '../../../common/wire/envelopes';
import { getBackoffDelayMs } from '../clock/backoff';
import { openSealedItem } from '../crypto/sealedItems';
import { isStorageFailure } from '../database/storageFailure';
import { runInSavepoint, runTransaction } from '../database/transaction';
import type { Database } from '../database/transaction';
import type { Device } from '../device';
import type { BackgroundTasks } from '../events/backgroundTasks';
import type { SocketClient } from '../socket/types';
import type { Delivery, Inbox, LineSource, OwnLine } from './types';
import {
  keepUnappliedEnvelope,
  retryUnappliedEnvelopes,
} from './unappliedEnvelopes';

interface InboxOptions {
  clock: Clock;
  database: Database;
  device: Pick<Device, 'reportError' | 'sodium'>;
  socket: SocketClient;
  tasks: BackgroundTasks;
}

type PendingEnvelope = IncomingEnvelope & Pick<Delivery, 'eventName'>;

/**
 * Screens wait for the one connection, but each commit costs a refetch and receipts. Under a
 * time limit instead of a count, a slow phone would pay that cost for every envelope.
 */
const MAX_ENVELOPES_PER_TRANSACTION = 15;

const sealedItemSchema = z.looseObject({ type: z.string() });

/** Returns false if the envelope was processed before. */
async function markProcessed({
  transaction,
  envelope,
  line,
}: Delivery): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('processedEnvelopes')
    .values({
      lineId: line.id,
      senderLineId: envelope.sender?.lineId ?? '',
      id: envelope.id,
      acceptedAt: envelope.acceptedAt,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

async function findRecipientLines(
  database: Database,
  lineSource: LineSource,
  batch: PendingEnvelope[],
): Promise<Map<string, OwnLine | null>> {
  const lines = new Map<string, OwnLine | null>();
  for (const lineId of new Set(
    batch.map(envelope => envelope.recipientLineId),
  )) {
    lines.set(lineId, await lineSource.findLine(database, lineId));
  }
  return lines;
}

export function createInbox({
  clock,
  database,
  device,
  socket,
  tasks,
}: InboxOptions): Inbox {
  const sealedItemHandlers = new Map<
    string,
    (delivery: Delivery, item: unknown) => Promise<void>
  >();
  const pendingEnvelopes: PendingEnvelope[] = [];
  let peerHandler: Parameters<Inbox['setPeerHandler']>[0] | undefined;
  let isDraining = false;
  let failureCount = 0;

  async function dispatchDelivery(delivery: Delivery): Promise<void> {
    const { sender, body } = delivery.envelope;
    if (sender) {
      return peerHandler?.(delivery, sender);
    }
    const item = sealedItemSchema.parse(
      decodeJson(
        openSealedItem(device.sodium, decodeBase64(body), delivery.line.keys),
      ),
    );
    const handler = sealedItemHandlers.get(item.type);
    if (!handler) {
      throw new Error(
        `no sealed item handler is registered for type "${item.type}"`,
      );
    }
    return handler(delivery, item);
  }

  async function applyDelivery(delivery: Delivery): Promise<void> {
    if (!(await markProcessed(delivery))) {
      return;
    }
    try {
      await runInSavepoint(delivery.transaction, () =>
        dispatchDelivery(delivery),
      );
    } catch (error) {
      // A full disk leaves the batch on the server; one malformed envelope must not block the queue.
      if (isStorageFailure(error)) {
        throw error;
      }
      // It may be from a newer server. A peer's envelope leaves a gap instead.
      if (!delivery.envelope.sender) {
        await keepUnappliedEnvelope(delivery);
      }
      device.reportError(error);
    }
  }

  async function applyBatch(
    lineSource: LineSource,
    batch: PendingEnvelope[],
  ): Promise<void> {
    const knownLines = await findRecipientLines(database, lineSource, batch);
    if ([...knownLines.values()].includes(null)) {
      await lineSource.refreshLines();
    }
    await runTransaction(database, async transaction => {
      const lines = await findRecipientLines(transaction, lineSource, batch);
      for (const { eventName, ...envelope } of batch) {
        const line = lines.get(envelope.recipientLineId);
        if (line) {
          await applyDelivery({ transaction, envelope, eventName, line });
        }
      }
    });
  }

  async function drainEnvelopes(lineSource: LineSource): Promise<void> {
    if (isDraining) {
      return;
    }
    isDraining = true;
    try {
      while (pendingEnvelopes.length > 0) {
        const batch = pendingEnvelopes.slice(0, MAX_ENVELOPES_PER_TRANSACTION);
        await applyBatch(lineSource, batch);
        pendingEnvelopes.splice(0, batch.length);
        failureCount = 0;
        socket.notify(
          acknowledgeEnvelopesRequest,
          batch.map(envelope => envelope.sequence),
        );
      }
    } catch (error) {
      tasks.runAfter(getBackoffDelayMs(failureCount++, MINUTE_MS), () =>
        drainEnvelopes(lineSource),
      );
      throw error;
    } finally {
      isDraining = false;
    }
  }

  async function pruneProcessedEnvelopes(): Promise<void> {
    const cutoff = clock.now() - ENVELOPE_RETENTION_MS - DAY_MS;
    await database
      .deleteFrom('processedEnvelopes')
      .where('acceptedAt', '<', cutoff)
      .execute();
  }

  return {
    start(lineSource) {
      tasks.run(() =>
        retryUnappliedEnvelopes(database, lineSource, dispatchDelivery),
      );
      socket.onConnected(pruneProcessedEnvelopes);
      for (const name of INCOMING_EVENT_NAMES) {
        socket.subscribe(
          { name, payload: incomingEnvelopesSchema },
          envelopes => {
            pendingEnvelopes.push(
              ...envelopes.map(envelope => ({ ...envelope, eventName: name })),
            );
            tasks.run(() => drainEnvelopes(lineSource));
          },
        );
      }
    },
    setPeerHandler(handler) {
      peerHandler = handler;
    },
    onSealedItem(type, schema, handler) {
      sealedItemHandlers.set(type, (delivery, item) =>
        handler(delivery, schema.parse(item)),
      );
    },
  };
}
