import { join } from 'node:path';
import { pino } from 'pino';
import type { DestinationStream } from 'pino';
import { systemClock } from '../common/clock';
import { loadDevSettings } from './rig/devSettings';
import { createPortAllocator } from './rig/ports';
import { describeStartError } from './rig/startErrors';
import { startRig } from './rig/startRig';
import { loadVitePages } from './rig/vitePages';

/** The whole log goes to a file; the terminal gets only warnings and errors. */
function createLogDestination(dataDirectory: string): DestinationStream {
  const dest = join(dataDirectory, 'server.log');
  return pino.multistream([
    {
      level: 'info',
      stream: pino.destination({
        dest,
        mkdir: true,
        sync: true,
      }),
    },
    { level: 'warn', stream: process.stderr },
  ]);
}

async function runRig(): Promise<void> {
  const { databaseUrl, dataDirectory, port } = loadDevSettings();
  const rig = await startRig({
    allocatePort: createPortAllocator(port),
    clock: systemClock,
    databaseUrl,
    dataDirectory,
    loadPages: loadVitePages,
    logDestination: createLogDestination(dataDirectory),
  });

  const stopRig = async (): Promise<void> => {
    await rig.close();
    process.exit(0);
  };
  process.on('SIGINT', stopRig);
  process.on('SIGTERM', stopRig);
  console.log(`Selvary is running at ${rig.stageUrl}`);
}

runRig().catch(error => {
  console.error(describeStartError(error));
  process.exit(1);
});
