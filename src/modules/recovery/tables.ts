import type { Generated } from 'kysely';
import type { SqlBoolean } from '../../services/database/tables';

/** A row that changed since its last upload. */
export interface BackupChangesTable {
  /** A later change of the same row gets a higher one. */
  revision: Generated<number>;
  tableName: string;
  /** The JSON array of the row's key columns. */
  rowKey: string;
  /** The quota left no room for it. */
  isRefused: Generated<SqlBoolean>;
}

/** A downloaded row that waits for its parents to be imported. */
export interface RestoreRecordsTable {
  id: string;
  tableName: string;
  /** The JSON object of the row's columns. */
  content: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    backupChanges: BackupChangesTable;
    restoreRecords: RestoreRecordsTable;
  }
}
