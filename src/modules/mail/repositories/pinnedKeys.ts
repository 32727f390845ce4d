import type { Database } from '../../../services/database/transaction';

/**
 * Remembers the first key seen for `address`, and returns false for any other.
 * An address keeps its keys for life, so another key means an impostor.
 */
export async function pinIdentityKey(
  database: Database,
  personaId: string,
  address: string,
  identityPublicKey: string,
): Promise<boolean> {
  const pinned = await database
    .insertInto('mailPinnedKeys')
    .values({ personaId, address: address.toLowerCase(), identityPublicKey })
    .onConflict(conflict =>
      conflict.columns(['personaId', 'address']).doUpdateSet({ personaId }),
    )
    .returning('identityPublicKey')
    .executeTakeFirstOrThrow();
  return pinned.identityPublicKey === identityPublicKey;
}
