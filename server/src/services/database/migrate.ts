import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Logger } from 'pino';
import { migrations } from '../../migrations';
import { createWorkerLogger } from '../logger';
import type { DatabaseConnection } from '.';

/** Safe when several processes start at once. Rejects a database that a newer release migrated. */
export async function migrateDatabase(
  { database, pool }: DatabaseConnection,
  logger: Logger,
): Promise<void> {
  await database.transaction().execute(async lockHolder => {
    // Both libraries create their bookkeeping tables before taking their own locks.
    await sql`select pg_advisory_xact_lock(hashtext('selvary.migrations'))`.execute(
      lockHolder,
    );
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const { error } = await new Migrator({
      db: database,
      provider: { getMigrations: async () => migrations },
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (error) {
      throw error;
    }
  });
}
