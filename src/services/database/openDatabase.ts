import { CamelCasePlugin, Kysely, sql } from 'kysely';
import type { DatabaseFile } from '../device/storage';
import { createDialect } from './dialect';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';
import { runTransaction } from './transaction';
import type { Database } from './transaction';

export class NewerDatabaseError extends Error {}

async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{
    userVersion: number;
  }>`pragma user_version`.execute(database);
  const storedVersion = rows[0].userVersion;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version is ${storedVersion}; this build supports up to ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    const statements = [
      ...MIGRATIONS[version],
      `pragma user_version = ${version + 1}`,
    ];
    await runTransaction(database, async transaction => {
      for (const statement of statements) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}

export async function openDatabase(
  file: DatabaseFile,
  key: Uint8Array,
): Promise<Database> {
  const database = new Kysely<Tables>({
    dialect: createDialect(await file.open(key)),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`pragma foreign_keys = on`.execute(database);
    // Deleted messages and used ratchet keys must not survive in free pages.
    await sql`pragma secure_delete = on`.execute(database);
    // 32 MiB. With the default of 2, bulk writes encrypt and decrypt the same index pages many times.
    await sql`pragma cache_size = -32768`.execute(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
