import {
  countUploadParts,
  getUploadPartLength,
  UPLOAD_PART_BYTES,
  uploadEndpoints,
} from '../../../common/wire/media';
import type { ClientContext } from '../../app/clientContext';
import { getEncryptedStreamLength } from '../../services/crypto/stream';
import { attachmentDescriptorSchema } from './descriptor';
import { getStorePath } from './fileStore';
import { selectStoredFile } from './plaintext';
import { selectFile } from './repository';
import type { TransferControl, TransferRegistry } from './transferRegistry';
import type { MediaModule } from './types';

export function createUploading(
  context: ClientContext,
  transfers: TransferRegistry,
): Pick<MediaModule, 'uploadFile' | 'getDescriptor'> {
  const { api, database } = context;
  const { files } = context.device;

  /** Sends the stored ciphertext as it is, so nothing is encrypted twice. */
  async function uploadParts(
    fileId: string,
    { signal, setProgress }: TransferControl,
  ): Promise<void> {
    const row = await selectStoredFile(context, fileId);
    const params = { personaId: row.personaId, uploadId: row.uploadId };
    const sizeBytes = getEncryptedStreamLength(row.sizeBytes);
    const partCount = countUploadParts(sizeBytes);
    setProgress(0);
    const { storedPartIndexes } = await api.request(uploadEndpoints.start, {
      params,
      body: { sizeBytes },
      signal,
    });
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      if (!storedPartIndexes.includes(partIndex)) {
        await api.request(uploadEndpoints.putPart, {
          params: { ...params, partIndex },
          body: await files.readRange(
            getStorePath(files, fileId),
            partIndex * UPLOAD_PART_BYTES,
            getUploadPartLength(sizeBytes, partIndex),
          ),
          signal,
        });
      }
      setProgress((partIndex + 1) / partCount);
    }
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
    async uploadFile(fileId) {
      await transfers.run(fileId, control => uploadParts(fileId, control));
      return getDescriptor(fileId);
    },
  };
}
