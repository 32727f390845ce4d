import { Mutex } from 'async-mutex';
import { decodeBase64, encodeBase64 } from '../../../common/encoding';
import { getErrorCode } from '../../../common/errors';
import { hashParty, SCREENING_KEY_BYTES } from '../../../common/screening';
import type { ScreenedParty } from '../../../common/screening';
import { screeningEndpoints } from '../../../common/wire/screening';
import type {
  ScreeningChange,
  ScreeningListChange,
} from '../../../common/wire/screening';
import type { ClientContext } from '../../app/clientContext';
import {
  runAfterCommit,
  runTransaction,
} from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import { createRetryingTask } from '../../services/events/retryingTask';
import { selectContacts } from './contactRepository';
import { listContactParties } from './parsing';
import { selectBlockedRows, selectSwitches } from './screeningRepository';
import type { ScreeningUploadsTable } from './tables';

export interface ScreeningUploader {
  /** Commits with the change itself, so that a crash cannot lose the upload. */
  enqueueUpload(transaction: Transaction, personaId: string): Promise<void>;
  flushUploads(): Promise<void>;
}

async function buildScreeningChange(
  transaction: Transaction,
  { personaId, key }: ScreeningUploadsTable,
): Promise<ScreeningChange> {
  const keyBytes = decodeBase64(key);
  const buildList = (parties: ScreenedParty[]): ScreeningListChange => ({
    replaceExisting: true,
    add: parties.map(party => hashParty(keyBytes, party)),
  });
  const switches = await selectSwitches(transaction, personaId);
  const blockedRows = await selectBlockedRows(transaction, personaId);
  // The server learns about contacts only while it needs them.
  const contacts = switches.contactsOnly
    ? await selectContacts(transaction, personaId)
    : [];
  return {
    key,
    ...switches,
    blocked: buildList(
      blockedRows.flatMap((row): ScreenedParty[] =>
        row.lineId ? [row, { kind: 'line', value: row.lineId }] : [row],
      ),
    ),
    contacts: buildList(
      contacts
        .flatMap(listContactParties)
        .filter(({ kind }) => kind === 'number'),
    ),
  };
}

export function createScreeningUploader({
  api,
  database,
  device,
  socket,
  tasks,
}: ClientContext): ScreeningUploader {
  const uploadMutex = new Mutex();

  async function uploadPersona(upload: ScreeningUploadsTable): Promise<void> {
    const { personaId, revision } = upload;
    const body = await runTransaction(database, transaction =>
      buildScreeningChange(transaction, upload),
    );
    await api
      .request(screeningEndpoints.update, { params: { personaId }, body })
      .catch((error: unknown) => {
        // An expired persona must not hold up the others.
        if (getErrorCode(error) !== 'NOT_FOUND') {
          throw error;
        }
      });
    await database
      .updateTable('screeningUploads')
      .set({ uploadedRevision: revision })
      .where('personaId', '=', personaId)
      .execute();
  }

  function flushUploads(): Promise<void> {
    return uploadMutex.runExclusive(async () => {
      const uploads = await database
        .selectFrom('screeningUploads')
        .selectAll()
        .whereRef('revision', '>', 'uploadedRevision')
        .execute();
      for (const upload of uploads) {
        await uploadPersona(upload);
      }
    });
  }

  const startFlush = createRetryingTask({ device, tasks }, flushUploads);

  socket.onConnected(flushUploads);

  return {
    flushUploads,
    async enqueueUpload(transaction, personaId) {
      const key = encodeBase64(
        device.sodium.randombytes_buf(SCREENING_KEY_BYTES),
      );
      await transaction
        .insertInto('screeningUploads')
        .values({ personaId, key, revision: 1, uploadedRevision: 0 })
        .onConflict(conflict =>
          conflict.column('personaId').doUpdateSet(expression => ({
            revision: expression('screeningUploads.revision', '+', 1),
          })),
        )
        .execute();
      runAfterCommit(transaction, startFlush);
    },
  };
}
