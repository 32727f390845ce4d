import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../common/clock';
import { getErrorCode } from '../../../common/errors';
import { ENVELOPE_RETENTION_MS } from '../../../common/limits';
import { voicemailEndpoints } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import { CryptoError } from '../../services/crypto/bytes';
import { openSealedItem } from '../../services/crypto/sealedItems';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { FileContent } from '../media/types';
import type { Dependencies } from './dependencies';
import type { CallsTable } from './tables';
import { CALLS_TOPIC } from './types';

export interface Voicemails {
  /** Moves every waiting voicemail from the server to the encrypted file store. */
  fetchVoicemails(): Promise<void>;
  /** Queues the deletion of the server's copy. */
  deleteServerCopy(
    transaction: Transaction,
    personaId: string,
    voicemailId: string,
  ): Promise<void>;
}

type WaitingCall = CallsTable & { serverVoicemailId: string };

export function createVoicemails(
  { api, changes, database, device, outbox }: ClientContext,
  { lines, media }: Dependencies,
): Voicemails {
  const mutex = new Mutex();

  const enqueueDeletion = outbox.register<{ voicemailId: string }>(
    'calls.delete-voicemail',
    {
      timeoutMs: ENVELOPE_RETENTION_MS,
      async send({ payload }) {
        await api.request(voicemailEndpoints.delete, { params: payload });
      },
    },
  );

  const deleteServerCopy: Voicemails['deleteServerCopy'] = (
    transaction,
    personaId,
    voicemailId,
  ) =>
    enqueueDeletion(transaction, {
      id: voicemailId,
      personaId,
      queueKey: `voicemail-deletions:${personaId}`,
      payload: { voicemailId },
    });

  /** Null if the recording has expired or cannot be decrypted. */
  async function downloadAudio(call: WaitingCall): Promise<FileContent | null> {
    try {
      const line = await lines.getLine(database, call.lineId);
      const sealed = await api.request(voicemailEndpoints.download, {
        params: { voicemailId: call.serverVoicemailId },
      });
      return {
        bytes: openSealedItem(device.sodium, sealed, line.keys),
        name: 'voicemail.wav',
        mimeType: 'audio/wav',
        durationMs: (call.voicemailSeconds ?? 0) * SECOND_MS,
      };
    } catch (error) {
      if (error instanceof CryptoError || getErrorCode(error) === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  }

  const storeAudio = (
    { id, personaId, serverVoicemailId }: WaitingCall,
    audio: FileContent | null,
  ): Promise<void> =>
    runTransaction(database, async transaction => {
      const update = transaction.updateTable('calls').where('id', '=', id);
      const storedCall = await update
        .set({ serverVoicemailId: null })
        .returning('id')
        .executeTakeFirst();
      // The call may have been deleted during the download.
      if (!storedCall) {
        return;
      }
      const file =
        audio && (await media.storeBytes(personaId, audio, transaction));
      await update
        .set(file ? { voicemailFileId: file.id } : { voicemailSeconds: null })
        .execute();
      await deleteServerCopy(transaction, personaId, serverVoicemailId);
      changes.publish(CALLS_TOPIC, transaction);
    });

  return {
    deleteServerCopy,
    fetchVoicemails: () =>
      mutex.runExclusive(async () => {
        const calls = await database
          .selectFrom('calls')
          .selectAll()
          .where('serverVoicemailId', 'is not', null)
          .$narrowType<{ serverVoicemailId: string }>()
          .execute();
        for (const call of calls) {
          await storeAudio(call, await downloadAudio(call));
        }
      }),
  };
}
