import { fork } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { LOOPBACK_HOST } from '../../rig/ports';
import type { Closable } from '../../rig/resources';

export interface TurnRelay extends Closable {
  settings: { TURN_URLS: string; TURN_SECRET: string };
}

/** Stands in for coturn with `use-auth-secret`. Its own process keeps audio off the server's event loop. */
export async function startTurnRelay(port: number): Promise<TurnRelay> {
  const settings = {
    TURN_URLS: `turn:${LOOPBACK_HOST}:${port}?transport=udp`,
    TURN_SECRET: randomBytes(32).toString('hex'),
  };
  const child = fork(
    join(__dirname, 'turnMain.mjs'),
    [LOOPBACK_HOST, String(port)],
    {
      cwd: __dirname,
      env: settings,
      execArgv: [],
    },
  );
  const exit = once(child, 'exit');
  await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', exitCode =>
      reject(new Error(`the TURN relay exited with code ${exitCode}`)),
    );
  });
  return {
    settings,
    close() {
      child.kill();
      return exit;
    },
  };
}
