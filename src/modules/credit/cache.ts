import type { NamedRate, Usage } from '../../../common/wire/credit';
import type { Database } from '../../services/database/transaction';

interface CachedValues {
  usage: Usage;
  rates: NamedRate[];
}

declare module '../../services/database/tables' {
  interface Tables {
    /** The server's latest responses, as JSON. Not backed up. */
    creditCache: { key: keyof CachedValues; value: string };
  }
}

export async function readCache<Key extends keyof CachedValues>(
  database: Database,
  key: Key,
): Promise<CachedValues[Key] | null> {
  const row = await database
    .selectFrom('creditCache')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as CachedValues[Key]) : null;
}

export async function writeCache<Key extends keyof CachedValues>(
  database: Database,
  key: Key,
  newValue: CachedValues[Key],
): Promise<void> {
  const value = JSON.stringify(newValue);
  await database
    .insertInto('creditCache')
    .values({ key, value })
    .onConflict(conflict => conflict.column('key').doUpdateSet({ value }))
    .execute();
}
