import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy to a test server that can discard the server's replies. */
export async function startLossyProxy(serverUrl) {
  const clientSockets = new Set();
  let isDroppingReplies = false;

  const proxy = createServer(clientSocket => {
    const serverSocket = connect(Number(new URL(serverUrl).port), '127.0.0.1');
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
      if (!isDroppingReplies) {
        clientSocket.write(chunk);
      }
    });
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function resetConnections() {
    clientSockets.forEach(socket => socket.destroy());
    isDroppingReplies = false;
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** Lasts until `resetConnections`. */
    dropReplies() {
      isDroppingReplies = true;
    },
    resetConnections,
    async close() {
      resetConnections();
      await once(proxy.close(), 'close');
    },
  };
}
