import type { Logger } from 'pino';
import { ConfigError } from '../config';
import type { Config } from '../config';
import { createServerCrypto } from './crypto';
import { openDatabase } from './database';
import { migrateDatabase } from './database/migrate';

/**
 * Rejects a SERVER_KEY other than the one that the database was first used with.
 * Under another key, no stored block or issued address would match its hash.
 */
export async function verifyServerKey(
  config: Config,
  logger: Logger,
): Promise<void> {
  const connection = openDatabase(config, logger);
  const { database } = connection;
  const fingerprint = createServerCrypto(config.SERVER_KEY).computeKeyedHash(
    'server-key-fingerprint',
    '',
  );
  try {
    await migrateDatabase(connection, logger);
    await database
      .insertInto('serverKey')
      .values({ fingerprint })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await database
      .selectFrom('serverKey')
      .selectAll()
      .where('fingerprint', '=', fingerprint)
      .executeTakeFirstOrThrow(
        () =>
          new ConfigError(
            'SERVER_KEY: differs from the key that this database was first used with',
          ),
      );
  } finally {
    await database.destroy();
  }
}
