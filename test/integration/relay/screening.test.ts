import { randomBytes, randomUUID } from 'node:crypto';
import { hashParty, listMailParties } from '../../../common/screening';
import { pushEndpoints } from '../../../common/wire/push';
import {
  MAX_SCREENING_HASHES,
  screeningEndpoints,
} from '../../../common/wire/screening';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../../server/src/modules/relay/wakeScheduler';
import { createRandomBase64 } from '../../support/apiAccount';
import {
  addNumberLine,
  buildEnvelope,
  connectSocket,
  createSocketAccount,
} from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const key = randomBytes(32);
const sendWakeUp = jest.fn();
const gateways = { pushSender: { sendWakeUp } };

let server;
let sender;
let recipient;
let senderSocket;
let token;

beforeAll(async () => {
  server = await startTestServer({ gateways });
});

beforeEach(async () => {
  sendWakeUp.mockReset().mockResolvedValue('sent');
  sender = await createSocketAccount(server);
  recipient = await createSocketAccount(server);
  senderSocket = await connectSocket(server.url, sender);
  token = randomUUID();
  await recipient.request(pushEndpoints.register, { body: { token } });
});

afterAll(() => server.close());

const hashParties = (...parties) => parties.map(party => hashParty(key, party));

const updateScreening = change =>
  recipient.request(screeningEndpoints.update, {
    params: recipient,
    body: { key: key.toString('base64'), ...change },
  });

const getVerdict = (...parties) =>
  server.modules.screening.screenParty({
    personaId: recipient.personaId,
    parties,
  });

const sendText = (text, eventName) =>
  senderSocket.sendEnvelopes(
    [buildEnvelope(sender, recipient, text)],
    eventName,
  );

const listWakeUps = () =>
  sendWakeUp.mock.calls
    .filter(([sentToken]) => sentToken === token)
    .map(([, wakeUp]) => wakeUp);

/** Runs `operation` on a server with a stopped clock, whose shutdown sends every pending wake-up. */
async function collectWakeUps(operation) {
  const now = server.clock.now();
  const other = await startTestServer({
    databaseUrl: server.databaseUrl,
    env: { ROLES: 'api' },
    gateways: { ...gateways, clock: { now: () => now } },
  });
  try {
    senderSocket = await connectSocket(other.url, sender);
    await operation(other);
  } finally {
    await other.close();
  }
  return listWakeUps();
}

describe('screening', () => {
  const number = { kind: 'number', value: '+12025550199' };
  const otherNumber = { kind: 'number', value: '+12025550198' };

  test.each(['line', 'number'])(
    'accepts and drops envelopes from a blocked %s until it is unblocked',
    async kind => {
      const value = kind === 'line' ? sender.lineId : sender.e164;
      const hashes = hashParties({ kind, value });
      await updateScreening({ blocked: { add: hashes } });
      expect(await sendText('blocked')).toEqual(['accepted']);
      await updateScreening({ blocked: { remove: hashes } });
      await sendText('unblocked');
      const socket = await connectSocket(server.url, recipient);
      expect(await socket.waitForTexts(1)).toEqual(['unblocked']);
    },
  );

  test('applies a block to the next envelope of a conversation in progress', async () => {
    const hashes = hashParties({ kind: 'line', value: sender.lineId });
    await sendText('before');
    await updateScreening({ blocked: { add: hashes } });
    await sendText('blocked');
    await updateScreening({ blocked: { remove: hashes } });
    await sendText('after');
    const socket = await connectSocket(server.url, recipient);
    expect(await socket.waitForTexts(2)).toEqual(['before', 'after']);
  });

  test("does not apply a block to the account's other personas", async () => {
    await updateScreening({ blocked: { add: hashParties(number) } });
    recipient = { ...recipient, ...(await addNumberLine(recipient)) };
    await updateScreening({});
    expect(await getVerdict(number)).toBe('allow');
  });

  test('blocks mail by its domain in any case', async () => {
    const domain = { kind: 'mailDomain', value: 'shop.example' };
    await updateScreening({ blocked: { add: hashParties(domain) } });
    const parties = listMailParties('Offers@SHOP.example');
    expect(await getVerdict(...parties)).toBe('blocked');
  });

  test.each([
    ['a contact', [number], 'allow'],
    ['a stranger', [otherNumber], 'held'],
    ['a withheld number', [], 'held'],
    ['a named sender', [{ kind: 'senderName', value: 'MyBank' }], 'allow'],
    ['mail', listMailParties('offers@shop.example'), 'allow'],
  ])('under contacts-only, screens %s', async (_name, parties, expected) => {
    const contacts = { add: hashParties(number) };
    await updateScreening({ contactsOnly: true, contacts });
    expect(await getVerdict(...parties)).toBe(expected);
  });

  test('keeps whatever a change omits', async () => {
    const blocked = { add: hashParties(number, number) };
    await updateScreening({ doNotDisturb: true, blocked });
    await updateScreening({ contactsOnly: false });
    expect(await getVerdict(number)).toBe('blocked');
    expect(await getVerdict(otherNumber)).toBe('silent');
  });

  test('replaces a whole list', async () => {
    await updateScreening({ blocked: { add: hashParties(number) } });
    await updateScreening({
      blocked: { replaceExisting: true, add: hashParties(otherNumber) },
    });
    expect(await getVerdict(number)).toBe('allow');
    expect(await getVerdict(otherNumber)).toBe('blocked');
  });

  test('rolls back a change that exceeds the size of a list', async () => {
    const add = Array.from({ length: MAX_SCREENING_HASHES }, () =>
      createRandomBase64(32),
    );
    await updateScreening({ blocked: { add } });
    await expect(
      updateScreening({ blocked: { add: hashParties(number) } }),
    ).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
    expect(await getVerdict(number)).toBe('allow');
  });

  test.each(['doNotDisturb', 'contactsOnly'])(
    "stores a stranger's envelope without a wake-up under %s",
    async switchName => {
      await updateScreening({ [switchName]: true });
      expect(await collectWakeUps(() => sendText('quiet'))).toEqual([]);
      const socket = await connectSocket(server.url, recipient);
      expect(await socket.waitForTexts(1)).toEqual(['quiet']);
    },
  );
});

