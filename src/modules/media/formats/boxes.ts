// The ISO base media file format, which MP4, MOV, M4A, HEIC and AVIF share.
import { concatBytes } from '@noble/hashes/utils.js';
import {
  assertFormat,
  encodeLatin1,
  encodeUint,
  readLatin1,
  readUint,
} from './binary';
import type { ByteRange, ByteSource } from './types';

export const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const MAX_BOX_COUNT = 20_000;

interface BoxHeader {
  type: string;
  size: number;
  headerSize: number;
}

export interface TopLevelBox extends BoxHeader, ByteRange {}

/** `bytes` and `payload` are views, so writing to them edits the parsed buffer. */
export interface Box {
  type: string;
  bytes: Uint8Array;
  payload: Uint8Array;
}

/** Null unless `bytes` starts a box that fits in `availableSize`. */
function parseBoxHeader(
  bytes: Uint8Array,
  availableSize: number,
): BoxHeader | null {
  if (bytes.length < BOX_HEADER_BYTES) {
    return null;
  }
  const shortSize = readUint(bytes, 0, 4);
  const isLarge = shortSize === 1 && bytes.length >= LARGE_BOX_HEADER_BYTES;
  const headerSize = isLarge ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  const size = isLarge ? readUint(bytes, 8, 8) : shortSize || availableSize;
  return size >= headerSize && size <= availableSize
    ? { type: readLatin1(bytes, 4, 4), size, headerSize }
    : null;
}

/** Stops at bytes that are not a box, because some cameras append such a trailer. */
export async function listTopLevelBoxes(
  source: ByteSource,
): Promise<TopLevelBox[]> {
  const boxes: TopLevelBox[] = [];
  for (let start = 0; start < source.size;) {
    const remaining = source.size - start;
    const header = parseBoxHeader(
      await source.read(start, Math.min(LARGE_BOX_HEADER_BYTES, remaining)),
      remaining,
    );
    if (!header) {
      break;
    }
    assertFormat(boxes.length < MAX_BOX_COUNT, 'the file has too many boxes');
    boxes.push({ ...header, start, end: start + header.size });
    start += header.size;
  }
  return boxes;
}

/** Ignores a remainder shorter than a header, such as QuickTime's 4-byte terminator. */
export function parseBoxes(container: Uint8Array): Box[] {
  const boxes: Box[] = [];
  let remainder = container;
  while (remainder.length >= BOX_HEADER_BYTES) {
    const header = parseBoxHeader(remainder, remainder.length);
    assertFormat(header, 'a box extends past the end of its container');
    assertFormat(boxes.length < MAX_BOX_COUNT, 'a box has too many children');
    boxes.push({
      type: header.type,
      bytes: remainder.subarray(0, header.size),
      payload: remainder.subarray(header.headerSize, header.size),
    });
    remainder = remainder.subarray(header.size);
  }
  return boxes;
}

export const findBoxes = (container: Uint8Array, type: string): Box[] =>
  parseBoxes(container).filter(box => box.type === type);

export const findPayload = (
  container: Uint8Array,
  type: string,
): Uint8Array | undefined => findBoxes(container, type)[0]?.payload;

/** Follows `path`, a list of nested box types. */
export function requirePayload(
  container: Uint8Array,
  ...path: string[]
): Uint8Array {
  return path.reduce((parent, type) => {
    const payload = findPayload(parent, type);
    assertFormat(payload, `the ${type} box is missing`);
    return payload;
  }, container);
}

export const buildBoxHeader = (type: string, size: number): Uint8Array =>
  concatBytes(encodeUint(size, 4), encodeLatin1(type));

export function buildBox(type: string, ...fields: Uint8Array[]): Uint8Array {
  const payload = concatBytes(...fields);
  return concatBytes(
    buildBoxHeader(type, BOX_HEADER_BYTES + payload.length),
    payload,
  );
}

/** Overwrites the box with an empty `free` box of the same size, so that no offset moves. */
export function eraseBox({ bytes }: Box): void {
  bytes.fill(0).set(buildBoxHeader('free', bytes.length));
}
