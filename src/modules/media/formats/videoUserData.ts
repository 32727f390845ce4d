// Encoders and camcorders write their name, the time and sometimes a position
// into "user data" SEI messages inside H.264 and HEVC samples.
import { concatBytes } from '@noble/hashes/utils.js';
import { assertFormat, readUint } from './binary';
import { findPayload } from './boxes';
import {
  listSampleEntries,
  readHandlerType,
  VIDEO_ENTRY_BYTES,
} from './mp4Boxes';
import type { ByteRange, ByteSource } from './types';

export interface SampleRange extends ByteRange {
  /** Written in place of the range, and of the same length. */
  replacement?: Uint8Array;
}

interface NalFormat {
  lengthSize: number;
  headerSize: number;
  isSei(firstByte: number): boolean;
}

const FILLER_MESSAGE = 3;
const USER_DATA_MESSAGE = 5;
const EMULATION_PREVENTION_BYTE = 3;
const TRAILING_BITS = 0x80;
const MAX_BYTE = 0xff;

function readNalFormat(trak: Uint8Array): NalFormat | undefined {
  const [entry] = listSampleEntries(trak);
  if (!entry || readHandlerType(trak) !== 'vide') {
    return undefined;
  }
  const children = entry.payload.subarray(VIDEO_ENTRY_BYTES);
  const avcC = findPayload(children, 'avcC');
  const hvcC = findPayload(children, 'hvcC');
  if (avcC) {
    return {
      lengthSize: (readUint(avcC, 4, 1) % 4) + 1,
      headerSize: 1,
      isSei: byte => byte % 32 === 6,
    };
  }
  return (
    hvcC && {
      lengthSize: (readUint(hvcC, 21, 1) % 4) + 1,
      headerSize: 2,
      isSei: byte => [39, 40].includes(Math.floor(byte / 2)),
    }
  );
}

function hasUserData(escapedMessages: Uint8Array): boolean {
  const messages = escapedMessages.filter(
    (byte, index, bytes) =>
      byte !== EMULATION_PREVENTION_BYTE ||
      bytes[index - 1] !== 0 ||
      bytes[index - 2] !== 0,
  );
  let offset = 0;
  // A type or size is the sum of its bytes, of which all but the last are 255.
  function readNumber(): number {
    const start = offset;
    while (messages[offset] === MAX_BYTE) {
      offset += 1;
    }
    offset += 1;
    return (offset - 1 - start) * MAX_BYTE + (messages[offset - 1] ?? 0);
  }
  while (offset < messages.length) {
    if (readNumber() === USER_DATA_MESSAGE) {
      return true;
    }
    const size = readNumber();
    offset += size;
  }
  return false;
}

/** Filler messages of exactly `length` bytes, which is at least 2. */
function buildFiller(length: number): Uint8Array {
  const lastSizeByte = (length - 2) % 256;
  if (lastSizeByte === MAX_BYTE) {
    // No single message has this length.
    return concatBytes(buildFiller(2), buildFiller(length - 2));
  }
  const filler = new Uint8Array(length).fill(MAX_BYTE);
  filler[0] = FILLER_MESSAGE;
  filler[1 + Math.floor((length - 2) / 256)] = lastSizeByte;
  return filler;
}

async function splitRange(
  source: ByteSource,
  range: ByteRange,
  { lengthSize, headerSize, isSei }: NalFormat,
): Promise<SampleRange[]> {
  const parts: SampleRange[] = [];
  let keptStart = range.start;
  for (let offset = range.start; offset < range.end;) {
    const prefix = await source.read(
      offset,
      Math.min(lengthSize + 1, range.end - offset),
    );
    const start = offset + lengthSize + headerSize;
    const end = offset + lengthSize + readUint(prefix, 0, lengthSize);
    assertFormat(end <= range.end, 'a NAL unit extends past its samples');
    if (end === offset + lengthSize) {
      // Zero padding follows the last NAL unit.
      break;
    }
    if (
      isSei(prefix[lengthSize]) &&
      end - start > 2 &&
      hasUserData(await source.read(start, end - start))
    ) {
      const replacement = concatBytes(
        buildFiller(end - start - 1),
        Uint8Array.of(TRAILING_BITS),
      );
      parts.push({ start: keptStart, end: start }, { start, end, replacement });
      keptStart = end;
    }
    offset = end;
  }
  return [...parts, { start: keptStart, end: range.end }];
}

/** Splits the sample `ranges` of `trak` so that filler replaces each SEI unit that holds user data. */
export async function replaceUserData(
  source: ByteSource,
  trak: Uint8Array,
  ranges: ByteRange[],
): Promise<SampleRange[]> {
  const format = readNalFormat(trak);
  if (!format) {
    return ranges;
  }
  const parts: SampleRange[][] = [];
  for (const range of ranges) {
    parts.push(await splitRange(source, range, format));
  }
  return parts.flat();
}
