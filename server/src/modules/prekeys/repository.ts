import { sql } from 'kysely';
import type { Database } from '../../services/database';
import type { OneTimePrekeysTable, ReusablePrekeys } from './tables';

/** One line's one-time keys of one kind. */
export type PrekeyPool = Pick<OneTimePrekeysTable, 'lineId' | 'kind'>;

export interface OneTimePrekey {
  id: number;
  publicKey: string;
  signature?: string | null;
}

/** The row lock serialises concurrent uploads. Undefined before the line's first. */
export async function lockVacancyCount(
  database: Database,
  lineId: string,
): Promise<number | undefined> {
  const row = await database
    .selectFrom('signedPrekeys')
    .select('vacancyCount')
    .where('lineId', '=', lineId)
    .forUpdate()
    .executeTakeFirst();
  return row?.vacancyCount;
}

export async function upsertSignedPrekeys(
  database: Database,
  lineId: string,
  { signedPrekey, kemPrekey }: ReusablePrekeys,
  vacancyCount: number,
): Promise<void> {
  const columns = {
    signedPrekey: JSON.stringify(signedPrekey),
    lastResortKemPrekey: JSON.stringify(kemPrekey),
    vacancyCount,
  };
  await database
    .insertInto('signedPrekeys')
    .values({ lineId, ...columns })
    .onConflict(conflict => conflict.column('lineId').doUpdateSet(columns))
    .execute();
}

/** Returns the same keys until `servedUntil`, even if they are replaced meanwhile. */
export async function serveReusablePrekeys(
  database: Database,
  lineId: string,
  servedUntil: Date,
): Promise<ReusablePrekeys | null> {
  const row = await database
    .updateTable('signedPrekeys')
    .set({
      servedUntil,
      servedPrekeys: sql`case
        when served_until >= ${servedUntil} then served_prekeys
        else jsonb_build_object('signedPrekey', signed_prekey, 'kemPrekey', last_resort_kem_prekey)
      end`,
    })
    .where('lineId', '=', lineId)
    .returning('servedPrekeys')
    .executeTakeFirst();
  return row?.servedPrekeys ?? null;
}

/** Of the stored keys that `prekeys` does not repeat, drops the claimed ones, or all with `replaceExisting`. */
export async function storeOneTimePrekeys(
  database: Database,
  pool: PrekeyPool,
  prekeys: (OneTimePrekey & { claimableAt: Date })[],
  replaceExisting: boolean,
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
      .values(prekeys.map(prekey => ({ ...pool, ...prekey })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

/** With `claimableBy`, omits the keys that cannot be claimed until after that time. */
export async function countUnclaimedPrekeys(
  database: Database,
  pool: PrekeyPool,
  claimableBy?: number,
): Promise<number> {
  const { prekeyCount } = await database
    .selectFrom('oneTimePrekeys')
    .select(({ fn }) => fn.countAll<number>().as('prekeyCount'))
    .where(where => where.and({ ...pool, isClaimed: false }))
    .$if(claimableBy !== undefined, query =>
      query.where('claimableAt', '<=', new Date(claimableBy!)),
    )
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
