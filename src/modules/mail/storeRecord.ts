import { listMailParties } from '../../../common/screening';
import type { MailRecord } from '../../../common/wire/mail';
import { toSqlBoolean } from '../../services/database/tables';
import { runAfterCommit } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { OwnLine } from '../lines/types';
import type { MailContext } from './dependencies';
import { markForged, openFailures, openRecord } from './records';
import { markChangesPending } from './repositories/mails';
import { pinIdentityKey } from './repositories/pinnedKeys';
import type { StoredSummary } from './types';

interface IncomingRecord {
  record: MailRecord;
  line: OwnLine;
  /** False while a restored phone refills its mailbox. */
  isLive: boolean;
}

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
    runAfterCommit(transaction, () =>
      notifications.showNotification({
        id,
        target: { kind: 'mail', personaId },
        sender: from.address,
        text: subject,
      }),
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

/** Applies one record of the change feed. A local change that is still pending wins. */
export async function storeRecord(
  context: MailContext,
  transaction: Transaction,
  { record, line, isLive }: IncomingRecord,
): Promise<void> {
  const { id, folder } = record;
  const serverFields = {
    sequence: record.sequence,
    receivedAt: record.receivedAt,
    deliveryStatus: record.deliveryStatus,
    failures: JSON.stringify(openFailures(context.device.sodium, line, record)),
    unsentRecipients: null,
  };
  if (record.deliveryStatus === 'failed') {
    await markNewFailureUnread(transaction, id);
  }
  const pendingChange = await transaction
    .selectFrom('mailPendingChanges')
    .select('position')
    .where('mailId', '=', id)
    .executeTakeFirst();
  const updatedRow = await transaction
    .updateTable('mails')
    .set(pendingChange ? serverFields : { ...serverFields, folder })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
  if (updatedRow || pendingChange) {
    return;
  }

  const { summary, signer, isRead } = openRecord(context, line, record);
  const hasOtherKey =
    signer &&
    !(await pinIdentityKey(
      transaction,
      line.personaId,
      signer.address,
      signer.identityPublicKey,
    ));
  await transaction
    .insertInto('mails')
    .values({
      ...serverFields,
      id,
      personaId: line.personaId,
      lineId: line.id,
      folder,
      isPromotion: toSqlBoolean(summary.isPromotion),
      isRead: toSqlBoolean(isRead),
      summary: JSON.stringify(hasOtherKey ? markForged(summary) : summary),
    })
    .execute();
  if (isLive && folder === 'inbox' && !isRead) {
    await announceArrival(context, transaction, record, summary);
  }
}
