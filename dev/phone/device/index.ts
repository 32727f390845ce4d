import type { Device } from '../../../src/services/device';
import { loadSodium } from '../../standIns/sodium';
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
import { createNodeNotificationsDevice } from './notifications';
import type { NodeNotificationsDevice } from './notifications';
import { createNodeMediaDevice } from './media';
import type { NodeMediaDevice } from './media';
import { createNodeCallsDevice } from './calls';
import type { NodeCallsDevice } from './calls';
import { createNodeLockDevice } from './lock';
import type { NodeLockDevice } from './lock';
import { createNodeBillingDevice } from './billing';
import type { NodeBillingDevice } from './billing';

/** An in-memory phone, with the controls that scripts and tests use. */
export type NodeDevice = Device &
  NodeNotificationsDevice &
  NodeMediaDevice &
  NodeCallsDevice &
  NodeLockDevice &
  NodeBillingDevice & {
    appState: SwitchableAppState;
    clock: OffsetClock;
    network: SwitchableNetwork;
    permissions: SwitchablePermissions;
    preferences: MemoryStore;
    secrets: MemoryStore;
    urlOpener: RecordingUrlOpener;
  };

export async function createNodeDevice(
  reportError: Device['reportError'],
): Promise<NodeDevice> {
  const sodium = await loadSodium();
  const urlOpener = createRecordingUrlOpener();
  return {
    ...createNodeNotificationsDevice(),
    ...createNodeMediaDevice(),
    ...createNodeCallsDevice(),
    ...createNodeLockDevice(),
    ...createNodeBillingDevice(),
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
