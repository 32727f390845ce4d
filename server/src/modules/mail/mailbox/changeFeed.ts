import type { Selectable } from 'kysely';
import { MAIL_CHANGES_PAGE_SIZE } from '../../../../../common/wire/mail';
import type { MailChanges, MailRecord } from '../../../../../common/wire/mail';
import type { Database } from '../../../services/database';
import type { MailsTable } from '../tables';
import { getStorage } from './storage';

const toMailRecord = (
  row: Selectable<MailsTable> & { personaId: string },
): MailRecord => ({
  id: row.id,
  personaId: row.personaId,
  lineId: row.lineId,
  folder: row.folder,
  sizeBytes: row.sizeBytes,
  receivedAt: row.receivedAt.getTime(),
  sequence: row.sequence,
  expiresAt: row.expiresAt?.getTime() ?? null,
  sealedSummary: row.sealedSummary.toString('base64'),
  sealedSender: row.sealedSender?.toString('base64') ?? null,
  encryptedState: row.encryptedState,
  deliveryStatus: row.deliveryStatus,
  sealedFailures: row.sealedFailures?.toString('base64') ?? null,
});

/** A Sent copy's record stays, so that a late retry does not send the mail again. */
async function forgetAppliedDeletions(
  database: Database,
  accountId: string,
  cursor: number,
): Promise<void> {
  await database
    .deleteFrom('mailDeletions')
    .where('accountId', '=', accountId)
    .where('revision', '<=', cursor)
    .where('isSentCopy', '=', false)
    .execute();
}

export async function listChanges(
  database: Database,
  accountId: string,
  cursor: number,
): Promise<MailChanges> {
  await forgetAppliedDeletions(database, accountId, cursor);
  // One snapshot, or a commit between the two queries could fall behind the new cursor.
  const snapshot = database.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async transaction => {
    const mails = await transaction
      .selectFrom('mails')
      .innerJoin('lines', 'lines.id', 'mails.lineId')
      .selectAll('mails')
      .select('lines.personaId')
      .where('accountId', '=', accountId)
      .where('revision', '>', cursor)
      .orderBy('revision')
      .limit(MAIL_CHANGES_PAGE_SIZE)
      .execute();
    const deletions = await transaction
      .selectFrom('mailDeletions')
      .select(['id', 'revision'])
      .where('accountId', '=', accountId)
      .where('revision', '>', cursor)
      .orderBy('revision')
      .limit(MAIL_CHANGES_PAGE_SIZE)
      .execute();
    const revisions = [...mails, ...deletions]
      .map(row => row.revision)
      .sort((first, second) => first - second)
      .slice(0, MAIL_CHANGES_PAGE_SIZE);
    const nextCursor = revisions.at(-1) ?? cursor;
    const isInPage = (row: { revision: number }): boolean =>
      row.revision <= nextCursor;
    return {
      mails: mails.filter(isInPage).map(toMailRecord),
      deletedIds: deletions.filter(isInPage).map(row => row.id),
      cursor: nextCursor,
      hasMore: revisions.length === MAIL_CHANGES_PAGE_SIZE,
      storage: await getStorage(transaction, accountId),
    };
  });
}
