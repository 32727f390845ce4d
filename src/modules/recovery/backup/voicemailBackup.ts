import { Mutex } from 'async-mutex';
import { getErrorCode, isRetryableError } from '../../../../common/errors';
import { uploadEndpoints } from '../../../../common/wire/media';
import type { ClientContext } from '../../../app/clientContext';
import type { MediaModule } from '../../media/types';
import { RECOVERY_TOPIC } from '../types';
import { readEnabledScopes } from './changeCapture';

type SyncOutcome = 'complete' | 'full';

/** Audio is too large for a backup record, so each voicemail is an upload that does not expire. */
export interface VoicemailBackup {
  /** Uploads every stored voicemail while history is backed up, and otherwise deletes their uploads. */
  syncUploads(): Promise<void>;
  /** Whether the last sync found no room for a voicemail. */
  isFull(): boolean;
}

export function createVoicemailBackup(
  { api, changes, database }: ClientContext,
  media: MediaModule,
): VoicemailBackup {
  // A deletion must not overtake a later upload of the same file.
  const mutex = new Mutex();
  let lastOutcome: SyncOutcome = 'complete';

  const storedVoicemails = database
    .selectFrom('mediaFiles')
    .leftJoin('privateUploads', 'fileId', 'id')
    .select(['id', 'mediaFiles.personaId', 'mediaFiles.uploadId'])
    .where('state', '=', 'stored')
    .where('id', 'in', query =>
      query
        .selectFrom('calls')
        .select('voicemailFileId')
        .where('voicemailFileId', 'is not', null),
    );

  async function uploadVoicemails(): Promise<SyncOutcome> {
    for (const { id } of await storedVoicemails
      .where('isComplete', 'is not', 1)
      .execute()) {
      try {
        await media.uploadFile(id, { isBackup: true });
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'UPLOAD_QUOTA_EXCEEDED') {
          return 'full';
        }
        // Any other permanent error means that the call or its persona was deleted meanwhile.
        if (isRetryableError(code)) {
          throw error;
        }
      }
    }
    return 'complete';
  }

  async function deleteUploads(): Promise<SyncOutcome> {
    for (const { id, ...params } of await storedVoicemails
      .where('fileId', 'is not', null)
      .execute()) {
      await database
        .updateTable('privateUploads')
        .set({ isComplete: 0 })
        .where('fileId', '=', id)
        .execute();
      await api.request(uploadEndpoints.delete, { params });
      await database
        .deleteFrom('privateUploads')
        .where('fileId', '=', id)
        .execute();
    }
    return 'complete';
  }

  return {
    isFull: () => lastOutcome === 'full',
    syncUploads: () =>
      mutex.runExclusive(async () => {
        const { history } = await readEnabledScopes(database);
        const outcome = await (history ? uploadVoicemails() : deleteUploads());
        if (outcome !== lastOutcome) {
          lastOutcome = outcome;
          changes.publish(RECOVERY_TOPIC);
        }
      }),
  };
}
