import type { KeyValueStore } from '../../../src/services/device/storage';

/** The name of the OPFS directory that holds all of one phone's files. */
export const getDirectoryName = (phoneName: string): string =>
  `phone-${encodeURIComponent(phoneName)}`;

export const getStorageKey = (phoneName: string, key: string): string =>
  `${getDirectoryName(phoneName)}/${key}`;

export async function openPhoneDirectory(
  phoneName: string,
): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(getDirectoryName(phoneName), { create: true });
}

export function createLocalStore(
  phoneName: string,
  storeName: string,
): KeyValueStore {
  const prefix = getStorageKey(phoneName, `${storeName}/`);
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

/** Every file in the phone's directory must be closed first. */
export async function erasePhoneStorage(phoneName: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const directory = await openPhoneDirectory(phoneName);
  await root.removeEntry(directory.name, { recursive: true });
  Object.keys(localStorage)
    .filter(key => key.startsWith(getStorageKey(phoneName, '')))
    .forEach(key => localStorage.removeItem(key));
}
