import { assertFormat, readBytes, readLatin1 } from './binary';
import { eraseBox, parseBoxes, requirePayload } from './boxes';
import type { Box } from './boxes';

/** The children that playback needs, by container. Every other child is erased. */
const REQUIRED_CHILDREN: Partial<Record<string, RegExp>> = {
  moov: /mvhd|trak|mvex/,
  trak: /tkhd|edts|mdia/,
  edts: /elst/,
  mdia: /mdhd|hdlr|minf/,
  minf: /vmhd|smhd|hdlr|dinf|stbl/,
  dinf: /dref/,
  stbl: /stsd|stts|ctts|cslg|stss|stps|sdtp|stsc|stsz|stco|co64|sgpd|sbgp/,
  mvex: /mehd|trex/,
  moof: /mfhd|traf/,
  traf: /tfhd|tfdt|trun|sdtp|sgpd|sbgp/,
};

/** Excludes Motion JPEG and camera raw, whose frames carry their own EXIF. */
const VIDEO_CODEC = /avc[13]|hvc1|hev1|dvh[1e]|av01|vp0[89]|mp4v|s263/;
const VIDEO_CONFIGURATION =
  /avcC|hvcC|lhvC|av1C|vpcC|dv[cv]C|esds|d263|colr|pasp|clap|fiel|mdcv|clli/;
export const VIDEO_ENTRY_BYTES = 78;
const UNDETERMINED_LANGUAGE = [0x55, 0xc4];

export const readHandlerType = (trak: Uint8Array): string =>
  readLatin1(requirePayload(trak, 'mdia', 'hdlr'), 8, 4);

export const listSampleEntries = (trak: Uint8Array): Box[] =>
  parseBoxes(requirePayload(trak, 'mdia', 'minf', 'stbl', 'stsd').subarray(8));

/** The size of the time and duration fields in `mvhd`, `tkhd` and `mdhd`. */
export const getTimeFieldSize = (payload: Uint8Array): number =>
  payload[0] === 1 ? 8 : 4;

function stripSampleEntry({ type, payload }: Box, isVideo: boolean): void {
  const vendor = readBytes(payload, 12, 4);
  vendor.fill(0);
  if (isVideo) {
    assertFormat(VIDEO_CODEC.test(type), 'the video codec is not supported');
    const compressorName = readBytes(payload, 42, 32);
    compressorName.fill(0);
    parseBoxes(payload.subarray(VIDEO_ENTRY_BYTES))
      .filter(child => !VIDEO_CONFIGURATION.test(child.type))
      .forEach(eraseBox);
  }
}

function stripFields({ type, payload }: Box): void {
  const timeSize = getTimeFieldSize(payload);
  if (type === 'mvhd' || type === 'tkhd' || type === 'mdhd') {
    const creationAndModificationTimes = readBytes(payload, 4, 2 * timeSize);
    creationAndModificationTimes.fill(0);
  }
  if (type === 'mdhd') {
    readBytes(payload, 8 + 3 * timeSize, 2).set(UNDETERMINED_LANGUAGE);
  }
  if (type === 'hdlr') {
    const manufacturerAndName = payload.subarray(12);
    manufacturerAndName.fill(0);
  }
  if (type === 'dref') {
    for (const entry of parseBoxes(payload.subarray(8))) {
      assertFormat(entry.payload[3] === 1, 'a track refers to another file');
      entry.payload.fill(0, 4);
    }
  }
}

/** Erases the metadata in a `moov` or `moof` box, or in one of its descendants, in place. */
export function stripBox(box: Box): void {
  if (box.type === 'trak') {
    const handlerType = readHandlerType(box.payload);
    if (handlerType !== 'vide' && handlerType !== 'soun') {
      eraseBox(box);
      return;
    }
    for (const entry of listSampleEntries(box.payload)) {
      stripSampleEntry(entry, handlerType === 'vide');
    }
  }
  const requiredChildren = REQUIRED_CHILDREN[box.type];
  if (!requiredChildren) {
    stripFields(box);
    return;
  }
  for (const child of parseBoxes(box.payload)) {
    if (requiredChildren.test(child.type)) {
      stripBox(child);
    } else {
      eraseBox(child);
    }
  }
}
