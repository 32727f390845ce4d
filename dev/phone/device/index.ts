import sodium from 'libsodium-wrappers';
import type { Device } from '../../../src/services/device';
import {
  createSwitchableAppState,
  createSwitchableNetwork,
} from '../../standIns/switches';
import type {
  SwitchableAppState,
  SwitchableNetwork,
} from '../../standIns/switches';
import { createMemoryDatabaseFile, createMemoryStore } from './memoryStorage';
import type { MemoryStore } from './memoryStorage';
import {
  createMemoryClipboard,
  createOffsetClock,
  createRecordingUrlOpener,
  createSwitchablePermissions,
} from './systemStandIns';
import type {
  OffsetClock,
  RecordingUrlOpener,
  SwitchablePermissions,
} from './systemStandIns';

/** An in-memory phone, with the controls that scripts and tests use. */
export interface NodeDevice extends Device {
  appState: SwitchableAppState;
  clock: OffsetClock;
  network: SwitchableNetwork;
  permissions: SwitchablePermissions;
  preferences: MemoryStore;
  secrets: MemoryStore;
  urlOpener: RecordingUrlOpener;
}

export async function createNodeDevice(
  reportError: Device['reportError'],
): Promise<NodeDevice> {
  await sodium.ready;
  const urlOpener = createRecordingUrlOpener();
  return {
    appState: createSwitchableAppState(),
    clipboard: createMemoryClipboard(),
    clock: createOffsetClock(),
    databaseFile: createMemoryDatabaseFile(),
    network: createSwitchableNetwork(),
    permissions: createSwitchablePermissions(urlOpener),
    preferences: createMemoryStore(),
    secrets: createMemoryStore(),
    sodium,
    urlOpener,
    reportError,
  };
}
