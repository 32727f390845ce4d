import { sql } from 'kysely';
import { MAX_BACKUP_BATCH_RECORDS } from '../../../../common/wire/recovery';
import type { Transaction } from '../../../services/database/transaction';
import { readEnabledScopes } from './changeCapture';
import { listColumns } from './introspection';
import { BACKUP_TABLES } from './tableList';
import type { BackupTable } from './tableList';

interface CurrentRow {
  revision: number;
  personaId: string | null;
  /** The JSON object of the row's columns. */
  content: string;
}

export interface PendingChange {
  revision: number;
  tableName: string;
  rowKey: string;
  /** Undefined if the row is deleted or must not be in the backup. */
  row: CurrentRow | undefined;
}

function buildInclusionCondition({
  name,
  filter,
  owners,
}: BackupTable): string {
  const ownerConditions = owners?.map(
    ({ table, column, ownedColumn }) => `exists (
      select 1 from ${table.name}
      where ${table.name}.${column} = ${name}.${ownedColumn} and ${buildInclusionCondition(table)}
    )`,
  );
  return `(${filter?.buildCondition(name) ?? 'true'}) and (${ownerConditions?.join(' or ') ?? 'true'})`;
}

async function selectCurrentRows(
  transaction: Transaction,
  table: BackupTable,
  revisions: number[],
): Promise<CurrentRow[]> {
  const columns = await listColumns(transaction, table.name);
  const fields = columns.map(
    ({ name }) =>
      `'${name}', ${table.columnOverrides?.[name] ?? `${table.name}."${name}"`}`,
  );
  const keyConditions = table.key.map(
    (column, index) => `${table.name}.${column} = change.row_key ->> ${index}`,
  );
  // The cross joins fix the join order, so that each change costs two index seeks.
  const { rows } = await sql<CurrentRow>`
    select change.revision, ${sql.raw(table.personaId)} as persona_id,
      json_object(${sql.raw(fields.join(', '))}) as content
    from json_each(${JSON.stringify(revisions)}) as batch
    cross join backup_changes as change on change.revision = batch.value
    cross join ${sql.table(table.name)} on ${sql.raw(keyConditions.join(' and '))}
    where ${sql.raw(buildInclusionCondition(table))}
  `.execute(transaction);
  return rows;
}

/** The oldest changes that the server has not refused, with their rows as they are now. */
export async function selectPendingChanges(
  transaction: Transaction,
): Promise<PendingChange[]> {
  const changes = await transaction
    .selectFrom('backupChanges')
    .select(['revision', 'tableName', 'rowKey'])
    .where('isRefused', '=', 0)
    .orderBy('revision')
    .limit(MAX_BACKUP_BATCH_RECORDS)
    .execute();
  if (changes.length === 0) {
    return [];
  }
  const scopes = await readEnabledScopes(transaction);
  const rowsByRevision = new Map<number, CurrentRow>();
  for (const table of BACKUP_TABLES.filter(({ scope }) => scopes[scope])) {
    const revisions = changes
      .filter(({ tableName }) => tableName === table.name)
      .map(({ revision }) => revision);
    if (revisions.length > 0) {
      const rows = await selectCurrentRows(transaction, table, revisions);
      rows.forEach(row => rowsByRevision.set(row.revision, row));
    }
  }
  return changes.map(change => ({
    ...change,
    row: rowsByRevision.get(change.revision),
  }));
}
