import { readLatin1, startsWith } from './binary';
import { stripGif } from './gif';
import { stripHeif } from './heif';
import { stripJpeg } from './jpeg';
import { stripMp4 } from './mp4';
import { stripPng } from './png';
import type { ByteSource, StrippedMedia } from './types';
import { stripWebp } from './webp';

const STRIPPERS = {
  gif: stripGif,
  heif: stripHeif,
  jpeg: stripJpeg,
  mp4: stripMp4,
  png: stripPng,
  webp: stripWebp,
};

export type MediaFormat = keyof typeof STRIPPERS;

/** Enough for three MPEG transport stream packets. */
const SIGNATURE_BYTES = 512;
const HEIF_BRAND = /^(hei[cxms]|hev[cx]|mif[12]|msf1|avi[fs])$/;
const FIRST_MP4_BOX = /^(ftyp|moov|mdat|wide|free|skip)$/;

/** Picture and video formats that can hold a location and that have no stripper. */
const UNSUPPORTED_SIGNATURES = {
  tiffLittleEndian: 'II*\0',
  tiffBigEndian: 'MM\0*',
  bigTiff: 'II+\0',
  olympusRaw: 'IIRO',
  panasonicRaw: 'IIU\0',
  fujifilmRaw: 'FUJIFILMCCD-RAW',
  photoshop: '8BPS\0',
  jpeg2000: '\0\0\0\x0cjP  ',
  jpegXl: '\0\0\0\x0cJXL ',
  matroska: '\x1a\x45\xdf\xa3',
  windowsMedia: '\x30\x26\xb2\x75',
  flashVideo: 'FLV\x01',
  mpegProgramStream: '\0\0\x01\xba',
};

/** Packets are 188 bytes, or 192 with AVCHD's timestamp prefix. Text has no null bytes. */
const isTransportStream = (header: Uint8Array): boolean =>
  header.includes(0) &&
  [
    [0, 188, 376],
    [4, 196, 388],
  ].some(offsets => offsets.every(offset => header[offset] === 0x47));

/** Looks only at the content. Null means a document of any other format. */
export async function detectFormat(
  source: ByteSource,
): Promise<MediaFormat | 'unsupported' | null> {
  const header = await source.read(0, Math.min(source.size, SIGNATURE_BYTES));
  const brand = readLatin1(header, 8, 4);
  if (startsWith(header, '\xff\xd8\xff')) {
    return 'jpeg';
  }
  if (startsWith(header, '\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  if (startsWith(header, 'GIF87a') || startsWith(header, 'GIF89a')) {
    return 'gif';
  }
  if (startsWith(header, 'RIFF') && brand === 'WEBP') {
    return 'webp';
  }
  // The high byte of the box size tells a movie from text such as "The free".
  if (header[0] <= 1 && FIRST_MP4_BOX.test(readLatin1(header, 4, 4))) {
    return HEIF_BRAND.test(brand) ? 'heif' : 'mp4';
  }
  const isUnsupported =
    (startsWith(header, 'RIFF') && brand === 'AVI ') ||
    isTransportStream(header) ||
    Object.values(UNSUPPORTED_SIGNATURES).some(signature =>
      startsWith(header, signature),
    );
  return isUnsupported ? 'unsupported' : null;
}

/** Rejects with MEDIA_UNSUPPORTED if the file is malformed. `source` is not modified. */
export function stripMetadata(
  source: ByteSource,
  format: MediaFormat,
): Promise<StrippedMedia> {
  return STRIPPERS[format](source);
}
