import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { Socket } from 'node:net';
import { findFreePort, LOOPBACK_HOST } from '../../dev/rig/ports';

/** Only a database URL comes without a port. */
const DEFAULT_POSTGRES_PORT = 5432;

export type LossyProxy = Awaited<ReturnType<typeof startLossyProxy>>;

/** A loopback TCP proxy that gives connections to `serverUrls` in turn, and can discard the replies. */
export async function startLossyProxy(...serverUrls: string[]) {
  const clientSockets = new Set<Socket>();
  let connectionCount = 0;
  let isDroppingReplies = false;
  let isRefusingConnections = false;
  let resetMarker: string | null = null;

  const proxy = createServer({ noDelay: true }, clientSocket => {
    if (isRefusingConnections) {
      clientSocket.destroy();
      return;
    }
    const target = new URL(serverUrls[connectionCount++ % serverUrls.length]);
    const serverSocket = connect({
      host: target.hostname,
      port: Number(target.port || DEFAULT_POSTGRES_PORT),
      noDelay: true,
    });
    function destroyPair() {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      serverSocket.destroy();
    }
    clientSockets.add(clientSocket);
    clientSocket.on('close', destroyPair).on('error', destroyPair);
    serverSocket.on('close', destroyPair).on('error', destroyPair);
    clientSocket.pipe(serverSocket);
    serverSocket.on('data', chunk => {
      if (resetMarker && chunk.includes(resetMarker)) {
        destroyPair();
      } else if (!isDroppingReplies) {
        clientSocket.write(chunk);
      }
    });
  });
  const port = await findFreePort();
  await once(proxy.listen(port, LOOPBACK_HOST), 'listening');

  function resetConnections() {
    clientSockets.forEach(socket => socket.destroy());
    isDroppingReplies = false;
    isRefusingConnections = false;
    resetMarker = null;
  }

  return {
    url: serverUrls[0].replace(
      new URL(serverUrls[0]).host,
      `${LOOPBACK_HOST}:${port}`,
    ),
    /** Lasts until `resetConnections`. */
    dropReplies() {
      isDroppingReplies = true;
    },
    /** Closes a connection in place of a reply that contains `marker`. Lasts until `resetConnections`. */
    resetAtReply(marker: string) {
      resetMarker = marker;
    },
    /** Also closes the open connections. Lasts until `resetConnections`. */
    refuseConnections() {
      resetConnections();
      isRefusingConnections = true;
    },
    resetConnections,
    async close() {
      resetConnections();
      await once(proxy.close(), 'close');
    },
  };
}
