import { SECOND_MS } from '../../../../common/clock';
import { assertFormat, orientDimensions, readLatin1, readUint } from './binary';
import {
  BOX_HEADER_BYTES,
  buildBoxHeader,
  eraseBox,
  findBoxes,
  listTopLevelBoxes,
  parseBoxes,
  requirePayload,
} from './boxes';
import type { Box, TopLevelBox } from './boxes';
import { getTimeFieldSize, readHandlerType, stripBox } from './mp4Boxes';
import { listChunkRanges, listRunRanges } from './mp4Samples';
import { getTotalLength } from './segments';
import type {
  ByteRange,
  ByteSource,
  Dimensions,
  Segment,
  StrippedMedia,
} from './types';
import { replaceUserData } from './videoUserData';
import type { SampleRange } from './videoUserData';

const CONTENT_TYPES = ['moov', 'moof', 'mdat'];

/** Ends at the last box with content, which drops trailers. */
async function listKeptBoxes(source: ByteSource): Promise<TopLevelBox[]> {
  const boxes = await listTopLevelBoxes(source);
  const hasContent = boxes.map(box => CONTENT_TYPES.includes(box.type));
  return boxes.slice(0, hasContent.lastIndexOf(true) + 1);
}

function readTrackId(trak: Box): number {
  const tkhd = requirePayload(trak.payload, 'tkhd');
  return readUint(tkhd, 4 + 2 * getTimeFieldSize(tkhd), 4);
}

function readDimensions(trak: Box): Dimensions {
  const tkhd = requirePayload(trak.payload, 'tkhd');
  const matrixOffset = 28 + 3 * getTimeFieldSize(tkhd);
  return orientDimensions(
    {
      width: readUint(tkhd, matrixOffset + 36, 2),
      height: readUint(tkhd, matrixOffset + 40, 2),
    },
    readUint(tkhd, matrixOffset, 4) === 0,
  );
}

function readDurationMs(moov: Box): number {
  const mvhd = requirePayload(moov.payload, 'mvhd');
  const timeSize = getTimeFieldSize(mvhd);
  const timescale = readUint(mvhd, 4 + 2 * timeSize, 4);
  assertFormat(timescale > 0, 'the mvhd timescale is 0');
  const duration = readUint(mvhd, 8 + 2 * timeSize, timeSize);
  return Math.round((duration / timescale) * SECOND_MS);
}

/** The sample ranges of each track left in `moov`, by track id. Erases the fragments of other tracks. */
function listTrackRanges(
  moov: Box,
  moofsByStart: Map<number, Box>,
): Map<number, ByteRange[]> {
  const rangesByTrackId = new Map(
    findBoxes(moov.payload, 'trak').map(trak => [
      readTrackId(trak),
      listChunkRanges(requirePayload(trak.payload, 'mdia', 'minf', 'stbl')),
    ]),
  );
  const defaultSampleSizes = new Map(
    findBoxes(moov.payload, 'mvex')
      .flatMap(mvex => findBoxes(mvex.payload, 'trex'))
      .map(({ payload }) => [
        readUint(payload, 4, 4),
        readUint(payload, 16, 4),
      ]),
  );
  for (const [moofStart, moof] of moofsByStart) {
    let previousEnd = moofStart;
    for (const traf of findBoxes(moof.payload, 'traf')) {
      const trackId = readUint(requirePayload(traf.payload, 'tfhd'), 4, 4);
      const ranges = listRunRanges(traf.payload, {
        moofStart,
        previousEnd,
        defaultSampleSize: defaultSampleSizes.get(trackId) ?? 0,
      });
      previousEnd = ranges[ranges.length - 1]?.end ?? previousEnd;
      const trackRanges = rangesByTrackId.get(trackId);
      if (trackRanges) {
        trackRanges.push(...ranges);
      } else {
        eraseBox(traf);
      }
    }
  }
  return rangesByTrackId;
}

