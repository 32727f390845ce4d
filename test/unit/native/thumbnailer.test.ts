import { unlink } from '@dr.pogodin/react-native-fs';
import { nativeThumbnailer } from '../../../src/services/native/media/thumbnailer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({ unlink: jest.fn() }));
// The Android library's results for a source that is smaller than its thumbnail.
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: async () => ({ path: 'file:///cache/frame.jpg' }),
  Image: {
    compress: async (uri, { returnableOutputType }) =>
      returnableOutputType === 'base64' ? 'AQID\nBA==\n' : uri,
  },
}));

beforeEach(() => jest.clearAllMocks());

test('decodes base64 that has line breaks', async () => {
  const bytes = await nativeThumbnailer.createThumbnail('/a.png', 'photo', 64);

  expect([...bytes]).toEqual([1, 2, 3, 4]);
});

test('keeps a source that is smaller than its thumbnail', async () => {
  await nativeThumbnailer.createThumbnail('/a.png', 'photo', 64);

  expect(unlink).not.toHaveBeenCalled();
});

test("deletes a video's extracted frame", async () => {
  await nativeThumbnailer.createThumbnail('/a.mp4', 'video', 64);

  expect(unlink.mock.calls).toEqual([['/cache/frame.jpg']]);
});
