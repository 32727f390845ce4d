import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

// Below the RTP and ephemeral ranges, so no outgoing connection can take an allocated port.
const FIRST_BLOCK_PORT = 11_000;
const LAST_BLOCK_PORT = 20_000;
const BLOCK_SIZE = 25;

export type AllocatePort = () => Promise<number>;

export const formatLoopbackUrl = (port: number): string =>
  `http://${LOOPBACK_HOST}:${port}`;

async function listenOnPort(port: number): Promise<Server> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

/** Resolves with `port`, or rejects with EADDRINUSE. */
async function requireFreePort(port: number): Promise<number> {
  const probe = await listenOnPort(port);
  await once(probe.close(), 'close');
  return port;
}

/** Holds a block's first port until the process exits, so that other processes skip the block. */
async function claimPortBlock(): Promise<number[]> {
  for (
    let port = FIRST_BLOCK_PORT;
    port < LAST_BLOCK_PORT;
    port += BLOCK_SIZE
  ) {
    const claim = await listenOnPort(port).catch(() => null);
    if (claim) {
      claim.unref();
      return Array.from(
        { length: BLOCK_SIZE - 1 },
        (_value, index) => port + index + 1,
      );
    }
  }
  throw new Error(
    `no port block is free between ${FIRST_BLOCK_PORT} and ${LAST_BLOCK_PORT}`,
  );
}

const claimedPorts: number[] = [];

/** A port that stays free until the caller binds it, also while other test processes run. */
export async function findFreePort(): Promise<number> {
  const port = claimedPorts.shift();
  if (port === undefined) {
    claimedPorts.push(...(await claimPortBlock()));
    return findFreePort();
  }
  return requireFreePort(port).catch(findFreePort);
}

/** Allocates consecutive ports, starting at `firstPort`. */
export function createPortAllocator(firstPort: number): AllocatePort {
  let nextPort = firstPort;
  return () => requireFreePort(nextPort++);
}
