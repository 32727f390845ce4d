import { readLatin1, readUint } from './binary';

const TAG_COUNT_OFFSET = 128;
const TAG_TABLE_OFFSET = 132;
const TAG_ENTRY_BYTES = 12;
const MAX_TAG_COUNT = 100;
const COLOUR_TAG = /^([rgb]XYZ|[rgbk]TRC|wtpt|bkpt|chad|cicp|A2B\d|B2A\d)$/;
/** Version, class and colour spaces; signature; rendering intent and illuminant. */
const COLOUR_HEADER_RANGES = [
  [8, 24],
  [36, 40],
  [64, 80],
];

/**
 * Returns a profile of the same length with only the colour transform: no
 * date, maker, display name or serial number. Null if `profile` is malformed.
 */
export function stripIccProfile(profile: Uint8Array): Uint8Array | null {
  if (profile.length < TAG_TABLE_OFFSET) {
    return null;
  }
  const tagCount = readUint(profile, TAG_COUNT_OFFSET, 4);
  const tableEnd = TAG_TABLE_OFFSET + tagCount * TAG_ENTRY_BYTES;
  if (
    readUint(profile, 0, 4) !== profile.length ||
    tagCount > MAX_TAG_COUNT ||
    tableEnd > profile.length
  ) {
    return null;
  }
  const stripped = new Uint8Array(profile.length);
  const copyRange = (start: number, end: number): void =>
    stripped.set(profile.subarray(start, end), start);
  copyRange(0, 4);
  COLOUR_HEADER_RANGES.forEach(([start, end]) => copyRange(start, end));

  let keptCount = 0;
  for (let index = 0; index < tagCount; index++) {
    const offset = TAG_TABLE_OFFSET + index * TAG_ENTRY_BYTES;
    const entry = profile.subarray(offset, offset + TAG_ENTRY_BYTES);
    if (!COLOUR_TAG.test(readLatin1(entry, 0, 4))) {
      continue;
    }
    const start = readUint(entry, 4, 4);
    const end = start + readUint(entry, 8, 4);
    if (start < tableEnd || end > profile.length) {
      return null;
    }
    copyRange(start, end);
    stripped.set(entry, TAG_TABLE_OFFSET + keptCount * TAG_ENTRY_BYTES);
    keptCount += 1;
  }
  stripped[TAG_TABLE_OFFSET - 1] = keptCount;
  return stripped;
}
