import type { KeyValueStore } from '../device/storage';
import { parseAccountKeys, serialiseAccountKeys } from './accountKeys';
import type { AccountKeys } from './accountKeys';

/** All keys share one keychain item, so that a write is atomic. */
const KEYCHAIN_ITEM = 'account-keys';

export interface KeyStore {
  /** Throws unless `load` found keys or `save` stored some. */
  getKeys(): AccountKeys;
  /** Returns whether the keychain held keys. */
  load(): Promise<boolean>;
  save(keys: AccountKeys): Promise<void>;
  erase(): Promise<void>;
}

export function createKeyStore(secrets: KeyValueStore): KeyStore {
  let cachedKeys: AccountKeys | null = null;
  return {
    getKeys() {
      if (!cachedKeys) {
        throw new Error('getKeys was called before load or save');
      }
      return cachedKeys;
    },
    async load() {
      const json = await secrets.getItem(KEYCHAIN_ITEM);
      cachedKeys = json ? parseAccountKeys(json) : null;
      return cachedKeys !== null;
    },
    async save(keys) {
      await secrets.setItem(KEYCHAIN_ITEM, serialiseAccountKeys(keys));
      cachedKeys = keys;
    },
    async erase() {
      await secrets.removeItem(KEYCHAIN_ITEM);
      cachedKeys = null;
    },
  };
}
