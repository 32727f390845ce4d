import sharp from 'sharp';
import { AppError } from '../../../../../common/errors';
import {
  fitsMmsUnchanged,
  isShrinkable,
  MAX_MMS_FILE_BYTES,
} from '../../../../../common/texting';
import type { IncomingFile } from '../../../../../common/wire/texts';
import type { MmsFile } from '../../../services/mm4/messages';

/** Tried in order. Even noise fits at the last. */
const LONG_EDGE_SIZES = [1920, 1280, 800];
const JPEG_QUALITY = 78;
const UNKNOWN_SIZE = { width: null, height: null };

/** JPEG, PNG, GIF and WebP. sharp picks its decoder by content, and would also render SVG. */
const hasRasterSignature = (bytes: Buffer): boolean =>
  /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s.test(
    bytes.toString('latin1', 0, 12),
  );

const buildUnusableError = (reason: string): AppError =>
  new AppError('TEXT_ATTACHMENT_UNUSABLE', reason);

/** A JPEG is always encoded again, because many handsets ignore its orientation tag. */
export async function fitToMms(file: MmsFile): Promise<MmsFile> {
  const { contentType: mimeType, bytes } = file;
  if (
    mimeType !== 'image/jpeg' &&
    fitsMmsUnchanged({ mimeType, sizeBytes: bytes.length })
  ) {
    return file;
  }
  if (!isShrinkable(mimeType) || !hasRasterSignature(bytes)) {
    throw buildUnusableError('the file is not a picture that can be shrunk');
  }
  for (const size of LONG_EDGE_SIZES) {
    const shrunk = await sharp(bytes, { failOn: 'error' })
      .rotate()
      .resize(size, size, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer()
      .catch(() => {
        throw buildUnusableError('the picture cannot be decoded');
      });
    if (shrunk.length <= MAX_MMS_FILE_BYTES) {
      return { contentType: 'image/jpeg', bytes: shrunk };
    }
  }
  throw buildUnusableError(
    'the picture exceeds MAX_MMS_FILE_BYTES at every size',
  );
}

/** The displayed size, read from the header. A damaged picture is still delivered, without one. */
export async function measureImage(
  bytes: Buffer,
): Promise<Pick<IncomingFile, 'width' | 'height'>> {
  if (!hasRasterSignature(bytes)) {
    return UNKNOWN_SIZE;
  }
  return sharp(bytes)
    .metadata()
    .then(
      metadata => metadata.autoOrient,
      () => UNKNOWN_SIZE,
    );
}
