import type { Database } from './transaction';

export interface Setting<Value> {
  read(database: Database): Promise<Value>;
  write(database: Database, value: Value): Promise<void>;
}

/** An account-wide JSON value in the encrypted database. */
export function defineSetting<Value>(
  key: string,
  defaultValue: Value,
): Setting<Value> {
  return {
    async read(database) {
      const row = await database
        .selectFrom('settings')
        .select('value')
        .where('key', '=', key)
        .executeTakeFirst();
      return row ? (JSON.parse(row.value) as Value) : defaultValue;
    },
    async write(database, newValue) {
      const value = JSON.stringify(newValue);
      await database
        .insertInto('settings')
        .values({ key, value })
        .onConflict(conflict => conflict.column('key').doUpdateSet({ value }))
        .execute();
    },
  };
}
