import initSqlite from '@evolu/sqlite-wasm';
import type { Database, SAHPoolUtil } from '@evolu/sqlite-wasm';
import { toHex } from '@exodus/bytes/hex.js';
import { expose } from 'comlink';
import type { SqlResult, SqlValue } from '../../../src/services/device/storage';
import { createStatementExecutor } from '../sqliteConnection';
import type { StatementExecutor } from '../sqliteConnection';

/** Exported by the build, but missing from its type declarations. */
interface CipherApi {
  sqlite3mc_vfs_create(vfsName: string, makeDefault: number): number;
}

const FILE_NAME = '/selvary.db';

let pool: SAHPoolUtil;
let openFile: () => Database;
let database: Database;
let executor: StatementExecutor;

const databaseWorker = {
  async mount(directory: string): Promise<void> {
    const sqlite = await initSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({ directory });
    const cipherApi = sqlite.capi as typeof sqlite.capi & CipherApi;
    cipherApi.sqlite3mc_vfs_create('opfs-sahpool', 0);
    openFile = () =>
      new sqlite.oo1.DB(FILE_NAME, 'c', 'multipleciphers-opfs-sahpool');
  },
  exists: (): boolean => pool.getFileNames().includes(FILE_NAME),
  open(key: Uint8Array): void {
    database = openFile();
    executor = createStatementExecutor(database);
    try {
      database.exec(`pragma key = 'raw:${toHex(key)}'`);
      // File access is slow in a browser, and these modes need the least of it.
      database.exec('pragma locking_mode = exclusive');
      // A wrong key is detected only by the first read.
      database.exec('select count(*) from sqlite_schema');
      database.exec('pragma journal_mode = wal; pragma synchronous = off');
    } catch (error) {
      database.close();
      throw error;
    }
  },
  execute: (sql: string, parameters: readonly SqlValue[]): SqlResult =>
    executor.execute(sql, parameters),
  close(): void {
    executor.finalizeStatements();
    database.close();
  },
  delete(): void {
    pool.unlink(FILE_NAME);
  },
  async unmount(): Promise<void> {
    await pool.removeVfs();
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
