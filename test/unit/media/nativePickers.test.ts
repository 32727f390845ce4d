import { exists, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativePickers } from '../../../src/services/native/media/pickers';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  exists.mockResolvedValue(true);
  readdir.mockResolvedValue([]);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/my%20home.mp4', type: 'video/mp4' }],
  });
});

test('moves a picked file into the plaintext directory under a random name', async () => {
  const [{ path }] = await nativePickers.pickMedia('library', 10);

  expect(path).toMatch(/^\/cache\/plaintext\/[\da-f-]{36}\.mp4$/);
  expect(moveFile).toHaveBeenCalledWith('/cache/my home.mp4', path);
});

test("deletes the picker's extra copies and nothing else", async () => {
  readdir.mockResolvedValue([
    'rn_image_picker_lib_temp_1.mp4',
    'plaintext',
    'WebView',
  ]);

  await nativePickers.pickMedia('library', 10);

  expect(unlink.mock.calls).toEqual([
    ['/cache/rn_image_picker_lib_temp_1.mp4'],
  ]);
});

test('a cancelled document picker gives no files', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativePickers.pickDocuments()).toEqual([]);
});

test('refuses an oversized document without copying it', async () => {
  pick.mockResolvedValue([{ uri: 'content://large', size: 2 ** 30 }]);

  await expect(nativePickers.pickDocuments()).rejects.toMatchObject({
    code: 'ATTACHMENT_TOO_LARGE',
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});
