import type { ClientContext } from '../../app/clientContext';
import { runTransaction } from '../../services/database/transaction';
import { erasePlaintext, getPlaintextPath, getStorePath } from './fileStore';
import { MEDIA_TOPIC } from './types';
import type { MediaModule } from './types';

const COLLECTION_DELAY_MS = 200;

interface CollectionDependencies extends Pick<MediaModule, 'deleteUpload'> {
  stopUsingFile(fileId: string): Promise<void>;
}

/**
 * Deletes the files and private uploads whose rows are gone: at start, and after every change.
 * Nothing may be written before the returned promise resolves. It doesn't
 * depend on the database, so a transaction can wait for it.
 */
export function startGarbageCollection(
  { changes, database, device, tasks }: ClientContext,
  { deleteUpload, stopUsingFile }: CollectionDependencies,
): Promise<unknown> {
  const { files } = device;
  const namesAtStart = files.listNames(files.storeDirectory);
  const plaintextErased = erasePlaintext(files);
  let isScheduled = false;

  const deleteOrphanedUploads = (): Promise<void> =>
    runTransaction(database, async transaction => {
      const uploads = await transaction
        .deleteFrom('privateUploads')
        .where('fileId', 'not in', query =>
          query.selectFrom('mediaFiles').select('id'),
        )
        .returning(['personaId', 'uploadId'])
        .execute();
      for (const upload of uploads) {
        await deleteUpload(transaction, upload);
      }
    });

  async function deleteOrphans(): Promise<void> {
    await database
      .deleteFrom('mediaFiles')
      .where('id', 'not in', query =>
        query.selectFrom('mediaFileOwners').select('fileId'),
      )
      .execute();
    await deleteOrphanedUploads();
    const rows = await database.selectFrom('mediaFiles').select('id').execute();
    const fileIds = new Set(rows.map(row => row.id));
    for (const name of await namesAtStart) {
      if (!fileIds.has(name)) {
        await files.delete(getStorePath(files, name));
      }
    }
  }

  async function deleteQueuedFiles(): Promise<void> {
    isScheduled = false;
    const deletions = await database
      .selectFrom('mediaFileDeletions')
      .select('fileId')
      .execute();
    for (const { fileId } of deletions) {
      await stopUsingFile(fileId);
      await files.delete(getPlaintextPath(files, fileId));
      await files.delete(getStorePath(files, fileId));
      await database
        .deleteFrom('mediaFileDeletions')
        .where('fileId', '=', fileId)
        .execute();
    }
    if (deletions.length > 0) {
      await deleteOrphanedUploads();
      changes.publish(MEDIA_TOPIC);
    }
  }

  tasks.run(() => plaintextErased);
  tasks.run(deleteOrphans);
  tasks.onStop(
    changes.subscribe(() => {
      if (!isScheduled) {
        isScheduled = true;
        tasks.runAfter(COLLECTION_DELAY_MS, deleteQueuedFiles);
      }
    }),
  );
  return Promise.allSettled([namesAtStart, plaintextErased]);
}
