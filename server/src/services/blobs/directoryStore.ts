import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ObjectStore } from './objectStore';

/** A new directory entry survives a power failure only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDirectoryStore(rootDirectory: string): ObjectStore {
  const getPath = (id: string): string =>
    join(rootDirectory, id.slice(0, 2), id);

  return {
    async put(id: string, bytes: Uint8Array): Promise<void> {
      const directory = dirname(getPath(id));
      if (await mkdir(directory, { recursive: true, mode: 0o700 })) {
        await syncDirectory(rootDirectory);
      }
      await writeFile(getPath(id), bytes, { mode: 0o600, flush: true });
      await syncDirectory(directory);
    },
    async get(id: string): Promise<Uint8Array | null> {
      try {
        return await readFile(getPath(id));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },
    delete: id => rm(getPath(id), { force: true }),
  };
}
