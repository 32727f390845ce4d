import type { Insertable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { Database, Transaction } from '../../services/database';
import type { AccountsTable } from './tables';

/** Resolves to false if an account already has either public key. */
export async function insertAccount(
  database: Database,
  account: Insertable<AccountsTable>,
): Promise<boolean> {
  const rows = await database
    .insertInto('accounts')
    .values(account)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return rows.length > 0;
}

export async function hasAccountWithKeys(
  database: Database,
  keys: Pick<AccountsTable, 'devicePublicKey' | 'recoveryPublicKey'>,
): Promise<boolean> {
  const rows = await database
    .selectFrom('accounts')
    .select('id')
    .where(where => where.and(keys))
    .execute();
  return rows.length > 0;
}

export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('UNKNOWN_DEVICE'));
}
