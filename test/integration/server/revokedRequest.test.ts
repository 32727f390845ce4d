import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { personaEndpoints } from '../../../common/wire/personas';
import { createApiAccount } from '../../support/apiAccount';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a request whose body ends after its device key is revoked is refused', async () => {
  const account = await createApiAccount(server);
  const { method, path, headers, body } = account.buildRequest(
    personaEndpoints.create,
    { body: { id: randomUUID(), encryptedDetails: 'AAAA', expiresAt: null } },
  );
  const requireAccountId = jest.spyOn(
    server.context.authenticator,
    'requireAccountId',
  );
  const heldRequest = request(server.url + path, { method, headers });
  heldRequest.write(body.subarray(0, 1));
  await waitUntil(() => requireAccountId.mock.results[0].value);

  await server.context.database
    .updateTable('accounts')
    .set({ devicePublicKey: randomBytes(32) })
    .execute();
  heldRequest.end(body.subarray(1));

  const [response] = await once(heldRequest, 'response');
  expect(await json(response)).toMatchObject({ error: 'UNKNOWN_DEVICE' });
});
