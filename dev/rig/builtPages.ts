import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { PROJECT_DIRECTORY, VITE_CONFIG_FILE } from './paths';
import type { LoadStagePages } from './stageServer';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/stage');

/** Uses a child process, because Jest cannot load Vite. */
export async function buildStage(): Promise<void> {
  await promisify(execFile)(
    join(PROJECT_DIRECTORY, 'node_modules/.bin/vite'),
    ['build', '--config', VITE_CONFIG_FILE, '--outDir', OUTPUT_DIRECTORY],
    // Jest's NODE_ENV=test would select React's slower development build.
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
}

/** Serves the output of `buildStage`. */
export const loadBuiltPages: LoadStagePages = async () => ({
  handleRequest: sirv(OUTPUT_DIRECTORY, { etag: true }),
  close: () => Promise.resolve(),
});
