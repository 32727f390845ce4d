import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import sodium from 'sodium-native';
import { DAY_MS } from '../../../common/clock';
import { decodeJson } from '../../../common/encoding';
import {
  ENVELOPE_RETENTION_MS,
  MAX_ENVELOPE_BYTES,
  MAX_ENVELOPES_PER_BATCH,
} from '../../../common/limits';
import { removePadding } from '../../../common/padding';
import {
  MAX_QUEUED_BYTES,
  MAX_QUEUED_ENVELOPES,
} from '../../../common/wire/envelopes';
import { personaEndpoints } from '../../../common/wire/personas';
import { QUEUE_CLOSURE_MS } from '../../../server/src/modules/relay/queueLimits';
import { buildNewLine } from '../../support/apiAccount';
import {
  addNumberLine,
  buildEnvelope,
  connectSocket,
  createSocketAccount,
} from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';

let server;
let sender;
let recipient;
let senderSocket;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  sender = await createSocketAccount(server);
  recipient = await createSocketAccount(server);
  senderSocket = await connectSocket(server.url, sender);
});

afterAll(() => server.close());

async function sendText(text, line = recipient) {
  const envelope = buildEnvelope(sender, line, text);
  const [result] = await senderSocket.sendEnvelopes([envelope]);
  return result;
}

async function sendCopies(text, count) {
  const results = [];
  while (results.length < count) {
    const length = Math.min(count - results.length, MAX_ENVELOPES_PER_BATCH);
    const envelopes = Array.from({ length }, () =>
      buildEnvelope(sender, recipient, text),
    );
    results.push(...(await senderSocket.sendEnvelopes(envelopes)));
  }
  return results;
}

const receiveTexts = async count =>
  (await connectSocket(server.url, recipient)).waitForTexts(count);

const deletePersona = account =>
  account.request(personaEndpoints.delete, { params: account });

/** Stands in for the recipient's acknowledgements. Returns the deleted rows. */
const deleteQueue = (line = recipient) =>
  server.context.database
    .deleteFrom('envelopes')
    .where('recipientLineId', '=', line.lineId)
    .returning('id')
    .execute();

describe('a queued envelope', () => {
  test('is delivered after its sender deletes the persona', async () => {
    await sendText('goodbye');
    await deletePersona(sender);
    expect(await receiveTexts(1)).toEqual(['goodbye']);
  });

  test('is deleted with its recipient persona', async () => {
    await sendText('unread');
    await deletePersona(recipient);
    expect(await sendText('late')).toBe('RECIPIENT_UNAVAILABLE');
    expect(await deleteQueue()).toEqual([]);
  });

  test('is deleted after 30 days', async () => {
    await sendText('expired');
    server.clock.advance(DAY_MS);
    await sendText('kept');
    server.clock.advance(ENVELOPE_RETENTION_MS - DAY_MS);
    await server.context.jobs.runNow('deleteExpiredEnvelopes');
    expect(await receiveTexts(1)).toEqual(['kept']);
  });

  test("does not suppress another sender's envelope with the same id", async () => {
    const other = await createSocketAccount(server);
    const otherSocket = await connectSocket(server.url, other);
    const envelope = buildEnvelope(other, recipient, 'first');
    await otherSocket.sendEnvelopes([envelope]);
    await senderSocket.sendEnvelopes([
      { ...buildEnvelope(sender, recipient, 'second'), id: envelope.id },
    ]);
    expect(await receiveTexts(2)).toEqual(['first', 'second']);
  });

  test('is delivered from a backlog larger than one read', async () => {
    await sendCopies('x'.repeat(MAX_ENVELOPE_BYTES), 9);
    await sendText('last');
    expect((await receiveTexts(10)).indexOf('last')).toBe(9);
  });
});

