import { sql } from 'kysely';
import type {
  Database,
  Transaction,
} from '../../../services/database/transaction';
import { historyEnabledSetting, keyStateSetting } from '../settings';
import { listTriggerNames } from './introspection';
import { BACKUP_TABLES } from './tableList';
import type { BackupScope, BackupTable, RowOwner } from './tableList';

/** The trigger rows that exist for each event. */
const ROWS_BY_EVENT = {
  insert: ['new'],
  update: ['old', 'new'],
  delete: ['old'],
};

const getTriggerPrefix = ({ name }: BackupTable): string => `backup__${name}__`;

/**
 * Statements that queue a trigger's `old` or `new` row, or the table's rows that satisfy `condition`.
 * They use no conflict clause, because SQLite replaces a trigger's with the outer statement's.
 */
function buildEnqueueStatements(
  { name, key, filter }: BackupTable,
  rowName: string,
  condition = 'true',
): string[] {
  const rowKey = `json_array(${key.map(column => `${rowName}.${column}`).join(', ')})`;
  const source = `${rowName === name ? `from ${name}` : ''}
    where ${condition} and ${filter?.buildCondition(rowName) ?? 'true'}`;
  return [
    `delete from backup_changes where table_name = '${name}' and row_key in (select ${rowKey} ${source})`,
    `insert into backup_changes (table_name, row_key) select '${name}', ${rowKey} ${source}`,
  ];
}

const buildTrigger = (
  name: string,
  event: string,
  statements: string[],
): string =>
  `create trigger ${name} after ${event} begin ${statements.join('; ')}; end`;

function buildOwnerTriggers(
  table: BackupTable,
  { table: owner, column, ownedColumn }: RowOwner,
): string[] {
  const watchedColumns = [column, ...(owner.filter?.columns ?? [])].join(', ');
  return Object.entries(ROWS_BY_EVENT).map(([event, rowNames]) =>
    buildTrigger(
      `${getTriggerPrefix(table)}${owner.name}_${event}`,
      `${event === 'update' ? `update of ${watchedColumns}` : event} on ${owner.name}`,
      rowNames.flatMap(rowName =>
        buildEnqueueStatements(
          table,
          table.name,
          `${ownedColumn} = ${rowName}.${column}`,
        ),
      ),
    ),
  );
}

function buildTriggers(table: BackupTable): string[] {
  return [
    ...Object.entries(ROWS_BY_EVENT).map(([event, rowNames]) =>
      buildTrigger(
        getTriggerPrefix(table) + event,
        `${event} on ${table.name}`,
        rowNames.flatMap(rowName => buildEnqueueStatements(table, rowName)),
      ),
    ),
    ...(table.owners ?? []).flatMap(owner => buildOwnerTriggers(table, owner)),
  ];
}

export async function executeStatements(
  transaction: Transaction,
  statements: string[],
): Promise<void> {
  for (const statement of statements) {
    await sql.raw(statement).execute(transaction);
  }
}

export async function readEnabledScopes(
  database: Database,
): Promise<Record<BackupScope, boolean>> {
  const keyState = await keyStateSetting.read(database);
  return {
    essentials: keyState !== 'unseen',
    history:
      keyState === 'exported' && (await historyEnabledSetting.read(database)),
  };
}

/**
 * Gives triggers to exactly the tables of the enabled scopes. A table that gains
 * or loses them has all its rows queued, for upload or for deletion.
 */
export async function reconcileCapture(
  transaction: Transaction,
): Promise<void> {
  const scopes = await readEnabledScopes(transaction);
  const allTriggerNames = await listTriggerNames(transaction);
  for (const table of BACKUP_TABLES) {
    const triggerNames = allTriggerNames.filter(name =>
      name.startsWith(getTriggerPrefix(table)),
    );
    const isCaptured = triggerNames.length > 0;
    if (isCaptured !== scopes[table.scope]) {
      await executeStatements(transaction, [
        ...(isCaptured
          ? triggerNames.map(name => `drop trigger ${name}`)
          : buildTriggers(table)),
        ...buildEnqueueStatements(table, table.name),
      ]);
    }
  }
}

/** For restored rows, which the server already has. */
export function startCaptureWithoutUpload(
  transaction: Transaction,
): Promise<void> {
  return executeStatements(transaction, BACKUP_TABLES.flatMap(buildTriggers));
}
