import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

/** Reads `path`, first writing the result of `generate` to it if it is missing. */
export async function loadOrGenerateFile(
  path: string,
  generate: () => string | Promise<string>,
): Promise<string> {
  if (!existsSync(path)) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, await generate(), { mode: 0o600 });
  }
  return readFile(path, 'utf8');
}
