import { Mutex } from 'async-mutex';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type {
  CompiledQuery,
  DatabaseConnection,
  Dialect,
  Driver,
  QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../device/storage';

function createDriver(sqlConnection: SqlConnection): Driver {
  const mutex = new Mutex();
  const connection: DatabaseConnection = {
    async executeQuery<Row>({
      sql,
      parameters,
    }: CompiledQuery): Promise<QueryResult<Row>> {
      const result = await sqlConnection.execute(sql, parameters as SqlValue[]);
      return {
        rows: result.rows as Row[],
        numAffectedRows: BigInt(result.rowsAffected),
      };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };
  const executeStatement = async (sql: string): Promise<void> => {
    await sqlConnection.execute(sql, []);
  };

  return {
    init: () => Promise.resolve(),
    async acquireConnection() {
      await mutex.acquire();
      return connection;
    },
    releaseConnection: async () => mutex.release(),
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    destroy: () => mutex.runExclusive(() => sqlConnection.close()),
  };
}

/** Runs Kysely on the one connection that the device supplies. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlConnection),
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
