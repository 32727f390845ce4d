import type { Database, PreparedStatement } from '@evolu/sqlite-wasm';
import type { SqlResult, SqlValue } from '../../src/services/device/storage';

type Rows = SqlResult['rows'];

/** Each length of an `in (...)` list makes another statement. */
const MAX_STATEMENT_COUNT = 500;

/** Any other statement without parameters, such as a migration's, is not cached. */
const REPEATED_STATEMENT = /^(begin|commit|release|savepoint|select)\b/;

/** Runs statements on sqlite-wasm, for the stage's worker and for Node. */
export interface StatementExecutor {
  execute(sql: string, parameters: readonly SqlValue[]): SqlResult;
  finalizeStatements(): void;
}

function readRows(statement: PreparedStatement): Rows {
  const rows: Rows = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const row: Rows[number] = {};
    columnNames.forEach((name, index) => {
      row[name] = statement.get(index) as SqlValue;
    });
    rows.push(row);
  }
  return rows;
}

/** Caches statements, because preparing costs more than running them. */
export function createStatementExecutor(database: Database): StatementExecutor {
  const statementsBySql = new Map<string, PreparedStatement>();

  function finalizeStatements(): void {
    statementsBySql.forEach(statement => statement.finalize());
    statementsBySql.clear();
  }

  function executeCached(sql: string, parameters: readonly SqlValue[]): Rows {
    if (statementsBySql.size >= MAX_STATEMENT_COUNT) {
      finalizeStatements();
    }
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    try {
      return readRows(
        parameters.length > 0 ? statement.bind(parameters) : statement,
      );
    } finally {
      statement.reset(true);
    }
  }

  const executeOnce = (sql: string): Rows =>
    database.selectObjects(sql).map(row => ({ ...row })) as Rows;

  return {
    execute: (sql, parameters) => ({
      rows:
        parameters.length > 0 || REPEATED_STATEMENT.test(sql)
          ? executeCached(sql, parameters)
          : executeOnce(sql),
      rowsAffected: database.changes(),
    }),
    finalizeStatements,
  };
}
