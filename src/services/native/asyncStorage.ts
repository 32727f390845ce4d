import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../device/storage';

export const asyncStoragePreferences: KeyValueStore =
  createAsyncStorage('preferences');
