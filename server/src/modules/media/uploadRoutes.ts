import { AppError } from '../../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import {
  getUploadPartLength,
  UPLOAD_PART_BYTES,
  uploadEndpoints,
} from '../../../../common/wire/media';
import type { ServerContext } from '../../context';
import type { PersonasModule } from '../personas';
import {
  deleteUpload,
  insertPart,
  lockUploadQuota,
  selectPartBlobId,
  selectPartIndexes,
  selectUpload,
  sumUploadBytes,
  upsertUpload,
} from './repository';

export function registerUploadRoutes(
  { blobs, clock, config, database, http }: ServerContext,
  personas: PersonasModule,
): void {
  http.route(
    uploadEndpoints.start,
    ({ accountId, params: { personaId, uploadId }, body }) =>
      personas.runWithLock({ accountId, personaId }, async transaction => {
        await lockUploadQuota(transaction, accountId);
        const now = clock.now();
        const { sizeBytes, isBackup = false } = body;
        const expiresAt = isBackup
          ? null
          : new Date(now + ENVELOPE_RETENTION_MS);
        const upload = {
          id: uploadId,
          personaId,
          sizeBytes,
          expiresAt,
          isIncoming: false,
        };
        if (!(await upsertUpload(transaction, upload))) {
          throw new AppError('INVALID_REQUEST', 'uploadId is already in use');
        }
        const usedBytes = await sumUploadBytes(
          transaction,
          { accountId, isBackup },
          now,
        );
        if (usedBytes > config.UPLOAD_QUOTA_MB * 2 ** 20) {
          throw new AppError(
            'UPLOAD_QUOTA_EXCEEDED',
            `the account's uploads would exceed ${config.UPLOAD_QUOTA_MB} MB`,
          );
        }
        return {
          storedPartIndexes: await selectPartIndexes(transaction, uploadId),
        };
      }),
  );

  http.route(
    uploadEndpoints.putPart,
    async ({ accountId, params, body }) => {
      const { personaId, uploadId, partIndex } = params;
      await personas.requireOwned({ accountId, personaId });
      const upload = await selectUpload(database, params);
      if (!upload) {
        throw new AppError('NOT_FOUND', 'the persona has no such upload');
      }
      const expectedLength = getUploadPartLength(upload.sizeBytes, partIndex);
      if (body.length === 0 || body.length !== expectedLength) {
        throw new AppError(
          'INVALID_REQUEST',
          `part ${partIndex} of ${upload.sizeBytes} bytes cannot have ${body.length} bytes`,
        );
      }
      if (!(await selectPartBlobId(database, params, clock.now()))) {
        const blobId = await blobs.put(body);
        await insertPart(database, { uploadId, partIndex, blobId });
      }
      return {};
    },
    { bodyLimit: UPLOAD_PART_BYTES },
  );

  http.route(uploadEndpoints.delete, async ({ accountId, params }) => {
    await personas.requireOwned({ accountId, personaId: params.personaId });
    await deleteUpload(database, params);
    return {};
  });

  http.route(uploadEndpoints.getPart, async ({ params }) => {
    const blobId = await selectPartBlobId(database, params, clock.now());
    const bytes = blobId && (await blobs.get(blobId));
    if (!bytes) {
      throw new AppError('ATTACHMENT_UNAVAILABLE');
    }
    return bytes;
  });
}
