import type { Thumbnailer } from '../../../../src/services/device/media';
import type { BrowserFileSystem } from './fileSystem';

const JPEG_QUALITY = 0.6;

async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

const loadFirstFrame = (uri: string): Promise<HTMLVideoElement> =>
  new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // A frame can be drawn only once a seek has decoded it.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error('the video cannot be decoded'));
    video.src = uri;
  });

export function createBrowserThumbnailer(
  files: BrowserFileSystem,
): Thumbnailer {
  return {
    async createThumbnail(path, kind, maxSide) {
      const uri = await files.getUri(path);
      const bitmap = await createImageBitmap(
        await (kind === 'video' ? loadFirstFrame(uri) : loadImage(uri)),
      );
      const scale = Math.min(
        1,
        maxSide / Math.max(bitmap.width, bitmap.height),
      );
      const canvas = new OffscreenCanvas(
        Math.ceil(bitmap.width * scale),
        Math.ceil(bitmap.height * scale),
      );
      canvas
        .getContext('2d')
        ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      bitmap.close();
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: JPEG_QUALITY,
      });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
  };
}
