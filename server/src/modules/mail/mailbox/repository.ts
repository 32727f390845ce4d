// Every write here draws a revision, so its caller must hold the account's lock.
import { sql } from 'kysely';
import type { ExpressionOrFactory, SqlBool, UpdateObject } from 'kysely';
import { DISCARDED_MAIL_RETENTION_MS } from '../../../../../common/wire/mail';
import type { MailFolder } from '../../../../../common/wire/mail';
import type { Database, Transaction } from '../../../services/database';
import type { Tables } from '../../../services/database/tables';
import type { MailKey } from '../tables';

export type MailFilter = ExpressionOrFactory<Tables, 'mails', SqlBool>;

export const filterByIds =
  (ids: string[]): MailFilter =>
  where =>
    where('id', '=', sql<string>`any(${ids})`);

export const getFolderExpiry = (
  folder: MailFolder,
  now: number,
): Date | null =>
  folder === 'trash' || folder === 'blocked'
    ? new Date(now + DISCARDED_MAIL_RETENTION_MS)
    : null;

/** Takes the lock of `accounts.lockAccount` on each account that exists, in a fixed order. */
export async function lockAccounts(
  transaction: Transaction,
  accountIds: string[],
): Promise<void> {
  await sql`
    select from accounts where id = any(${accountIds})
    order by id for no key update
  `.execute(transaction);
}

/** For a Sent copy, also true once it has been deleted. */
export async function hasStoredMail(
  database: Database,
  { accountId, mailId }: MailKey,
): Promise<boolean> {
  const { rows } = await sql`
    select id from mails where account_id = ${accountId} and id = ${mailId}
    union all
    select id from mail_deletions where account_id = ${accountId} and id = ${mailId}
  `.execute(database);
  return rows.length > 0;
}

export async function updateMail(
  transaction: Transaction,
  { accountId, mailId }: MailKey,
  changes: UpdateObject<Tables, 'mails'>,
): Promise<void> {
  await transaction
    .updateTable('mails')
    .set({ ...changes, revision: sql`nextval('mail_revisions')` })
    .where('accountId', '=', accountId)
    .where('id', '=', mailId)
    .execute();
}

/** Leaves a row in `mail_deletions` for each mail, which the change feed reports. */
export async function deleteMails(
  transaction: Transaction,
  accountId: string,
  filter: MailFilter,
): Promise<void> {
  await transaction
    .with('deleted', query =>
      query
        .deleteFrom('mails')
        .where('accountId', '=', accountId)
        .where(filter)
        .returning(where => [
          'accountId',
          'id',
          'lineId',
          where('deliveryStatus', 'is not', null).as('isSentCopy'),
        ]),
    )
    .insertInto('mailDeletions')
    .columns(['accountId', 'id', 'lineId', 'isSentCopy'])
    .expression(query => query.selectFrom('deleted').selectAll())
    .execute();
}
