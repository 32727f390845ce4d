import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import * as net from 'node:net';
import * as tls from 'node:tls';
import { SECOND_MS } from '../../../../common/clock';
import type { SocketAddress } from '../media/types';
import { MAX_MESSAGE_BYTES } from './messages';
import type { SipOptions } from './types';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;
const HEADER_TERMINATOR = '\r\n\r\n';

export interface Transport {
  /** Over TCP and TLS, uses the connection to `target` if it is open, and otherwise one to the peer. */
  send(text: string, target: SocketAddress): Promise<void>;
  close(): Promise<void>;
}

type OnText = (text: string, source: SocketAddress) => void;

export function createAddressFilter(
  ranges: string[],
): (address: string) => boolean {
  const list = new net.BlockList();
  for (const range of ranges) {
    const [network, prefixLength = '32'] = range.split('/');
    list.addSubnet(network, Number(prefixLength));
  }
  return address => net.isIPv4(address) && list.check(address);
}

/** Splits a stream into messages by Content-Length. Throws past MAX_MESSAGE_BYTES. */
export function createFrameSplitter(): (chunk: string) => string[] {
  let buffered = '';
  return chunk => {
    const frames: string[] = [];
    buffered += chunk;
    for (;;) {
      buffered = buffered.trimStart();
      const headerLength = buffered.indexOf(HEADER_TERMINATOR);
      const contentLength = /\r\n(?:content-length|l)[ \t]*:\s*(\d+)/i.exec(
        buffered.slice(0, Math.max(0, headerLength)),
      )?.[1];
      const frameLength =
        headerLength < 0
          ? buffered.length + 1
          : headerLength +
            HEADER_TERMINATOR.length +
            Number(contentLength ?? 0);
      if (frameLength > MAX_MESSAGE_BYTES) {
        throw new Error('SIP message exceeds MAX_MESSAGE_BYTES');
      }
      if (frameLength > buffered.length) {
        return frames;
      }
      frames.push(buffered.slice(0, frameLength));
      buffered = buffered.slice(frameLength);
    }
  };
}

async function startDatagramTransport(
  options: SipOptions,
  onText: OnText,
): Promise<Transport> {
  const isTrusted = createAddressFilter(options.trustedAddresses);
  const socket = createSocket('udp4', (datagram, source) => {
    if (isTrusted(source.address)) {
      onText(datagram.toString('latin1'), source);
    }
  });
  await once(socket.bind(options.port, options.bindAddress), 'listening');
  socket.on('error', options.onError);
  return {
    send: (text, { address, port }) =>
      new Promise((resolve, reject) =>
        socket.send(Buffer.from(text, 'latin1'), port, address, error =>
          error ? reject(error) : resolve(),
        ),
      ),
    close: () => new Promise(resolve => socket.close(resolve)),
  };
}

async function startStreamTransport(
  options: SipOptions,
  onText: OnText,
): Promise<Transport> {
  const { peer, protocol } = options;
  const isTrusted = createAddressFilter(options.trustedAddresses);
  const sockets = new Set<net.Socket>();
  const connections = new Map<string, Promise<net.Socket>>();
  const getKey = ({ address, port }: SocketAddress): string =>
    `${address}:${port}`;

  function readSocket(socket: net.Socket, source: SocketAddress): void {
    const splitFrames = createFrameSplitter();
    sockets.add(socket);
    socket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS).setNoDelay();
    socket.on('error', options.onError).on('close', () => {
      sockets.delete(socket);
      connections.delete(getKey(source));
    });
    socket.on('data', chunk => {
      try {
        splitFrames(chunk.toString('latin1')).forEach(text =>
          onText(text, source),
        );
      } catch (error) {
        socket.destroy(error as Error);
      }
    });
  }

  async function connectToPeer(): Promise<net.Socket> {
    const target = { host: peer.address, port: peer.port, family: 4 };
    const servername = net.isIP(peer.address) ? undefined : peer.address;
    const socket =
      protocol === 'tls'
        ? tls.connect({ ...target, ...options.tls, servername })
        : net.connect(target);
    socket.setTimeout(CONNECT_TIMEOUT_MS, () =>
      socket.destroy(new Error('SIP connection exceeded CONNECT_TIMEOUT_MS')),
    );
    readSocket(socket, peer);
    await once(socket, protocol === 'tls' ? 'secureConnect' : 'connect');
    return socket.setTimeout(0);
  }

  function getPeerConnection(): Promise<net.Socket> {
    const connection = connections.get(getKey(peer)) ?? connectToPeer();
    connections.set(getKey(peer), connection);
    return connection;
  }

  function acceptSocket(socket: net.Socket): void {
    const { remoteAddress: address = '', remotePort: port = 0 } = socket;
    if (!isTrusted(address)) {
      socket.destroy();
      return;
    }
    connections.set(getKey({ address, port }), Promise.resolve(socket));
    readSocket(socket, { address, port });
  }

  const server =
    protocol === 'tls'
      ? options.tls?.cert && tls.createServer(options.tls, acceptSocket)
      : net.createServer(acceptSocket);
  if (server) {
    await once(server.listen(options.port, options.bindAddress), 'listening');
    server.on('error', options.onError);
  }

  return {
    async send(text, target) {
      const connection = connections.get(getKey(target)) ?? getPeerConnection();
      (await connection).write(text, 'latin1');
    },
    async close() {
      server?.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

export const startTransport = (
  options: SipOptions,
  onText: OnText,
): Promise<Transport> =>
  options.protocol === 'udp'
    ? startDatagramTransport(options, onText)
    : startStreamTransport(options, onText);
