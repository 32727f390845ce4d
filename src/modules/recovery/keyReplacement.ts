import { Mutex } from 'async-mutex';
import { AppError } from '../../../common/errors';
import { recoveryEndpoints } from '../../../common/wire/recovery';
import type { ClientContext } from '../../app/clientContext';
import { generateBackupKeyring } from '../../services/crypto/backupKeyring';
import { createRetryingTask } from '../../services/events/retryingTask';
import { buildRecoveryCredentials } from '../account/registerAccount';
import { RECOVERY_TOPIC } from './types';

export interface KeyReplacement {
  replaceKey(recoveryKey: Uint8Array): Promise<void>;
  /** Repeats a request whose response was lost. Does nothing if there is none. */
  finishReplacement(): Promise<void>;
}

export function createKeyReplacement(context: ClientContext): KeyReplacement {
  const { api, changes, device, keyStore, socket } = context;
  const keyMutex = new Mutex();

  async function sendPendingReplacement(): Promise<void> {
    const { pendingReplacement, ...keys } = keyStore.getKeys();
    if (pendingReplacement) {
      await api.request(recoveryEndpoints.replaceKey, {
        body: buildRecoveryCredentials(device.sodium, pendingReplacement),
      });
      // Only now may records use the new backup key: the server's keyring has it.
      await keyStore.save({ ...keys, ...pendingReplacement });
      changes.publish(RECOVERY_TOPIC);
    }
  }

  const finishReplacement = (): Promise<void> =>
    keyMutex.runExclusive(sendPendingReplacement);
  const startFinishing = createRetryingTask(context, finishReplacement);
  startFinishing();

  return {
    finishReplacement,
    replaceKey: recoveryKey =>
      keyMutex
        .runExclusive(async () => {
          if (socket.getStatus() !== 'connected') {
            throw new AppError('NO_CONNECTION');
          }
          await sendPendingReplacement();
          const keys = keyStore.getKeys();
          const backupKeyring = [
            ...keys.backupKeyring,
            ...generateBackupKeyring(device.sodium),
          ];
          await keyStore.save({
            ...keys,
            pendingReplacement: { recoveryKey, backupKeyring },
          });
          await sendPendingReplacement();
        })
        .catch((error: unknown) => {
          changes.publish(RECOVERY_TOPIC);
          startFinishing();
          throw error;
        }),
  };
}
