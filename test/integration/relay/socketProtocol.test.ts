import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { systemClock } from '../../../common/clock';
import {
  MAX_ENVELOPE_BYTES,
  MAX_ENVELOPES_PER_BATCH,
} from '../../../common/limits';
import {
  ENVELOPE_EVENT_NAMES,
  MAX_UNACKNOWLEDGED_ENVELOPES,
} from '../../../common/wire/envelopes';
import { createApiDevice } from '../../support/apiAccount';
import { startFakeSocketServer } from '../../support/fakeSocketServer';
import {
  buildEnvelope,
  connectSocket,
  createSocketAccount,
  openSocket,
} from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';

async function startRealBackend() {
  const server = await startTestServer();
  return { ...server, createAccount: () => createSocketAccount(server) };
}

async function startFakeBackend() {
  const server = await startFakeSocketServer();
  async function createAccount() {
    const device = createApiDevice({ url: server.url, clock: systemClock });
    const line = { lineId: randomUUID(), e164: '+12025550100' };
    server.addAccount(device.publicKey, [line]);
    return { ...device, ...line };
  }
  return { ...server, createAccount };
}

let backend;
let sender;
let recipient;
let senderSocket;

function setUpBackend(startBackend) {
  beforeAll(async () => {
    backend = await startBackend();
  });
  beforeEach(async () => {
    sender = await backend.createAccount();
    recipient = await backend.createAccount();
    senderSocket = await connectSocket(backend.url, sender);
  });
  afterAll(() => backend.close());
}

const sendTexts = (...texts) =>
  senderSocket.sendEnvelopes(
    texts.map(text => buildEnvelope(sender, recipient, text)),
  );

const connectRecipient = options =>
  connectSocket(backend.url, recipient, options);

const receiveTexts = async count =>
  (await connectRecipient()).waitForTexts(count);

