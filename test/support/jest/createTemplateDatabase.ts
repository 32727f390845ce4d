import { pino } from 'pino';
import { openDatabase } from '../../../server/src/services/database';
import { migrateDatabase } from '../../../server/src/services/database/migrate';
import { createTestDatabase } from '../testDatabase';

/** Migrates one database a run, because copying it is faster than migrating for each file. */
export default async function createTemplateDatabase() {
  if (process.env.TEMPLATE_DATABASE_URL) {
    return;
  }
  const template = await createTestDatabase();
  const logger = pino({ enabled: false });
  const connection = openDatabase(
    { DATABASE_URL: template.url, DATABASE_POOL_SIZE: 4 },
    logger,
  );
  try {
    await migrateDatabase(connection, logger);
  } catch (error) {
    await template.drop();
    throw error;
  } finally {
    await connection.database.destroy();
  }
  process.env.TEMPLATE_DATABASE_URL = template.url;
  // Throwaway databases need not wait for the disk at each commit.
  process.env.PGOPTIONS ??= '-c synchronous_commit=off';
}
