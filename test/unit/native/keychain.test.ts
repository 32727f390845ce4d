import { getGenericPassword } from 'react-native-keychain';
import { keychainSecrets } from '../../../src/services/native/keychain';

const mockEntries = new Map();
let mockFailingValue = null;

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockEntries.has(service) && { password: mockEntries.get(service) },
  ),
  resetGenericPassword: async ({ service }) => mockEntries.delete(service),
  // Deletes and then inserts, as the library does on iOS.
  async setGenericPassword(_username, password, { service }) {
    mockEntries.delete(service);
    if (password === mockFailingValue) {
      throw new Error('SecItemAdd failed');
    }
    mockEntries.set(service, password);
    return { service };
  },
}));

async function failWrite(key, value) {
  mockFailingValue = value;
  await expect(keychainSecrets.setItem(key, value)).rejects.toThrow(
    'SecItemAdd failed',
  );
}

beforeEach(async () => {
  mockEntries.clear();
  mockFailingValue = null;
  await keychainSecrets.setItem('keys', 'first');
});

test('a completed write leaves only the new value', async () => {
  await keychainSecrets.setItem('keys', 'second');

  expect(await keychainSecrets.getItem('keys')).toBe('second');
  expect([...mockEntries.values()]).toEqual(['second']);
});

test('keeps the previous value through consecutive failed writes', async () => {
  await failWrite('keys', 'second');
  await failWrite('keys', 'third');

  expect(await keychainSecrets.getItem('keys')).toBe('first');
});

test('overwrites an unreadable entry', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  await keychainSecrets.setItem('keys', 'second');

  expect(await keychainSecrets.getItem('keys')).toBe('second');
});

test('removeItem also deletes the rollback entry of a failed write', async () => {
  await failWrite('keys', 'second');

  await keychainSecrets.removeItem('keys');

  expect(mockEntries.size).toBe(0);
});
