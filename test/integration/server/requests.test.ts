import { HOUR_MS, MINUTE_MS } from '../../../common/clock';
import { encodeJson, encodeUtf8 } from '../../../common/encoding';
import {
  SERVER_TIME_HEADER,
  SIGNATURE_HEADERS,
} from '../../../common/requestSigning';
import { accountEndpoints } from '../../../common/wire/accounts';
import { addressEndpoints } from '../../../common/wire/addresses';
import { numberEndpoints } from '../../../common/wire/numbers';
import { personaEndpoints } from '../../../common/wire/personas';
import { NEW_ACCOUNT_LIMIT } from '../../../server/src/modules/accounts/service';
import {
  createApiAccount,
  createApiDevice,
  createRandomBase64,
  sendRequest,
} from '../../support/apiAccount';
import type { ApiAccount, RawRequest } from '../../support/apiAccount';
import { dumpRows } from '../../support/databaseRows';
import { createManualClock } from '../../support/manualClock';
import { countOutcomes, runConcurrently } from '../../support/outcomes';
import { createTestDatabase } from '../../support/testDatabase';
import type { TestDatabase } from '../../support/testDatabase';
import { startTestServer } from '../../support/testServer';
import type { TestServer } from '../../support/testServer';

let database: TestDatabase;
let server: TestServer;
let secondServer: TestServer;
let account: ApiAccount;

// Both servers migrate the empty database concurrently.
beforeAll(async () => {
  database = await createTestDatabase();
  const options = {
    databaseUrl: database.url,
    gateways: { clock: createManualClock() },
    env: { RATE_LIMIT_MULTIPLIER: '0.1', TRUST_PROXY: '127.0.0.1' },
  };
  [server, secondServer] = await Promise.all([
    startTestServer(options),
    startTestServer(options),
  ]);
});

beforeEach(async () => {
  server.clock.advance(NEW_ACCOUNT_LIMIT.windowMs);
  account = await createApiAccount(server);
});

afterAll(async () => {
  await Promise.all([server.close(), secondServer.close()]);
  await database.drop();
});

const buildSearchRequest = () =>
  account.buildRequest(numberEndpoints.search, {
    body: { country: 'US', prefix: '' },
  });

const expectRejection = (request: RawRequest, code: string) =>
  expect(sendRequest(server.url, request)).rejects.toMatchObject({ code });

describe('request signing', () => {
  test('an unsigned request is rejected', () =>
    expectRejection(
      { ...buildSearchRequest(), headers: {} },
      'INVALID_SIGNATURE',
    ));

  test('a key without an account is rejected', () =>
    expectRejection(
      createApiDevice(server).buildRequest(personaEndpoints.list),
      'UNKNOWN_DEVICE',
    ));

  test.each([
    ['body', { body: encodeJson({ country: 'GB', prefix: '' }) }],
    ['path', { path: personaEndpoints.create.path }],
    ['query string', { path: `${numberEndpoints.search.path}?extra=1` }],
  ])('a changed %s is rejected', (_, change) =>
    expectRejection(
      { ...buildSearchRequest(), ...change },
      'INVALID_SIGNATURE',
    ),
  );

  test('a changed method is rejected', () =>
    expectRejection(
      { ...account.buildRequest(personaEndpoints.list), method: 'POST' },
      'INVALID_SIGNATURE',
    ));

  test.each([
    [SIGNATURE_HEADERS.timestamp, () => String(server.clock.now() + MINUTE_MS)],
    [SIGNATURE_HEADERS.nonce, () => createRandomBase64(16)],
    [SIGNATURE_HEADERS.signature, () => createRandomBase64(63)],
  ])('a changed %s header is rejected', (name, createValue) => {
    const request = buildSearchRequest();
    request.headers[name] = createValue();

    return expectRejection(request, 'INVALID_SIGNATURE');
  });

  test('a request sent to two servers at once is accepted once', async () => {
    const request = buildSearchRequest();

    const outcomes = await countOutcomes(
      [server, secondServer].map(({ url }) => sendRequest(url, request)),
    );

    expect(outcomes).toEqual({ success: 1, REQUEST_REPLAYED: 1 });
  });

  test('nonce cleanup does not allow a replay', async () => {
    const request = buildSearchRequest();
    await sendRequest(server.url, request);

    server.clock.advance(MINUTE_MS);
    await server.context.jobs.runNow('deleteExpiredNonces');

    await expectRejection(request, 'REQUEST_REPLAYED');
  });

  test.each([-5 * MINUTE_MS, HOUR_MS])(
    'a clock offset of %i ms is corrected from the rejection',
    async offsetMs => {
      const { method, path } = personaEndpoints.list;
      const { headers } = account.signRequest(
        { method, path },
        server.clock.now() + offsetMs,
      );

      const response = await fetch(server.url + path, { headers });
      expect(await response.json()).toMatchObject({ error: 'CLOCK_SKEW' });

      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      expect(
        await sendRequest(
          server.url,
          account.signRequest({ method, path }, serverTime),
        ),
      ).toEqual([]);
    },
  );

  test.each([
    ['/health', 200],
    ['/unknown', 404],
    ['/v1/personas/%zz', 400],
  ])('the response to %s carries the server time', async (path, status) => {
    const response = await fetch(server.url + path);

    expect(response.status).toBe(status);
    expect(response.headers.get(SERVER_TIME_HEADER)).toMatch(/^\d+$/);
  });

  test('a repeated registration keeps the account', async () => {
    const id = await account.createPersona();

    await account.request(accountEndpoints.create, {
      body: account.registration,
    });

    expect(await account.listPersonas()).toMatchObject([{ id }]);
  });
});

