import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../common/clock';
import { personaEndpoints } from '../../../common/wire/personas';
import {
  directoryEndpoints,
  MAX_ONE_TIME_PREKEYS,
  prekeyEndpoints,
} from '../../../common/wire/prekeys';
import { NUMBER_LOOKUP_LIMIT } from '../../../server/src/modules/prekeys/directoryRoutes';
import { CLAIMS_PER_LINE_LIMIT } from '../../../server/src/modules/prekeys/routes';
import { waitForBlockedSessions } from '../../support/databaseLocks';
import { buildPrekeyUpload } from '../../support/prekeyUpload';
import { createSocketAccount } from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';

let server;
let owner;
let peer;

beforeAll(async () => {
  server = await startTestServer({ env: { RATE_LIMIT_MULTIPLIER: '1' } });
  peer = await createSocketAccount(server);
});

beforeEach(async () => {
  server.clock.advance(NUMBER_LOOKUP_LIMIT.windowMs);
  owner = await createSocketAccount(server);
});

afterAll(() => server.close());

async function uploadPrekeys(body) {
  await owner.request(prekeyEndpoints.upload, { params: owner, body });
  return body;
}

const claimBundle = (params = owner) =>
  peer.request(prekeyEndpoints.claimBundle, { params });

const claimBundles = length =>
  Promise.all(Array.from({ length }, () => claimBundle()));

const countPrekeys = () =>
  owner.request(prekeyEndpoints.count, { params: owner });

