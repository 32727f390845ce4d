import {
  DocumentDirectoryPath,
  exists,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { bytesToHex } from '@noble/hashes/utils.js';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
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

export const sqlCipherDatabaseFile: DatabaseFile = {
  exists: () => exists(`${DATABASE_DIRECTORY}/${DATABASE_NAME}`),
  async open(key) {
    // Plain SQLite ignores encryptionKey and would store plaintext.
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher; set "op-sqlite": {"sqlcipher": true} in package.json',
      );
    }
    const database = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
      // SQLCipher's raw key syntax, which skips passphrase derivation.
      encryptionKey: `x'${bytesToHex(key)}'`,
    });
    try {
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
