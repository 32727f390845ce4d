import { readFile } from '@dr.pogodin/react-native-fs';
import { createVideoThumbnail, Image } from 'react-native-compressor';
import { decodeBase64 } from '../../../../common/encoding';
import type { Thumbnailer } from '../../device/media';
import { nativeFileSystem, toFileUri, toPath } from './fileSystem';

const JPEG_QUALITY = 0.5;

async function scaleImage(path: string, maxSide: number): Promise<Uint8Array> {
  // The library's own base64 output has line breaks on Android.
  const scaledPath = toPath(
    await Image.compress(toFileUri(path), {
      compressionMethod: 'manual',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: JPEG_QUALITY,
      output: 'jpg',
    }),
  );
  try {
    return decodeBase64(await readFile(scaledPath, 'base64'));
  } finally {
    await nativeFileSystem.delete(scaledPath);
  }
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