/** Sorted by descending offset. */
async function listKeptSamples(
  source: ByteSource,
  moov: Box,
  moofsByStart: Map<number, Box>,
): Promise<SampleRange[]> {
  const tracks = findBoxes(moov.payload, 'trak');
  const rangeLists = [...listTrackRanges(moov, moofsByStart).values()];
  const allRanges = rangeLists.flat();
  assertFormat(rangeLists.length === tracks.length, 'two tracks share an id');
  assertFormat(
    getTotalLength(allRanges) <= source.size &&
      allRanges.every(range => range.end <= source.size),
    'samples overlap or lie past the end of the file',
  );
  const sampleLists: SampleRange[][] = [];
  for (const [index, trak] of tracks.entries()) {
    sampleLists.push(
      await replaceUserData(source, trak.payload, rangeLists[index]),
    );
  }
  return sampleLists
    .flat()
    .filter(range => range.end > range.start)
    .sort((first, second) => second.start - first.start);
}

/** `samples` is sorted by descending offset. Those inside `mdat` are removed from it. */
function buildMdatSegments(
  mdat: TopLevelBox,
  samples: SampleRange[],
): Segment[] {
  let offset = mdat.start + mdat.headerSize;
  const segments: Segment[] = [{ start: mdat.start, end: offset }];
  while (samples.length > 0 && samples[samples.length - 1].end <= mdat.end) {
    const [range] = samples.splice(-1);
    assertFormat(range.start >= offset, 'samples overlap or lie outside mdat');
    segments.push(
      { zeroCount: range.start - offset },
      range.replacement ?? range,
    );
    offset = range.end;
  }
  segments.push({ zeroCount: mdat.end - offset });
  return segments;
}

/**
 * Handles MP4, MOV, 3GP and M4A. No byte moves, so sample offsets stay valid:
 * metadata boxes become `free` boxes, and all of `mdat` is zeroed except the
 * audio and video samples.
 */
export async function stripMp4(source: ByteSource): Promise<StrippedMedia> {
  const boxes = await listKeptBoxes(source);
  const loadedBoxes = new Map<TopLevelBox, Uint8Array>();
  async function loadBox(box: TopLevelBox): Promise<Box> {
    const copy = new Uint8Array(await source.read(box.start, box.size));
    loadedBoxes.set(box, copy);
    return parseBoxes(copy)[0];
  }

  const moovPosition = boxes.find(box => box.type === 'moov');
  assertFormat(moovPosition, 'the moov box is missing');
  const moov = await loadBox(moovPosition);
  const moofsByStart = new Map<number, Box>();
  for (const box of boxes.filter(({ type }) => type === 'moof')) {
    moofsByStart.set(box.start, await loadBox(box));
  }
  [moov, ...moofsByStart.values()].forEach(stripBox);
  const samples = await listKeptSamples(source, moov, moofsByStart);
  assertFormat(samples.length > 0, 'the file has no audio or video samples');

  const segments = boxes.flatMap((box, index): Segment[] => {
    const loadedBytes = loadedBoxes.get(box);
    if (loadedBytes) {
      return [loadedBytes];
    }
    if (box.type === 'mdat') {
      return buildMdatSegments(box, samples);
    }
    if (box.type === 'ftyp' && index === 0) {
      return [box];
    }
    const zeroCount = box.size - BOX_HEADER_BYTES;
    return [buildBoxHeader('free', box.size), { zeroCount }];
  });
  assertFormat(samples.length === 0, 'samples lie past the last mdat box');

  const videoTrack = findBoxes(moov.payload, 'trak').find(
    trak => readHandlerType(trak.payload) === 'vide',
  );
  const isQuickTime =
    boxes[0].type !== 'ftyp' ||
    readLatin1(await source.read(8, 4), 0, 4) === 'qt  ';
  const videoType = isQuickTime ? 'video/quicktime' : 'video/mp4';
  return {
    mimeType: videoTrack ? videoType : 'audio/mp4',
    segments,
    dimensions: videoTrack ? readDimensions(videoTrack) : null,
    durationMs: readDurationMs(moov),
  };
}
