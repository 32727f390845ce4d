import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';
import { z } from 'zod';
import { MAX_PENDING_SOCKET_REQUESTS } from '../../../common/wire/socket';
import { createRealtime } from '../../../server/src/services/realtime';
import { LISTENER_APPLICATION_NAME } from '../../../server/src/services/realtime/notificationListener';
import { spawnServerProcess } from '../../support/serverProcess';
import {
  buildEnvelope,
  connectSocket,
  createSocketAccount,
  openSocket,
} from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const textEvent = { name: 'test.text', payload: z.string() };

let first;
let second;
let sender;
let recipient;
let recipientAccountId;

beforeAll(async () => {
  first = await startTestServer();
  second = await startTestServer({ databaseUrl: first.databaseUrl });
});

beforeEach(async () => {
  sender = await createSocketAccount(first);
  recipient = await createSocketAccount(first);
  recipientAccountId = await first.context.authenticator.requireAccountId(
    recipient.publicKey,
  );
  await waitUntil(() =>
    [first, second].every(({ context }) => context.bus.isListening()),
  );
});

afterAll(async () => {
  await second.close();
  await first.close();
});

const terminateBusConnections = () =>
  sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${LISTENER_APPLICATION_NAME}
  `.execute(first.context.database);

const runTransaction = operation =>
  first.context.database.transaction().execute(operation);

describe('envelopes between two servers', () => {
  test('arrive in order and once under concurrent sends', async () => {
    const senderSocket = await connectSocket(first.url, sender);
    const socket = await connectSocket(second.url, recipient, {
      autoAcknowledge: true,
    });
    const texts = Array.from({ length: 600 }, (_, index) => `text ${index}`);
    for (let offset = 0; offset < texts.length; offset += 30) {
      await Promise.all(
        texts
          .slice(offset, offset + 30)
          .map(text => [buildEnvelope(sender, recipient, text)])
          .map(envelopes => senderSocket.sendEnvelopes(envelopes)),
      );
    }
    expect(await socket.waitForTexts(texts.length)).toEqual(texts);
  });

  test('include one that commits after a higher sequence', async () => {
    const senderSocket = await connectSocket(second.url, sender);
    const socket = await connectSocket(second.url, recipient);
    await runTransaction(async transaction => {
      await first.modules.relay.enqueueSealedItem(transaction, {
        lineId: recipient.lineId,
        eventName: 'message.new',
        id: randomUUID(),
        item: {},
      });
      await senderSocket.sendEnvelopes([buildEnvelope(sender, recipient)]);
      await socket.waitForTexts(1);
      await socket.acknowledgeEnvelopes(socket.received);
    });
    await socket.waitForTexts(2);
    const [early, late] = socket.received;
    expect(late.sequence).toBeLessThan(early.sequence);
  });

  test("survive the killing of the sender's server process", async () => {
    const serverProcess = await spawnServerProcess(first.databaseUrl);
    try {
      const senderSocket = await connectSocket(serverProcess.url, sender);
      const envelope = buildEnvelope(sender, recipient, 'durable');
      await senderSocket.sendEnvelopes([envelope]);
    } finally {
      await serverProcess.kill('SIGKILL');
    }
    const socket = await connectSocket(second.url, recipient);
    expect(await socket.waitForTexts(1)).toEqual(['durable']);
  });

  test('arrive after a gap in the bus', async () => {
    const senderSocket = await connectSocket(first.url, sender);
    const socket = await connectSocket(second.url, recipient);
    await terminateBusConnections();
    await senderSocket.sendEnvelopes([buildEnvelope(sender, recipient, 'gap')]);
    expect(await socket.waitForTexts(1)).toEqual(['gap']);
  });
});

describe('realtime between two servers', () => {
  test("emits a payload above NOTIFY's limit", async () => {
    const { socket } = await connectSocket(second.url, recipient);
    const arrival = once(socket, textEvent.name);
    const offer = 'é📞'.repeat(10_000);
    const { realtime } = first.context;
    await realtime.emitToAccount(recipientAccountId, textEvent, offer);
    expect(await arrival).toEqual([offer]);
  });

  test('replaces a socket on the other server', async () => {
    const replaced = await connectSocket(first.url, recipient);
    const current = await connectSocket(second.url, recipient);
    await replaced.waitForDisconnect();
    expect(current.socket.connected).toBe(true);
  });

  test('keeps one of two simultaneous sockets', async () => {
    const sockets = await Promise.all(
      [first, second].map(({ url }) => openSocket(url)),
    );
    await Promise.allSettled(sockets.map(raw => raw.authenticate(sender)));
    await waitUntil(() => sockets.some(raw => raw.socket.disconnected));
    const kept = sockets.find(raw => raw.socket.connected);
    const envelope = buildEnvelope(sender, recipient);
    expect(await kept.sendEnvelopes([envelope])).toEqual(['accepted']);
  });

  test("disconnects an account and runs the other server's hook", async () => {
    const onDisconnect = jest.fn();
    second.context.realtime.onDisconnect(onDisconnect);
    const socket = await connectSocket(second.url, recipient);
    await first.context.realtime.disconnectAccount(recipientAccountId);
    await socket.waitForDisconnect();
    expect(onDisconnect).toHaveBeenCalledWith(
      expect.objectContaining({ accountId: recipientAccountId }),
    );
  });

  test('disconnects a device that was revoked during a gap in the bus', async () => {
    const socket = await connectSocket(second.url, recipient);
    await first.context.database
      .updateTable('accounts')
      .set({ devicePublicKey: randomBytes(32) })
      .where('id', '=', recipientAccountId)
      .execute();
    await terminateBusConnections();
    await expect(socket.waitForDisconnect()).resolves.toBe(true);
  });
});

describe('the bus', () => {
  function recordTopic(server, topic) {
    const payloads = [];
    server.context.bus.subscribe(topic, payload => payloads.push(payload));
    return payloads;
  }

  test('delivers an addressed message to that process alone', async () => {
    const topic = { name: 'test.addressed', payload: z.string() };
    const atFirst = recordTopic(first, topic);
    const atSecond = recordTopic(second, topic);
    const { processId } = second.context.bus;
    await first.context.bus.publish(topic, 'addressed', { processId });
    await first.context.bus.publish(topic, 'broadcast');
    await waitUntil(() => atFirst.length >= 1 && atSecond.length >= 2);
    expect(atFirst).toEqual(['broadcast']);
    expect(atSecond).toEqual(['addressed', 'broadcast']);
  });

  test('drops a message whose transaction rolls back', async () => {
    const topic = { name: 'test.rollback', payload: z.string() };
    const payloads = recordTopic(second, topic);
    const { bus } = first.context;
    const transaction = await first.context.database
      .startTransaction()
      .execute();
    await bus.publish(topic, 'rolled back', { transaction });
    await transaction.rollback().execute();
    await bus.publish(topic, 'committed');
    await waitUntil(() => payloads.length > 0);
    expect(payloads).toEqual(['committed']);
  });
});

describe('socket limits', () => {
  test('close a socket that does not answer its challenge', async () => {
    const httpServer = createServer().listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    const options = { httpServer, authenticationTimeoutMs: 1000 };
    createRealtime({ ...first.context, ...options });
    const { port } = httpServer.address();
    const socket = await openSocket(`http://127.0.0.1:${port}`);
    await expect(socket.waitForDisconnect()).resolves.toBe(true);
    httpServer.close();
  });

  test('refuse requests beyond the number that may be unanswered', async () => {
    const request = { ...textEvent, response: z.object({}) };
    first.context.realtime.handleRequest(request, () => new Promise(() => {}));
    const raw = await connectSocket(first.url, sender);
    for (let index = 0; index < MAX_PENDING_SOCKET_REQUESTS; index += 1) {
      raw.socket.emit(request.name, 'pending', () => {});
    }
    await expect(raw.request(request, 'excess')).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });

  test('close a socket that stops reading', async () => {
    const { realtime } = first.context;
    const { socket } = await connectSocket(first.url, recipient);
    const connectionCount = realtime.getConnectionCount();
    const webSocket = socket.io.engine.transport.ws;
    webSocket.pause();
    const mebibyte = 'x'.repeat(2 ** 20);
    for (let index = 0; index < 32; index += 1) {
      await realtime.emitToAccount(recipientAccountId, textEvent, mebibyte);
    }
    expect(realtime.getConnectionCount()).toBe(connectionCount - 1);
    webSocket.terminate();
  });

  test('let a server stop although a socket does not answer', async () => {
    const server = await startTestServer({ databaseUrl: first.databaseUrl });
    const { socket } = await connectSocket(server.url, recipient);
    const webSocket = socket.io.engine.transport.ws;
    webSocket.pause();
    await server.close();
    expect(server.context.realtime.getConnectionCount()).toBe(0);
    webSocket.terminate();
  }, 20_000);
});
