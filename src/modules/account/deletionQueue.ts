import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { encodeBase64 } from '../../../common/encoding';
import { recoveryEndpoints } from '../../../common/wire/recovery';
import type { ClientEnvironment } from '../../app/clientContext';
import type { BackgroundTasks } from '../../services/events/backgroundTasks';
import { createRetryingTask } from '../../services/events/retryingTask';
import { keyPairSchema } from '../../services/keys/accountKeys';
import { createSignedApi } from './createSignedApi';
import { defineStoredItem } from './storedItem';
import { ACCOUNT_TOPIC } from './types';

const deletionSchema = z.object({
  serverUrl: z.string(),
  deviceKeyPair: keyPairSchema,
});
const deletionsItem = defineStoredItem(
  'pending-account-deletions',
  z.array(deletionSchema),
);

type Deletion = z.output<typeof deletionSchema>;

/** Accounts erased from this phone that their server still holds. A device key decrypts nothing. */
export interface DeletionQueue {
  /** Adds the account whose keys are loaded. */
  enqueueAccount(): Promise<void>;
  hasDeletions(): Promise<boolean>;
  startSending(): void;
}

const getDeletionId = ({ deviceKeyPair }: Deletion): string =>
  encodeBase64(deviceKeyPair.publicKey);

export function createDeletionQueue(
  environment: ClientEnvironment,
  tasks: BackgroundTasks,
  signal: AbortSignal,
): DeletionQueue {
  const { changes, config, device, keyStore } = environment;
  const writeMutex = new Mutex();

  const listDeletions = async (): Promise<Deletion[]> =>
    (await deletionsItem.read(device.secrets)) ?? [];

  const updateDeletions = (
    update: (deletions: Deletion[]) => Deletion[],
  ): Promise<void> =>
    writeMutex.runExclusive(async () => {
      const deletions = update(await listDeletions());
      await deletionsItem.write(
        device.secrets,
        deletions.length > 0 ? deletions : null,
      );
      changes.publish(ACCOUNT_TOPIC);
    });

  async function sendDeletion(deletion: Deletion): Promise<void> {
    const api = createSignedApi(
      environment,
      deletion.deviceKeyPair,
      deletion.serverUrl,
    );
    await api.request(recoveryEndpoints.deleteAccount, { signal });
    await updateDeletions(deletions =>
      deletions.filter(
        other => getDeletionId(other) !== getDeletionId(deletion),
      ),
    );
  }

  const startSending = createRetryingTask({ device, tasks }, async () =>
    Promise.all((await listDeletions()).map(sendDeletion)),
  );

  return {
    startSending,
    hasDeletions: async () => (await listDeletions()).length > 0,
    enqueueAccount: () =>
      updateDeletions(deletions => [
        ...deletions,
        {
          serverUrl: config.serverUrl,
          deviceKeyPair: keyStore.getKeys().deviceKeyPair,
        },
      ]),
  };
}
