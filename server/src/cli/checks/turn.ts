import { createHash } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { on } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import type { Config } from '../../config';
import { buildIceServers } from '../../modules/calls/iceServers';
import { describeError } from '../output';
import {
  ATTRIBUTES,
  encodeRequest,
  METHODS,
  parseStunMessage,
  SUCCESS_CLASS,
} from './stunMessages';
import type { Attribute, StunMessage } from './stunMessages';
import { waitForAnswer } from './timeout';

const DEFAULT_PORTS: Record<string, number> = { 'turn:': 3478, 'turns:': 5349 };
const UDP_PROTOCOL_NUMBER = 17;
const UDP_RELAY: Attribute = [
  ATTRIBUTES.requestedTransport,
  Buffer.of(UDP_PROTOCOL_NUMBER, 0, 0, 0),
];
const ZERO_LIFETIME: Attribute = [ATTRIBUTES.lifetime, Buffer.alloc(4)];

interface TurnConnection {
  /** Rejects on a socket error. */
  chunks: AsyncIterator<Buffer[]>;
  send(request: Buffer): void;
  close(): void;
}

function openConnection(url: string): TurnConnection {
  const parsedUrl = new URL(url.replace(':', '://'));
  const host = parsedUrl.hostname.replace(/^\[|\]$/g, '');
  const port = Number(parsedUrl.port) || DEFAULT_PORTS[parsedUrl.protocol];
  const isTls = parsedUrl.protocol === 'turns:';
  if (!isTls && parsedUrl.searchParams.get('transport') !== 'tcp') {
    const socket = createSocket(net.isIPv6(host) ? 'udp6' : 'udp4');
    return {
      chunks: on(socket, 'message'),
      send: request => socket.send(request, port, host),
      close: () => socket.close(),
    };
  }
  const socket = isTls
    ? tls.connect({ host, port, servername: net.isIP(host) ? undefined : host })
    : net.connect({ host, port });
  return {
    chunks: on(socket, 'data'),
    send: request => socket.write(request),
    close: () => socket.destroy(),
  };
}

async function sendRequest(
  { chunks, send }: TurnConnection,
  request: Buffer,
): Promise<StunMessage> {
  send(request);
  const receivedChunks: Buffer[] = [];
  let response: StunMessage | null = null;
  while (!response) {
    receivedChunks.push((await waitForAnswer(chunks.next())).value[0]);
    response = parseStunMessage(Buffer.concat(receivedChunks));
  }
  return response;
}

/** Allocates and releases a relay address, with the credentials that a phone would get. */
async function allocateRelay(
  connection: TurnConnection,
  config: Config,
): Promise<void> {
  const challenge = await sendRequest(
    connection,
    encodeRequest(METHODS.allocate, [UDP_RELAY]),
  );
  const realm = challenge.attributes.get(ATTRIBUTES.realm);
  const nonce = challenge.attributes.get(ATTRIBUTES.nonce);
  if (!realm || !nonce) {
    throw new Error('the relay did not ask for credentials');
  }

  const [{ username, credential }] = buildIceServers(config, Date.now());
  const key = createHash('md5')
    .update(`${username}:${realm}:${credential}`)
    .digest();
  const credentials: Attribute[] = [
    [ATTRIBUTES.username, Buffer.from(username)],
    [ATTRIBUTES.realm, realm],
    [ATTRIBUTES.nonce, nonce],
  ];
  const { type, attributes } = await sendRequest(
    connection,
    encodeRequest(METHODS.allocate, [UDP_RELAY, ...credentials], key),
  );
  if (type !== (METHODS.allocate | SUCCESS_CLASS)) {
    const [, , errorClass, errorNumber] =
      attributes.get(ATTRIBUTES.errorCode) ?? [];
    const status = errorClass * 100 + errorNumber;
    throw new Error(
      status === 401
        ? "TURN_SECRET differs from the relay's"
        : `the relay refused the allocation with ${status}`,
    );
  }
  await sendRequest(
    connection,
    encodeRequest(METHODS.refresh, [ZERO_LIFETIME, ...credentials], key),
  );
}

export async function probeTurn(config: Config): Promise<string> {
  for (const url of config.TURN_URLS ?? []) {
    const connection = openConnection(url);
    try {
      await allocateRelay(connection, config);
    } catch (error) {
      throw new Error(`${url}: ${describeError(error)}`);
    } finally {
      connection.close();
    }
  }
  return 'allocated a relay address on each of TURN_URLS';
}
