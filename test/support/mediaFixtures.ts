import sharp from 'sharp';
import { buildBox } from '../../src/modules/media/formats/boxes';

/** Every fixture holds this in each place where its format can hide metadata. */
export const SECRET_LOCATION = '+48.8583+002.2944/';
const SECRET = Buffer.from(SECRET_LOCATION);
const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET_LOCATION}</x:xmpmeta>`;

export const containsSecret = bytes => Buffer.from(bytes).includes(SECRET);

/** Stored as 60×40 with orientation 6, so it displays as 40×60. */
export async function createPicture(format = 'jpeg', formatOptions = {}) {
  const pixels = Buffer.alloc(60 * 40 * 3).map((_byte, index) => index % 251);
  const picture = await sharp(pixels, {
    raw: { width: 60, height: 40, channels: 3 },
  })
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExif({
      IFD0: { Make: SECRET_LOCATION },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
    })
    .withXmp(XMP)
    .toFormat(format, formatOptions)
    .toBuffer();
  return Buffer.concat([picture, SECRET]);
}

export async function createGif() {
  const frames = await Promise.all(
    ['red', 'blue'].map(background =>
      sharp({ create: { width: 40, height: 60, channels: 3, background } })
        .png()
        .toBuffer(),
    ),
  );
  const gif = await sharp(frames, { join: { animated: true } })
    .gif()
    .toBuffer();
  const comment = Buffer.of(0x21, 0xfe, SECRET.length, ...SECRET, 0);
  return Buffer.concat([
    gif.subarray(0, -1),
    comment,
    gif.subarray(-1),
    SECRET,
  ]);
}

export async function createAnimatedWebp() {
  const gif = (await createGif()).subarray(0, -SECRET.length);
  const webp = await sharp(gif, { animated: true })
    .withXmp(XMP)
    .webp()
    .toBuffer();
  return Buffer.concat([webp, SECRET]);
}

function encodeWords(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

export const MOVIE_CREATION_TIME = 0xdeadbeef;
const TIMES = [0, MOVIE_CREATION_TIME, MOVIE_CREATION_TIME];
const QUARTER_TURN = [0, 0x10000, 0, 0xffff0000, 0, 0, 0, 0, 0x40000000];
const SAMPLE_ENTRIES = {
  vide: buildBox(
    'avc1',
    Buffer.alloc(78),
    buildBox('avcC', Buffer.of(1, 66, 0, 30, 0xff)),
    buildBox('uuid', SECRET),
  ),
  soun: buildBox('mp4a', Buffer.alloc(28)),
  meta: buildBox('mebx', SECRET),
};

const buildTrack = (trackId, handlerType, sampleOffset, sampleSize) =>
  buildBox(
    'trak',
    buildBox(
      'tkhd',
      encodeWords(...TIMES, trackId),
      Buffer.alloc(24),
      encodeWords(...QUARTER_TURN, 60 * 2 ** 16, 40 * 2 ** 16),
    ),
    buildBox(
      'mdia',
      buildBox('mdhd', encodeWords(...TIMES, 1000, 2000, 0)),
      buildBox('hdlr', Buffer.alloc(8), Buffer.from(handlerType), SECRET),
      buildBox(
        'minf',
        buildBox(
          'stbl',
          buildBox('stsd', encodeWords(0, 1), SAMPLE_ENTRIES[handlerType]),
          buildBox('stsc', encodeWords(0, 1, 1, 1, 1)),
          buildBox('stsz', encodeWords(0, 0, 1, sampleSize)),
          buildBox('stco', encodeWords(0, 1, sampleOffset)),
        ),
      ),
    ),
    buildBox('udta', buildBox('©xyz', SECRET)),
  );

const buildNalUnit = bytes => Buffer.concat([encodeWords(bytes.length), bytes]);

/** A well-formed two-second container around one undecodable sample that holds `frame`. */
export function createMovie({
  handlerType = 'vide',
  frame = Buffer.from('encoded frame'),
} = {}) {
  const ftyp = buildBox('ftyp', Buffer.from('isom\0\0\0\0mp42'));
  const userData = Buffer.of(0x06, 5, SECRET.length, ...SECRET, 0x80);
  const sample =
    handlerType === 'vide'
      ? Buffer.concat(
          [userData, Buffer.concat([Buffer.of(0x65), frame])].map(buildNalUnit),
        )
      : frame;
  const sampleOffset = ftyp.length + 8;
  return Buffer.concat([
    ftyp,
    buildBox('mdat', sample, SECRET, SECRET),
    buildBox('uuid', Buffer.from(XMP)),
    buildBox(
      'moov',
      buildBox('mvhd', encodeWords(...TIMES, 1000, 2000), Buffer.alloc(80)),
      buildTrack(1, handlerType, sampleOffset, sample.length),
      buildTrack(2, 'meta', sampleOffset + sample.length, SECRET.length),
      buildBox('udta', buildBox('©xyz', SECRET)),
      buildBox('meta', SECRET),
    ),
    SECRET,
  ]);
}
