import { AppError } from '../../../../common/errors';
import type { ByteRange, ByteSource, Dimensions } from './types';

export function assertFormat(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new AppError('MEDIA_UNSUPPORTED', message);
  }
}

/** A view, not a copy. */
export function readBytes(
  bytes: Uint8Array,
  offset: number,
  length: number,
): Uint8Array {
  const { start, end } = createRange(offset, length, bytes.length);
  return bytes.subarray(start, end);
}

/** The range of `length` bytes from `start`, which must end by `containerEnd`. */
export function createRange(
  start: number,
  length: number,
  containerEnd: number,
): ByteRange {
  assertFormat(
    length >= 0 && start + length <= containerEnd,
    'a field extends past the end of its container',
  );
  return { start, end: start + length };
}

export function readSource(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  return source.read(createRange(offset, length, source.size).start, length);
}

/** Big-endian. */
export const readUint = (
  bytes: Uint8Array,
  offset: number,
  length: number,
): number =>
  readBytes(bytes, offset, length).reduce((sum, byte) => sum * 256 + byte, 0);

export const readUintLe = (
  bytes: Uint8Array,
  offset: number,
  length: number,
): number =>
  readBytes(bytes, offset, length).reduceRight(
    (sum, byte) => sum * 256 + byte,
    0,
  );

/** Shorter than `length` at the end of `bytes`. */
export const readLatin1 = (
  bytes: Uint8Array,
  offset: number,
  length: number,
): string => String.fromCharCode(...bytes.subarray(offset, offset + length));

export const startsWith = (bytes: Uint8Array, prefix: string): boolean =>
  readLatin1(bytes, 0, prefix.length) === prefix;

export const encodeLatin1 = (text: string): Uint8Array =>
  Uint8Array.from([...text], character => character.charCodeAt(0));

/** Big-endian. */
export const encodeUint = (value: number, length: number): Uint8Array =>
  new Uint8Array(length).map(
    (_byte, index) => Math.floor(value / 256 ** (length - 1 - index)) % 256,
  );

/** Returns a function that reads consecutive big-endian integers. */
export function createUintReader(
  bytes: Uint8Array,
  startOffset: number,
): (length: number) => number {
  let offset = startOffset;
  return length => {
    offset += length;
    return readUint(bytes, offset - length, length);
  };
}

/** `flag` is a power of two. */
export const hasFlag = (flags: number, flag: number): boolean =>
  Math.floor(flags / flag) % 2 === 1;

export const orientDimensions = (
  { width, height }: Dimensions,
  isQuarterTurn: boolean,
): Dimensions =>
  isQuarterTurn ? { width: height, height: width } : { width, height };
