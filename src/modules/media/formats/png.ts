import { concatBytes } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';
import {
  assertFormat,
  createRange,
  encodeLatin1,
  encodeUint,
  readLatin1,
  readSource,
  readUint,
} from './binary';
import {
  applyOrientation,
  buildOrientationExif,
  DEFAULT_ORIENTATION,
  readOrientation,
} from './exif';
import type { ByteSource, Segment, StrippedMedia } from './types';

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

export async function stripPng(source: ByteSource): Promise<StrippedMedia> {
  const header = await readSource(source, 0, 24);
  assertFormat(readLatin1(header, 12, 4) === 'IHDR', 'the PNG has no IHDR');
  const segments: Segment[] = [{ start: 0, end: SIGNATURE_BYTES }];
  let orientation = DEFAULT_ORIENTATION;
  let offset = SIGNATURE_BYTES;
  let type: string;
  do {
    const chunkHeader = await readSource(source, offset, 8);
    const length = readUint(chunkHeader, 0, 4);
    const chunk = createRange(
      offset,
      length + CHUNK_OVERHEAD_BYTES,
      source.size,
    );
    type = readLatin1(chunkHeader, 4, 4);
    if (IMAGE_CHUNK_TYPE.test(type)) {
      segments.push(chunk);
    } else if (type === 'eXIf') {
      orientation = readOrientation(await source.read(offset + 8, length));
    }
    offset = chunk.end;
  } while (type !== 'IEND');

  if (orientation !== DEFAULT_ORIENTATION) {
    const exif = buildOrientationExif(orientation);
    segments.splice(2, 0, buildChunk('eXIf', exif));
  }
  return {
    mimeType: 'image/png',
    segments,
    dimensions: applyOrientation(
      { width: readUint(header, 16, 4), height: readUint(header, 20, 4) },
      orientation,
    ),
  };
}