describe('push', () => {
  const getAccountId = () =>
    server.context.authenticator.requireAccountId(recipient.publicKey);

  const findTokenRow = async () =>
    server.context.database
      .selectFrom('pushTokens')
      .selectAll()
      .where('accountId', '=', await getAccountId())
      .executeTakeFirst();

  const waitForWakeUp = () =>
    waitUntil(() => {
      server.clock.advance(ACKNOWLEDGEMENT_TIMEOUT_MS);
      return listWakeUps().length > 0 && listWakeUps();
    });

  test('wakes a connected phone that does not acknowledge', async () => {
    await connectSocket(server.url, recipient);
    await sendText('hello');
    expect(await waitForWakeUp()).toEqual([{ kind: 'message' }]);
  });

  test('wakes a phone when the check of its acknowledgement fails', async () => {
    const { schema } = server.context.database;
    await sendText('hello');
    await schema.alterTable('envelopes').renameTo('unreadable').execute();

    server.clock.advance(ACKNOWLEDGEMENT_TIMEOUT_MS);

    const wakeUps = await waitForWakeUp().finally(() =>
      schema.alterTable('unreadable').renameTo('envelopes').execute(),
    );
    expect(wakeUps).toEqual([{ kind: 'message' }]);
  });

  test('wakes a phone for a sealed item', async () => {
    await server.context.database.transaction().execute(transaction =>
      server.modules.relay.enqueueSealedItem(transaction, {
        lineId: recipient.lineId,
        eventName: 'message.new',
        id: randomUUID(),
        item: {},
      }),
    );
    expect(await waitForWakeUp()).toEqual([{ kind: 'message' }]);
  });

  test('sends one wake-up for a burst of messages', async () => {
    const envelopes = [1, 2, 3].map(() => buildEnvelope(sender, recipient));
    const wakeUps = await collectWakeUps(() =>
      senderSocket.sendEnvelopes(envelopes),
    );
    expect(wakeUps).toEqual([{ kind: 'message' }]);
  });

  test('coalesces mail wake-ups and not calls', async () => {
    const accountId = await getAccountId();
    const wakeUps = await collectWakeUps(({ modules: { push } }) => {
      for (let index = 0; index < 5; index += 1) {
        push.wakeAccount(accountId, { kind: 'mail' });
        push.wakeAccount(accountId, { kind: 'call', callId: randomUUID() });
      }
    });
    expect(wakeUps.filter(({ kind }) => kind === 'mail')).toHaveLength(2);
    expect(wakeUps.filter(({ kind }) => kind === 'call')).toHaveLength(5);
  });

  test('sends no wake-up for an acknowledged message', async () => {
    const wakeUps = await collectWakeUps(async other => {
      const socket = await connectSocket(other.url, recipient);
      await sendText('hello');
      await socket.waitForTexts(1);
      await socket.acknowledgeEnvelopes(socket.received);
    });
    expect(wakeUps).toEqual([]);
  });

  test('sends no wake-up for a receipt', async () => {
    const wakeUps = await collectWakeUps(() => sendText('receipt', 'status'));
    expect(wakeUps).toEqual([]);
  });

  test('sends no wake-up after the token is unregistered', async () => {
    await recipient.request(pushEndpoints.unregister);
    expect(await collectWakeUps(() => sendText('hello'))).toEqual([]);
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('push network is down'))],
    ['never settles', () => new Promise(() => {})],
  ])('delivers while the push sender %s', async (_name, implementation) => {
    sendWakeUp.mockImplementation(implementation);
    await sendText('first');
    await waitForWakeUp();
    await sendText('second');
    const socket = await connectSocket(server.url, recipient);
    expect(await socket.waitForTexts(2)).toEqual(['first', 'second']);
  });

  test('forgets a token that the push network reports as invalid', async () => {
    sendWakeUp.mockResolvedValue('invalidToken');
    await sendText('hello');
    await waitForWakeUp();
    await waitUntil(async () => expect(await findTokenRow()).toBeUndefined());
  });

  test('stores the token encrypted', async () => {
    const { encryptedToken } = await findTokenRow();
    expect(encryptedToken.includes(token)).toBe(false);
  });
});
