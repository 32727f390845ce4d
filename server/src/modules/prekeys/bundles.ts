// A phone refreshes all its lines as it connects. So that polling two lines'
// bundles cannot link them, no upload has a visible effect before UTC midnight.

import { DAY_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { EndpointBody } from '../../../../common/wire/endpoint';
import { MAX_ONE_TIME_PREKEYS } from '../../../../common/wire/prekeys';
import type {
  PrekeyBundle,
  prekeyEndpoints,
} from '../../../../common/wire/prekeys';
import type { Database, Transaction } from '../../services/database';
import type { LiveLine } from '../lines';
import {
  claimOneTimePrekey,
  countUnclaimedPrekeys,
  lockVacancyCount,
  serveReusablePrekeys,
  storeOneTimePrekeys,
  upsertSignedPrekeys,
} from './repository';

type PrekeyUpload = EndpointBody<typeof prekeyEndpoints.upload>;

const MAX_STORED_PREKEYS = 2 * MAX_ONE_TIME_PREKEYS;

const getNextMidnight = (now: number): Date =>
  new Date((Math.floor(now / DAY_MS) + 1) * DAY_MS);

/** How many one-time keys of each kind can become claimable now without changing how many the line offers today. */
async function countVacancies(
  transaction: Transaction,
  lineId: string,
  upload: PrekeyUpload,
  now: number,
): Promise<number> {
  const storedCount = await lockVacancyCount(transaction, lineId);
  if (storedCount === undefined) {
    return upload.oneTimePrekeys.length;
  }
  const droppedCount = upload.replaceExisting
    ? await countUnclaimedPrekeys(transaction, { lineId, kind: 'curve' }, now)
    : 0;
  return storedCount + droppedCount;
}

export async function storePrekeyUpload(
  transaction: Transaction,
  lineId: string,
  upload: PrekeyUpload,
  now: number,
): Promise<void> {
  const vacancyCount = await countVacancies(transaction, lineId, upload, now);
  await upsertSignedPrekeys(
    transaction,
    lineId,
    {
      signedPrekey: upload.signedPrekey,
      kemPrekey: upload.lastResortKemPrekey,
    },
    Math.max(0, vacancyCount - upload.oneTimePrekeys.length),
  );
  for (const [kind, prekeys] of [
    ['curve', upload.oneTimePrekeys],
    ['signed', upload.oneTimeSignedPrekeys ?? []],
    ['kem', upload.oneTimeKemPrekeys],
  ] as const) {
    const pool = { lineId, kind };
    const rows = prekeys.map((prekey, index) => ({
      ...prekey,
      claimableAt: index < vacancyCount ? new Date(0) : getNextMidnight(now),
    }));
    await storeOneTimePrekeys(transaction, pool, rows, upload.replaceExisting);
    if ((await countUnclaimedPrekeys(transaction, pool)) > MAX_STORED_PREKEYS) {
      throw new AppError(
        'PAYLOAD_TOO_LARGE',
        `the line would hold more than ${MAX_STORED_PREKEYS} ${kind} prekeys`,
      );
    }
  }
}

/** A one-time key while any remain, and then the reusable one. */
async function claimSignedPrekey(
  database: Database,
  lineId: string,
  kind: 'signed' | 'kem',
  now: number,
): Promise<PrekeyBundle['signedPrekey']> {
  const oneTime = await claimOneTimePrekey(database, { lineId, kind }, now);
  if (oneTime?.signature) {
    return { ...oneTime, signature: oneTime.signature };
  }
  const reusable = await serveReusablePrekeys(
    database,
    lineId,
    getNextMidnight(now),
  );
  if (!reusable) {
    throw new AppError('RECIPIENT_NOT_READY', 'the line has no prekeys yet');
  }
  return kind === 'kem' ? reusable.kemPrekey : reusable.signedPrekey;
}

export async function claimBundle(
  database: Database,
  { id: lineId, identityPublicKey }: LiveLine,
  now: number,
): Promise<PrekeyBundle> {
  const curve = await claimOneTimePrekey(
    database,
    { lineId, kind: 'curve' },
    now,
  );
  return {
    identityPublicKey,
    signedPrekey: await claimSignedPrekey(database, lineId, 'signed', now),
    kemPrekey: await claimSignedPrekey(database, lineId, 'kem', now),
    oneTimePrekey: curve ? { id: curve.id, publicKey: curve.publicKey } : null,
  };
}
