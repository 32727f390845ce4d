import sodium from 'libsodium-wrappers';
import { systemClock } from '../../../common/clock';
import type { Device } from '../../../src/services/device';
import { createBrowserDatabaseFile } from './databaseFile';
import type { BrowserDatabaseFile } from './databaseFile';
import { createLocalStore, getStorageKey } from './phoneStorage';
import { createSwitchStore } from './switchStore';
import type { SwitchStore } from './switchStore';
import {
  createBrowserAppState,
  createBrowserNetwork,
  createBrowserPermissions,
  createBrowserUrlOpener,
} from './system';
import { createSystemDialogs } from './systemDialogs';
import type { SystemDialogs } from './systemDialogs';

/** A `Device`, plus the state that the stage's controls, overlays and tests use. */
export interface BrowserDevice extends Device {
  databaseFile: BrowserDatabaseFile;
  dialogs: SystemDialogs;
  switches: SwitchStore;
}

export async function createBrowserDevice(
  phoneName: string,
): Promise<BrowserDevice> {
  const [databaseFile] = await Promise.all([
    createBrowserDatabaseFile(phoneName),
    sodium.ready,
  ]);
  const dialogs = createSystemDialogs();
  const switches = createSwitchStore(getStorageKey(phoneName, 'switches'));

  return {
    appState: createBrowserAppState(switches),
    clipboard: navigator.clipboard,
    clock: systemClock,
    databaseFile,
    dialogs,
    network: createBrowserNetwork(switches),
    permissions: createBrowserPermissions(switches, dialogs),
    preferences: createLocalStore(phoneName, 'preferences'),
    // Raised as an uncaught error, which fails a browser test.
    reportError: error => window.reportError(error),
    secrets: createLocalStore(phoneName, 'secrets'),
    sodium,
    switches,
    urlOpener: createBrowserUrlOpener(dialogs),
  };
}
