import type { ClientContext } from '../../app/clientContext';
import { generateRecoveryKey } from '../../services/crypto/recoveryKey';
import type { Setting } from '../../services/database/settings';
import { runTransaction } from '../../services/database/transaction';
import type { Database } from '../../services/database/transaction';
import {
  formatRecoveryKey,
  requireRecoveryKey,
} from '../../services/keys/writtenKey';
import type { MediaModule } from '../media/types';
import { reconcileCapture } from './backup/changeCapture';
import { startUploader } from './backup/uploader';
import { createVoicemailBackup } from './backup/voicemailBackup';
import { createKeyReplacement } from './keyReplacement';
import { requireUnlock } from './requireUnlock';
import {
  historyEnabledSetting,
  keyStateSetting,
  replacementOfferedSetting,
  usedBytesSetting,
} from './settings';
import { RECOVERY_TOPIC } from './types';
import type { RecoveryModule, RecoveryStatus } from './types';

async function readBackupState(
  database: Database,
): Promise<RecoveryStatus['backupState']> {
  const change = await database
    .selectFrom('backupChanges')
    .select('isRefused')
    .orderBy('isRefused', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!change) {
    return 'current';
  }
  return change.isRefused ? 'full' : 'pending';
}

export function createRecoveryModule(
  context: ClientContext,
  { media }: { media: MediaModule },
): RecoveryModule {
  const { changes, database, device, keyStore, tasks } = context;
  const voicemailBackup = createVoicemailBackup(context, media);
  const flushBackup = startUploader(context, voicemailBackup);
  const keyReplacement = createKeyReplacement(context);

  function writeSetting<Value>(
    setting: Setting<Value>,
    value: Value,
  ): Promise<void> {
    return runTransaction(database, async transaction => {
      await setting.write(transaction, value);
      await reconcileCapture(transaction);
      changes.publish(RECOVERY_TOPIC, transaction);
    });
  }

  const confirmExport = (): Promise<void> =>
    writeSetting(keyStateSetting, 'exported');

  // An update of the app may have listed more tables.
  tasks.run(() => runTransaction(database, reconcileCapture));

  return {
    confirmExport,
    flushBackup,
    getStatus: async () => ({
      isKeyExported: (await keyStateSetting.read(database)) === 'exported',
      isHistoryEnabled: await historyEnabledSetting.read(database),
      isReplacementOffered: await replacementOfferedSetting.read(database),
      isReplacementPending: keyStore.getKeys().pendingReplacement !== undefined,
      backupState: voicemailBackup.isFull()
        ? 'full'
        : await readBackupState(database),
      usedBytes: await usedBytesSetting.read(database),
    }),
    async revealKey(reason) {
      await requireUnlock(device.biometrics, reason);
      await keyReplacement.finishReplacement();
      if ((await keyStateSetting.read(database)) === 'unseen') {
        await writeSetting(keyStateSetting, 'revealed');
      }
      return formatRecoveryKey(keyStore.getKeys().recoveryKey);
    },
    async generateReplacementKey(reason) {
      await requireUnlock(device.biometrics, reason);
      return formatRecoveryKey(generateRecoveryKey(device.sodium));
    },
    async replaceKey(writtenKey) {
      await keyReplacement.replaceKey(requireRecoveryKey(writtenKey));
      await confirmExport();
    },
    dismissReplacementOffer: () =>
      writeSetting(replacementOfferedSetting, false),
    setHistoryEnabled: isEnabled =>
      writeSetting(historyEnabledSetting, isEnabled),
  };
}
