import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startResources } from '../../dev/rig/resources';
import type { Closable } from '../../dev/rig/resources';
import { startBackend } from '../../dev/rig/startBackend';
import type { Backend, BackendOptions } from '../../dev/rig/startBackend';
import { createManualClock } from './manualClock';
import type { ManualClock } from './manualClock';
import { copyTemplateDatabase } from './testDatabase';

interface TestEnvironment extends BackendOptions, Closable {
  clock: ManualClock;
  logLines: string[];
}

export type TestBackend = Backend & TestEnvironment;

export type TestBackendOptions = Pick<
  BackendOptions,
  'serviceNames' | 'settings'
>;

/** A throwaway database and data directory, a movable clock and a captured log. */
export async function createTestEnvironment(
  createDatabase = copyTemplateDatabase,
): Promise<TestEnvironment> {
  const database = await createDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'selvary-rig-'));
  const logLines: string[] = [];
  return {
    clock: createManualClock(),
    databaseUrl: database.url,
    dataDirectory,
    logDestination: { write: line => logLines.push(line) },
    logLines,
    async close() {
      await database.drop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

/** The real server joined to the stand-in outside world, without the stage. */
export function startTestBackend(
  options: TestBackendOptions = {},
): Promise<TestBackend> {
  return startResources(async track => {
    const environment = track(await createTestEnvironment());
    const backend = track(await startBackend({ ...environment, ...options }));
    return { ...environment, ...backend };
  });
}
