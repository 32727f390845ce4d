import initSqlite from '@evolu/sqlite-wasm';
import type { Database, Sqlite3Static } from '@evolu/sqlite-wasm';
import type {
  DatabaseFile,
  KeyValueStore,
} from '../../../src/services/device/storage';
import { createStatementExecutor } from '../../standIns/sqliteConnection';

export interface MemoryStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createMemoryStore(): MemoryStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

let sqlitePromise: Promise<Sqlite3Static> | undefined;

const loadSqlite = (): Promise<Sqlite3Static> =>
  (sqlitePromise ??= initSqlite());

interface MemoryDatabaseFile extends DatabaseFile {
  exportBytes(): Promise<Uint8Array>;
}

function createDatabase(
  { capi, oo1, wasm }: Sqlite3Static,
  bytes?: Uint8Array,
): Database {
  const database = new oo1.DB(':memory:');
  if (bytes) {
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    const { length } = bytes;
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        pointer,
        length,
        length,
        flags,
      ),
    );
  }
  return database;
}

/** Outlives its connections, as a file outlives the app's process. A new file holds `initialBytes`. */
export function createMemoryDatabaseFile(
  initialBytes?: Uint8Array,
): MemoryDatabaseFile {
  let file: { database: Database; key: Uint8Array } | null = null;
  return {
    exists: async () => file !== null,
    async open(key) {
      const sqlite = await loadSqlite();
      file ??= { database: createDatabase(sqlite, initialBytes), key };
      if (Buffer.compare(file.key, key) !== 0) {
        throw new Error('key does not decrypt the database');
      }
      const executor = createStatementExecutor(file.database);
      let isOpen = true;
      return {
        async execute(sql, parameters) {
          if (!isOpen) {
            throw new Error('execute was called on a closed connection');
          }
          return executor.execute(sql, parameters);
        },
        async close() {
          isOpen = false;
          executor.finalizeStatements();
        },
      };
    },
    exportBytes: async () =>
      (await loadSqlite()).capi.sqlite3_js_db_export(file!.database),
    async delete() {
      file?.database.close();
      file = null;
    },
  };
}
