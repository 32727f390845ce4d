import {
  assertFormat,
  hasFlag,
  readSource,
  readUintLe,
  startsWith,
} from './binary';
import type { ByteSource, Segment, StrippedMedia } from './types';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION = 0x21;
const IMAGE = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION = '!\xff\x0bNETSCAPE2.0';

const getColourTableLength = (flags: number): number =>
  hasFlag(flags, 0x80) ? 3 * 2 ** ((flags % 8) + 1) : 0;

const readByte = async (source: ByteSource, offset: number): Promise<number> =>
  (await readSource(source, offset, 1))[0];

async function skipSubBlocks(
  source: ByteSource,
  startOffset: number,
): Promise<number> {
  let offset = startOffset;
  let length: number;
  do {
    length = await readByte(source, offset);
    offset += length + 1;
  } while (length > 0);
  return offset;
}

export async function stripGif(source: ByteSource): Promise<StrippedMedia> {
  const header = await readSource(source, 0, HEADER_BYTES);
  let end = HEADER_BYTES + getColourTableLength(header[10]);
  const segments: Segment[] = [{ start: 0, end }];
  let blockType = await readByte(source, end);
  while (blockType !== TRAILER) {
    const start = end;
    if (blockType === IMAGE) {
      const tableLength = getColourTableLength(
        await readByte(source, start + 9),
      );
      const codeSizeOffset = start + IMAGE_DESCRIPTOR_BYTES + tableLength;
      end = await skipSubBlocks(source, codeSizeOffset + 1);
      segments.push({ start, end });
    } else {
      assertFormat(blockType === EXTENSION, 'the GIF has an unknown block');
      end = await skipSubBlocks(source, start + 2);
      const prefix = await source.read(
        start,
        Math.min(end - start, LOOP_EXTENSION.length),
      );
      if (
        prefix[1] === GRAPHIC_CONTROL_LABEL ||
        startsWith(prefix, LOOP_EXTENSION)
      ) {
        segments.push({ start, end });
      }
    }
    blockType = await readByte(source, end);
  }
  segments.push(Uint8Array.of(TRAILER));
  return {
    mimeType: 'image/gif',
    segments,
    dimensions: {
      width: readUintLe(header, 6, 2),
      height: readUintLe(header, 8, 2),
    },
  };
}