describe.each([
  ['the real server', startRealBackend],
  ['the fake server', startFakeBackend],
])('the socket protocol of %s', (_name, startBackend) => {
  setUpBackend(startBackend);

  test('refuses requests before authentication', async () => {
    const socket = await openSocket(backend.url);
    await expect(
      socket.sendEnvelopes([buildEnvelope(sender, recipient)]),
    ).rejects.toMatchObject({ code: 'INVALID_SIGNATURE' });
  });

  test("refuses a signature of another connection's challenge", async () => {
    const socket = await openSocket(backend.url);
    await expect(
      socket.authenticate(sender, senderSocket.challenge.challenge),
    ).rejects.toMatchObject({ code: 'INVALID_SIGNATURE' });
  });

  test('refuses a key that has no account', async () => {
    await expect(
      connectSocket(backend.url, createApiDevice(backend)),
    ).rejects.toMatchObject({ code: 'UNKNOWN_DEVICE' });
  });

  test('refuses a second authentication on one socket', async () => {
    await expect(senderSocket.authenticate(recipient)).rejects.toMatchObject({
      code: 'INVALID_REQUEST',
    });
  });

  test("closes an account's socket when it connects again", async () => {
    const replaced = await connectRecipient();
    const current = await connectRecipient();
    await replaced.waitForDisconnect();
    await sendTexts('hello');
    expect(await current.waitForTexts(1)).toEqual(['hello']);
  });

  test('delivers an envelope with its sender and no other identifier', async () => {
    const socket = await connectRecipient();
    const envelope = buildEnvelope(sender, recipient);
    expect(await senderSocket.sendEnvelopes([envelope])).toEqual(['accepted']);
    await socket.waitForTexts(1);
    expect(socket.received).toEqual([
      {
        eventName: 'message.new',
        id: envelope.id,
        body: envelope.body,
        recipientLineId: recipient.lineId,
        sender: { lineId: sender.lineId, e164: sender.e164 },
        sequence: expect.any(Number),
        acceptedAt: expect.any(Number),
      },
    ]);
  });

  test('keeps the order of queued envelopes across event names', async () => {
    const names = [...ENVELOPE_EVENT_NAMES, 'message.new'];
    await Promise.all(
      names.map(name =>
        senderSocket.sendEnvelopes([buildEnvelope(sender, recipient)], name),
      ),
    );
    const socket = await connectRecipient();
    await socket.waitForTexts(names.length);
    expect(socket.received.map(({ eventName }) => eventName)).toEqual(names);
  });

  test('queues a repeated envelope once', async () => {
    const envelope = buildEnvelope(sender, recipient, 'once');
    await senderSocket.sendEnvelopes([envelope, envelope]);
    expect(await senderSocket.sendEnvelopes([envelope])).toEqual(['accepted']);
    await sendTexts('last');
    expect(await receiveTexts(2)).toEqual(['once', 'last']);
  });

  test('redelivers only unacknowledged envelopes', async () => {
    await sendTexts('acknowledged', 'unacknowledged');
    const socket = await connectRecipient();
    await socket.waitForTexts(2);
    await socket.acknowledgeEnvelopes(socket.received.slice(0, 1));
    expect(await receiveTexts(1)).toEqual(['unacknowledged']);
  });

  test('takes acknowledgements that ask for no answer', async () => {
    const texts = Array.from(
      { length: MAX_UNACKNOWLEDGED_ENVELOPES + 1 },
      (_, index) => `text ${index}`,
    );
    await Promise.all(texts.map(text => sendTexts(text)));
    const socket = await connectRecipient({ autoAcknowledge: true });
    expect(await socket.waitForTexts(texts.length)).toEqual(texts);
  });

  test("ignores an acknowledgement of another account's envelope", async () => {
    await sendTexts('kept');
    const socket = await connectRecipient();
    await socket.waitForTexts(1);
    await senderSocket.acknowledgeEnvelopes(socket.received);
    expect(await receiveTexts(1)).toEqual(['kept']);
  });

  test('sends no more than the window until some are acknowledged', async () => {
    const socket = await connectRecipient();
    const texts = Array.from(
      { length: MAX_UNACKNOWLEDGED_ENVELOPES + 5 },
      (_, index) => `text ${index}`,
    );
    await Promise.all(texts.map(text => sendTexts(text)));
    await socket.waitForTexts(MAX_UNACKNOWLEDGED_ENVELOPES);
    // A round trip on this socket follows anything that was already emitted.
    await socket.acknowledgeEnvelopes([{ sequence: 0 }]);
    expect(socket.received).toHaveLength(MAX_UNACKNOWLEDGED_ENVELOPES);

    await socket.acknowledgeEnvelopes(socket.received.slice(0, 5));
    expect(await socket.waitForTexts(texts.length)).toEqual(texts);
  });

  test('reports an unknown recipient without failing the others', async () => {
    const results = await senderSocket.sendEnvelopes([
      buildEnvelope(sender, { lineId: randomUUID() }),
      buildEnvelope(sender, recipient),
    ]);
    expect(results).toEqual(['RECIPIENT_UNAVAILABLE', 'accepted']);
  });

  test("stores nothing of a request that uses another account's line", async () => {
    await expect(
      senderSocket.sendEnvelopes([
        buildEnvelope(sender, recipient, 'refused'),
        buildEnvelope(recipient, recipient, 'forged'),
      ]),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
    await sendTexts('genuine');
    expect(await receiveTexts(1)).toEqual(['genuine']);
  });

  test.each([
    ['an empty batch', []],
    ['an oversized batch', Array(MAX_ENVELOPES_PER_BATCH + 1).fill('text')],
    ['an oversized body', ['x'.repeat(MAX_ENVELOPE_BYTES + 3)]],
  ])('refuses %s', async (_description, texts) => {
    await expect(sendTexts(...texts)).rejects.toMatchObject({
      code: 'INVALID_REQUEST',
    });
  });

  test('refuses arbitrary payloads', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...ENVELOPE_EVENT_NAMES, 'auth.response'),
        fc.jsonValue(),
        (name, payload) =>
          expect(senderSocket.request({ name }, payload)).rejects.toMatchObject(
            { code: 'INVALID_REQUEST' },
          ),
      ),
      { seed: 1, numRuns: 50 },
    );
  });

  test.each(['unknown.event', 'error', 'constructor'])(
    'refuses the event name %s',
    async name => {
      await expect(senderSocket.request({ name }, {})).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
    },
  );

  test('ignores a request that has no acknowledgement callback', async () => {
    const ignored = buildEnvelope(sender, recipient, 'ignored');
    senderSocket.socket.emit('message.new', [ignored]);
    await sendTexts('answered');
    expect(await receiveTexts(1)).toEqual(['answered']);
  });
});

describe("the fake server's faults", () => {
  setUpBackend(startFakeBackend);

  function emitText(text) {
    const onAcknowledgement = jest.fn();
    const envelope = buildEnvelope(sender, recipient, text);
    senderSocket.socket.emit('message.new', [envelope], onAcknowledgement);
    return onAcknowledgement;
  }

  test('delays a request', async () => {
    let endDelay;
    const until = new Promise(resolve => (endDelay = resolve));
    backend.injectFault('message.new', { kind: 'delay', until });
    emitText('delayed');
    await sendTexts('prompt');
    endDelay();
    expect(await receiveTexts(2)).toEqual(['prompt', 'delayed']);
  });

  test.each([
    ['dropRequest', ['second']],
    ['dropAcknowledgement', ['first', 'second']],
  ])('%s leaves a request unanswered', async (kind, expectedTexts) => {
    backend.injectFault('message.new', { kind });
    const onAcknowledgement = emitText('first');
    await sendTexts('second');
    expect(await receiveTexts(expectedTexts.length)).toEqual(expectedTexts);
    expect(onAcknowledgement).not.toHaveBeenCalled();
  });

  test('refuses a request', async () => {
    const code = 'RATE_LIMITED';
    backend.injectFault('message.new', { kind: 'refuse', code });
    await expect(sendTexts('refused')).rejects.toMatchObject({ code });
  });

  test('drops and refuses connections', async () => {
    backend.setRefusingConnections(true);
    backend.dropConnections();
    await senderSocket.waitForDisconnect();
    await expect(openSocket(backend.url)).rejects.toThrow('websocket error');
    backend.setRefusingConnections(false);
  });
});
