import type { ClientEnvironment } from '../../app/clientContext';
import type { Device } from '../../services/device';
import { RETRY_SCHEDULE_KEY } from '../../services/outbox/retrySchedule';
import { eraseAllFiles } from '../media/fileStore';
import { pendingStepItem } from './pendingStep';

/** Erases all that an account stored outside the keychain. The database must be closed. */
export async function eraseAccountData(device: Device): Promise<void> {
  await eraseAllFiles(device.files);
  await device.preferences.removeItem(RETRY_SCHEDULE_KEY);
  await device.databaseFile.delete();
  await device.notifier.cancelAll();
}

export async function erasePhone({
  device,
  keyStore,
}: ClientEnvironment): Promise<void> {
  await pendingStepItem.write(device.preferences, 'delete.erasePhone');
  // Keys go first, so that an interrupted erase leaves nothing readable.
  await keyStore.erase();
  await eraseAccountData(device);
  // Not awaited, so that an unreachable push network cannot delay the erase.
  device.pushGateway?.unregister().catch(device.reportError);
  await pendingStepItem.write(device.preferences, null);
}
