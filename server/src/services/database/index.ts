import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Transaction as KyselyTransaction } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { SECOND_MS } from '../../../../common/clock';
import type { Config } from '../../config';
import type { Tables } from './tables';

/** A `Transaction` is assignable to it. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

export interface DatabaseConnection {
  database: Database;
  pool: Pool;
}

const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;

export function openDatabase(
  config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>,
  logger: Logger,
): DatabaseConnection {
  const typeOverrides = new TypeOverrides();
  // Counts, sizes and sequences all stay below 2^53.
  typeOverrides.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: typeOverrides,
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  // The pool emits errors of idle clients only; a checked-out client emits its own.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}
