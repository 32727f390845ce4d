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

/** Outlives its connections, as a file outlives the app's process. */
export function createMemoryDatabaseFile(): DatabaseFile {
  let file: { database: Database; key: Uint8Array } | null = null;
  return {
    exists: async () => file !== null,
    async open(key) {
      sqlitePromise ??= initSqlite();
      const sqlite = await sqlitePromise;
      file ??= { database: new sqlite.oo1.DB(':memory:'), key };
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
    async delete() {
      file?.database.close();
      file = null;
    },
  };
}
