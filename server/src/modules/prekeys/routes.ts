import { HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import { prekeyEndpoints } from '../../../../common/wire/prekeys';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../services/rateLimits';
import type { LinesModule } from '../lines';
import { claimBundle, storePrekeyUpload } from './bundles';
import { countUnclaimedPrekeys } from './repository';

const UPLOAD_BODY_LIMIT_BYTES = 256 * 2 ** 10;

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

export function registerPrekeyRoutes(
  { clock, database, http, rateLimits }: ServerContext,
  lines: LinesModule,
): void {
  http.route(
    prekeyEndpoints.upload,
    ({ accountId, params: { lineId }, body }) =>
      database.transaction().execute(async transaction => {
        await lines.requireOwned(accountId, lineId, transaction);
        if (!(await lines.lockLine(transaction, lineId))) {
          throw new AppError('NOT_FOUND', 'lineId was deleted');
        }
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
