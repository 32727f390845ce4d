import { countFreeUnits } from '../../../../common/charging';
import type { ChargeKind, Funds } from '../../../../common/charging';
import { DAY_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../context';
import type { Database } from '../../services/database';

/** The operator's daily ceiling on allowance use, summed over all accounts. */
export interface FreeTraffic {
  /** Throws FREE_TRAFFIC_PAUSED. An account that holds credit is exempt. */
  assertBelowCeiling(
    database: Database,
    kind: ChargeKind,
    funds: Funds,
  ): Promise<void>;
  recordUse(database: Database, valueCents: number): Promise<void>;
}

export function createFreeTraffic({
  config,
  clock,
  logger,
}: ServerContext): FreeTraffic {
  const ceilingCents = config.FREE_TRAFFIC_DAILY_CENTS;
  const getDayStart = (): Date =>
    new Date(Math.floor(clock.now() / DAY_MS) * DAY_MS);

  return {
    async assertBelowCeiling(database, kind, funds) {
      if (funds.creditCents > 0 || countFreeUnits(kind, funds) === 0) {
        return;
      }
      const day = await database
        .selectFrom('freeTrafficDays')
        .select('valueCents')
        .where('dayStartsAt', '=', getDayStart())
        .executeTakeFirst();
      if ((day?.valueCents ?? 0) >= ceilingCents) {
        throw new AppError('FREE_TRAFFIC_PAUSED');
      }
    },

    async recordUse(database, valueCents) {
      const day = await database
        .insertInto('freeTrafficDays')
        .values({ dayStartsAt: getDayStart(), valueCents })
        .onConflict(conflict =>
          conflict.column('dayStartsAt').doUpdateSet(builder => ({
            valueCents: builder('freeTrafficDays.valueCents', '+', valueCents),
          })),
        )
        .returning('valueCents')
        .executeTakeFirstOrThrow();
      const previousCents = day.valueCents - valueCents;
      if (previousCents < ceilingCents && day.valueCents >= ceilingCents) {
        logger.warn('free traffic reached FREE_TRAFFIC_DAILY_CENTS');
      }
    },
  };
}
