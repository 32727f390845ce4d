import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Client } from 'pg';
import { systemClock } from '../../../common/clock';
import { createApiAccount, createRandomBase64 } from '../../support/apiAccount';
import { createTestDatabase } from '../../support/testDatabase';
import type { TestDatabase } from '../../support/testDatabase';
import { buildTestEnvironment } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const ENTRY_PATH = join(__dirname, '../../../server/src/main.ts');

let database: TestDatabase;
let execution: ReturnType<typeof runServerProcess>;
let url: string;

const runServerProcess = (overrides = {}) =>
  promisify(execFile)(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: {
      ...process.env,
      ...buildTestEnvironment(database.url),
      ...overrides,
    },
  });

beforeAll(async () => {
  database = await createTestDatabase();
  execution = runServerProcess();
  let output = '';
  execution.child.stdout?.on('data', chunk => (output += chunk));
  url = await Promise.race([
    execution,
    waitUntil(() => /"url":"(.+?)"/.exec(output)?.[1] ?? false),
  ]);
});

afterAll(async () => {
  execution.child.kill('SIGKILL');
  await database.drop();
});

test('the process survives losing every database connection during a transaction', async () => {
  const account = await createApiAccount({ url, clock: systemClock });
  const client = new Client(database.url);
  await client.connect();
  await client.query('begin; lock table personas');
  const interruptedResult = account.createPersona().catch(error => error.code);
  await waitUntil(async () => {
    const { rowCount } = await client.query(`
      select from pg_locks join pg_database on pg_database.oid = database
      where datname = current_database()
        and relation = 'accounts'::regclass and mode = 'RowShareLock'
    `);
    return rowCount !== 0;
  });

  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
      and backend_type = 'client backend'
  `);
  await client.end();

  expect(await interruptedResult).toBe('INTERNAL_ERROR');
  expect(await waitUntil(account.listPersonas)).toEqual([]);
});

test('a process with a different SERVER_KEY exits with the reason', async () => {
  await expect(
    runServerProcess({ SERVER_KEY: createRandomBase64(32) }),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('SERVER_KEY: differs'),
  });
});

test('SIGTERM stops the process with exit code 0', async () => {
  execution.child.kill('SIGTERM');

  expect((await execution).stdout).toContain('server stopped');
});