test.each([
  ['a missing', undefined, 'INVALID_REQUEST'],
  ['a truncated', encodeUtf8('{"country":'), 'INVALID_REQUEST'],
  ['a non-UTF-8', Uint8Array.of(0xff), 'INVALID_REQUEST'],
  ['a mistyped', encodeJson({ country: 1 }), 'INVALID_REQUEST'],
  ['an oversized', new Uint8Array(2 ** 16 + 1), 'PAYLOAD_TOO_LARGE'],
])('%s JSON body is rejected', (_, body, code) => {
  const { method, path } = numberEndpoints.search;

  return expectRejection(account.signRequest({ method, path, body }), code);
});

describe('rate limits at a tenth of their defaults', () => {
  function registerFrom(ipAddress: string, { url } = server) {
    const request = createApiDevice(server).buildRequest(
      accountEndpoints.create,
      {
        body: {
          ...account.registration,
          recoveryPublicKey: createRandomBase64(32),
        },
      },
    );
    request.headers['x-forwarded-for'] = ipAddress;
    return sendRequest(url, request);
  }

  test('new accounts from one network are counted across servers', async () => {
    const outcomes = await countOutcomes([
      registerFrom('192.0.2.1'),
      registerFrom('192.0.2.1', secondServer),
      registerFrom('::ffff:192.0.2.1'),
    ]);

    expect(outcomes).toEqual({ success: 2, RATE_LIMITED: 1 });
  });

  test('an IPv6 /64 is one network, apart from other prefixes', async () => {
    const outcomes = await countOutcomes([
      ...runConcurrently(3, index => registerFrom(`2001:db8:0:1::${index}`)),
      registerFrom('2001:db8:0:2::1'),
    ]);

    expect(outcomes).toEqual({ success: 3, RATE_LIMITED: 1 });
  });

  test('no IP address is stored or logged', async () => {
    await registerFrom('198.51.100.7');

    const text = [
      ...(await dumpRows(server.context.database)),
      ...server.logLines,
    ].join();
    expect(text).not.toContain('198.51.100.7');
    expect(text).not.toContain(Buffer.from('198.51.100.7').toString('hex'));
  });

  test('number changes are limited for each account', async () => {
    const personaId = await account.createPersona();

    const outcomes = await countOutcomes(
      runConcurrently(3, index =>
        account.assignNumber(personaId, { e164: `+1202555010${index}` }),
      ),
    );

    expect(outcomes).toEqual({ success: 2, RATE_LIMITED: 1 });
  });

  test('address changes are limited for each account', async () => {
    const personaId = await account.createPersona();

    const outcomes = await countOutcomes(
      runConcurrently(4, () => account.assignAddress(personaId)),
    );

    expect(outcomes).toEqual({ success: 3, RATE_LIMITED: 1 });
  });

  test('availability checks are limited for each account', async () => {
    const outcomes = await countOutcomes(
      runConcurrently(61, () =>
        account.request(addressEndpoints.checkAvailability, {
          body: { localPart: 'bike' },
        }),
      ),
    );

    expect(outcomes).toEqual({ success: 60, RATE_LIMITED: 1 });
  });
});