describe('a conversation in progress', () => {
  beforeEach(() => sendText('first'));

  test('ends when the recipient changes its number', async () => {
    await recipient.assignNumber(recipient.personaId);
    expect(await sendText('late')).toBe('RECIPIENT_UNAVAILABLE');
  });

  test('ends when the recipient persona expires', async () => {
    await recipient.request(personaEndpoints.update, {
      params: recipient,
      body: {
        encryptedDetails: 'AAAA',
        expiresAt: server.clock.now() + DAY_MS,
      },
    });
    server.clock.advance(DAY_MS);
    expect(await sendText('late')).toBe('RECIPIENT_UNAVAILABLE');
  });

  test('ends when the sender changes its number', async () => {
    await sender.assignNumber(sender.personaId);
    await expect(sendText('late')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

describe('the queue limit', () => {
  const fillQueueBytes = (freeByteCount = 0) =>
    server.context.database
      .insertInto('envelopes')
      .values({
        id: randomUUID(),
        acceptedAt: new Date(server.clock.now()),
        recipientAccountId: randomUUID(),
        recipientLineId: recipient.lineId,
        senderLineId: sender.lineId,
        eventName: 'message.new',
        body: Buffer.alloc(MAX_QUEUED_BYTES - freeByteCount),
      })
      .execute();

  test('refuses the first envelope beyond the count', async () => {
    await sendText('first');
    const results = await sendCopies('text', MAX_QUEUED_ENVELOPES);
    expect(results.indexOf('RECIPIENT_QUEUE_FULL')).toBe(results.length - 1);
  });

  test('does not count envelopes that were delivered', async () => {
    await fillQueueBytes(4);
    expect(await sendText('four')).toBe('accepted');
    await deleteQueue();
    expect(await sendText('more')).toBe('accepted');
  });

  test("affects neither other senders nor the account's other lines", async () => {
    await fillQueueBytes();
    expect(await sendText('text')).toBe('RECIPIENT_QUEUE_FULL');

    const other = await createSocketAccount(server);
    const otherSocket = await connectSocket(server.url, other);
    const envelope = buildEnvelope(other, recipient);
    expect(await otherSocket.sendEnvelopes([envelope])).toEqual(['accepted']);
    const otherLine = await addNumberLine(recipient);
    expect(await sendText('text', otherLine)).toBe('accepted');
  });

  test('reopens on a timer, not when the recipient reads', async () => {
    await fillQueueBytes();
    await sendText('refused');
    await deleteQueue();
    expect(await sendText('text')).toBe('RECIPIENT_QUEUE_FULL');
    server.clock.advance(QUEUE_CLOSURE_MS);
    expect(await sendText('text')).toBe('accepted');
  });
});

test('refuses a sender whose uncommitted envelopes exceed the byte limit', async () => {
  const { database } = server.context;
  const text = 'x'.repeat(MAX_ENVELOPE_BYTES);
  let pendingSend;
  await database.transaction().execute(async transaction => {
    await sql`lock table envelopes`.execute(transaction);
    pendingSend = sendCopies(text, MAX_ENVELOPES_PER_BATCH);
    await expect(sendCopies(text, 10)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });
  expect(new Set(await pendingSend)).toEqual(new Set(['accepted']));
});

describe('a sealed item', () => {
  const enqueueItem = (transaction, lineId) =>
    server.modules.relay.enqueueSealedItem(transaction, {
      lineId,
      eventName: 'message.new',
      id: randomUUID(),
      item: { text: 'Your parcel is here' },
    });

  test("opens with the line's inbox key", async () => {
    const publicKey = Buffer.alloc(sodium.crypto_box_PUBLICKEYBYTES);
    const secretKey = Buffer.alloc(sodium.crypto_box_SECRETKEYBYTES);
    sodium.crypto_box_keypair(publicKey, secretKey);
    const { lineId } = await addNumberLine(recipient, {
      line: { ...buildNewLine(), inboxPublicKey: publicKey.toString('base64') },
    });
    const socket = await connectSocket(server.url, recipient);
    await server.context.database
      .transaction()
      .execute(transaction => enqueueItem(transaction, lineId));
    await socket.waitForTexts(1);

    const [envelope] = socket.received;
    const sealed = Buffer.from(envelope.body, 'base64').subarray(1);
    const padded = Buffer.alloc(sealed.length - sodium.crypto_box_SEALBYTES);
    sodium.crypto_box_seal_open(padded, sealed, publicKey, secretKey);
    expect(envelope.sender).toBeNull();
    expect(decodeJson(removePadding(padded))).toEqual({
      text: 'Your parcel is here',
    });
  });

  test('is not queued if the transaction rolls back', async () => {
    const { database } = server.context;
    const transaction = await database.startTransaction().execute();
    await enqueueItem(transaction, recipient.lineId);
    await transaction.rollback().execute();
    expect(await deleteQueue()).toEqual([]);
  });

  test('is refused for a line that is not live', async () => {
    const isEnqueued = await server.context.database
      .transaction()
      .execute(transaction => enqueueItem(transaction, randomUUID()));
    expect(isEnqueued).toBe(false);
  });
});
