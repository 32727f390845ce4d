import { systemClock } from '../../../common/clock';
import type { Device } from '../device';
import { nativeAppState } from './appState';
import { asyncStoragePreferences } from './asyncStorage';
import { reserveAudioSessionForCalls } from './audioSession';
import { keepTimersRunningInCalls } from './backgroundTimers';
import { nativeClipboard } from './clipboard';
import { logError } from './errorLog';
import { keychainSecrets } from './keychain';
import { nativeUrlOpener } from './linking';
import { createNetworkMonitor } from './netinfo';
import { nativePermissions } from './permissions';
import { nativeSodium } from './sodium';
import { sqlCipherDatabaseFile } from './sqlite';
import { createNativeNotificationsDevice } from './notifications';
import { createNativeMediaDevice } from './media';
import { createNativeCallsDevice } from './calls';
import { createNativeLockDevice } from './lock';

export function createNativeDevice(): Device {
  const callsDevice = createNativeCallsDevice();
  const mediaDevice = createNativeMediaDevice();
  return {
    ...createNativeNotificationsDevice(),
    ...mediaDevice,
    ...callsDevice,
    ...reserveAudioSessionForCalls({ ...mediaDevice, ...callsDevice }),
    ...createNativeLockDevice(),
    appState: nativeAppState,
    clipboard: nativeClipboard,
    clock: systemClock,
    databaseFile: sqlCipherDatabaseFile,
    network: createNetworkMonitor(),
    permissions: nativePermissions,
    preferences: asyncStoragePreferences,
    secrets: keychainSecrets,
    sodium: nativeSodium,
    systemCalls: keepTimersRunningInCalls(callsDevice.systemCalls),
    urlOpener: nativeUrlOpener,
    reportError: logError,
  };
}
