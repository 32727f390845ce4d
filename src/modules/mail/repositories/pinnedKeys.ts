import type { Transaction } from '../../../services/database/transaction';
import type { PinnedKeyRow } from '../tables';

/**
 * Returns false, and stores nothing, if the persona's other mail has another key for the address.
 * An address keeps its keys for life, so another key means an impostor.
 */
export async function pinIdentityKey(
  transaction: Transaction,
  row: PinnedKeyRow,
): Promise<boolean> {
  const address = row.address.toLowerCase();
  const pinned = await transaction
    .selectFrom('mailPinnedKeys')
    .select('identityPublicKey')
    .where('personaId', '=', row.personaId)
    .where('address', '=', address)
    .limit(1)
    .executeTakeFirst();
  if (pinned && pinned.identityPublicKey !== row.identityPublicKey) {
    return false;
  }
  await transaction
    .insertInto('mailPinnedKeys')
    .values({ ...row, address })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return true;
}

/** A backup can hold the keys of mail that the server has since deleted. */
export async function deleteOrphanedKeys(
  transaction: Transaction,
): Promise<void> {
  await transaction
    .deleteFrom('mailPinnedKeys')
    .where('mailId', 'not in', query => query.selectFrom('mails').select('id'))
    .execute();
}
