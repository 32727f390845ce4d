import { listMailParties } from '../../../common/screening';
import type { MailRecord } from '../../../common/wire/mail';
import { toSqlBoolean } from '../../services/database/tables';
import type { Transaction } from '../../services/database/transaction';
import type { OwnLine } from '../lines/types';
import type { MailContext } from './dependencies';
import { markForged, openFailures, openRecord } from './records';
import type { OpenedRecord } from './records';
import { markChangesPending, toIdList } from './repositories/mails';
import { pinIdentityKey } from './repositories/pinnedKeys';
import type { MailRow } from './tables';
import type { StoredSummary } from './types';

export interface IncomingRecord extends MailRecord {
  line: OwnLine;
}

type ServerFields = Pick<
  MailRow,
  'deliveryStatus' | 'failures' | 'receivedAt' | 'sequence' | 'unsentRecipients'
>;

const getServerFields = (
  { device }: MailContext,
  record: IncomingRecord,
): ServerFields => ({
  sequence: record.sequence,
  receivedAt: record.receivedAt,
  deliveryStatus: record.deliveryStatus,
  failures: JSON.stringify(openFailures(device.sodium, record.line, record)),
  unsentRecipients: null,
});

async function announceArrival(
  { contacts, notifications }: MailContext,
  transaction: Transaction,
  { id, personaId }: MailRecord,
  { from, isPromotion, subject }: StoredSummary,
): Promise<void> {
  const verdict = await contacts.screenParties(
    transaction,
    personaId,
    listMailParties(from.address),
  );
  // A block made offline had not reached the server when this mail arrived.
  if (verdict === 'blocked') {
    await transaction
      .updateTable('mails')
      .set({ folder: 'blocked' })
      .where('id', '=', id)
      .execute();
    await markChangesPending(transaction, [id]);
  } else if (!isPromotion) {
    notifications.showNotification(
      {
        id,
        target: { kind: 'mail', personaId },
        sender: from.address,
        text: subject,
      },
      transaction,
    );
  }
}

/** Unread mail in Sent is what makes the mailbox report a failure. */
async function markNewFailureUnread(
  transaction: Transaction,
  mailId: string,
): Promise<void> {
  await transaction
    .updateTable('mails')
    .set({ isRead: 0 })
    .where('id', '=', mailId)
    .where('deliveryStatus', '!=', 'failed')
    .execute();
}

async function openPinnedRecord(
  context: MailContext,
  transaction: Transaction,
  record: IncomingRecord,
): Promise<OpenedRecord> {
  const opened = openRecord(context, record.line, record);
  const { signer, summary } = opened;
  const hasOtherKey =
    signer &&
    !(await pinIdentityKey(transaction, {
      mailId: record.id,
      personaId: record.line.personaId,
      address: signer.address,
      identityPublicKey: signer.identityPublicKey,
    }));
  return hasOtherKey ? { ...opened, summary: markForged(summary) } : opened;
}

/** One statement for the page, because the search index is flushed after each statement. */
async function insertRecords(
  context: MailContext,
  transaction: Transaction,
  records: (IncomingRecord & OpenedRecord)[],
): Promise<void> {
  const rows = records.map(record => ({
    ...getServerFields(context, record),
    id: record.id,
    personaId: record.line.personaId,
    lineId: record.line.id,
    folder: record.folder,
    isPromotion: toSqlBoolean(record.summary.isPromotion),
    isRead: toSqlBoolean(record.isRead),
    summary: JSON.stringify(record.summary),
  }));
  if (rows.length > 0) {
    await transaction.insertInto('mails').values(rows).execute();
  }
}

/**
 * Applies one page of the change feed. A local change that is still pending wins.
 * `isLive` is false while a restored phone refills its mailbox.
 */
export async function storeRecords(
  context: MailContext,
  transaction: Transaction,
  records: IncomingRecord[],
  isLive: boolean,
): Promise<void> {
  const idList = toIdList(records.map(record => record.id));
  const storedRows = await transaction
    .selectFrom('mails')
    .select('id')
    .where('id', 'in', idList)
    .execute();
  const pendingRows = await transaction
    .selectFrom('mailPendingChanges')
    .select('mailId')
    .where('mailId', 'in', idList)
    .execute();
  const storedIds = new Set(storedRows.map(row => row.id));
  const pendingIds = new Set(pendingRows.map(row => row.mailId));
  const newRecords: (IncomingRecord & OpenedRecord)[] = [];

  for (const record of records) {
    const { id, folder } = record;
    if (storedIds.has(id)) {
      if (record.deliveryStatus === 'failed') {
        await markNewFailureUnread(transaction, id);
      }
      const fields = getServerFields(context, record);
      await transaction
        .updateTable('mails')
        .set(pendingIds.has(id) ? fields : { ...fields, folder })
        .where('id', '=', id)
        .execute();
    } else if (!pendingIds.has(id)) {
      newRecords.push({
        ...record,
        ...(await openPinnedRecord(context, transaction, record)),
      });
    }
  }

  await insertRecords(context, transaction, newRecords);
  for (const record of newRecords) {
    if (isLive && record.folder === 'inbox' && !record.isRead) {
      await announceArrival(context, transaction, record, record.summary);
    }
  }
}
