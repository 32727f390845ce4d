import {
  assertFormat,
  encodeLatin1,
  encodeUint,
  hasFlag,
  readBytes,
  readLatin1,
  readUintLe,
} from './binary';
import {
  applyOrientation,
  buildOrientationExif,
  DEFAULT_ORIENTATION,
  readOrientation,
} from './exif';
import { getTotalLength } from './segments';
import type { Dimensions, StrippedMedia } from './types';

interface Chunk {
  type: string;
  data: Uint8Array;
}

const BITSTREAM_TYPES = ['VP8 ', 'VP8L', 'ALPH'];
const FRAME_HEADER_BYTES = 16;
const ANIMATION_FLAG = 0x02;
const EXIF_FLAG = 0x08;
const ALPHA_FLAG = 0x10;
/** Bitstream headers hold each dimension in 14 bits. */
const DIMENSION_MODULUS = 2 ** 14;

function parseChunks(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const length = readUintLe(bytes, offset + 4, 4);
    chunks.push({
      type: readLatin1(bytes, offset, 4),
      data: readBytes(bytes, offset + 8, length),
    });
    offset += 8 + length + (length % 2);
  }
  return chunks;
}

function buildChunk(type: string, parts: Uint8Array[]): Uint8Array[] {
  const length = getTotalLength(parts);
  return [
    encodeLatin1(type),
    encodeUint(length, 4).reverse(),
    ...parts,
    new Uint8Array(length % 2),
  ];
}

function readDimensions({ type, data }: Chunk): Dimensions {
  if (type === 'VP8X') {
    return {
      width: readUintLe(data, 4, 3) + 1,
      height: readUintLe(data, 7, 3) + 1,
    };
  }
  if (type === 'VP8L') {
    const bits = readUintLe(data, 1, 4);
    return {
      width: (bits % DIMENSION_MODULUS) + 1,
      height: (Math.floor(bits / DIMENSION_MODULUS) % DIMENSION_MODULUS) + 1,
    };
  }
  assertFormat(type === 'VP8 ', 'the WebP starts with an unknown chunk');
  return {
    width: readUintLe(data, 6, 2) % DIMENSION_MODULUS,
    height: readUintLe(data, 8, 2) % DIMENSION_MODULUS,
  };
}

const keepBitstream = ({ type, data }: Chunk): Uint8Array[] =>
  BITSTREAM_TYPES.includes(type) ? buildChunk(type, [data]) : [];

function rebuildChunk(chunk: Chunk, orientation: number): Uint8Array[] {
  const { type, data } = chunk;
  const hasExif = orientation !== DEFAULT_ORIENTATION;
  switch (type) {
    case 'VP8X': {
      const flags = [ANIMATION_FLAG, ALPHA_FLAG]
        .filter(flag => hasFlag(data[0], flag))
        .reduce((sum, flag) => sum + flag, hasExif ? EXIF_FLAG : 0);
      const canvasSize = readBytes(data, 4, 6);
      return buildChunk(type, [Uint8Array.of(flags, 0, 0, 0), canvasSize]);
    }
    case 'ANIM':
      return buildChunk(type, [data]);
    case 'ANMF':
      return buildChunk(type, [
        readBytes(data, 0, FRAME_HEADER_BYTES),
        ...parseChunks(data.subarray(FRAME_HEADER_BYTES)).flatMap(
          keepBitstream,
        ),
      ]);
    case 'EXIF':
      return hasExif
        ? buildChunk(type, [buildOrientationExif(orientation)])
        : [];
    default:
      return keepBitstream(chunk);
  }
}

export function stripWebp(bytes: Uint8Array): StrippedMedia {
  const chunks = parseChunks(readBytes(bytes, 12, readUintLe(bytes, 4, 4) - 4));
  assertFormat(chunks.length > 0, 'the WebP has no chunks');
  const exif = chunks.find(chunk => chunk.type === 'EXIF');
  const orientation = exif ? readOrientation(exif.data) : DEFAULT_ORIENTATION;
  return {
    mimeType: 'image/webp',
    dimensions: applyOrientation(readDimensions(chunks[0]), orientation),
    segments: buildChunk('RIFF', [
      encodeLatin1('WEBP'),
      ...chunks.flatMap(chunk => rebuildChunk(chunk, orientation)),
    ]),
  };
}
