import type { FileSystem } from '../../../../src/services/device/media';
import { openPhoneDirectory } from '../phoneStorage';

const STORE_DIRECTORY = 'files';
const PLAINTEXT_DIRECTORY = 'plaintext';

export interface BrowserFileSystem extends FileSystem {
  /** `path` is in the plaintext directory. */
  setBlob(path: string, blob: Blob): void;
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return undefined;
  }
  throw error;
}

async function listEntryNames(
  directory: FileSystemDirectoryHandle | undefined,
): Promise<string[]> {
  const names: string[] = [];
  for await (const name of directory?.keys() ?? []) {
    names.push(name);
  }
  return names;
}

/**
 * Plaintext stays in memory. Ciphertext is also written to the origin's
 * private file system, one entry an append, because appending there copies the
 * whole file.
 */
export function createBrowserFileSystem(phoneName: string): BrowserFileSystem {
  const blobs = new Map<string, Blob>();
  const urls = new Map<string, string>();
  const isPersistent = (path: string): boolean =>
    path.startsWith(STORE_DIRECTORY);

  async function openDirectory(
    names: string[],
    create = false,
  ): Promise<FileSystemDirectoryHandle> {
    let directory = await openPhoneDirectory(phoneName);
    for (const name of names) {
      directory = await directory.getDirectoryHandle(name, { create });
    }
    return directory;
  }

  async function getBlob(path: string): Promise<Blob | undefined> {
    if (blobs.has(path) || !isPersistent(path)) {
      return blobs.get(path);
    }
    const directory = await openDirectory(path.split('/')).catch(
      ignoreNotFound,
    );
    if (directory) {
      const offsets = (await listEntryNames(directory)).sort(
        (first, second) => Number(first) - Number(second),
      );
      const parts = offsets.map(async offset =>
        (await directory.getFileHandle(offset)).getFile(),
      );
      blobs.set(path, new Blob(await Promise.all(parts)));
    }
    return blobs.get(path);
  }

  async function requireBlob(path: string): Promise<Blob> {
    const blob = await getBlob(path);
    if (!blob) {
      throw new Error(`no file exists at ${path}`);
    }
    return blob;
  }

  const listCachedPaths = (directory: string): string[] =>
    [...blobs.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    storeDirectory: STORE_DIRECTORY,
    plaintextDirectory: PLAINTEXT_DIRECTORY,
    setBlob: (path, blob) => blobs.set(path, blob),
    getSize: async path => (await getBlob(path))?.size ?? null,
    async readRange(path, offset, length) {
      const range = (await requireBlob(path)).slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer());
    },
    async append(path, bytes) {
      const existing = (await getBlob(path)) ?? new Blob();
      const part = new Blob([new Uint8Array(bytes)]);
      if (isPersistent(path)) {
        const directory = await openDirectory(path.split('/'), true);
        const entry = await directory.getFileHandle(String(existing.size), {
          create: true,
        });
        await part.stream().pipeTo(await entry.createWritable());
      }
      blobs.set(path, new Blob([existing, part]));
    },
    async listNames(directory) {
      if (isPersistent(directory)) {
        return listEntryNames(
          await openDirectory(directory.split('/')).catch(ignoreNotFound),
        );
      }
      return listCachedPaths(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
    },
    async delete(path) {
      for (const match of [path, ...listCachedPaths(path)]) {
        URL.revokeObjectURL(urls.get(match) ?? '');
        urls.delete(match);
        blobs.delete(match);
      }
      if (isPersistent(path)) {
        const names = path.split('/');
        const [name] = names.splice(-1);
        await openDirectory(names)
          .then(parent => parent.removeEntry(name, { recursive: true }))
          .catch(ignoreNotFound);
      }
    },
    async getUri(path) {
      const url =
        urls.get(path) ?? URL.createObjectURL(await requireBlob(path));
      urls.set(path, url);
      return url;
    },
    deletePickerLeftovers: () => Promise.resolve(),
  };
}
