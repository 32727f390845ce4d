import { Mutex } from 'async-mutex';
import { SECOND_MS } from '../../../common/clock';
import { getErrorCode } from '../../../common/errors';
import { voicemailEndpoints } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import { CryptoError } from '../../services/crypto/bytes';
import { openSealedItem } from '../../services/crypto/sealedItems';
import { runTransaction } from '../../services/database/transaction';
import type { Database } from '../../services/database/transaction';
import type { Dependencies } from './dependencies';
import type { CallsTable } from './tables';
import { CALLS_TOPIC } from './types';

async function updateCall(
  database: Database,
  id: string,
  values: Partial<CallsTable>,
): Promise<void> {
  await database
    .updateTable('calls')
    .set(values)
    .where('id', '=', id)
    .execute();
}

/** Returns a function that moves every waiting voicemail from the server to the encrypted file store. */
export function createVoicemailFetcher(
  { api, changes, database, device }: ClientContext,
  { lines, media }: Dependencies,
): () => Promise<void> {
  const mutex = new Mutex();

  async function downloadVoicemail(
    call: CallsTable,
    voicemailId: string,
  ): Promise<void> {
    try {
      const line = await lines.getLine(database, call.lineId);
      const sealed = await api.request(voicemailEndpoints.download, {
        params: { voicemailId },
      });
      const content = {
        bytes: openSealedItem(device.sodium, sealed, line.keys),
        name: 'voicemail.wav',
        mimeType: 'audio/wav',
        durationMs: (call.voicemailSeconds ?? 0) * SECOND_MS,
      };
      await runTransaction(database, async transaction => {
        const file = await media.storeBytes(
          call.personaId,
          content,
          transaction,
        );
        await updateCall(transaction, call.id, { voicemailFileId: file.id });
      });
    } catch (error) {
      const isUnrecoverable =
        error instanceof CryptoError || getErrorCode(error) === 'NOT_FOUND';
      if (!isUnrecoverable) {
        throw error;
      }
      await updateCall(database, call.id, { voicemailSeconds: null });
    }
    changes.publish(CALLS_TOPIC);
  }

  return () =>
    mutex.runExclusive(async () => {
      const calls = await database
        .selectFrom('calls')
        .selectAll()
        .where('serverVoicemailId', 'is not', null)
        .$narrowType<{ serverVoicemailId: string }>()
        .execute();
      for (const call of calls) {
        const voicemailId = call.serverVoicemailId;
        if (!call.voicemailFileId) {
          await downloadVoicemail(call, voicemailId);
        }
        await api.request(voicemailEndpoints.delete, {
          params: { voicemailId },
        });
        await updateCall(database, call.id, { serverVoicemailId: null });
      }
    });
}
