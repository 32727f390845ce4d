import { getErrorCode } from '../../common/errors';
import { createSignedApi } from '../modules/account/createSignedApi';
import { eraseAccountData } from '../modules/account/erasure';
import { pendingStepItem } from '../modules/account/pendingStep';
import { importBackup } from '../modules/recovery/restore/importBackup';
import { replaceDevice } from '../modules/recovery/restore/ownership';
import { isDeviceRevoked } from '../modules/recovery/revocation';
import type {
  RestoreMonitor,
  RestoreProgress,
} from '../modules/recovery/types';
import { createEmitter } from '../services/events/createEmitter';
import type { ClientEnvironment } from './clientContext';
import { closeContext, openContext } from './openContext';

const INITIAL_PROGRESS: RestoreProgress = { stage: 'connecting', fraction: 0 };

export interface Restorer extends RestoreMonitor {
  /** Runs the pending step and those after it, with the loaded keys. */
  resumeRestore(signal: AbortSignal): Promise<void>;
}

interface RestorerOptions {
  /** Runs after the import and before the restore counts as finished, so it must be safe to repeat. */
  onImported(): Promise<void>;
  /** Another phone restored the account during this restore. */
  onRevoked(): void;
}

export function createRestorer(
  environment: ClientEnvironment,
  { onImported, onRevoked }: RestorerOptions,
): Restorer {
  const { device, keyStore } = environment;
  const { preferences } = device;
  const progressChanges = createEmitter();
  let progress = INITIAL_PROGRESS;

  function setProgress(newProgress: RestoreProgress): void {
    progress = newProgress;
    progressChanges.emit();
  }

  async function runSteps(signal: AbortSignal): Promise<void> {
    if ((await pendingStepItem.read(preferences)) === 'restore.eraseOldData') {
      setProgress(INITIAL_PROGRESS);
      await eraseAccountData(device);
      await pendingStepItem.write(preferences, 'restore.replaceDevice');
    }
    if ((await pendingStepItem.read(preferences)) === 'restore.replaceDevice') {
      await replaceDevice(environment, signal);
      await pendingStepItem.write(preferences, 'restore.importBackup');
    }
    const context = await openContext(environment);
    // No new message may be applied before the history that it follows, edits or deletes.
    context.socket.close();
    try {
      await importBackup(context, { signal, setProgress });
    } finally {
      await closeContext(context);
    }
    await onImported();
    await pendingStepItem.write(preferences, null);
  }

  return {
    getProgress: () => progress,
    onProgress: progressChanges.subscribe,
    async resumeRestore(signal) {
      try {
        await runSteps(signal);
      } catch (error) {
        setProgress({ ...progress, error });
        const api = createSignedApi(
          environment,
          keyStore.getKeys().deviceKeyPair,
        );
        if (
          getErrorCode(error) === 'UNKNOWN_DEVICE' &&
          (await isDeviceRevoked(environment, api))
        ) {
          onRevoked();
        }
        throw error;
      }
    },
  };
}
