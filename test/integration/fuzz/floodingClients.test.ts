import { once } from 'node:events';
import { connect } from 'node:net';
import { WebSocket } from 'ws';
import { LOOPBACK_HOST } from '../../../dev/rig/ports';
import { createApiDevice } from '../../support/apiAccount';
import {
  connectSocket,
  createSocketAccount,
} from '../../support/socketAccount';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const MEBIBYTE = 2 ** 20;
/** Above what the kernel buffers for a loopback connection. */
const FLOOD_BYTES = 32 * MEBIBYTE;
const MASKED_PING_FRAME = Buffer.concat([Buffer.of(0x89, 0x80 | 122)], 128);

let server, serverSocket;

beforeAll(async () => {
  server = await startTestServer({ env: { ROLES: 'api' } });
  server.context.http.server.on(
    'connection',
    socket => (serverSocket = socket),
  );
});
afterEach(() => serverSocket.destroy());
afterAll(() => server.close());

async function openTcpSocket() {
  const socket = connect(Number(new URL(server.url).port), LOOPBACK_HOST);
  await once(server.context.http.server, 'connection');
  return socket.on('error', () => socket.destroy());
}

const waitUntilServerStopsReading = byteCount =>
  waitUntil(
    () =>
      serverSocket.destroyed ||
      (serverSocket.isPaused() && serverSocket.writableLength > 0) ||
      serverSocket.bytesRead >= byteCount,
  );

test('WebSocket pings whose pongs are never read do not grow the send buffer', async () => {
  const { socket } = await connectSocket(
    server.url,
    await createSocketAccount(server),
  );
  const webSocket = socket.io.engine.transport.ws;
  webSocket.pause();

  webSocket._socket.write(Buffer.alloc(FLOOD_BYTES, MASKED_PING_FRAME));

  await waitUntilServerStopsReading(FLOOD_BYTES);
  expect(serverSocket.writableLength).toBeLessThan(MEBIBYTE);
  webSocket.terminate();
});

test('an unauthenticated socket cannot make the server buffer a large message', async () => {
  const webSocket = new WebSocket(
    `${server.url}/socket.io/?EIO=4&transport=websocket`,
  );
  await once(webSocket, 'open');

  webSocket.send('4'.repeat(8 * MEBIBYTE));

  await waitUntilServerStopsReading(8 * MEBIBYTE);
  expect(serverSocket.bytesRead).toBeLessThan(MEBIBYTE);
});

test('a chunked request body is cut off at the limit', async () => {
  const { headers } = createApiDevice(server).signRequest({
    method: 'POST',
    path: '/v1/account',
  });
  const headerLines = Object.entries({
    ...headers,
    host: LOOPBACK_HOST,
    'content-type': 'application/json',
    'transfer-encoding': 'chunked',
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  const socket = await openTcpSocket();

  socket.write(
    `POST /v1/account HTTP/1.1\r\n${headerLines.join('')}\r\n${FLOOD_BYTES.toString(16)}\r\n`,
  );
  socket.write(Buffer.alloc(FLOOD_BYTES));

  await waitUntilServerStopsReading(FLOOD_BYTES);
  expect(serverSocket.bytesRead).toBeLessThan(FLOOD_BYTES);
});
