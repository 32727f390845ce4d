import { existsSync, statSync } from 'node:fs';
import { appendFile, mkdir, open, readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileSystem } from '../../../src/services/device/media';

const MEMORY_ROOT = 'memory:';

const getDiskSize: FileSystem['getSize'] = async path =>
  statSync(path, { throwIfNoEntry: false })?.size ?? null;

const readDiskRange: FileSystem['readRange'] = async (path, offset, length) => {
  const file = await open(path);
  try {
    const bytes = new Uint8Array(length);
    const { bytesRead } = await file.read(bytes, 0, length, offset);
    return bytes.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
};

/** For measuring memory, where stored files must not count. */
export function createDiskFileSystem(rootDirectory: string): FileSystem {
  return {
    storeDirectory: join(rootDirectory, 'files'),
    plaintextDirectory: join(rootDirectory, 'plaintext'),
    getSize: getDiskSize,
    readRange: readDiskRange,
    async append(path, bytes) {
      await mkdir(dirname(path), { recursive: true });
      await appendFile(path, bytes);
    },
    listNames: async directory =>
      existsSync(directory) ? readdir(directory) : [],
    delete: path => rm(path, { recursive: true, force: true }),
    getUri: async path => path,
    deletePickerLeftovers: () => Promise.resolve(),
  };
}

/** Keeps the app's own files in memory, and reads any other path from disk. */
export function createMemoryFileSystem(): FileSystem {
  const partsByPath = new Map<string, Uint8Array[]>();

  function readContent(path: string): Uint8Array {
    const parts = partsByPath.get(path);
    if (!parts) {
      throw new Error(`no file exists at ${path}`);
    }
    if (parts.length > 1) {
      parts.splice(0, parts.length, Buffer.concat(parts));
    }
    return parts[0];
  }

  const listPaths = (directory: string): string[] =>
    [...partsByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  return {
    storeDirectory: `${MEMORY_ROOT}/files`,
    plaintextDirectory: `${MEMORY_ROOT}/plaintext`,
    async getSize(path) {
      if (!path.startsWith(MEMORY_ROOT)) {
        return getDiskSize(path);
      }
      return partsByPath.has(path) ? readContent(path).length : null;
    },
    readRange: async (path, offset, length) =>
      path.startsWith(MEMORY_ROOT)
        ? new Uint8Array(readContent(path).subarray(offset, offset + length))
        : readDiskRange(path, offset, length),
    async append(path, bytes) {
      const parts = partsByPath.get(path) ?? [];
      parts.push(new Uint8Array(bytes));
      partsByPath.set(path, parts);
    },
    async listNames(directory) {
      const names = listPaths(directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      );
      return [...new Set(names)];
    },
    async delete(path) {
      [path, ...listPaths(path)].forEach(match => partsByPath.delete(match));
    },
    getUri: async path => path,
    deletePickerLeftovers: () => Promise.resolve(),
  };
}
