import { DAY_MS } from '../../../../../common/clock';
import { AppError } from '../../../../../common/errors';
import {
  MAIL_STORAGE_BYTES,
  MAX_ATTACHMENT_BYTES,
} from '../../../../../common/limits';
import { MAIL_CHUNK_BYTES } from '../../../../../common/wire/mail';
import { MAX_MAIL_BODY_BYTES } from '../../../../../common/wire/mailContent';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../services/database';
import type { RateLimit } from '../../../services/rateLimits';
import { getPlaintextLength } from '../../../services/streamCipher';
import type { LiveLine } from '../../lines';
import { MAX_INLINE_CHUNK_BYTES, prepareChunk, sumSizes } from '../chunks';
import type { ChunkPosition } from '../chunks';
import type { StoredChunk } from '../tables';

const UPLOAD_RETENTION_MS = DAY_MS;

const UPLOADED_BYTES_LIMIT: RateLimit = {
  name: 'mailUploadBytes',
  maxCount: MAIL_STORAGE_BYTES,
  windowMs: DAY_MS,
};

export interface UploadKey {
  lineId: string;
  mailId: string;
}

export async function storeUpload(
  { blobs, clock, database, rateLimits }: ServerContext,
  line: LiveLine,
  { mailId, ...position }: ChunkPosition & { mailId: string },
  bytes: Buffer,
): Promise<void> {
  // The minimum bounds the number of rows as well as their size.
  await rateLimits.consume(UPLOADED_BYTES_LIMIT, line.accountId, {
    count: Math.max(bytes.length, MAX_INLINE_CHUNK_BYTES),
  });
  const upload = {
    ...(await prepareChunk(blobs, position, bytes)),
    expiresAt: new Date(clock.now() + UPLOAD_RETENTION_MS),
  };
  await database
    .insertInto('mailUploads')
    .values({ ...upload, lineId: line.id, mailId })
    .onConflict(conflict =>
      conflict.constraint('mail_uploads_pkey').doUpdateSet(upload),
    )
    .execute();
}

/** The chunks of parts with these ciphertext lengths, in order. Throws unless each is present and whole. */
export async function requireUploads(
  database: Database,
  key: UploadKey,
  partLengths: number[],
): Promise<StoredChunk[]> {
  const [body, ...attachments] = partLengths.map(length => ({
    sizeBytes: getPlaintextLength(length),
  }));
  if (
    body.sizeBytes > MAX_MAIL_BODY_BYTES ||
    sumSizes(attachments) > MAX_ATTACHMENT_BYTES
  ) {
    throw new AppError('MAIL_TOO_LARGE');
  }
  const uploads = await database
    .selectFrom('mailUploads')
    .select(['partIndex', 'chunkIndex', 'sizeBytes', 'bytes', 'blobId'])
    .where(where => where.and(key))
    .execute();

  return partLengths.flatMap((partLength, partIndex) => {
    const chunkCount = Math.ceil(partLength / MAIL_CHUNK_BYTES);
    return Array.from({ length: chunkCount }, (_, chunkIndex) => {
      const chunk = uploads.find(
        row => row.partIndex === partIndex && row.chunkIndex === chunkIndex,
      );
      const remainingBytes = partLength - chunkIndex * MAIL_CHUNK_BYTES;
      if (chunk?.sizeBytes !== Math.min(remainingBytes, MAIL_CHUNK_BYTES)) {
        throw new AppError(
          'MAIL_UPLOAD_INCOMPLETE',
          `chunk ${chunkIndex} of part ${partIndex} is missing or has the wrong length`,
        );
      }
      return chunk;
    });
  });
}

export async function deleteUploads(
  database: Database,
  key: UploadKey,
): Promise<void> {
  await database
    .deleteFrom('mailUploads')
    .where(where => where.and(key))
    .execute();
}
