import { Mutex } from 'async-mutex';
import { AppError } from '../../common/errors';
import type { ClientConfig } from '../config/app.config';
import { registerAccount } from '../modules/account/registerAccount';
import type { AccountStatus } from '../modules/account/types';
import { eraseAllFiles } from '../modules/media/fileStore';
import { createServerClock } from '../services/clock/serverClock';
import { NewerDatabaseError } from '../services/database/openDatabase';
import type { Device } from '../services/device';
import { createChangeFeed } from '../services/events/changeFeed';
import { createEmitter } from '../services/events/createEmitter';
import { createKeyStore } from '../services/keys/keyStore';
import { RETRY_SCHEDULE_KEY } from '../services/outbox/retrySchedule';
import type { Client } from './client';
import type { ClientEnvironment } from './clientContext';
import { openAccount } from './openAccount';
import type { OpenAccount } from './openAccount';

const KEYCHAIN_RETRY_DELAY_MS = 300;

export function createClient(config: ClientConfig, device: Device): Client {
  const changes = createChangeFeed();
  const clock = createServerClock(device.clock);
  const keyStore = createKeyStore(device.secrets);
  const environment: ClientEnvironment = {
    changes,
    clock,
    config,
    device,
    keyStore,
  };
  const statusChanges = createEmitter();
  const lifecycleMutex = new Mutex();
  let status: AccountStatus = 'loading';
  let account: OpenAccount | null = null;

  function setStatus(newStatus: AccountStatus): void {
    status = newStatus;
    statusChanges.emit();
  }

  /** A keychain can read as empty for a moment after the phone is unlocked. */
  async function loadKeys(): Promise<boolean> {
    if (await keyStore.load()) {
      return true;
    }
    await new Promise<void>(resolve =>
      setTimeout(resolve, KEYCHAIN_RETRY_DELAY_MS),
    );
    return keyStore.load();
  }

  async function openStoredAccount(): Promise<AccountStatus> {
    try {
      // The database decides, because the iOS keychain outlives an uninstalled app.
      if (!(await device.databaseFile.exists())) {
        return 'absent';
      }
      if (!(await loadKeys())) {
        return 'keysUnavailable';
      }
      account = await openAccount(environment);
      return 'ready';
    } catch (error) {
      if (error instanceof NewerDatabaseError) {
        return 'updateRequired';
      }
      device.reportError(error);
      return 'keysUnavailable';
    }
  }

  async function closeAccount(): Promise<void> {
    setStatus('loading');
    await account?.close();
    account = null;
  }

  return {
    changes,
    clock,
    config,
    device,
    get modules() {
      if (!account) {
        throw new AppError(
          'UNKNOWN_DEVICE',
          `modules need status "ready"; status is "${status}"`,
        );
      }
      return account.modules;
    },
    getStatus: () => status,
    onStatusChange: statusChanges.subscribe,
    load: () =>
      lifecycleMutex.runExclusive(async () => {
        if (!account) {
          setStatus(await openStoredAccount());
        }
      }),
    createAccount: () =>
      lifecycleMutex.runExclusive(async () => {
        if (status !== 'absent') {
          throw new AppError(
            'INVALID_REQUEST',
            `createAccount needs status "absent"; status is "${status}"`,
          );
        }
        await registerAccount(environment);
        account = await openAccount(environment);
        setStatus('ready');
      }),
    eraseLocalData: () =>
      lifecycleMutex.runExclusive(async () => {
        await closeAccount();
        // Keys go first, so that an interrupted erase leaves nothing readable.
        await keyStore.erase();
        await eraseAllFiles(device.files);
        await device.preferences.removeItem(RETRY_SCHEDULE_KEY);
        await device.databaseFile.delete();
        await device.notifier.cancelAll();
        // Not awaited, so that an unreachable push network cannot delay the erase.
        device.pushGateway?.unregister().catch(device.reportError);
        setStatus('absent');
      }),
    close: () => lifecycleMutex.runExclusive(closeAccount),
  };
}
