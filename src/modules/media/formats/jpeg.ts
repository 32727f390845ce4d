import { concatBytes } from '@noble/hashes/utils.js';
import {
  assertFormat,
  encodeLatin1,
  encodeUint,
  readSource,
  readUint,
  startsWith,
} from './binary';
import {
  applyOrientation,
  buildOrientationExif,
  DEFAULT_ORIENTATION,
  EXIF_PREFIX,
  readOrientation,
} from './exif';
import { stripIccProfile } from './icc';
import type { ByteRange, ByteSource, Dimensions, StrippedMedia } from './types';

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc9, 0xca, 0xcb];
/** Huffman, arithmetic and quantisation tables, line count and restart interval. */
const TABLE_MARKERS = [0xc4, 0xcc, 0xdb, 0xdc, 0xdd];
const MAX_SEGMENT_COUNT = 10_000;
const SCAN_WINDOW_BYTES = 4096;
/** Version 1.1, square pixels, no thumbnail. */
const NEUTRAL_JFIF = 'JFIF\0\x01\x01\0\0\x01\0\x01\0\0';
/** Segment 1 of 1. */
const ICC_PREFIX = 'ICC_PROFILE\0\x01\x01';

function buildSegment(
  marker: number,
  prefix: string,
  data: Uint8Array = new Uint8Array(0),
): Uint8Array {
  return concatBytes(
    Uint8Array.of(MARKER_PREFIX, marker),
    encodeUint(2 + prefix.length + data.length, 2),
    encodeLatin1(prefix),
    data,
  );
}

/** Skips stuffed bytes, fill bytes and restart markers. */
async function findMarker(
  source: ByteSource,
  startOffset: number,
): Promise<{ offset: number; marker: number }> {
  // Windows overlap by one byte, because a marker has two.
  for (let start = startOffset; ; start += SCAN_WINDOW_BYTES - 1) {
    assertFormat(start < source.size, 'the JPEG has no end-of-image marker');
    const bytes = await source.read(
      start,
      Math.min(SCAN_WINDOW_BYTES, source.size - start),
    );
    let index = bytes.indexOf(MARKER_PREFIX);
    while (index !== -1 && index + 1 < bytes.length) {
      const marker = bytes[index + 1];
      const isRestart = marker >= 0xd0 && marker <= 0xd7;
      if (marker !== 0 && marker !== MARKER_PREFIX && !isRestart) {
        return { offset: start + index, marker };
      }
      index = bytes.indexOf(MARKER_PREFIX, index + 1);
    }
  }
}

/** Null unless the application segment affects how colours are decoded. */
function rebuildColourSegment(
  marker: number,
  payload: Uint8Array,
): Uint8Array | null {
  if (marker === APP0 && startsWith(payload, 'JFIF\0')) {
    return buildSegment(APP0, NEUTRAL_JFIF);
  }
  if (marker === APP14 && startsWith(payload, 'Adobe')) {
    return buildSegment(APP14, 'Adobe', payload.subarray(5, 12));
  }
  if (marker === APP2 && startsWith(payload, ICC_PREFIX)) {
    const profile = stripIccProfile(payload.subarray(ICC_PREFIX.length));
    return profile && buildSegment(APP2, ICC_PREFIX, profile);
  }
  return null;
}

/**
 * Stops at the first image's end, which drops trailers and appended images.
 * `knownOrientation` overrides the one in the file.
 */
export async function stripJpeg(
  source: ByteSource,
  knownOrientation?: number,
): Promise<StrippedMedia> {
  const applicationSegments = new Map<number, Uint8Array>();
  const imageSegments: ByteRange[] = [];
  let orientation = knownOrientation;
  let dimensions: Dimensions | undefined;
  let next = await findMarker(source, 2);

  for (let count = 0; next.marker !== END_OF_IMAGE; count++) {
    assertFormat(count < MAX_SEGMENT_COUNT, 'the JPEG has too many segments');
    const { marker, offset } = next;
    const length = readUint(await readSource(source, offset + 2, 2), 0, 2);
    const payload = await readSource(source, offset + 4, length - 2);
    const end = offset + 2 + length;
    next = await findMarker(source, end);
    const colourSegment = rebuildColourSegment(marker, payload);
    if (colourSegment) {
      applicationSegments.set(marker, colourSegment);
    } else if (marker === APP1 && startsWith(payload, EXIF_PREFIX)) {
      orientation ??= readOrientation(payload);
    } else if (marker === START_OF_SCAN) {
      imageSegments.push({ start: offset, end: next.offset });
    } else if (TABLE_MARKERS.includes(marker)) {
      imageSegments.push({ start: offset, end });
    } else if (FRAME_MARKERS.includes(marker)) {
      imageSegments.push({ start: offset, end });
      dimensions = {
        height: readUint(payload, 1, 2),
        width: readUint(payload, 3, 2),
      };
    }
  }

  assertFormat(dimensions, 'the JPEG has no frame header');
  orientation ??= DEFAULT_ORIENTATION;
  if (orientation !== DEFAULT_ORIENTATION) {
    const exif = buildOrientationExif(orientation);
    applicationSegments.set(APP1, buildSegment(APP1, EXIF_PREFIX, exif));
  }
  return {
    mimeType: 'image/jpeg',
    dimensions: applyOrientation(dimensions, orientation),
    segments: [
      Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
      ...[APP0, APP1, APP2, APP14].flatMap(
        marker => applicationSegments.get(marker) ?? [],
      ),
      ...imageSegments,
      Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
    ],
  };
}
