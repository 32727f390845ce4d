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

export const keychainSecrets: KeyValueStore = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: getServiceName(key) });
    return entry ? entry.password : null;
  },
  async setItem(key, value) {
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
  },
  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
