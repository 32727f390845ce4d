import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildTestEnvironment } from './testServer';

const SERVER_ENTRY_POINT = join(__dirname, '../../server/src/main.ts');

/** Runs the production entry point in a process of its own, on a test server's database. */
export async function spawnServerProcess(databaseUrl: string) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', SERVER_ENTRY_POINT],
    {
      env: { ...process.env, ...buildTestEnvironment(databaseUrl) },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const logEntry = JSON.parse(line);
      if (logEntry.msg === 'server started') {
        resolve(logEntry.url);
      }
    });
    child.once('exit', exitCode =>
      reject(new Error(`the server exited with code ${exitCode}`)),
    );
  });

  return {
    url,
    processId: child.pid,
    async kill(signal: NodeJS.Signals) {
      child.kill(signal);
      await exit;
    },
  };
}
