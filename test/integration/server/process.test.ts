import { Client } from 'pg';
import { systemClock } from '../../../common/clock';
import { createApiAccount, createRandomBase64 } from '../../support/apiAccount';
import { spawnServerProcess } from '../../support/serverProcess';
import type { ServerProcess } from '../../support/serverProcess';
import { createTestDatabase } from '../../support/testDatabase';
import type { TestDatabase } from '../../support/testDatabase';
import { waitUntil } from '../../support/waitUntil';

let database: TestDatabase;
let serverProcess: ServerProcess;

beforeAll(async () => {
  database = await createTestDatabase();
  serverProcess = await spawnServerProcess(database.url);
});

afterAll(async () => {
  await serverProcess.kill('SIGKILL');
  await database.drop();
});

test('the process survives losing every database connection during a transaction', async () => {
  const account = await createApiAccount({
    url: serverProcess.url,
    clock: systemClock,
  });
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
  const env = { SERVER_KEY: createRandomBase64(32) };

  await expect(spawnServerProcess(database.url, { env })).rejects.toThrow(
    /code 1: .*SERVER_KEY: differs/s,
  );
});

test('SIGTERM stops the process with exit code 0', async () => {
  expect(await serverProcess.kill('SIGTERM')).toBe(0);
  expect(serverProcess.logLines.join()).toContain('server stopped');
});
