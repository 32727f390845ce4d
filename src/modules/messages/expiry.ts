import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import type { Unsubscribe } from '../../../common/subscription';
import type { ClientContext } from '../../app/clientContext';
import {
  runAfterCommit,
  runTransaction,
} from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { NotificationsModule } from '../notifications/types';
import { MESSAGES_TOPIC } from './types';

export interface Expiry {
  /** Call it in the transaction that sets an `expiresAt`. */
  scheduleDeletion(transaction: Transaction): void;
}

async function getNextExpiry(
  transaction: Transaction,
  table: 'messages' | 'deferredContents',
): Promise<number> {
  const row = await transaction
    .selectFrom(table)
    .select('expiresAt')
    .where('expiresAt', 'is not', null)
    .orderBy('expiresAt')
    .limit(1)
    .executeTakeFirst();
  return row?.expiresAt ?? Infinity;
}

/** Deletes disappearing messages, and the bookkeeping rows that are too old to be needed. */
export function createExpiry(
  { changes, clock, database, device, socket, tasks }: ClientContext,
  notifications: NotificationsModule,
): Expiry {
  let cancelTimer: Unsubscribe | undefined;

  const deleteExpiredRows = (): Promise<void> =>
    runTransaction(database, async transaction => {
      const now = clock.now();
      const expired = await transaction
        .deleteFrom('messages')
        .where('expiresAt', '<=', now)
        .returning('id')
        .execute();
      await transaction
        .deleteFrom('deferredContents')
        .where('expiresAt', '<=', now)
        .execute();
      if (expired.length > 0) {
        notifications.withdrawNotifications(
          expired.map(row => row.id),
          transaction,
        );
        changes.publish(MESSAGES_TOPIC, transaction);
      }
      const nextExpiry = Math.min(
        await getNextExpiry(transaction, 'messages'),
        await getNextExpiry(transaction, 'deferredContents'),
      );
      cancelTimer?.();
      cancelTimer = tasks.runAfter(nextExpiry - now, deleteExpiredRows);
    });

  const startDeletion = (): void => tasks.run(deleteExpiredRows);

  startDeletion();
  // Timers do not run while the app is suspended.
  tasks.onStop(device.appState.onChange(startDeletion));
  socket.onConnected(async () => {
    await database
      .deleteFrom('outgoingUpdates')
      .where('createdAt', '<', clock.now() - ENVELOPE_RETENTION_MS)
      .execute();
  });

  return {
    scheduleDeletion: transaction => runAfterCommit(transaction, startDeletion),
  };
}
