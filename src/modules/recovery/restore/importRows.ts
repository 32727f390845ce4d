import { sql } from 'kysely';
import type { Transaction } from '../../../services/database/transaction';
import { executeStatements } from '../backup/changeCapture';
import { listColumns, listForeignKeys } from '../backup/introspection';
import type { Column, ForeignKey } from '../backup/introspection';
import type { BackupTable } from '../backup/tableList';

const IMPORT_BATCH_ROWS = 2000;

const extractColumn = (name: string): string =>
  `restore_records.content ->> '$.${name}'`;

/** A record from an earlier schema lacks the columns added since, which take their defaults. */
const buildValue = ({ name, defaultValue }: Column): string =>
  defaultValue === null
    ? extractColumn(name)
    : `iif(json_type(restore_records.content, '$.${name}') is null, ${defaultValue}, ${extractColumn(name)})`;

const buildParentCondition = ({
  childColumn,
  parentTable,
  parentColumn,
}: ForeignKey): string =>
  `(${extractColumn(childColumn)} is null or exists (
    select 1 from ${parentTable} where ${parentTable}.${parentColumn} = ${extractColumn(childColumn)}
  ))`;

/** Moves one batch from `restore_records` into `table`, and returns its size. */
export async function importRows(
  transaction: Transaction,
  { name, key }: BackupTable,
): Promise<number> {
  const columns = await listColumns(transaction, name);
  const foreignKeys = await listForeignKeys(transaction, name);
  const hasParents = ['true', ...foreignKeys.map(buildParentCondition)].join(
    ' and ',
  );
  const batch = `from restore_records where rowid in (
    select rowid from restore_records where table_name = '${name}' order by rowid limit ${IMPORT_BATCH_ROWS}
  )`;
  await executeStatements(transaction, [
    `insert into ${name} (${columns.map(column => `"${column.name}"`).join(', ')})
      select ${columns.map(buildValue).join(', ')} ${batch} and ${hasParents}
      on conflict do nothing`,
    // Rows with no parent, as of a half-uploaded deletion, are queued so that the server drops them too.
    `insert into backup_changes (table_name, row_key)
      select '${name}', json_array(${key.map(extractColumn).join(', ')}) ${batch} and not (${hasParents})`,
  ]);
  const { numAffectedRows } = await sql
    .raw(`delete ${batch}`)
    .execute(transaction);
  return Number(numAffectedRows);
}
