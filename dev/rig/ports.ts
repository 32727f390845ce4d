import { once } from 'node:events';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export const formatLoopbackUrl = (port: number): string =>
  `http://${LOOPBACK_HOST}:${port}`;

/** Resolves with `port`, or with any free port for 0. Rejects with EADDRINUSE. */
export async function findFreePort(port = 0): Promise<number> {
  const probe = createServer().listen(port, LOOPBACK_HOST);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

export type AllocatePort = () => Promise<number>;

/** Allocates consecutive ports, starting at `firstPort`. */
export function createPortAllocator(firstPort: number): AllocatePort {
  let nextPort = firstPort;
  return () => findFreePort(nextPort++);
}
