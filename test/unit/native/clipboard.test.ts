import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from '../../../src/services/native/clipboard';
import { NativeSecretClipboard } from '../../../src/services/native/specs/NativeSecretClipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));
jest.mock('../../../src/services/native/specs/NativeSecretClipboard', () => ({
  NativeSecretClipboard: { writeSecret: jest.fn() },
}));

test('returns copied text unchanged', async () => {
  SystemClipboard.getString.mockResolvedValue('020 7946 0000');

  expect(await nativeClipboard.readText()).toBe('020 7946 0000');
});

test('returns an empty string for an Android clip without text', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await nativeClipboard.readText()).toBe('');
});

test('writes a secret with a lifetime of five minutes', async () => {
  await nativeClipboard.writeSecret('RECOVERY KEY');

  expect(NativeSecretClipboard.writeSecret).toHaveBeenCalledWith(
    'RECOVERY KEY',
    300,
  );
});
