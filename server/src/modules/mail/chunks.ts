import { AppError } from '../../../../common/errors';
import { MAIL_CHUNK_BYTES } from '../../../../common/wire/mail';
import type { MailPart } from '../../../../common/wire/mailContent';
import type { Blobs } from '../../services/blobs';
import { toBuffer } from '../../services/crypto';
import { decryptStream, encryptStream } from '../../services/streamCipher';
import type { StoredChunk } from './tables';

/** Up to this size, a row costs less than a blob. */
export const MAX_INLINE_CHUNK_BYTES = 64 * 2 ** 10;

export type ChunkPosition = Pick<StoredChunk, 'partIndex' | 'chunkIndex'>;

export const sumSizes = (items: { sizeBytes: number }[]): number =>
  items.reduce((total, item) => total + item.sizeBytes, 0);

/** Call it before the transaction that inserts the chunk's row. */
export async function prepareChunk(
  blobs: Blobs,
  { partIndex, chunkIndex }: ChunkPosition,
  bytes: Buffer,
): Promise<StoredChunk> {
  const isInline = bytes.length <= MAX_INLINE_CHUNK_BYTES;
  return {
    partIndex,
    chunkIndex,
    sizeBytes: bytes.length,
    bytes: isInline ? bytes : null,
    blobId: isInline ? null : await blobs.put(bytes),
  };
}

export async function readChunk(
  blobs: Blobs,
  chunk: StoredChunk | undefined,
): Promise<Buffer> {
  const bytes = chunk?.blobId ? await blobs.get(chunk.blobId) : chunk?.bytes;
  if (!bytes) {
    throw new AppError('NOT_FOUND', 'the account has no such mail chunk');
  }
  return toBuffer(bytes);
}

export async function encryptPart(
  blobs: Blobs,
  partIndex: number,
  content: Buffer,
): Promise<{ part: MailPart; chunks: StoredChunk[] }> {
  const { key, encrypted } = await encryptStream(content);
  const chunks: StoredChunk[] = [];
  for (let offset = 0; offset < encrypted.length; offset += MAIL_CHUNK_BYTES) {
    const position = { partIndex, chunkIndex: chunks.length };
    const bytes = encrypted.subarray(offset, offset + MAIL_CHUNK_BYTES);
    chunks.push(await prepareChunk(blobs, position, bytes));
  }
  return {
    part: {
      index: partIndex,
      key: key.toString('base64'),
      sizeBytes: content.length,
    },
    chunks,
  };
}

/** `chunks` are those of the whole mail, in order. */
export async function decryptPart(
  blobs: Blobs,
  chunks: StoredChunk[],
  part: MailPart,
): Promise<Buffer> {
  const slices: Buffer[] = [];
  for (const chunk of chunks) {
    if (chunk.partIndex === part.index) {
      slices.push(await readChunk(blobs, chunk));
    }
  }
  try {
    const key = Buffer.from(part.key, 'base64');
    return await decryptStream(key, Buffer.concat(slices));
  } catch {
    throw new AppError(
      'INVALID_REQUEST',
      `part ${part.index} does not decrypt under its key`,
    );
  }
}
