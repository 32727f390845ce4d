import { encodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import type { ClientContext } from '../../app/clientContext';
import type { Database } from '../../services/database/transaction';
import type { PickedFile } from '../../services/device/media';
import { MAX_THUMBNAIL_BYTES } from './descriptor';
import { getStorePath, writeEncryptedFile } from './fileStore';
import { DEFAULT_MIME_TYPE, getFileType } from './fileTypes';
import { detectFormat, stripMetadata } from './formats';
import { assertFormat } from './formats/binary';
import { DEFAULT_ORIENTATION } from './formats/exif';
import { stripJpeg } from './formats/jpeg';
import {
  createBufferedSource,
  createMemorySource,
  createSegmentReader,
  getTotalLength,
  readSegments,
} from './formats/segments';
import type { ByteSource, StrippedMedia } from './formats/types';
import { getMeasurements } from './measuring';
import { generateFileSecrets, insertFile } from './repository';
import type { MediaFileRow } from './tables';
import type { FileContent, MediaFile, MediaModule } from './types';

/** Tried in order until the JPEG fits `MAX_THUMBNAIL_BYTES`. */
const THUMBNAIL_SIDES = [400, 240, 120];
const VISUAL_MIME_TYPE = /^(image|video)\//i;

export interface Importer extends Pick<MediaModule, 'storeBytes'> {
  importFile(
    personaId: string,
    input: PickedFile | FileContent,
    recording?: Pick<MediaFile, 'durationMs' | 'waveform'>,
  ): Promise<MediaFile>;
}

const keepUnchanged = (
  source: ByteSource,
  mimeType: string,
): StrippedMedia => ({
  mimeType,
  segments: [{ start: 0, end: source.size }],
  dimensions: null,
});

export function createImporter(
  { database, device }: ClientContext,
  storeReady: Promise<unknown>,
): Importer {
  const { files } = device;

  async function openSource(
    input: PickedFile | FileContent,
  ): Promise<ByteSource> {
    if ('bytes' in input) {
      return createMemorySource(input.bytes);
    }
    const size = await files.getSize(input.path);
    if (size === null) {
      throw new AppError('NOT_FOUND', 'no file exists at path');
    }
    return createBufferedSource({
      size,
      read: (offset, length) => files.readRange(input.path, offset, length),
    });
  }

  async function createThumbnail(
    path: string,
    kind: 'photo' | 'video',
  ): Promise<string | null> {
    for (const maxSide of THUMBNAIL_SIDES) {
      const jpeg = await device.thumbnailer.createThumbnail(
        path,
        kind,
        maxSide,
      );
      // The phone's encoder rotates the pixels, and then copies the source's EXIF.
      const source = createMemorySource(jpeg);
      const { segments } = await stripJpeg(source, DEFAULT_ORIENTATION);
      if (getTotalLength(segments) <= MAX_THUMBNAIL_BYTES) {
        return encodeBase64(await readSegments(source, segments));
      }
    }
    return null;
  }

  const buildRow = (personaId: string, media: StrippedMedia): MediaFileRow => ({
    ...generateFileSecrets(device.sodium),
    ...getFileType(media.mimeType),
    personaId,
    state: 'stored',
    mimeType: media.mimeType,
    sizeBytes: getTotalLength(media.segments),
    ...getMeasurements(media),
    thumbnail: null,
    waveform: null,
  });

  async function storeFile(
    row: MediaFileRow,
    fillChunk: (chunk: Uint8Array) => Promise<void>,
    transaction: Database = database,
  ): Promise<MediaFile> {
    await storeReady;
    try {
      await writeEncryptedFile(device, row, fillChunk);
      return await insertFile(transaction, row);
    } catch (error) {
      await files.delete(getStorePath(files, row.id));
      throw error;
    }
  }

  function requireSendableSize(sizeBytes: number): void {
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        'ATTACHMENT_TOO_LARGE',
        `the file has ${sizeBytes} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`,
      );
    }
  }

  return {
    async importFile(personaId, input, recording) {
      const source = await openSource(input);
      requireSendableSize(source.size);
      const declaredType = input.mimeType ?? DEFAULT_MIME_TYPE;
      const format = await detectFormat(source);
      assertFormat(
        format !== 'unsupported' &&
          (format || !VISUAL_MIME_TYPE.test(declaredType)),
        'metadata cannot be removed from this picture or video format',
      );
      const media = format
        ? await stripMetadata(source, format)
        : keepUnchanged(source, declaredType);
      const row = { ...buildRow(personaId, media), ...recording };
      requireSendableSize(row.sizeBytes);
      if (!format) {
        row.name = input.name || row.name;
      }
      if ('path' in input && (row.kind === 'photo' || row.kind === 'video')) {
        // The recipient's phone may decode a codec that this one cannot.
        row.thumbnail = await createThumbnail(input.path, row.kind).catch(
          () => null,
        );
      }
      return storeFile(row, createSegmentReader(source, media.segments));
    },

    async storeBytes(personaId, content, transaction) {
      const source = createMemorySource(content.bytes);
      const declaredType = content.mimeType ?? DEFAULT_MIME_TYPE;
      const format = await detectFormat(source);
      const parsed =
        format && format !== 'unsupported'
          ? await stripMetadata(source, format).catch(() => null)
          : null;
      const { segments } = keepUnchanged(source, declaredType);
      const row = buildRow(personaId, {
        mimeType: parsed?.mimeType ?? declaredType,
        dimensions: parsed?.dimensions ?? null,
        durationMs: content.durationMs ?? parsed?.durationMs,
        segments,
      });
      row.name = content.name || row.name;
      if (!parsed && row.kind !== 'voice') {
        // Content that doesn't parse is never handed to an image or video view.
        row.kind = 'document';
      }
      return storeFile(row, createSegmentReader(source, segments), transaction);
    },
  };
}
