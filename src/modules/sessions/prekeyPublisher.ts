import { Mutex } from 'async-mutex';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../common/clock';
import { getErrorCode, isRetryableError } from '../../../common/errors';
import {
  ENVELOPE_RETENTION_MS,
  OUTBOX_TIMEOUT_MS,
} from '../../../common/limits';
import { prekeyEndpoints } from '../../../common/wire/prekeys';
import type { ClientContext } from '../../app/clientContext';
import { generateRandomUint32 } from '../../services/crypto/bytes';
import {
  generateCurvePrekey,
  generateKemPrekey,
  signPrekey,
  toPublicPrekey,
} from '../../services/crypto/sessions/prekeys';
import type { Prekey } from '../../services/crypto/sessions/prekeys';
import { runTransaction } from '../../services/database/transaction';
import type { Transaction } from '../../services/database/transaction';
import type { OwnLine } from '../../services/inbox/types';
import type { LinesModule } from '../lines/types';
import {
  countCurrentPrekeys,
  deleteReplacedPrekeys,
  findPublication,
  insertPrekeys,
  markOtherPrekeysReplaced,
  savePublication,
} from './prekeyRepository';
import type { PrekeyPublication } from './prekeyRepository';

export const MIN_ONE_TIME_PREKEYS = 30;
export const MIN_ROTATION_INTERVAL_MS = 4 * DAY_MS;
/** Lines that always rotated together could be linked by polling their bundles. */
export const ROTATION_JITTER_MS = 6 * DAY_MS;
/** The server can serve a replaced key until midnight. An envelope can then wait in its sender's outbox and in the server's queue. */
export const REPLACED_PREKEY_RETENTION_MS =
  DAY_MS + OUTBOX_TIMEOUT_MS + ENVELOPE_RETENTION_MS;

/** ML-KEM key generation blocks the JavaScript thread, so uploads are small and spaced out. */
const PREKEYS_PER_UPLOAD = 6;
const UPLOAD_INTERVAL_MS = SECOND_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
/** Bounds the storage and work that draining a line's prekeys can cause between rotations. */
const MAX_CURRENT_PREKEYS = 1000;

export interface PrekeyPublisher {
  publishPrekeys(lineId: string): Promise<void>;
  /** Rotates and tops up the line's prekeys in the background. */
  scheduleRefresh(lineId: string): void;
  refreshAllLines(): Promise<void>;
}

