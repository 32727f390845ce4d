import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { buildServer } from '../../../scripts/buildServer';
import { openDatabase } from '../../../server/src/services/database';
import { migrateDatabase } from '../../../server/src/services/database/migrate';
import { getServerBuildPath, linkDependencies } from '../serverBuild';
import { createTestDatabase } from '../testDatabase';

/** Migrates one database a run, because copying it is faster than migrating for each file. */
async function createTemplateDatabase() {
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

/** Builds the server once a run, because its processes then start in half the time. */
function createServerBuild() {
  process.env.TEST_RUN_DIRECTORY = mkdtempSync(join(tmpdir(), 'selvary-run-'));
  buildServer(getServerBuildPath());
  linkDependencies(getServerBuildPath());
}

/** Two projects call it, and the second call does nothing. */
export default async function prepareServerTests() {
  if (!process.env.TEMPLATE_DATABASE_URL) {
    await createTemplateDatabase();
    createServerBuild();
  }
}
