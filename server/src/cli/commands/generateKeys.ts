import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { printLine } from '../output';

const SECRET_BYTES = 32;
const DKIM_KEY_BITS = 2048;

function generateKeys(directory: string): void {
  const dkimKeyPath = resolve(directory, 'dkim.pem');
  const settingsPath = resolve(directory, 'keys.env');
  const existingPath = [settingsPath, dkimKeyPath].find(path =>
    existsSync(path),
  );
  if (existingPath) {
    throw new Error(`${existingPath} already exists; nothing was changed`);
  }

  const { privateKey } = generateKeyPairSync('rsa', {
    modulusLength: DKIM_KEY_BITS,
  });
  const contentsByPath = {
    [dkimKeyPath]: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    [settingsPath]: [
      `SERVER_KEY=${randomBytes(SECRET_BYTES).toString('base64')}\n`,
      `TURN_SECRET=${randomBytes(SECRET_BYTES).toString('hex')}\n`,
      `DKIM_KEY_FILE=${dkimKeyPath}\n`,
    ].join(''),
  };
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  for (const [path, content] of Object.entries(contentsByPath)) {
    writeFileSync(path, content, { flag: 'wx', mode: 0o600, flush: true });
    printLine(`Wrote ${path}`);
  }
}

export const createGenerateKeysCommand = (): Command =>
  new Command('generate-keys')
    .description('write a new server key, TURN secret and DKIM key')
    .argument('<directory>')
    .action(generateKeys);
