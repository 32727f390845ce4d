import { createVideoThumbnail, Image } from 'react-native-compressor';
import { decodeBase64 } from '../../../../common/encoding';
import type { Thumbnailer } from '../../device/media';
import { nativeFileSystem, toFileUri, toPath } from './fileSystem';

const JPEG_QUALITY = 0.5;

async function scaleImage(path: string, maxSide: number): Promise<Uint8Array> {
  const base64 = await Image.compress(toFileUri(path), {
    compressionMethod: 'manual',
    maxWidth: maxSide,
    maxHeight: maxSide,
    quality: JPEG_QUALITY,
    output: 'jpg',
    // With 'uri', the library returns the source itself if that is the smaller file.
    returnableOutputType: 'base64',
  });
  // Android inserts line breaks.
  return decodeBase64(base64.replace(/\s/g, ''));
}

export const nativeThumbnailer: Thumbnailer = {
  async createThumbnail(path, kind, maxSide) {
    if (kind === 'photo') {
      return scaleImage(path, maxSide);
    }
    const framePath = toPath(
      (await createVideoThumbnail(toFileUri(path))).path,
    );
    try {
      return await scaleImage(framePath, maxSide);
    } finally {
      await nativeFileSystem.delete(framePath);
    }
  },
};
