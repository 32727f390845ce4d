import { concatBytes } from '@noble/hashes/utils.js';
import {
  encodeLatin1,
  encodeUint,
  orientDimensions,
  readUint,
  readUintLe,
  startsWith,
} from './binary';
import type { Dimensions } from './types';

export const EXIF_PREFIX = 'Exif\0\0';
export const DEFAULT_ORIENTATION = 1;
const ORIENTATION_TAG = 0x0112;
const SHORT_TYPE = 3;
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;

/** A malformed block gives the default, as it does in image decoders. */
export function readOrientation(exif: Uint8Array): number {
  const tiff = exif.subarray(
    startsWith(exif, EXIF_PREFIX) ? EXIF_PREFIX.length : 0,
  );
  if (tiff.length < HEADER_BYTES) {
    return DEFAULT_ORIENTATION;
  }
  const readField = startsWith(tiff, 'II') ? readUintLe : readUint;
  const directory = tiff.subarray(readField(tiff, 4, 4));
  const entryCount = directory.length < 2 ? 0 : readField(directory, 0, 2);
  const end = Math.min(directory.length, 2 + entryCount * ENTRY_BYTES);
  for (let offset = 2; offset + ENTRY_BYTES <= end; offset += ENTRY_BYTES) {
    if (readField(directory, offset, 2) === ORIENTATION_TAG) {
      const isShort = readField(directory, offset + 2, 2) === SHORT_TYPE;
      const value = readField(directory, offset + 8, isShort ? 2 : 4);
      return value >= 1 && value <= 8 ? value : DEFAULT_ORIENTATION;
    }
  }
  return DEFAULT_ORIENTATION;
}

/** A TIFF structure whose only entry is `orientation`. */
export const buildOrientationExif = (orientation: number): Uint8Array =>
  concatBytes(
    encodeLatin1('MM\0*'),
    encodeUint(HEADER_BYTES, 4),
    encodeUint(1, 2),
    encodeUint(ORIENTATION_TAG, 2),
    encodeUint(SHORT_TYPE, 2),
    encodeUint(1, 4),
    encodeUint(orientation, 2),
    // The value's padding, then a null offset to the next directory.
    new Uint8Array(6),
  );

export const applyOrientation = (
  dimensions: Dimensions,
  orientation: number,
): Dimensions => orientDimensions(dimensions, orientation >= 5);
