/**
 * The local schema as Kysely sees it. Each module adds its tables by
 * augmenting this interface in its own `tables.ts`. Names are camelCase here
 * and snake_case in SQL.
 */
export interface Tables {
  settings: { key: string; value: string };
}

/** SQLite has no boolean type. */
export type SqlBoolean = 0 | 1;

export const toSqlBoolean = (value: boolean): SqlBoolean => (value ? 1 : 0);
