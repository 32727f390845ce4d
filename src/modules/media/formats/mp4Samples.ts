import { assertFormat, createUintReader, hasFlag, readUint } from './binary';
import { findBoxes, findPayload, requirePayload } from './boxes';
import type { ByteRange } from './types';

const TFHD_BASE_OFFSET = 0x1;
const TFHD_DESCRIPTION_INDEX = 0x2;
const TFHD_DEFAULT_DURATION = 0x8;
const TFHD_DEFAULT_SIZE = 0x10;
const TFHD_BASE_IS_MOOF = 0x20000;
const TRUN_DATA_OFFSET = 0x1;
const TRUN_FIRST_FLAGS = 0x4;
const TRUN_DURATION = 0x100;
const TRUN_SIZE = 0x200;
const TRUN_FLAGS = 0x400;
const TRUN_COMPOSITION_OFFSET = 0x800;

/** The file ranges of the chunks that the sample table `stbl` lists. */
export function listChunkRanges(stbl: Uint8Array): ByteRange[] {
  const stsc = requirePayload(stbl, 'stsc');
  const stsz = requirePayload(stbl, 'stsz');
  const co64 = findPayload(stbl, 'co64');
  const readOffset = createUintReader(co64 ?? requirePayload(stbl, 'stco'), 4);
  const readSampleSize = createUintReader(stsz, 12);
  const chunkCount = readOffset(4);
  const constantSize = readUint(stsz, 4, 4);
  const runCount = readUint(stsc, 4, 4);
  const ranges: ByteRange[] = [];
  let runIndex = 0;
  let samplesPerChunk = 0;

  for (let chunkNumber = 1; chunkNumber <= chunkCount; chunkNumber++) {
    const runOffset = 8 + runIndex * 12;
    if (runIndex < runCount && readUint(stsc, runOffset, 4) <= chunkNumber) {
      samplesPerChunk = readUint(stsc, runOffset + 4, 4);
      runIndex += 1;
    }
    const start = readOffset(co64 ? 8 : 4);
    let end = start + constantSize * samplesPerChunk;
    for (
      let index = 0;
      constantSize === 0 && index < samplesPerChunk;
      index++
    ) {
      end += readSampleSize(4);
    }
    ranges.push({ start, end });
  }
  return ranges;
}

/** Returns a function that reads the next optional field of a full box, or null if its flag is unset. */
function createOptionalFieldReader(
  payload: Uint8Array,
): (flag: number, length?: number) => number | null {
  const flags = readUint(payload, 1, 3);
  const readNext = createUintReader(payload, 8);
  return (flag, length = 4) => (hasFlag(flags, flag) ? readNext(length) : null);
}

interface FragmentPosition {
  moofStart: number;
  /** The end of the previous track fragment's data, or `moofStart` for the first. */
  previousEnd: number;
  /** From the track's `trex` box. */
  defaultSampleSize: number;
}

/** The file ranges of the sample runs in the track fragment `traf`. */
export function listRunRanges(
  traf: Uint8Array,
  { moofStart, previousEnd, defaultSampleSize }: FragmentPosition,
): ByteRange[] {
  const tfhd = requirePayload(traf, 'tfhd');
  const readHeaderField = createOptionalFieldReader(tfhd);
  const baseOffset =
    readHeaderField(TFHD_BASE_OFFSET, 8) ??
    (hasFlag(readUint(tfhd, 1, 3), TFHD_BASE_IS_MOOF)
      ? moofStart
      : previousEnd);
  readHeaderField(TFHD_DESCRIPTION_INDEX);
  readHeaderField(TFHD_DEFAULT_DURATION);
  const sampleSize = readHeaderField(TFHD_DEFAULT_SIZE) ?? defaultSampleSize;
  let end = baseOffset;

  return findBoxes(traf, 'trun').map(({ payload }) => {
    const sampleCount = readUint(payload, 4, 4);
    const hasSizes = hasFlag(readUint(payload, 1, 3), TRUN_SIZE);
    const readField = createOptionalFieldReader(payload);
    const dataOffset = readField(TRUN_DATA_OFFSET);
    readField(TRUN_FIRST_FLAGS);
    const start = dataOffset === null ? end : baseOffset + dataOffset;
    assertFormat(
      hasSizes || sampleSize > 0 || sampleCount === 0,
      'a trun box has no sample sizes',
    );
    end = hasSizes ? start : start + sampleSize * sampleCount;
    for (let index = 0; hasSizes && index < sampleCount; index++) {
      readField(TRUN_DURATION);
      end += readField(TRUN_SIZE) ?? 0;
      readField(TRUN_FLAGS);
      readField(TRUN_COMPOSITION_OFFSET);
    }
    return { start, end };
  });
}
