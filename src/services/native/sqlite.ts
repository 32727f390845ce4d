import {
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { bytesToHex } from '@noble/hashes/utils.js';
import { open } from '@op-engineering/op-sqlite';
import type { DB, Scalar } from '@op-engineering/op-sqlite';
import type { DatabaseFile, SqlConnection, SqlValue } from '../device/storage';

/** Holds only the database, so deleting it also deletes the journal files. */
const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;
const DATABASE_NAME = 'selvary.db';

/** op-sqlite returns a blob as an ArrayBuffer. */
function convertRow(row: Record<string, Scalar>): Record<string, SqlValue> {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof ArrayBuffer
        ? new Uint8Array(value)
        : (value as SqlValue),
    ]),
  );
}

function createConnection(database: DB): SqlConnection {
  return {
    async execute(sql, parameters) {
      const { rows, rowsAffected } = await database.execute(sql, [
        ...parameters,
      ]);
      return { rows: rows.map(convertRow), rowsAffected };
    },
    close: async () => database.close(),
  };
}

/**
 * Plain SQLite would store plaintext. The library's `isSQLCipher` reports only a compiler flag,
 * and iOS also links plain SQLite, for AsyncStorage and WebRTC, under the same symbol names.
 */
async function assertSqlCipher(database: DB): Promise<void> {
  const { rows } = await database.execute('pragma cipher_version');
  if (rows.length === 0) {
    throw new Error(
      'pragma cipher_version is empty: op-sqlite is not linked against SQLCipher',
    );
  }
}

export const sqlCipherDatabaseFile: DatabaseFile = {
  exists: () => exists(`${DATABASE_DIRECTORY}/${DATABASE_NAME}`),
  async open(key) {
    const database = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
      // SQLCipher's raw key syntax, which skips passphrase derivation.
      encryptionKey: `x'${bytesToHex(key)}'`,
    });
    try {
      await assertSqlCipher(database);
      // SQLCipher detects a wrong key only on the first read.
      await database.execute('select count(*) from sqlite_master');
    } catch (error) {
      database.close();
      throw error;
    }
    return createConnection(database);
  },
  async delete() {
    if (await exists(DATABASE_DIRECTORY)) {
      await unlink(DATABASE_DIRECTORY);
    }
  },
};
