import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { creditEndpoints } from '../../../common/wire/credit';
import { createApiAccount } from '../../support/apiAccount';
import { getServerBuildPath } from '../../support/serverBuild';
import { startTestBackend } from '../../support/testBackend';

let backend;
let account;

const runCli = (...args) =>
  promisify(execFile)(
    process.execPath,
    [getServerBuildPath('cli.js'), ...args],
    {
      env: { ...process.env, DATABASE_URL: backend.databaseUrl },
    },
  );

async function importFile(command, lines) {
  const path = join(backend.dataDirectory, 'import.csv');
  await writeFile(path, lines.join('\n'));
  return runCli(command, path);
}

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: [] });
  account = await createApiAccount({
    url: backend.serverUrl,
    clock: backend.clock,
  });
});
afterAll(() => backend.close());

test('importing an assigned number again leaves it assigned', async () => {
  await importFile('import-numbers', ['number,sms', '+12025550100,yes']);
  await account.assignNumber(await account.createPersona());

  await importFile('import-numbers', [
    'number,sms',
    '+12025550100,yes',
    '+12025550101,yes',
    '+12025550102,yes',
  ]);

  expect((await runCli('stock')).stdout).toMatch(/^US +2 +1 +0$/m);
});

test('a file with bad rows names each of them and imports nothing', async () => {
  await expect(
    importFile('import-numbers', [
      'number,sms',
      '+33199000001,yes',
      '123,yes',
      '',
      '+33199000002,perhaps',
    ]),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Row 3: .*\nRow 5: /m),
  });
  await expect(account.findAvailableNumber('FR')).rejects.toThrow(
    'no FR number',
  );
});

test('imported rates are served with their country names', async () => {
  await importFile('import-rates', ['Pays;SMS;Minute', 'Allemagne;0,10;']);

  expect(await account.request(creditEndpoints.listRates)).toEqual([
    {
      country: 'DE',
      textCents: 10,
      minuteCents: null,
      names: { en: 'Germany', fr: 'Allemagne' },
    },
  ]);
});
