import { Mutex } from 'async-mutex';
import { AppError } from '../../common/errors';
import { createDeletionQueue } from '../modules/account/deletionQueue';
import type { DeletionQueue } from '../modules/account/deletionQueue';
import { erasePhone } from '../modules/account/erasure';
import { pendingStepItem } from '../modules/account/pendingStep';
import type { AccountStatus, RemovalNotice } from '../modules/account/types';
import type { RestoreMonitor } from '../modules/recovery/types';
import { NewerDatabaseError } from '../services/database/openDatabase';
import { createBackgroundTasks } from '../services/events/backgroundTasks';
import type { BackgroundTasks } from '../services/events/backgroundTasks';
import { createEmitter } from '../services/events/createEmitter';
import { createRetryingTask } from '../services/events/retryingTask';
import type { KeyStore } from '../services/keys/keyStore';
import type { Client } from './client';
import type { ClientEnvironment } from './clientContext';
import type { Modules } from './createModules';
import { createRestorer } from './createRestorer';
import { openAccount } from './openAccount';
import type { OpenAccount } from './openAccount';

const KEYCHAIN_RETRY_DELAY_MS = 300;

/** Holds the account's status. The methods that change it must be called inside `runExclusive`. */
export interface AccountLifecycle extends Pick<
  Client,
  'getStatus' | 'onStatusChange' | 'getRemovalNotice' | 'close'
> {
  restoreMonitor: RestoreMonitor;
  getModules(): Modules;
  runExclusive(operation: () => Promise<void>): Promise<void>;
  /** Finishes a pending deletion, starts a pending restore, or opens the stored account. */
  loadAccount(): Promise<void>;
  openNewAccount(): Promise<void>;
  runRestore(): Promise<void>;
  closeAccount(): Promise<void>;
}

interface BackgroundWork {
  tasks: BackgroundTasks;
  shutdown: AbortController;
  deletionQueue: DeletionQueue;
  startRestore(): void;
}

/** A keychain can read as empty for a moment after the phone is unlocked. */
async function loadKeys(keyStore: KeyStore): Promise<boolean> {
  if (await keyStore.load()) {
    return true;
  }
  await new Promise<void>(resolve =>
    setTimeout(resolve, KEYCHAIN_RETRY_DELAY_MS),
  );
  return keyStore.load();
}

export function createAccountLifecycle(
  environment: ClientEnvironment,
): AccountLifecycle {
  const { device, keyStore } = environment;
  const statusChanges = createEmitter();
  const mutex = new Mutex();
  let status: AccountStatus = 'loading';
  let account: OpenAccount | null = null;
  let backgroundWork: BackgroundWork | null = null;
  let wasRevoked = false;

  const restorer = createRestorer(environment, {
    onRevoked: handleRevocation,
    async onImported() {
      account ??= await openAccount(environment, handleRevocation);
      await account.modules.contacts.resyncScreening();
    },
  });

  /** Created on demand, because a closed client can be loaded again. */
  function getBackgroundWork(): BackgroundWork {
    if (!backgroundWork) {
      const tasks = createBackgroundTasks(device.reportError);
      const shutdown = new AbortController();
      backgroundWork = {
        tasks,
        shutdown,
        deletionQueue: createDeletionQueue(environment, tasks, shutdown.signal),
        startRestore: createRetryingTask({ device, tasks }, () =>
          mutex.runExclusive(resumeRestore),
        ),
      };
    }
    return backgroundWork;
  }

  async function resumeRestore(): Promise<void> {
    if (status === 'restoring') {
      await restorer.resumeRestore(getBackgroundWork().shutdown.signal);
      setStatus('ready');
    }
  }

  function setStatus(newStatus: AccountStatus): void {
    status = newStatus;
    wasRevoked &&= status === 'absent';
    statusChanges.emit();
  }

  async function closeAccount(): Promise<void> {
    setStatus('loading');
    await account?.close();
    account = null;
  }

  function handleRevocation(): void {
    getBackgroundWork().tasks.run(() =>
      mutex.runExclusive(async () => {
        await closeAccount();
        await erasePhone(environment);
        wasRevoked = true;
        setStatus('absent');
      }),
    );
  }

  async function openStoredAccount(): Promise<AccountStatus> {
    const step = await pendingStepItem.read(device.preferences);
    if (step === 'delete.erasePhone') {
      await erasePhone(environment);
      return 'absent';
    }
    // The database decides, because the iOS keychain outlives an uninstalled app.
    if (!step && !(await device.databaseFile.exists())) {
      return 'absent';
    }
    if (!(await loadKeys(keyStore))) {
      return 'keysUnavailable';
    }
    if (step === 'delete.queueRequest') {
      await getBackgroundWork().deletionQueue.enqueueAccount();
      await erasePhone(environment);
      return 'absent';
    }
    if (step) {
      return 'restoring';
    }
    account = await openAccount(environment, handleRevocation);
    return 'ready';
  }

  function getFailureStatus(error: unknown): AccountStatus {
    if (error instanceof NewerDatabaseError) {
      return 'updateRequired';
    }
    device.reportError(error);
    return 'keysUnavailable';
  }

  return {
    restoreMonitor: restorer,
    closeAccount,
    getStatus: () => status,
    onStatusChange: statusChanges.subscribe,
    runExclusive: operation => mutex.runExclusive(operation),
    getModules() {
      if (!account) {
        throw new AppError(
          'UNKNOWN_DEVICE',
          `modules need status "ready"; status is "${status}"`,
        );
      }
      return account.modules;
    },
    async getRemovalNotice(): Promise<RemovalNotice | null> {
      if (wasRevoked) {
        return 'revoked';
      }
      return (await getBackgroundWork().deletionQueue.hasDeletions())
        ? 'deletionPending'
        : null;
    },
    async loadAccount() {
      setStatus(await openStoredAccount().catch(getFailureStatus));
      getBackgroundWork().deletionQueue.startSending();
      getBackgroundWork().startRestore();
    },
    async openNewAccount() {
      account = await openAccount(environment, handleRevocation);
      setStatus('ready');
    },
    async runRestore() {
      setStatus('restoring');
      try {
        await resumeRestore();
      } catch (error) {
        getBackgroundWork().startRestore();
        throw error;
      }
    },
    async close() {
      backgroundWork?.shutdown.abort();
      await Promise.all([
        mutex.runExclusive(closeAccount),
        backgroundWork?.tasks.stop(),
      ]);
      backgroundWork = null;
    },
  };
}
