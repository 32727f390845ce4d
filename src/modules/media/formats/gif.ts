import {
  assertFormat,
  hasFlag,
  readLatin1,
  readUint,
  readUintLe,
} from './binary';
import type { StrippedMedia } from './types';

const HEADER_BYTES = 13;
const IMAGE_DESCRIPTOR_BYTES = 10;
const EXTENSION = 0x21;
const IMAGE = 0x2c;
const TRAILER = 0x3b;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const LOOP_EXTENSION = '!\xff\x0bNETSCAPE2.0';

const getColourTableLength = (flags: number): number =>
  hasFlag(flags, 0x80) ? 3 * 2 ** ((flags % 8) + 1) : 0;

function skipSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  while (readUint(bytes, offset, 1) > 0) {
    offset += bytes[offset] + 1;
  }
  return offset + 1;
}

export function stripGif(bytes: Uint8Array): StrippedMedia {
  let offset = HEADER_BYTES + getColourTableLength(readUint(bytes, 10, 1));
  const segments = [bytes.subarray(0, offset)];
  while (readUint(bytes, offset, 1) !== TRAILER) {
    const start = offset;
    if (bytes[start] === IMAGE) {
      const tableLength = getColourTableLength(readUint(bytes, start + 9, 1));
      const codeSizeOffset = start + IMAGE_DESCRIPTOR_BYTES + tableLength;
      offset = skipSubBlocks(bytes, codeSizeOffset + 1);
      segments.push(bytes.subarray(start, offset));
      continue;
    }
    assertFormat(bytes[start] === EXTENSION, 'the GIF has an unknown block');
    offset = skipSubBlocks(bytes, start + 2);
    if (
      bytes[start + 1] === GRAPHIC_CONTROL_LABEL ||
      readLatin1(bytes, start, LOOP_EXTENSION.length) === LOOP_EXTENSION
    ) {
      segments.push(bytes.subarray(start, offset));
    }
  }
  segments.push(Uint8Array.of(TRAILER));
  return {
    mimeType: 'image/gif',
    segments,
    dimensions: {
      width: readUintLe(bytes, 6, 2),
      height: readUintLe(bytes, 8, 2),
    },
  };
}
