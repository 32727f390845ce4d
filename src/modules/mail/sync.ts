import { Mutex } from 'async-mutex';
import { mailEndpoints, MAX_MAILS_PER_UPDATE } from '../../../common/wire/mail';
import type { MailRecord } from '../../../common/wire/mail';
import { toSqlBoolean } from '../../services/database/tables';
import { runTransaction } from '../../services/database/transaction';
import type { Database } from '../../services/database/transaction';
import { createRetryingTask } from '../../services/events/retryingTask';
import type { OwnLine } from '../lines/types';
import type { MailContext } from './dependencies';
import { encryptReadState } from './records';
import { toIdList } from './repositories/mails';
import { deleteOrphanedKeys } from './repositories/pinnedKeys';
import { storageSetting } from './storage';
import { storeRecords } from './storeRecords';
import { MAIL_TOPIC } from './types';

export interface MailSync {
  syncMail(): Promise<void>;
  /** Syncs in the background, and retries with backoff. */
  scheduleSync(): void;
}

export function createMailSync(context: MailContext): MailSync {
  const { api, changes, database, lines, notifications, personas, socket } =
    context;
  const mutex = new Mutex();
  let waitingSync: Promise<void> | null = null;

  async function pushChanges(): Promise<void> {
    const rows = await database
      .selectFrom('mailPendingChanges as pending')
      .leftJoin('mails', 'mails.id', 'pending.mailId')
      .select(['pending.position', 'pending.mailId as id', 'folder', 'isRead'])
      .orderBy('pending.position')
      .limit(MAX_MAILS_PER_UPDATE)
      .execute();
    if (rows.length === 0) {
      return;
    }
    const ids = rows.filter(row => !row.folder).map(row => row.id);
    const updates = rows.flatMap(({ id, folder, isRead }) =>
      folder
        ? {
            id,
            folder,
            encryptedState: encryptReadState(context, id, isRead === 1),
          }
        : [],
    );
    if (ids.length > 0) {
      await api.request(mailEndpoints.delete, { body: { ids } });
    }
    if (updates.length > 0) {
      await api.request(mailEndpoints.update, { body: { updates } });
    }
    await database
      .deleteFrom('mailPendingChanges')
      .where('position', '<=', rows[rows.length - 1].position)
      .execute();
    await pushChanges();
  }

  async function findLines(
    source: Database,
    records: MailRecord[],
  ): Promise<Map<string, OwnLine | null>> {
    const linesById = new Map<string, OwnLine | null>();
    for (const lineId of new Set(records.map(record => record.lineId))) {
      linesById.set(lineId, await lines.findLine(source, lineId));
    }
    return linesById;
  }

  async function pullChanges(): Promise<void> {
    const state = await database
      .selectFrom('mailSyncState')
      .selectAll()
      .executeTakeFirstOrThrow();
    const { mails, deletedIds, cursor, hasMore, storage } = await api.request(
      mailEndpoints.listChanges,
      { body: { cursor: state.cursor } },
    );
    if ([...(await findLines(database, mails)).values()].includes(null)) {
      await personas.syncPersonas();
    }
    await runTransaction(database, async transaction => {
      const isLive = state.isFilled === 1;
      const linesById = await findLines(transaction, mails);
      const records = mails.flatMap(record => {
        const line = linesById.get(record.lineId);
        // A line that is still unknown belongs to a persona deleted on this phone.
        return line ? { ...record, line } : [];
      });
      await storeRecords(context, transaction, records, isLive);
      await transaction
        .deleteFrom('mails')
        .where('id', 'in', toIdList(deletedIds))
        .execute();
      if (!isLive && !hasMore) {
        await deleteOrphanedKeys(transaction);
      }
      await transaction
        .updateTable('mailSyncState')
        .set({ cursor, isFilled: toSqlBoolean(isLive || !hasMore) })
        .execute();
      await storageSetting.write(transaction, storage);
      changes.publish(MAIL_TOPIC, transaction);
    });
    notifications.withdrawNotifications(deletedIds);
    if (hasMore) {
      await pullChanges();
    }
  }

  /** Calls made during a sync share the next one. */
  function syncMail(): Promise<void> {
    waitingSync ??= mutex.runExclusive(async () => {
      waitingSync = null;
      await pushChanges();
      await pullChanges();
      // Pulling may have moved a blocked sender's mail.
      await pushChanges();
    });
    return waitingSync;
  }

  socket.onConnected(syncMail);
  return { syncMail, scheduleSync: createRetryingTask(context, syncMail) };
}
