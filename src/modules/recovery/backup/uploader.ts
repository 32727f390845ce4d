import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../../common/clock';
import { encodeBase64 } from '../../../../common/encoding';
import {
  BACKUP_QUOTA_BYTES,
  backupEndpoints,
  MAX_BACKUP_BATCH_BYTES,
  MAX_BACKUP_RECORD_BYTES,
} from '../../../../common/wire/recovery';
import type { BackupBatch } from '../../../../common/wire/recovery';
import type { ClientContext } from '../../../app/clientContext';
import { runTransaction } from '../../../services/database/transaction';
import { createRetryingTask } from '../../../services/events/retryingTask';
import { usedBytesSetting } from '../settings';
import { RECOVERY_TOPIC } from '../types';
import { selectPendingChanges } from './pendingChanges';
import type { PendingChange } from './pendingChanges';
import { createRecordCodec } from './recordCodec';
import type { RecordCodec } from './recordCodec';
import type { VoicemailBackup } from './voicemailBackup';

/** Lets a message's insertion, status changes and receipt share one request. */
const UPLOAD_DELAY_MS = SECOND_MS;

interface Upload {
  body: BackupBatch;
  revisionsById: Map<string, number>;
}

/** Takes the longest prefix of `pendingChanges` that fits one request. */
function buildUpload(
  codec: RecordCodec,
  pendingChanges: PendingChange[],
): Upload {
  const body: BackupBatch = { records: [], deletedIds: [] };
  const revisionsById = new Map<string, number>();
  let byteCount = 0;
  for (const { revision, tableName, rowKey, row } of pendingChanges) {
    const id = codec.computeId(tableName, rowKey);
    const ciphertext =
      row && codec.encryptRow({ id, tableName, content: row.content });
    if (row && ciphertext && ciphertext.length <= MAX_BACKUP_RECORD_BYTES) {
      byteCount += ciphertext.length;
      if (byteCount > MAX_BACKUP_BATCH_BYTES) {
        break;
      }
      body.records.push({
        id,
        personaId: row.personaId,
        ciphertext: encodeBase64(ciphertext),
      });
    } else {
      body.deletedIds.push(id);
    }
    revisionsById.set(id, revision);
  }
  return { body, revisionsById };
}

/** Keeps the server's copy current. Returns a function that uploads every pending change now. */
export function startUploader(
  context: ClientContext,
  voicemailBackup: VoicemailBackup,
): () => Promise<void> {
  const { api, changes, database, device, socket, tasks } = context;
  const uploadMutex = new Mutex();
  let isScheduled = false;

  async function sendUpload({ body, revisionsById }: Upload): Promise<void> {
    const { usedBytes, refusedIds } = await api.request(
      backupEndpoints.update,
      { body },
    );
    const refusedRevisions = refusedIds.flatMap(
      id => revisionsById.get(id) ?? [],
    );
    const acceptedRevisions = [...revisionsById.values()].filter(
      revision => !refusedRevisions.includes(revision),
    );
    // A row that changed during the request has a new revision, and stays queued.
    await runTransaction(database, async transaction => {
      await transaction
        .deleteFrom('backupChanges')
        .where('revision', 'in', acceptedRevisions)
        .execute();
      if (usedBytes < BACKUP_QUOTA_BYTES) {
        await transaction
          .updateTable('backupChanges')
          .set({ isRefused: 0 })
          .where('isRefused', '=', 1)
          .execute();
      }
      await transaction
        .updateTable('backupChanges')
        .set({ isRefused: 1 })
        .where('revision', 'in', refusedRevisions)
        .execute();
      await usedBytesSetting.write(transaction, usedBytes);
      changes.publish(RECOVERY_TOPIC, transaction);
    });
  }

  const flushRecords = (): Promise<void> =>
    uploadMutex.runExclusive(async () => {
      let pendingChanges = await runTransaction(database, selectPendingChanges);
      while (pendingChanges.length > 0) {
        await sendUpload(
          buildUpload(createRecordCodec(context), pendingChanges),
        );
        pendingChanges = await runTransaction(database, selectPendingChanges);
      }
    });

  async function flushBackup(): Promise<void> {
    await flushRecords();
    await voicemailBackup.syncUploads();
    // Syncing changes rows too.
    await flushRecords();
  }

  const startFlush = createRetryingTask(context, async () => {
    if (socket.getStatus() === 'connected') {
      await flushBackup();
    }
  });

  function scheduleFlush(): void {
    if (!isScheduled) {
      isScheduled = true;
      tasks.runAfter(UPLOAD_DELAY_MS, async () => {
        isScheduled = false;
        startFlush();
      });
    }
  }

  socket.onStatusChange(startFlush);
  tasks.onStop(changes.subscribe(scheduleFlush));
  // Timers do not run while the app is suspended.
  tasks.onStop(device.appState.onChange(startFlush));
  return flushBackup;
}
