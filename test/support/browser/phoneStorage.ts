import type { BrowserPhone } from './browserPhone';

export function readLocalStorage(phone: BrowserPhone): Promise<string> {
  return phone.page.evaluate(() => JSON.stringify(localStorage));
}

/** The names and contents of every OPFS file, concatenated. */
export async function readStoredFiles(phone: BrowserPhone): Promise<Buffer> {
  const bytes = await phone.page.evaluate(async () => {
    const directories = [await navigator.storage.getDirectory()];
    const parts: BlobPart[] = [];
    for (const directory of directories) {
      for await (const entry of directory.values()) {
        if (entry instanceof FileSystemDirectoryHandle) {
          directories.push(entry);
        } else if (entry instanceof FileSystemFileHandle) {
          parts.push(entry.name, await entry.getFile());
        }
      }
    }
    return new Uint8Array(await new Blob(parts).arrayBuffer());
  });
  return Buffer.from(bytes);
}
