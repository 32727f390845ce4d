import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../services/database';
import type { TopUpsTable } from './tables';

export type TopUp = Selectable<TopUpsTable>;

type NewTopUp = Omit<Insertable<TopUpsTable>, 'status'>;

/** Returns the receipt's row. A failed one is reopened, since the operator may have corrected a setting. */
export async function openTopUp(
  database: Database,
  topUp: NewTopUp,
): Promise<TopUp> {
  const { accountId, encryptedReceipt, receiptHash } = topUp;
  await database
    .insertInto('topUps')
    .values({ ...topUp, status: 'pending' })
    .onConflict(conflict =>
      conflict
        .column('receiptHash')
        .doUpdateSet({ accountId, encryptedReceipt, status: 'pending' })
        .where('topUps.status', '=', 'failed'),
    )
    .execute();
  return database
    .selectFrom('topUps')
    .selectAll()
    .where('receiptHash', '=', receiptHash)
    .executeTakeFirstOrThrow();
}

export const findTopUp = (
  database: Database,
  id: string,
): Promise<TopUp | undefined> =>
  database
    .selectFrom('topUps')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();

export const findPaidOrder = (
  database: Database,
  orderHash: Buffer,
): Promise<TopUp | undefined> =>
  database
    .selectFrom('topUps')
    .selectAll()
    .where('orderHash', '=', orderHash)
    .executeTakeFirst();

/** Resolves to false if the top-up was no longer pending. */
export async function closeTopUp(
  database: Database,
  id: string,
  outcome: Pick<
    Updateable<TopUpsTable>,
    'status' | 'orderHash' | 'amountCents'
  >,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('topUps')
    .set({ ...outcome, encryptedReceipt: null })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export async function deletePendingTopUp(
  database: Database,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('topUps')
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();
}
