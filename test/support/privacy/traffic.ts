import { Socket as UdpSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import smpp from 'smpp';

/** Forwards TCP to `serverUrl`, and passes what the server sends to `onData`. */
export async function startRecordingProxy(serverUrl, onData) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  const proxy = createServer(client => {
    const server = connect(Number(port), hostname);
    server.on('data', chunk => onData(chunk.toString('latin1')));
    for (const [source, target] of [
      [client, server],
      [server, client],
    ]) {
      sockets.add(source.setNoDelay());
      source.on('error', () => target.destroy()).pipe(target);
    }
  });
  await once(proxy.listen(0, hostname), 'listening');
  return {
    url: `http://${hostname}:${proxy.address().port}`,
    close() {
      sockets.forEach(socket => socket.destroy());
      proxy.close();
    },
  };
}

/** Passes each SMPP, MM4 and SIP message that the stand-in carriers get to `onData`. Returns a function that stops it. */
export function recordCarrierTraffic({ server }, onData) {
  const { MM4_URL, SIP_TRUNK_PORT } = server.context.config;

  function recordMm4({ socket }) {
    if (socket.localPort === Number(new URL(MM4_URL).port)) {
      socket.on('data', chunk => onData(chunk.toString('latin1')));
    }
  }
  subscribe('net.server.socket', recordMm4);

  const spies = [
    observeSends(smpp.Session.prototype, pdu => {
      if (pdu.command === 'submit_sm') {
        onData(
          Object.entries(pdu)
            .map(([name, value]) => `\n${name}: ${JSON.stringify(value)}\n`)
            .join(''),
        );
      }
    }),
    observeSends(UdpSocket.prototype, (datagram, port) => {
      if (port === SIP_TRUNK_PORT) {
        onData(datagram.toString('latin1'));
      }
    }),
  ];

  return () => {
    unsubscribe('net.server.socket', recordMm4);
    spies.forEach(spy => spy.mockRestore());
  };
}

function observeSends(prototype, onSend) {
  const { send } = prototype;
  return jest.spyOn(prototype, 'send').mockImplementation(function (
    ...parameters
  ) {
    onSend(...parameters);
    return send.apply(this, parameters);
  });
}
