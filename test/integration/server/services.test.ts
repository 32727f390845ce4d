import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '../../../common/clock';
import { openDatabase } from '../../../server/src/services/database';
import type { DatabaseConnection } from '../../../server/src/services/database';
import { createHttp } from '../../../server/src/services/http';
import type { Http } from '../../../server/src/services/http/types';
import { createJobs } from '../../../server/src/services/jobs';
import type { Jobs, Task } from '../../../server/src/services/jobs';
import { startHeartbeat } from '../../../server/src/services/jobs/heartbeat';
import { createApiAccount, sendRequest } from '../../support/apiAccount';
import type { ApiAccount } from '../../support/apiAccount';
import { waitForBlockedSessions } from '../../support/databaseLocks';
import { dumpRows } from '../../support/databaseRows';
import { startTestServer } from '../../support/testServer';
import type { TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server: TestServer;
let account: ApiAccount;

beforeAll(async () => {
  server = await startTestServer();
  account = await createApiAccount(server);
});

afterAll(() => server.close());

describe('blobs', () => {
  const bytes = Buffer.from('blob contents');

  beforeAll(() =>
    sql`
      create table attachments (
        persona_id uuid not null references personas on delete cascade,
        blob_id uuid not null references blobs on delete cascade
      );
      create trigger count_blob_owners
        after insert or delete or update of blob_id on attachments
        for each row execute function count_blob_owners();
    `.execute(server.context.database),
  );

  /** Resolves to a function that deletes the owning row by cascade. */
  async function addOwner(blobId: string) {
    const { database } = server.context;
    const personaId = await account.createPersona();
    await sql`insert into attachments values (${personaId}, ${blobId})`.execute(
      database,
    );
    return () =>
      database.deleteFrom('personas').where('id', '=', personaId).execute();
  }

  async function isStoredAfterCollection(blobId: string) {
    await server.context.jobs.runNow('collectBlobs');
    const paths = await readdir(`${server.context.config.BLOB_DIRECTORY}`, {
      recursive: true,
    });
    return paths.some(path => path.endsWith(blobId));
  }

  test('a blob is kept while any owner remains', async () => {
    const id = await server.context.blobs.put(bytes);
    const deleteFirstOwner = await addOwner(id);
    await addOwner(id);

    await deleteFirstOwner();
    server.clock.advance(DAY_MS);

    expect(await isStoredAfterCollection(id)).toBe(true);
    expect(await server.context.blobs.get(id)).toEqual(bytes);
  });

  test('a cascade that deletes the last owner removes the object', async () => {
    const id = await server.context.blobs.put(bytes);
    const deleteOwner = await addOwner(id);

    await deleteOwner();

    expect(await isStoredAfterCollection(id)).toBe(false);
  });

  test('an object whose owner was never committed is removed after an hour', async () => {
    const id = await server.context.blobs.put(bytes);
    expect(await isStoredAfterCollection(id)).toBe(true);

    server.clock.advance(HOUR_MS);

    expect(await isStoredAfterCollection(id)).toBe(false);
  });

  test('deleting an owner does not deadlock with the collection of its blob', async () => {
    const { blobs, database } = server.context;
    const id = await blobs.put(bytes, {
      expiresAt: server.clock.now() + DAY_MS,
    });
    await addOwner(id);
    let collection;

    await database.transaction().execute(async transaction => {
      await sql`select from attachments where blob_id = ${id} for update`.execute(
        transaction,
      );
      server.clock.advance(DAY_MS);
      collection = isStoredAfterCollection(id);
      await waitForBlockedSessions(database);
      await sql`delete from attachments where blob_id = ${id}`.execute(
        transaction,
      );
    });

    expect(await collection).toBe(false);
  });

  test('an owned blob expires at the instant', async () => {
    const id = await server.context.blobs.put(bytes, {
      expiresAt: server.clock.now() + DAY_MS,
    });
    await addOwner(id);

    server.clock.advance(DAY_MS);

    expect(await server.context.blobs.get(id)).toBeNull();
    expect(await isStoredAfterCollection(id)).toBe(false);
  });

  test('a deleted blob is unreadable at once', async () => {
    const id = await server.context.blobs.put(bytes);

    await server.context.blobs.delete(id);

    expect(await server.context.blobs.get(id)).toBeNull();
  });
});

describe('jobs', () => {
  const run = jest.fn();
  let connection: DatabaseConnection;
  let jobs: Jobs;
  let task: Task<{ id: number }>;

  beforeAll(async () => {
    connection = openDatabase(server.context.config, server.context.logger);
    jobs = createJobs({ ...server.context, ...connection });
    task = jobs.defineTask({
      name: 'testTask',
      payload: z.object({ id: z.int() }),
      maxAttempts: 2,
      run,
    });
    jobs.start();
  });

  beforeEach(() => run.mockReset());

  afterAll(async () => {
    await jobs.stop();
    await connection.pool.end();
  });

  test('a job enqueued in a rolled-back transaction never runs', async () => {
    const transaction = await connection.database.startTransaction().execute();
    await task.enqueue({ id: 1 }, { transaction });
    await transaction.rollback().execute();
    await task.enqueue({ id: 2 });

    await waitUntil(() => run.mock.calls.length > 0);

    expect(run.mock.calls).toEqual([[{ id: 2 }, { isLastAttempt: false }]]);
  });

  test('a job whose result was lost with its connection runs again after the heartbeat expires', async () => {
    const { database } = server.context;
    const events = new EventEmitter();
    run.mockReturnValueOnce(once(events, 'finish'));
    await task.enqueue({ id: 4 });
    await waitUntil(() => run.mock.calls.length === 1);

    await database.transaction().execute(async transaction => {
      await sql`lock table graphile_worker.jobs in share mode`.execute(
        transaction,
      );
      events.emit('finish');
      await waitUntil(async () => {
        await sql`
          select pg_terminate_backend(pid) from pg_locks
          where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
        `.execute(transaction);
        expect(server.logLines.join()).toContain('Failed to complete jobs');
      });
    });

    await waitUntil(async () => {
      await database
        .updateTable('jobHeartbeats')
        .set({ expiresAt: new Date(0) })
        .execute();
      const stopHeartbeat = await startHeartbeat(server.context, 'other-pool');
      stopHeartbeat();
      expect(run).toHaveBeenCalledTimes(2);
    });
  });

  test('a failed job is retried, and its error is stored without personal data', async () => {
    run.mockRejectedValue(new Error('rejected buyer@example.com'));
    await task.enqueue({ id: 3 });

    await waitUntil(() => run.mock.calls.length === 2);

    expect(run).toHaveBeenLastCalledWith({ id: 3 }, { isLastAttempt: true });
    expect(
      [...(await dumpRows(connection.database)), ...server.logLines].join(),
    ).not.toContain('buyer@');
  });
});

describe('HTTP routes', () => {
  const endpoint = {
    method: 'PUT',
    path: '/echo',
    body: 'binary',
    response: 'binary',
  } as const;
  let http: Http;

  beforeEach(() => {
    http = createHttp(server.context);
  });

  afterEach(() => http.close());

  const sendBytes = async (body: Uint8Array) =>
    sendRequest(await http.listen(), account.buildRequest(endpoint, { body }));

  test("a binary body up to the route's limit arrives intact", async () => {
    const bytes = new Uint8Array(randomBytes(70_000));
    http.route(endpoint, ({ body }) => body, { bodyLimit: bytes.length });

    expect(await sendBytes(bytes)).toEqual(bytes);
  });

  test('closing waits for a request in progress', async () => {
    const events = new EventEmitter();
    http.route(endpoint, async ({ body }) => {
      events.emit('received');
      await waitUntil(() => !http.server.listening);
      return body;
    });
    const response = sendBytes(Uint8Array.of(1));
    await once(events, 'received');

    await http.close();

    expect(await response).toEqual(Uint8Array.of(1));
  });

  test('a PostgreSQL error is logged by code, without its values', async () => {
    http.route(endpoint, async ({ body }) => {
      await sql`select ${'private-value'}::uuid`.execute(
        server.context.database,
      );
      return body;
    });

    await expect(sendBytes(Uint8Array.of(1))).rejects.toThrow(
      'internal server error',
    );

    expect(server.logLines.join()).toContain('"code":"22P02"');
    expect(server.logLines.join()).not.toContain('private-value');
  });
});
