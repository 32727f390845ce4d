// JavaScript, because a TypeScript loader costs more than the relay's whole start-up.
import { createServer } from 'turn-server';

const [address, port] = process.argv.slice(2);

createServer({
  auth: {
    mechanism: 'long-term',
    realm: 'selvary.test',
    secret: process.env.TURN_SECRET,
  },
  relay: { ip: address, externalIp: address },
  allowLoopback: true,
}).listen([{ address, port: Number(port), transport: 'udp' }], () =>
  process.send('listening'),
);

process.on('disconnect', () => process.exit());
