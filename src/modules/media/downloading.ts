import { Mutex } from 'async-mutex';
import {
  AppError,
  getErrorCode,
  isRetryableError,
} from '../../../common/errors';
import {
  countUploadParts,
  getUploadPartLength,
  UPLOAD_PART_BYTES,
  uploadEndpoints,
} from '../../../common/wire/media';
import type { ClientContext } from '../../app/clientContext';
import { CryptoError, requireLength } from '../../services/crypto/bytes';
import { getEncryptedStreamLength } from '../../services/crypto/stream';
import { runAfterCommit } from '../../services/database/transaction';
import { createRetryingTask } from '../../services/events/retryingTask';
import { generateId } from '../../services/keys/generateId';
import { attachmentDescriptorSchema } from './descriptor';
import { getStorePath, readEncryptedFile } from './fileStore';
import { getFileType } from './fileTypes';
import { detectFormat } from './formats';
import { createMemorySource } from './formats/segments';
import { saveMissingMeasurements } from './measuring';
import {
  insertFile,
  insertPrivateUpload,
  selectFile,
  updateFileState,
} from './repository';
import type { MediaFileRow } from './tables';
import type { TransferControl, TransferRegistry } from './transferRegistry';
import type { MediaModule } from './types';

const descriptorColumnsSchema = attachmentDescriptorSchema.omit({
  version: true,
});

export function createDownloading(
  context: ClientContext,
  transfers: TransferRegistry,
): Pick<MediaModule, 'registerIncoming' | 'downloadFile'> {
  const { api, database, device, socket } = context;
  const { files } = device;
  const queueMutex = new Mutex();

  async function fetchParts(
    row: MediaFileRow,
    { signal, setProgress }: TransferControl,
  ): Promise<void> {
    const path = getStorePath(files, row.id);
    const sizeBytes = getEncryptedStreamLength(row.sizeBytes);
    const partCount = countUploadParts(sizeBytes);
    let partIndex = ((await files.getSize(path)) ?? 0) / UPLOAD_PART_BYTES;
    if (!Number.isInteger(partIndex)) {
      // The app ended during an append.
      await files.delete(path);
      partIndex = 0;
    }
    for (; partIndex < partCount; partIndex++) {
      setProgress(partIndex / partCount);
      const paddedPart = await api.request(uploadEndpoints.getPart, {
        params: { uploadId: row.uploadId, partIndex },
        signal,
      });
      const partLength = getUploadPartLength(sizeBytes, partIndex);
      const part = paddedPart.slice(0, partLength);
      requireLength('part', part, partLength);
      await files.append(path, part);
    }
    setProgress(1);
  }

  /** Authenticates every chunk, and checks that a picture or video is one. */
  const verifyFile = (row: MediaFileRow): Promise<void> =>
    readEncryptedFile(device, row, async (chunk, offset) => {
      if (offset > 0 || row.kind === 'document' || row.kind === 'voice') {
        return;
      }
      const format = await detectFormat(createMemorySource(chunk));
      if (!format || format === 'unsupported') {
        throw new AppError(
          'ATTACHMENT_UNAVAILABLE',
          'the content does not match mimeType',
        );
      }
    });

  async function runDownload(
    fileId: string,
    control: TransferControl,
  ): Promise<void> {
    const row = await selectFile(database, fileId);
    if (row.state === 'stored') {
      return;
    }
    try {
      await fetchParts(row, control);
      await verifyFile(row);
      await saveMissingMeasurements(context, row);
    } catch (error) {
      if (
        error instanceof CryptoError ||
        getErrorCode(error) === 'ATTACHMENT_UNAVAILABLE'
      ) {
        await files.delete(getStorePath(files, fileId));
        await updateFileState(context, fileId, 'unavailable');
        throw new AppError('ATTACHMENT_UNAVAILABLE');
      }
      if (control.signal.aborted) {
        await updateFileState(context, fileId, 'remote');
      }
      throw error;
    }
    await updateFileState(context, fileId, 'stored');
  }

  const downloadFile = (fileId: string): Promise<void> =>
    transfers.run(fileId, control => runDownload(fileId, control));

  async function downloadQueuedFiles(): Promise<void> {
    const rows = await database
      .selectFrom('mediaFiles')
      .select('id')
      .where('state', '=', 'queued')
      .execute();
    for (const { id } of rows) {
      try {
        await downloadFile(id);
      } catch (error) {
        if (isRetryableError(getErrorCode(error))) {
          throw error;
        }
      }
    }
  }

  const drainQueue = (): Promise<void> =>
    queueMutex.runExclusive(downloadQueuedFiles);
  const scheduleDrain = createRetryingTask(context, drainQueue);
  socket.onConnected(drainQueue);

  return {
    downloadFile,
    async registerIncoming(transaction, personaId, descriptor, options) {
      const { autoDownload, isPrivate } = options;
      const id = generateId(device.sodium);
      if (isPrivate) {
        await insertPrivateUpload(transaction, {
          fileId: id,
          personaId,
          uploadId: descriptor.uploadId,
          isComplete: 1,
        });
      }
      if (autoDownload) {
        runAfterCommit(transaction, scheduleDrain);
      }
      return insertFile(transaction, {
        ...descriptorColumnsSchema.parse(descriptor),
        ...getFileType(descriptor.mimeType),
        id,
        personaId,
        state: autoDownload ? 'queued' : 'remote',
      });
    },
  };
}
