import SystemClipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from '../../../src/services/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
}));

test('returns copied text unchanged', async () => {
  SystemClipboard.getString.mockResolvedValue('020 7946 0000');

  expect(await nativeClipboard.readText()).toBe('020 7946 0000');
});

test('returns an empty string for an Android clip without text', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await nativeClipboard.readText()).toBe('');
});
