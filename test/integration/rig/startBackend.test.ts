import { createPortAllocator, findFreePort } from '../../../dev/rig/ports';
import { startBackend } from '../../../dev/rig/startBackend';
import { describeStartError } from '../../../dev/rig/startErrors';
import { startTestBackend } from '../../support/testBackend';
import type { TestBackend } from '../../support/testBackend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: [] });
});

afterAll(() => backend.close());

test('an unreachable database is described in one line', async () => {
  const host = `127.0.0.1:${await findFreePort()}`;

  const message = await startBackend({
    ...backend,
    databaseUrl: `postgres://user:secret@${host}/selvary`,
  }).catch(describeStartError);

  expect(message).toBe(
    `Cannot reach PostgreSQL at ${host}. Start it, or set DATABASE_URL to its address.`,
  );
});

test('a port in use is described in one line', async () => {
  const port = Number(new URL(backend.serverUrl).port);

  const message = await startBackend({
    ...backend,
    allocatePort: createPortAllocator(port),
  }).catch(describeStartError);

  expect(message).toMatch(new RegExp(`^Port ${port} is in use.*DEV_PORT.*$`));
});

test('another start on the same data directory reuses the server key', async () => {
  const second = await startBackend({ ...backend, serviceNames: [] });
  await second.close();

  expect(second.server.context.config.SERVER_KEY).toBe(
    backend.server.context.config.SERVER_KEY,
  );
});
