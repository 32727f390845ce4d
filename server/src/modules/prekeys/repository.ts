import { sql } from 'kysely';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';
import type { Database } from '../../services/database';
import type { OneTimePrekeysTable } from './tables';

/** One line's one-time keys of one kind. */
export type PrekeyPool = Pick<OneTimePrekeysTable, 'lineId' | 'kind'>;

export interface OneTimePrekey {
  id: number;
  publicKey: string;
  signature?: string | null;
}

interface SignedPrekeys {
  signedPrekey: PrekeyBundle['signedPrekey'];
  lastResortKemPrekey: PrekeyBundle['kemPrekey'];
}

/** Its row lock also serialises concurrent uploads for the line. */
export async function upsertSignedPrekeys(
  database: Database,
  lineId: string,
  prekeys: SignedPrekeys,
): Promise<void> {
  const columns = {
    signedPrekey: JSON.stringify(prekeys.signedPrekey),
    lastResortKemPrekey: JSON.stringify(prekeys.lastResortKemPrekey),
  };
  await database
    .insertInto('signedPrekeys')
    .values({ lineId, ...columns })
    .onConflict(conflict => conflict.column('lineId').doUpdateSet(columns))
    .execute();
}

export function findSignedPrekeys(
  database: Database,
  lineId: string,
): Promise<SignedPrekeys | undefined> {
  return database
    .selectFrom('signedPrekeys')
    .select(['signedPrekey', 'lastResortKemPrekey'])
    .where('lineId', '=', lineId)
    .executeTakeFirst();
}

/** Of the stored keys that `prekeys` does not repeat, drops the claimed ones, or all with `replaceExisting`. */
export async function storeOneTimePrekeys(
  database: Database,
  pool: PrekeyPool,
  prekeys: OneTimePrekey[],
  {
    replaceExisting,
    claimableAt,
  }: { replaceExisting: boolean; claimableAt: Date },
): Promise<void> {
  const publicKeys = prekeys.map(prekey => prekey.publicKey);
  await database
    .deleteFrom('oneTimePrekeys')
    .where(where => where.and(pool))
    .where('publicKey', '<>', sql<string>`all(${publicKeys})`)
    .$if(!replaceExisting, query => query.where('isClaimed', '=', true))
    .execute();
  if (prekeys.length > 0) {
    await database
      .insertInto('oneTimePrekeys')
      .values(prekeys.map(prekey => ({ ...pool, ...prekey, claimableAt })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function countUnclaimedPrekeys(
  database: Database,
  pool: PrekeyPool,
): Promise<number> {
  const { prekeyCount } = await database
    .selectFrom('oneTimePrekeys')
    .select(({ fn }) => fn.countAll<number>().as('prekeyCount'))
    .where(where => where.and({ ...pool, isClaimed: false }))
    .executeTakeFirstOrThrow();
  return prekeyCount;
}

export function claimOneTimePrekey(
  database: Database,
  pool: PrekeyPool,
  now: number,
): Promise<OneTimePrekey | undefined> {
  const nextId = database
    .selectFrom('oneTimePrekeys')
    .select('id')
    .where(where => where.and({ ...pool, isClaimed: false }))
    .where('claimableAt', '<=', new Date(now))
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('oneTimePrekeys')
    .set({ isClaimed: true })
    .where(where => where.and(pool))
    .where('id', '=', nextId)
    .returning(['id', 'publicKey', 'signature'])
    .executeTakeFirst();
}
