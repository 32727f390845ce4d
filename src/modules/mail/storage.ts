import { getErrorCode } from '../../../common/errors';
import { MAIL_STORAGE_BYTES } from '../../../common/limits';
import { mailEndpoints } from '../../../common/wire/mail';
import { defineSetting } from '../../services/database/settings';
import type { MailContext } from './dependencies';
import { MAIL_TOPIC } from './types';
import type { MailStorage } from './types';

export const storageSetting = defineSetting<MailStorage>('mailStorage', {
  usedBytes: 0,
  limitBytes: MAIL_STORAGE_BYTES,
  isFull: false,
});

export async function refreshStorageUsage({
  api,
  changes,
  database,
}: MailContext): Promise<MailStorage> {
  try {
    await storageSetting.write(
      database,
      await api.request(mailEndpoints.getStorage, {}),
    );
    changes.publish(MAIL_TOPIC);
  } catch (error) {
    if (getErrorCode(error) !== 'NO_CONNECTION') {
      throw error;
    }
  }
  return storageSetting.read(database);
}
