import { DAY_MS, HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import {
  MAX_ONE_TIME_PREKEYS,
  prekeyEndpoints,
} from '../../../../common/wire/prekeys';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';
import type { EndpointBody } from '../../../../common/wire/endpoint';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../services/database';
import type { RateLimit } from '../../services/rateLimits';
import type { LinesModule, LiveLine } from '../lines';
import {
  claimOneTimePrekey,
  countUnclaimedPrekeys,
  findSignedPrekeys,
  storeOneTimePrekeys,
  upsertSignedPrekeys,
} from './repository';

const UPLOAD_BODY_LIMIT_BYTES = 256 * 2 ** 10;
const MAX_STORED_PREKEYS = 2 * MAX_ONE_TIME_PREKEYS;

const CLAIM_LIMIT: RateLimit = {
  name: 'prekeyClaims',
  maxCount: 500,
  windowMs: HOUR_MS,
};

/** Keeps one account from draining a line's one-time keys. */
export const CLAIMS_PER_LINE_LIMIT: RateLimit = {
  name: 'prekeyClaimsPerLine',
  maxCount: 20,
  windowMs: HOUR_MS,
};

const getNextMidnight = (now: number): number =>
  (Math.floor(now / DAY_MS) + 1) * DAY_MS;

/** Deleting a line locks it before its prekeys, so an upload must use the same order. */
async function lockLine(
  transaction: Transaction,
  lineId: string,
): Promise<void> {
  await transaction
    .selectFrom('lines')
    .select('id')
    .where('id', '=', lineId)
    .forKeyShare()
    .executeTakeFirstOrThrow(
      () => new AppError('NOT_FOUND', 'lineId was deleted'),
    );
}

async function storePrekeyUpload(
  transaction: Transaction,
  lineId: string,
  upload: EndpointBody<typeof prekeyEndpoints.upload>,
  now: number,
): Promise<void> {
  const { replaceExisting } = upload;
  const isTopUp =
    !replaceExisting && (await findSignedPrekeys(transaction, lineId));
  // A phone tops up all its lines as it connects, so anyone polling their bundles could link them.
  const claimableAt = new Date(isTopUp ? getNextMidnight(now) : 0);
  await upsertSignedPrekeys(transaction, lineId, upload);
  for (const [kind, prekeys] of [
    ['curve', upload.oneTimePrekeys],
    ['kem', upload.oneTimeKemPrekeys],
  ] as const) {
    const pool = { lineId, kind };
    await storeOneTimePrekeys(transaction, pool, prekeys, {
      replaceExisting,
      claimableAt,
    });
    if ((await countUnclaimedPrekeys(transaction, pool)) > MAX_STORED_PREKEYS) {
      throw new AppError(
        'PAYLOAD_TOO_LARGE',
        `the line would hold more than ${MAX_STORED_PREKEYS} ${kind} prekeys`,
      );
    }
  }
}

async function claimBundle(
  database: Database,
  { id: lineId, identityPublicKey }: LiveLine,
  now: number,
): Promise<PrekeyBundle> {
  const signed = await findSignedPrekeys(database, lineId);
  if (!signed) {
    throw new AppError('RECIPIENT_NOT_READY', 'the line has no prekeys yet');
  }
  const curve = await claimOneTimePrekey(
    database,
    { lineId, kind: 'curve' },
    now,
  );
  const kem = await claimOneTimePrekey(database, { lineId, kind: 'kem' }, now);
  return {
    identityPublicKey,
    signedPrekey: signed.signedPrekey,
    kemPrekey: kem?.signature
      ? { ...kem, signature: kem.signature }
      : signed.lastResortKemPrekey,
    oneTimePrekey: curve ? { id: curve.id, publicKey: curve.publicKey } : null,
  };
}

export function registerPrekeyRoutes(
  { clock, database, http, rateLimits }: ServerContext,
  lines: LinesModule,
): void {
  http.route(
    prekeyEndpoints.upload,
    ({ accountId, params: { lineId }, body }) =>
      database.transaction().execute(async transaction => {
        await lines.requireOwned(accountId, lineId, transaction);
        await lockLine(transaction, lineId);
        await storePrekeyUpload(transaction, lineId, body, clock.now());
        return {};
      }),
    { bodyLimit: UPLOAD_BODY_LIMIT_BYTES },
  );

  http.route(
    prekeyEndpoints.count,
    async ({ accountId, params: { lineId } }) => {
      await lines.requireOwned(accountId, lineId);
      const [oneTimePrekeyCount, oneTimeKemPrekeyCount] = await Promise.all([
        countUnclaimedPrekeys(database, { lineId, kind: 'curve' }),
        countUnclaimedPrekeys(database, { lineId, kind: 'kem' }),
      ]);
      return { oneTimePrekeyCount, oneTimeKemPrekeyCount };
    },
  );

  http.route(
    prekeyEndpoints.claimBundle,
    async ({ accountId, params: { lineId } }) => {
      await rateLimits.consume(CLAIM_LIMIT, accountId);
      await rateLimits.consume(CLAIMS_PER_LINE_LIMIT, `${accountId}:${lineId}`);
      const line = await lines.findById(lineId);
      if (!line) {
        throw new AppError('RECIPIENT_UNAVAILABLE', 'lineId is not live');
      }
      return claimBundle(database, line, clock.now());
    },
  );
}
