import {
  assertFormat,
  createRange,
  encodeLatin1,
  encodeUint,
  hasFlag,
  readBytes,
  readLatin1,
  readSource,
  readUintLe,
} from './binary';
import {
  applyOrientation,
  buildOrientationExif,
  DEFAULT_ORIENTATION,
  readOrientation,
} from './exif';
import { getTotalLength } from './segments';
import type {
  ByteRange,
  ByteSource,
  Dimensions,
  Segment,
  StrippedMedia,
} from './types';

interface Chunk {
  type: string;
  data: ByteRange;
  /** The first bytes of `data`, which hold its header fields. */
  prefix: Uint8Array;
}

const BITSTREAM_TYPES = ['VP8 ', 'VP8L', 'ALPH'];
const FRAME_HEADER_BYTES = 16;
const ANIMATION_FLAG = 0x02;
const EXIF_FLAG = 0x08;
const ALPHA_FLAG = 0x10;
/** Bitstream headers hold each dimension in 14 bits. */
const DIMENSION_MODULUS = 2 ** 14;

async function listChunks(
  source: ByteSource,
  { start, end }: ByteRange,
): Promise<Chunk[]> {
  const chunks: Chunk[] = [];
  for (let offset = start; offset < end;) {
    const header = await readSource(source, offset, 8);
    const length = readUintLe(header, 4, 4);
    const data = createRange(offset + 8, length, end);
    const prefix = await source.read(
      data.start,
      Math.min(length, FRAME_HEADER_BYTES),
    );
    chunks.push({
      type: readLatin1(header, 0, 4),
      data,
      prefix: new Uint8Array(prefix),
    });
    offset = data.end + (length % 2);
  }
  return chunks;
}

function buildChunk(type: string, parts: Segment[]): Segment[] {
  const length = getTotalLength(parts);
  return [
    encodeLatin1(type),
    encodeUint(length, 4).reverse(),
    ...parts,
    { zeroCount: length % 2 },
  ];
}

function readDimensions({ type, prefix }: Chunk): Dimensions {
  if (type === 'VP8X') {
    return {
      width: readUintLe(prefix, 4, 3) + 1,
      height: readUintLe(prefix, 7, 3) + 1,
    };
  }
  if (type === 'VP8L') {
    const bits = readUintLe(prefix, 1, 4);
    return {
      width: (bits % DIMENSION_MODULUS) + 1,
      height: (Math.floor(bits / DIMENSION_MODULUS) % DIMENSION_MODULUS) + 1,
    };
  }
  assertFormat(type === 'VP8 ', 'the WebP starts with an unknown chunk');
  return {
    width: readUintLe(prefix, 6, 2) % DIMENSION_MODULUS,
    height: readUintLe(prefix, 8, 2) % DIMENSION_MODULUS,
  };
}

const keepBitstream = ({ type, data }: Chunk): Segment[] =>
  BITSTREAM_TYPES.includes(type) ? buildChunk(type, [data]) : [];

async function rebuildChunk(
  source: ByteSource,
  chunk: Chunk,
  orientation: number,
): Promise<Segment[]> {
  const { type, data, prefix } = chunk;
  const hasExif = orientation !== DEFAULT_ORIENTATION;
  switch (type) {
    case 'VP8X': {
      const flags = [ANIMATION_FLAG, ALPHA_FLAG]
        .filter(flag => hasFlag(prefix[0], flag))
        .reduce((sum, flag) => sum + flag, hasExif ? EXIF_FLAG : 0);
      const canvasSize = readBytes(prefix, 4, 6);
      return buildChunk(type, [Uint8Array.of(flags, 0, 0, 0), canvasSize]);
    }
    case 'ANIM':
      return buildChunk(type, [prefix]);
    case 'ANMF': {
      const frameChunks = await listChunks(source, {
        ...data,
        start: data.start + FRAME_HEADER_BYTES,
      });
      return buildChunk(type, [prefix, ...frameChunks.flatMap(keepBitstream)]);
    }
    case 'EXIF':
      return hasExif
        ? buildChunk(type, [buildOrientationExif(orientation)])
        : [];
    default:
      return keepBitstream(chunk);
  }
}

export async function stripWebp(source: ByteSource): Promise<StrippedMedia> {
  const riffLength = readUintLe(await readSource(source, 4, 4), 0, 4);
  const chunks = await listChunks(
    source,
    createRange(12, riffLength - 4, source.size),
  );
  assertFormat(chunks.length > 0, 'the WebP has no chunks');
  const exif = chunks.find(chunk => chunk.type === 'EXIF')?.data;
  const orientation = exif
    ? readOrientation(await source.read(exif.start, exif.end - exif.start))
    : DEFAULT_ORIENTATION;
  const rebuiltChunks: Segment[][] = [];
  for (const chunk of chunks) {
    rebuiltChunks.push(await rebuildChunk(source, chunk, orientation));
  }
  return {
    mimeType: 'image/webp',
    dimensions: applyOrientation(readDimensions(chunks[0]), orientation),
    segments: buildChunk('RIFF', [
      encodeLatin1('WEBP'),
      ...rebuiltChunks.flat(),
    ]),
  };
}
