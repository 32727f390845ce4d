import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore } from '../device/storage';

/** The library keeps one value per service, so each key is its own service. */
const getServiceName = (key: string): string => `app.selvary.${key}`;

const getRollbackKey = (key: string): string => `${key}.rollback`;

async function readEntry(key: string): Promise<string | null> {
  const entry = await getGenericPassword({ service: getServiceName(key) });
  return entry ? entry.password : null;
}

async function writeEntry(key: string, value: string): Promise<void> {
  const result = await setGenericPassword(key, value, {
    service: getServiceName(key),
    // Never restored to another phone, and readable while the screen is
    // locked so that an incoming call can ring.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store key "${key}"`);
  }
}

async function deleteEntry(key: string): Promise<void> {
  await resetGenericPassword({ service: getServiceName(key) });
}

/**
 * On iOS the library replaces an entry by deleting it and then inserting. A failure
 * between the two would lose the database key, so a rollback entry holds the previous
 * value for the duration of a write.
 */
export const keychainSecrets: KeyValueStore = {
  getItem: async key =>
    (await readEntry(key)) ?? readEntry(getRollbackKey(key)),
  async setItem(key, value) {
    // A restore must be able to overwrite an entry that no longer decrypts.
    const previousValue = await readEntry(key).catch(() => null);
    if (previousValue !== null) {
      await writeEntry(getRollbackKey(key), previousValue);
    }
    await writeEntry(key, value);
    await deleteEntry(getRollbackKey(key));
  },
  async removeItem(key) {
    await deleteEntry(getRollbackKey(key));
    await deleteEntry(key);
  },
};
