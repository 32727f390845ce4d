import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '../waitUntil';

interface ProgramOptions {
  /** Written to the program's working directory. */
  files?: Record<string, string | Buffer>;
  readyText?: string;
}

/** Runs a program in a directory of its own. `commandLine` is split at white space. */
export async function startProgram(
  commandLine: string,
  { files = {}, readyText = '' }: ProgramOptions,
) {
  const directory = await mkdtemp(join(tmpdir(), 'selvary-peer-'));
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(directory, name), content);
  }
  const [command, ...parameters] = commandLine.split(/\s+/);
  const child = spawn(command, parameters, { cwd: directory });
  await once(child, 'spawn');
  const exit = once(child, 'close');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  async function close() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  await waitUntil(() => output.includes(readyText)).catch(async () => {
    await close();
    throw new Error(`${command} did not print "${readyText}":\n${output}`);
  });
  return { directory, exit, getOutput: () => output, close };
}
