import type { Database } from '@evolu/sqlite-wasm';
import type { SqlResult, SqlValue } from '../../src/services/device/storage';

/** Runs one statement on sqlite-wasm, for the stage's worker and for Node. */
export function executeStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): SqlResult {
  const rows = database.exec({
    sql,
    bind: parameters.length > 0 ? parameters : undefined,
    rowMode: 'object',
    returnValue: 'resultRows',
  });
  return {
    rows: rows.map(row => ({ ...row })) as SqlResult['rows'],
    rowsAffected: database.changes(),
  };
}
