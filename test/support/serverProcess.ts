import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Environment } from '../../server/src/config';
import { getServerBuildPath } from './serverBuild';
import { buildTestEnvironment } from './testServer';

export type ServerProcess = Awaited<ReturnType<typeof spawnServerProcess>>;

interface ServerProcessOptions {
  /** The built production entry point by default. */
  nodeArguments?: string[];
  env?: Environment;
}

/** Runs a server in a process of its own, on a test server's database. */
export async function spawnServerProcess(
  databaseUrl: string,
  {
    nodeArguments = [getServerBuildPath('main.js')],
    env,
  }: ServerProcessOptions = {},
) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...buildTestEnvironment(databaseUrl), ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(([exitCode]): number | null => {
    process.off('exit', killChild);
    return exitCode;
  });
  const logLines: string[] = [];
  const errorLines: string[] = [];
  createInterface(child.stderr).on('line', line => errorLines.push(line));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('"msg":"server started"')) {
        resolve(JSON.parse(line).url);
      }
    });
    child.once('close', exitCode =>
      reject(
        new Error(
          `the server exited with code ${exitCode}: ${errorLines.join('\n')}`,
        ),
      ),
    );
  });

  return {
    url,
    processId: child.pid,
    logLines,
    errorLines,
    /** Resolves to the exit code, which is null after a fatal signal. */
    exit,
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}
