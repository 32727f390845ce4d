import { sql } from 'kysely';
import { MAIL_STORAGE_BYTES } from '../../../../../common/limits';
import type { MailStorage } from '../../../../../common/wire/mail';
import type { Database, Transaction } from '../../../services/database';
import { deleteMails, filterByIds, lockAccounts } from './repository';

export async function getStorage(
  database: Database,
  accountId: string,
): Promise<MailStorage> {
  const { usedBytes = 0, hasBounced = false } =
    (await database
      .selectFrom('mailStorage')
      .selectAll()
      .where('accountId', '=', accountId)
      .executeTakeFirst()) ?? {};
  return {
    usedBytes,
    limitBytes: MAIL_STORAGE_BYTES,
    isFull: hasBounced || usedBytes >= MAIL_STORAGE_BYTES,
  };
}

/** Has an entry for each of `accountIds`. */
export async function getFreeBytes(
  database: Database,
  accountIds: string[],
): Promise<Map<string, number>> {
  const freeBytes = new Map(accountIds.map(id => [id, MAIL_STORAGE_BYTES]));
  const { rows } = await sql<{ accountId: string; usedBytes: number }>`
    select account_id, used_bytes from mail_storage
    where account_id = any(${accountIds})
  `.execute(database);
  for (const { accountId, usedBytes } of rows) {
    freeBytes.set(accountId, MAIL_STORAGE_BYTES - usedBytes);
  }
  return freeBytes;
}

/** Blocked mail counts as free space, or a blocked sender could change the answer for another address. */
export async function fitsEveryAccount(
  database: Database,
  accountIds: string[],
  sizeBytes: number,
): Promise<boolean> {
  const maxUsedBytes = MAIL_STORAGE_BYTES - sizeBytes;
  const { rows } = await sql`
    select account_id from mail_storage
    where account_id = any(${accountIds})
      and used_bytes > ${maxUsedBytes}
      and used_bytes > ${maxUsedBytes} + (
        select coalesce(sum(size_bytes), 0) from mails
        where account_id = mail_storage.account_id and folder = 'blocked'
      )
  `.execute(database);
  return rows.length === 0;
}

/**
 * Deletes the oldest blocked mail until `requiredBytes` are free, and resolves to
 * the bytes freed. Deletes nothing if all of it would not be enough.
 */
export async function evictBlockedMail(
  transaction: Transaction,
  accountId: string,
  requiredBytes: number,
): Promise<number> {
  const { rows } = await sql<{ id: string; totalBytes: number }>`
    select id, total_bytes from (
      select id, size_bytes, sum(size_bytes) over (order by sequence) as total_bytes
      from mails where account_id = ${accountId} and folder = 'blocked'
    ) as blocked
    where total_bytes - size_bytes < ${requiredBytes}
    order by total_bytes
  `.execute(transaction);
  const freedBytes = rows.at(-1)?.totalBytes ?? 0;
  if (freedBytes < requiredBytes) {
    return 0;
  }
  const ids = rows.map(row => row.id);
  await deleteMails(transaction, accountId, filterByIds(ids));
  return freedBytes;
}

/** Resolves to false if a bounce was already recorded. */
export async function recordBounce(
  transaction: Transaction,
  accountId: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('mailStorage')
    .set({ hasBounced: true })
    .where('accountId', '=', accountId)
    .where('hasBounced', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function recountStorage(
  database: Database,
  accountId: string,
): Promise<MailStorage> {
  return database.transaction().execute(async transaction => {
    await lockAccounts(transaction, [accountId]);
    await sql`
      update mail_storage set used_bytes = (
        select coalesce(sum(size_bytes), 0) from mails where account_id = ${accountId}
      ) where account_id = ${accountId}
    `.execute(transaction);
    return getStorage(transaction, accountId);
  });
}

/** Locks and recounts only the accounts whose counter is wrong, and resolves to their number. */
export async function recountEveryAccount(database: Database): Promise<number> {
  const { rows } = await sql<{ accountId: string }>`
    select account_id from mail_storage where used_bytes <> (
      select coalesce(sum(size_bytes), 0) from mails
      where account_id = mail_storage.account_id
    )
  `.execute(database);
  for (const { accountId } of rows) {
    await recountStorage(database, accountId);
  }
  return rows.length;
}
