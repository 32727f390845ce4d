import { wrap } from 'comlink';
import type { DatabaseFile } from '../../../src/services/device/storage';
import type { DatabaseWorker } from './database.worker';
import { getDirectoryName } from './phoneStorage';

export interface BrowserDatabaseFile extends DatabaseFile {
  /** Releases and removes the worker's files, so that their directory can be erased. */
  unmount(): Promise<void>;
}

/** Encrypted SQLite in a worker: only workers have synchronous access to OPFS. */
export async function createBrowserDatabaseFile(
  phoneName: string,
): Promise<BrowserDatabaseFile> {
  const worker = wrap<DatabaseWorker>(
    new Worker(new URL('./database.worker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  await worker.mount(`${getDirectoryName(phoneName)}/database`);

  return {
    exists: () => worker.exists(),
    async open(key) {
      await worker.open(key);
      return {
        execute: (sql, parameters) => worker.execute(sql, parameters),
        close: () => worker.close(),
      };
    },
    delete: () => worker.delete(),
    unmount: () => worker.unmount(),
  };
}
