import type { Clock } from '../../../common/clock';
import {
  AppError,
  getErrorCode,
  isRetryableError,
} from '../../../common/errors';
import type { ErrorCode } from '../../../common/errors';
import { OUTBOX_TIMEOUT_MS } from '../../../common/limits';
import type { Unsubscribe } from '../../../common/subscription';
import { runAfterCommit, runTransaction } from '../database/transaction';
import type { Database, Transaction } from '../database/transaction';
import type { Device } from '../device';
import type { BackgroundTasks } from '../events/backgroundTasks';
import type { SocketClient } from '../socket/types';
import { createRetrySchedule } from './retrySchedule';
import type { OutboxRow } from './tables';
import type { Outbox, OutboxHandler, OutboxItem } from './types';

interface OutboxOptions {
  clock: Clock;
  database: Database;
  device: Pick<Device, 'appState' | 'preferences' | 'reportError'>;
  socket: SocketClient;
  tasks: BackgroundTasks;
}

function toItem({
  id,
  personaId,
  queueKey,
  payload,
}: OutboxRow): OutboxItem<unknown> {
  return { id, personaId, queueKey, payload: JSON.parse(payload) };
}

/** Returns false if the row was cancelled in the meantime. */
async function deleteRow(
  transaction: Transaction,
  row: OutboxRow,
): Promise<boolean> {
  const deletedRow = await transaction
    .deleteFrom('outboxItems')
    .where('position', '=', row.position)
    .returning('id')
    .executeTakeFirst();
  return deletedRow !== undefined;
}

export function createOutbox({
  clock,
  database,
  device,
  socket,
  tasks,
}: OutboxOptions): Outbox {
  const handlers = new Map<string, OutboxHandler<unknown>>();
  const retrySchedule = createRetrySchedule(device.preferences, clock);
  const runningQueueKeys = new Set<string>();
  const dirtyQueueKeys = new Set<string>();
  const queueTimers = new Map<string, Unsubscribe>();

  function getHandler(kind: string): OutboxHandler<unknown> {
    const handler = handlers.get(kind);
    if (!handler) {
      throw new Error(`no outbox handler is registered for kind "${kind}"`);
    }
    return handler;
  }

  async function finishRow(
    row: OutboxRow,
    failureCode?: ErrorCode,
  ): Promise<void> {
    await runTransaction(database, async transaction => {
      if ((await deleteRow(transaction, row)) && failureCode) {
        await getHandler(row.kind).markFailed?.(
          transaction,
          toItem(row),
          failureCode,
        );
      }
    });
    await retrySchedule.remove(row.id);
  }

  async function sendRow(row: OutboxRow): Promise<void> {
    try {
      await getHandler(row.kind).send(toItem(row));
    } catch (error) {
      if (!(error instanceof AppError)) {
        device.reportError(error);
      }
      const code = getErrorCode(error);
      if (!isRetryableError(code)) {
        await finishRow(row, code);
      } else if (socket.getStatus() === 'connected') {
        await retrySchedule.recordFailure(row.id);
      }
      return;
    }
    await finishRow(row);
  }

  /** Returns false when the queue is empty or its first item must wait. */
  async function processFirstRow(queueKey: string): Promise<boolean> {
    const row = await database
      .selectFrom('outboxItems')
      .selectAll()
      .where('queueKey', '=', queueKey)
      .orderBy('position')
      .limit(1)
      .executeTakeFirst();
    queueTimers.get(queueKey)?.();
    queueTimers.delete(queueKey);
    if (!row) {
      return false;
    }
    const now = clock.now();
    const expiresAt =
      row.enqueuedAt + (getHandler(row.kind).timeoutMs ?? OUTBOX_TIMEOUT_MS);
    const dueAt =
      socket.getStatus() === 'connected'
        ? retrySchedule.getDueTime(row.id)
        : Infinity;
    if (now >= expiresAt) {
      await finishRow(row, 'NO_CONNECTION');
      return true;
    }
    if (now >= dueAt) {
      await sendRow(row);
      return true;
    }
    queueTimers.set(
      queueKey,
      tasks.runAfter(Math.min(dueAt, expiresAt) - now, () =>
        processQueue(queueKey),
      ),
    );
    return false;
  }

  async function processQueue(queueKey: string): Promise<void> {
    dirtyQueueKeys.add(queueKey);
    if (runningQueueKeys.has(queueKey)) {
      return;
    }
    runningQueueKeys.add(queueKey);
    try {
      while (dirtyQueueKeys.delete(queueKey)) {
        if (await processFirstRow(queueKey)) {
          dirtyQueueKeys.add(queueKey);
        }
      }
    } finally {
      runningQueueKeys.delete(queueKey);
    }
  }

  const scheduleQueue = (queueKey: string): void =>
    tasks.run(() => processQueue(queueKey));

  async function scheduleAllQueues(): Promise<void> {
    const rows = await database
      .selectFrom('outboxItems')
      .select('queueKey')
      .distinct()
      .execute();
    rows.forEach(row => scheduleQueue(row.queueKey));
  }

  return {
    register(kind, handler) {
      handlers.set(kind, handler);
      return async (transaction, { id, personaId, queueKey, payload }) => {
        await transaction
          .insertInto('outboxItems')
          .values({
            id,
            personaId,
            queueKey,
            kind,
            payload: JSON.stringify(payload),
            enqueuedAt: clock.now(),
          })
          .onConflict(conflict => conflict.column('id').doNothing())
          .execute();
        runAfterCommit(transaction, () => scheduleQueue(queueKey));
      };
    },
    async cancel(transaction, id) {
      const row = await transaction
        .deleteFrom('outboxItems')
        .where('id', '=', id)
        .returning('queueKey')
        .executeTakeFirst();
      if (row) {
        runAfterCommit(transaction, () => {
          tasks.run(() => retrySchedule.remove(id));
          scheduleQueue(row.queueKey);
        });
      }
    },
    async start() {
      const rows = await database
        .selectFrom('outboxItems')
        .select('id')
        .execute();
      await retrySchedule.load(rows.map(row => row.id));
      socket.onConnected(scheduleAllQueues);
      // Timers do not run while the app is suspended.
      tasks.onStop(
        device.appState.onChange(() => tasks.run(scheduleAllQueues)),
      );
      await scheduleAllQueues();
    },
  };
}
