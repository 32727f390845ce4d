import type { Socket } from 'socket.io';

/** Above a full delivery window of envelopes of the maximum size. */
const MAX_BUFFERED_BYTES = 24 * 2 ** 20;
/** The approximate heap cost of a queued packet, apart from its data. */
const PACKET_OVERHEAD_BYTES = 512;
/** Includes the HTTP headers of the upgrade. */
const MAX_UNAUTHENTICATED_BYTES = 64 * 2 ** 10;

/** Emitted on a connection once its challenge is answered. */
export const AUTHENTICATED_EVENT = 'authenticated';

/** Closes the connection of a client that stops reading, since socket.io buffers without limit. */
export function limitSendBuffer(connection: Socket['conn']): void {
  let bufferedBytes = 0;
  connection.on('packetCreate', (packet: { data?: string }) => {
    bufferedBytes += PACKET_OVERHEAD_BYTES + (packet.data?.length ?? 0);
    if (bufferedBytes > MAX_BUFFERED_BYTES) {
      connection.close(true);
    }
  });
  connection.on('drain', () => {
    bufferedBytes = 0;
  });
}

/** A suspended phone never answers the closing handshake, for which `ws` would wait 30 seconds. */
export function destroyOnClose(connection: Socket['conn']): void {
  const { socket: tcpSocket } = connection.request;
  connection.once('close', () => tcpSocket.destroy());
}

/** Anybody can open a socket, so none may buffer a large message yet. */
export function limitUnauthenticatedInput(connection: Socket['conn']): void {
  const { socket: tcpSocket } = connection.request;
  function enforceLimit(): void {
    if (tcpSocket.bytesRead > MAX_UNAUTHENTICATED_BYTES) {
      tcpSocket.destroy();
    }
  }
  tcpSocket.on('data', enforceLimit);
  connection.once(AUTHENTICATED_EVENT, () =>
    tcpSocket.off('data', enforceLimit),
  );
}
