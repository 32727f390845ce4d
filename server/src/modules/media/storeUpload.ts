import { randomUUID } from 'node:crypto';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import { UPLOAD_PART_BYTES } from '../../../../common/wire/media';
import type { ServerContext } from '../../context';
import { toBuffer } from '../../services/crypto';
import { encryptStream } from '../../services/streamCipher';
import { insertPart, upsertUpload } from './repository';

export interface StoredUpload {
  uploadId: string;
  /** In base64. It is not stored, so the caller seals it to the phone. */
  key: string;
}

export async function storeUpload(
  { blobs, clock, database }: ServerContext,
  personaId: string,
  plaintext: Uint8Array,
): Promise<StoredUpload> {
  const uploadId = randomUUID();
  const { key, encrypted } = await encryptStream(toBuffer(plaintext));
  await upsertUpload(database, {
    id: uploadId,
    personaId,
    sizeBytes: encrypted.length,
    expiresAt: new Date(clock.now() + ENVELOPE_RETENTION_MS),
    isIncoming: true,
  });
  for (let start = 0; start < encrypted.length; start += UPLOAD_PART_BYTES) {
    await insertPart(database, {
      uploadId,
      partIndex: start / UPLOAD_PART_BYTES,
      blobId: await blobs.put(
        encrypted.subarray(start, start + UPLOAD_PART_BYTES),
      ),
    });
  }
  return { uploadId, key: key.toString('base64') };
}
