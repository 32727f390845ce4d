import { sql } from 'kysely';
import type { Database } from '../../../services/database/transaction';

export interface Column {
  name: string;
  /** An SQL expression. */
  defaultValue: string | null;
}

export interface ForeignKey {
  childColumn: string;
  parentTable: string;
  parentColumn: string;
}

/** Omits generated columns. */
export async function listColumns(
  database: Database,
  tableName: string,
): Promise<Column[]> {
  const { rows } = await sql<Column>`
    select name, dflt_value as default_value from pragma_table_info(${tableName})
  `.execute(database);
  return rows;
}

export async function listForeignKeys(
  database: Database,
  tableName: string,
): Promise<ForeignKey[]> {
  const { rows } = await sql<ForeignKey>`
    select "from" as child_column, "table" as parent_table,
      coalesce("to", (select name from pragma_table_info("table") where pk = seq + 1)) as parent_column
    from pragma_foreign_key_list(${tableName})
  `.execute(database);
  return rows;
}

export async function listTriggerNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_master where type = 'trigger'
  `.execute(database);
  return rows.map(({ name }) => name);
}
