import { concatBytes } from '@noble/hashes/utils.js';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import {
  countUploadParts,
  getPaddedUploadLength,
  getUploadPartLength,
  UPLOAD_PART_BYTES,
  uploadEndpoints,
} from '../../../common/wire/media';
import type { ClientContext } from '../../app/clientContext';
import { generatePadding } from '../../services/crypto/aead';
import { getEncryptedStreamLength } from '../../services/crypto/stream';
import { generateId } from '../../services/keys/generateId';
import { attachmentDescriptorSchema } from './descriptor';
import { getStorePath } from './fileStore';
import { selectStoredFile } from './plaintext';
import { insertPrivateUpload, selectFile } from './repository';
import type { MediaFileRow } from './tables';
import type { TransferControl, TransferRegistry } from './transferRegistry';
import type { MediaModule } from './types';

export function createUploading(
  context: ClientContext,
  transfers: TransferRegistry,
): Pick<
  MediaModule,
  'uploadFile' | 'getDescriptor' | 'shareUpload' | 'deleteUpload'
> {
  const { api, database, outbox } = context;
  const { files, sodium } = context.device;

  const enqueueDeletion = outbox.register<{ uploadId: string }>(
    'media.delete-upload',
    {
      timeoutMs: ENVELOPE_RETENTION_MS,
      async send({ personaId, payload: { uploadId } }) {
        await api.request(uploadEndpoints.delete, {
          params: { personaId, uploadId },
        });
      },
    },
  );

  /** The stored ciphertext as it is, so nothing is encrypted twice. The last part ends with the padding. */
  async function readPart(
    row: MediaFileRow,
    partIndex: number,
  ): Promise<Uint8Array> {
    const streamLength = getEncryptedStreamLength(row.sizeBytes);
    const ciphertext = await files.readRange(
      getStorePath(files, row.id),
      partIndex * UPLOAD_PART_BYTES,
      getUploadPartLength(streamLength, partIndex),
    );
    const paddingLength =
      getUploadPartLength(getPaddedUploadLength(streamLength), partIndex) -
      ciphertext.length;
    return paddingLength > 0
      ? concatBytes(ciphertext, generatePadding(sodium, paddingLength))
      : ciphertext;
  }

  async function uploadParts(
    fileId: string,
    isBackup: boolean,
    { signal, setProgress }: TransferControl,
  ): Promise<void> {
    const row = await selectStoredFile(context, fileId);
    const params = { personaId: row.personaId, uploadId: row.uploadId };
    const sizeBytes = getPaddedUploadLength(
      getEncryptedStreamLength(row.sizeBytes),
    );
    const partCount = countUploadParts(sizeBytes);
    setProgress(0);
    await insertPrivateUpload(database, { ...params, fileId, isComplete: 0 });
    const { storedPartIndexes } = await api.request(uploadEndpoints.start, {
      params,
      body: { sizeBytes, isBackup },
      signal,
    });
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      if (!storedPartIndexes.includes(partIndex)) {
        await api.request(uploadEndpoints.putPart, {
          params: { ...params, partIndex },
          body: await readPart(row, partIndex),
          signal,
        });
      }
      setProgress((partIndex + 1) / partCount);
    }
    await database
      .updateTable('privateUploads')
      .set({ isComplete: 1 })
      .where('fileId', '=', fileId)
      .execute();
  }

  // Parsing drops the row's other columns.
  const getDescriptor: MediaModule['getDescriptor'] = async (
    fileId,
    transaction = database,
  ) =>
    attachmentDescriptorSchema.parse({
      ...(await selectFile(transaction, fileId)),
      version: 1,
    });

  return {
    getDescriptor,
    async shareUpload(transaction, fileId) {
      await transaction
        .deleteFrom('privateUploads')
        .where('fileId', '=', fileId)
        .execute();
      const { personaId, uploadId } = await selectFile(transaction, fileId);
      return { personaId, uploadId };
    },
    deleteUpload: (transaction, { personaId, uploadId }) =>
      enqueueDeletion(transaction, {
        id: generateId(sodium),
        personaId,
        queueKey: `upload-deletions:${personaId}`,
        payload: { uploadId },
      }),
    async uploadFile(fileId, { isBackup } = { isBackup: false }) {
      await transfers.run(fileId, control =>
        uploadParts(fileId, isBackup, control),
      );
      return getDescriptor(fileId);
    },
  };
}