export function createPrekeyPublisher(
  { api, clock, database, device: { sodium }, socket, tasks }: ClientContext,
  lines: LinesModule,
): PrekeyPublisher {
  const uploadMutex = new Mutex();
  const scheduledLineIds = new Set<string>();

  /** Rejects with NOT_FOUND, not a foreign key error, if the line was deleted meanwhile. */
  const writeForLine = (
    lineId: string,
    write: (transaction: Transaction) => Promise<void>,
  ): Promise<void> =>
    runTransaction(database, async transaction => {
      await lines.getLine(transaction, lineId);
      await write(transaction);
    });

  /**
   * Uploads new one-time prekeys and returns all that it stored. A failed upload
   * is never repeated, because the server may have handed its keys out already.
   */
  async function uploadPrekeys(
    line: OwnLine,
    { signedPrekeys }: PrekeyPublication,
    newReusablePrekeys: Prekey[],
  ): Promise<Prekey[]> {
    const batch = { length: PREKEYS_PER_UPLOAD };
    const curvePrekeys = Array.from(batch, () => generateCurvePrekey(sodium));
    const signedCurvePrekeys = Array.from(batch, () =>
      generateCurvePrekey(sodium),
    );
    const kemPrekeys = Array.from(batch, () => generateKemPrekey(sodium));
    const oneTime = [...curvePrekeys, ...signedCurvePrekeys, ...kemPrekeys];
    await writeForLine(line.id, transaction =>
      insertPrekeys(transaction, line.id, {
        reusable: newReusablePrekeys,
        oneTime,
      }),
    );
    await api.request(prekeyEndpoints.upload, {
      params: { lineId: line.id },
      body: {
        ...signedPrekeys,
        replaceExisting: newReusablePrekeys.length > 0,
        oneTimePrekeys: curvePrekeys.map(toPublicPrekey),
        oneTimeSignedPrekeys: signedCurvePrekeys.map(prekey =>
          signPrekey(sodium, prekey, line.keys.identity),
        ),
        oneTimeKemPrekeys: kemPrekeys.map(prekey =>
          signPrekey(sodium, prekey, line.keys.identity),
        ),
      },
    });
    return [...newReusablePrekeys, ...oneTime];
  }

  /** Replaces one-time prekeys too, so that the secrets of claimed but unused ones expire. */
  async function rotatePrekeys(line: OwnLine): Promise<void> {
    const curvePrekey = generateCurvePrekey(sodium);
    const kemPrekey = generateKemPrekey(sodium);
    const jitterMs = generateRandomUint32(sodium) % ROTATION_JITTER_MS;
    const publication = {
      signedPrekeys: {
        signedPrekey: signPrekey(sodium, curvePrekey, line.keys.identity),
        lastResortKemPrekey: signPrekey(sodium, kemPrekey, line.keys.identity),
      },
      rotatesAt: clock.now() + MIN_ROTATION_INTERVAL_MS + jitterMs,
    };
    const prekeys = await uploadPrekeys(line, publication, [
      curvePrekey,
      kemPrekey,
    ]);
    const prekeyIds = prekeys.map(({ id }) => id);
    await writeForLine(line.id, async transaction => {
      await savePublication(transaction, line.id, publication);
      await markOtherPrekeysReplaced(
        transaction,
        line.id,
        prekeyIds,
        clock.now(),
      );
    });
  }

  /** Makes at most one upload, and schedules the next. */
  async function refreshPrekeys(lineId: string): Promise<void> {
    const line = await lines.getLine(database, lineId);
    const publication = await findPublication(database, lineId);
    if (!publication || publication.rotatesAt <= clock.now()) {
      await rotatePrekeys(line);
      scheduleRefresh(lineId);
      return;
    }
    if ((await countCurrentPrekeys(database, lineId)) >= MAX_CURRENT_PREKEYS) {
      return;
    }
    const { oneTimePrekeyCount, oneTimeKemPrekeyCount } = await api.request(
      prekeyEndpoints.count,
      { params: { lineId } },
    );
    if (
      Math.min(oneTimePrekeyCount, oneTimeKemPrekeyCount) < MIN_ONE_TIME_PREKEYS
    ) {
      await uploadPrekeys(line, publication, []);
      scheduleRefresh(lineId);
    }
  }

  async function publishPrekeys(lineId: string): Promise<void> {
    try {
      await uploadMutex.runExclusive(() => refreshPrekeys(lineId));
    } catch (error) {
      // Without a connection, the next one triggers the retry.
      if (
        isRetryableError(getErrorCode(error)) &&
        socket.getStatus() === 'connected'
      ) {
        scheduleRefresh(lineId, RETRY_INTERVAL_MS);
      }
      throw error;
    }
  }

  async function refreshInBackground(lineId: string): Promise<void> {
    try {
      await publishPrekeys(lineId);
    } catch (error) {
      // NOT_FOUND means that the line was deleted meanwhile.
      if (getErrorCode(error) !== 'NOT_FOUND') {
        throw error;
      }
    }
  }

  function scheduleRefresh(
    lineId: string,
    delayMs: number = UPLOAD_INTERVAL_MS,
  ): void {
    if (scheduledLineIds.has(lineId)) {
      return;
    }
    scheduledLineIds.add(lineId);
    tasks.runAfter(delayMs, () => {
      scheduledLineIds.delete(lineId);
      return refreshInBackground(lineId);
    });
  }

  return {
    publishPrekeys,
    scheduleRefresh,
    async refreshAllLines() {
      await deleteReplacedPrekeys(
        database,
        clock.now() - REPLACED_PREKEY_RETENTION_MS,
      );
      for (const line of await lines.listNumberLines(database)) {
        tasks.run(() => refreshInBackground(line.id));
      }
    },
  };
}
