import { coreSettings } from '../config/core';
import { openDatabase } from '../services/database';
import type { Database } from '../services/database';
import { migrateDatabase } from '../services/database/migrate';
import { createLogger } from '../services/logger';
import { readSetting } from './readSetting';

/** Migrates first, so that commands work before the server's first start. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const url = readSetting('DATABASE_URL', coreSettings.DATABASE_URL);
  const logger = createLogger(process.stderr);
  const connection = openDatabase(
    { DATABASE_URL: url, DATABASE_POOL_SIZE: 3 },
    logger,
  );
  try {
    await migrateDatabase(connection, logger);
    return await operation(connection.database);
  } finally {
    await connection.database.destroy();
  }
}
