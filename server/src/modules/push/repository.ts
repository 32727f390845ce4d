import type { Database } from '../../services/database';
import type { PushTokensTable } from './tables';

export async function upsertToken(
  database: Database,
  row: PushTokensTable,
): Promise<void> {
  await database
    .insertInto('pushTokens')
    .values(row)
    .onConflict(conflict => conflict.column('accountId').doUpdateSet(row))
    .execute();
}

export function findToken(
  database: Database,
  accountId: string,
): Promise<PushTokensTable | undefined> {
  return database
    .selectFrom('pushTokens')
    .selectAll()
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

/** With `encryptedToken`, leaves a token that has since replaced it. */
export async function deleteToken(
  database: Database,
  filter: { accountId: string; encryptedToken?: Buffer },
): Promise<void> {
  await database
    .deleteFrom('pushTokens')
    .where(where => where.and(filter))
    .execute();
}
