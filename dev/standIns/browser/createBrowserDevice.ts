import { systemClock } from '../../../common/clock';
import type { Device } from '../../../src/services/device';
import { loadSodium } from '../sodium';
import { createBrowserDatabaseFile } from './databaseFile';
import type { BrowserDatabaseFile } from './databaseFile';
import { createLocalStore, getStorageKey } from './phoneStorage';
import { createSwitchStore } from './switchStore';
import type { SwitchStore } from './switchStore';
import {
  createBrowserAppState,
  createBrowserPermissions,
  createBrowserUrlOpener,
} from './system';
import { createSystemDialogs } from './systemDialogs';
import type { SystemDialogs } from './systemDialogs';
import { createBrowserNotificationsDevice } from './notifications';
import type { BrowserNotificationsDevice } from './notifications';
import { createBrowserMediaDevice } from './media';
import type { BrowserMediaDevice } from './media';
import { createBrowserCallsDevice } from './calls';
import type { BrowserCallsDevice } from './calls';
import { createBrowserLockDevice } from './lock';
import type { BrowserLockDevice } from './lock';
import { createBrowserBillingDevice } from './billing';
import type { BrowserBillingDevice } from './billing';

/** A `Device`, plus the state that the stage's controls, overlays and tests use. */
export type BrowserDevice = Device &
  BrowserNotificationsDevice &
  BrowserMediaDevice &
  BrowserCallsDevice &
  BrowserLockDevice &
  BrowserBillingDevice & {
    databaseFile: BrowserDatabaseFile;
    dialogs: SystemDialogs;
    switches: SwitchStore;
  };

export async function createBrowserDevice(
  phoneName: string,
): Promise<BrowserDevice> {
  const [databaseFile, sodium] = await Promise.all([
    createBrowserDatabaseFile(phoneName),
    loadSodium(),
  ]);
  const dialogs = createSystemDialogs();
  const switches = createSwitchStore(getStorageKey(phoneName, 'switches'));
  const context = { phoneName, dialogs, switches };
  const notificationsDevice = createBrowserNotificationsDevice(context);

  return {
    ...notificationsDevice,
    ...createBrowserMediaDevice(context),
    ...createBrowserCallsDevice(context, notificationsDevice.suspension),
    ...createBrowserLockDevice(context),
    ...createBrowserBillingDevice(context),
    appState: createBrowserAppState(switches),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
      writeSecret: text => navigator.clipboard.writeText(text),
    },
    clock: systemClock,
    databaseFile,
    dialogs,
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
