import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';
import {
  assertFormat,
  encodeLatin1,
  encodeUint,
  readBytes,
  readLatin1,
  readUint,
} from './binary';
import {
  applyOrientation,
  buildOrientationExif,
  DEFAULT_ORIENTATION,
  readOrientation,
} from './exif';
import type { StrippedMedia } from './types';

const SIGNATURE_BYTES = 8;
/** Length, type and CRC. */
const CHUNK_OVERHEAD_BYTES = 12;
const IMAGE_CHUNK_TYPE =
  /^(IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|sBIT|cICP|acTL|fcTL|fdAT)$/;

function buildChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(encodeLatin1(type), data);
  const checksum = new Uint8Array(4);
  new DataView(checksum.buffer).setInt32(0, crc32.buf(body));
  return concatBytes(encodeUint(data.length, 4), body, checksum);
}

export function stripPng(bytes: Uint8Array): StrippedMedia {
  assertFormat(readLatin1(bytes, 12, 4) === 'IHDR', 'the PNG has no IHDR');
  const segments = [bytes.subarray(0, SIGNATURE_BYTES)];
  let orientation = DEFAULT_ORIENTATION;
  let offset = SIGNATURE_BYTES;
  let type: string;
  do {
    const length = readUint(bytes, offset, 4);
    const chunk = readBytes(bytes, offset, length + CHUNK_OVERHEAD_BYTES);
    type = readLatin1(chunk, 4, 4);
    if (IMAGE_CHUNK_TYPE.test(type)) {
      segments.push(chunk);
    } else if (type === 'eXIf') {
      orientation = readOrientation(readBytes(chunk, 8, length));
    }
    offset += chunk.length;
  } while (type !== 'IEND');

  if (orientation !== DEFAULT_ORIENTATION) {
    const exif = buildOrientationExif(orientation);
    segments.splice(2, 0, buildChunk('eXIf', exif));
  }
  return {
    mimeType: 'image/png',
    segments,
    dimensions: applyOrientation(
      { width: readUint(bytes, 16, 4), height: readUint(bytes, 20, 4) },
      orientation,
    ),
  };
}