describe('prekeys', () => {
  test('a claim returns and consumes one key of each kind', async () => {
    const upload = await uploadPrekeys(buildPrekeyUpload(3));
    expect(await claimBundle()).toEqual({
      identityPublicKey: owner.line.identityPublicKey,
      signedPrekey: upload.oneTimeSignedPrekeys[0],
      kemPrekey: upload.oneTimeKemPrekeys[0],
      oneTimePrekey: upload.oneTimePrekeys[0],
    });
    expect(await countPrekeys()).toEqual({
      oneTimePrekeyCount: 2,
      oneTimeKemPrekeyCount: 2,
    });
  });

  test('concurrent claims never share a one-time key', async () => {
    await uploadPrekeys(buildPrekeyUpload(12));
    const bundles = await claimBundles(12);
    const curveIds = bundles.map(bundle => bundle.oneTimePrekey.id);
    const kemIds = bundles.map(bundle => bundle.kemPrekey.id);
    expect([new Set(curveIds).size, new Set(kemIds).size]).toEqual([12, 12]);
  });

  test('the last-resort key is served when no one-time key remains', async () => {
    const upload = await uploadPrekeys(buildPrekeyUpload(0));
    expect(await claimBundle()).toMatchObject({
      signedPrekey: upload.signedPrekey,
      kemPrekey: upload.lastResortKemPrekey,
      oneTimePrekey: null,
    });
  });

  test.each([false, true])(
    'a retried upload does not offer a claimed key again (replaceExisting: %s)',
    async replaceExisting => {
      const upload = { ...buildPrekeyUpload(2), replaceExisting };
      await uploadPrekeys(upload);
      await claimBundle();
      await uploadPrekeys(upload);
      const { oneTimePrekey } = await claimBundle();
      expect(oneTimePrekey).toEqual(upload.oneTimePrekeys[1]);
    },
  );

  test("a restored phone's upload replaces keys that have the same ids", async () => {
    await uploadPrekeys(buildPrekeyUpload(3));
    const upload = { ...buildPrekeyUpload(1), replaceExisting: true };
    await uploadPrekeys(upload);
    const { oneTimePrekey } = await claimBundle();
    expect(oneTimePrekey).toEqual(upload.oneTimePrekeys[0]);
    expect(await countPrekeys()).toMatchObject({ oneTimePrekeyCount: 0 });
  });

  test('a top-up cannot be claimed until the next UTC midnight', async () => {
    server.clock.advance(DAY_MS - (server.clock.now() % DAY_MS));
    await uploadPrekeys(buildPrekeyUpload(0));
    const topUp = await uploadPrekeys(buildPrekeyUpload(1));
    expect((await claimBundle()).oneTimePrekey).toBeNull();

    server.clock.advance(DAY_MS);

    expect((await claimBundle()).oneTimePrekey).toEqual(
      topUp.oneTimePrekeys[0],
    );
  });

  test('a line stores at most two full uploads', async () => {
    await uploadPrekeys(buildPrekeyUpload(MAX_ONE_TIME_PREKEYS, 1000));
    await uploadPrekeys(buildPrekeyUpload(MAX_ONE_TIME_PREKEYS, 2000));
    await expect(uploadPrekeys(buildPrekeyUpload(1))).rejects.toMatchObject({
      code: 'PAYLOAD_TOO_LARGE',
    });
  });

  test('a claim before the first upload is refused as temporary', async () => {
    await expect(claimBundle()).rejects.toMatchObject({
      code: 'RECIPIENT_NOT_READY',
    });
  });

  test('a claim for an unknown line is refused as permanent', async () => {
    await expect(claimBundle({ lineId: randomUUID() })).rejects.toMatchObject({
      code: 'RECIPIENT_UNAVAILABLE',
    });
  });

  test("one account's claims for a line are rate-limited", async () => {
    await uploadPrekeys(buildPrekeyUpload(0));
    await claimBundles(CLAIMS_PER_LINE_LIMIT.maxCount);
    await expect(claimBundle()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

describe('a replacement of the prekeys, as after a restore', () => {
  const replacePrekeys = oneTimeCount =>
    uploadPrekeys({
      ...buildPrekeyUpload(oneTimeCount, 100),
      replaceExisting: true,
    });

  beforeEach(() =>
    server.clock.advance(DAY_MS - (server.clock.now() % DAY_MS)),
  );

  test('cannot be seen as a change, because no two bundles share a prekey', async () => {
    await uploadPrekeys(buildPrekeyUpload(2));

    const bundles = await claimBundles(2);

    const publicKeys = bundles.flatMap(
      ({ signedPrekey, kemPrekey, oneTimePrekey }) =>
        [signedPrekey, kemPrekey, oneTimePrekey].map(
          prekey => prekey.publicKey,
        ),
    );
    expect(new Set(publicKeys).size).toBe(6);
  });

  test("leaves the number of the day's one-time bundles unchanged", async () => {
    await uploadPrekeys(buildPrekeyUpload(3));

    await replacePrekeys(2);
    await uploadPrekeys(buildPrekeyUpload(2, 200));

    const bundles = await claimBundles(5);
    expect(bundles.filter(bundle => bundle.oneTimePrekey)).toHaveLength(3);
  });

  test('leaves the bundle of a drained line unchanged that day', async () => {
    await uploadPrekeys(buildPrekeyUpload(0));
    const bundle = await claimBundle();

    await replacePrekeys(2);

    expect(await claimBundle()).toEqual(bundle);
  });

  test('reaches the bundle of a drained line at the next UTC midnight', async () => {
    await uploadPrekeys(buildPrekeyUpload(0));
    await claimBundle();
    const { signedPrekey } = await replacePrekeys(0);

    server.clock.advance(DAY_MS);

    expect(await claimBundle()).toMatchObject({ signedPrekey });
  });
});

describe('the directory', () => {
  const lookUpOwner = () =>
    peer.request(directoryEndpoints.lookUpNumber, {
      body: { e164: owner.e164 },
    });

  test("returns a line's public keys and nothing of its account", async () => {
    expect(await lookUpOwner()).toEqual({
      line: { ...owner.line, encryptedKeys: undefined },
    });
  });

  test('returns null for the number of a deleted persona', async () => {
    await owner.request(personaEndpoints.delete, { params: owner });
    expect(await lookUpOwner()).toEqual({ line: null });
  });

  test('is rate-limited', async () => {
    const { authenticator, rateLimits } = server.context;
    const accountId = await authenticator.requireAccountId(peer.publicKey);
    await rateLimits.consume(NUMBER_LOOKUP_LIMIT, accountId, {
      count: NUMBER_LOOKUP_LIMIT.maxCount,
    });
    await expect(lookUpOwner()).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

test('an upload does not deadlock with the deletion of its line', async () => {
  const { database } = server.context;
  const { lineId, request } = await createSocketAccount(server);
  const sendUpload = firstId =>
    request(prekeyEndpoints.upload, {
      params: { lineId },
      body: buildPrekeyUpload(1, firstId),
    });
  await sendUpload(1);

  let outcome;
  await database.transaction().execute(async transaction => {
    await sql`select from lines where id = ${lineId} for update`.execute(
      transaction,
    );
    outcome = sendUpload(10).catch(error => error.code);
    await waitForBlockedSessions(database);
    await sql`delete from lines where id = ${lineId}`.execute(transaction);
  });

  expect(await outcome).toBe('NOT_FOUND');
});
