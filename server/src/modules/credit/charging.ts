import {
  NO_CREDIT_ERROR_CODES,
  countAffordableUnits,
  countBilledMinutes,
} from '../../../../common/charging';
import type { ChargeKind, Funds } from '../../../../common/charging';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../services/database';
import { getFunds } from './ledger';
import { openMeter } from './meter';
import type { Meter, MeterDependencies, MeterKey } from './meter';
import { findUnitCents } from './rates';
import type { CallCharge, ChargedCall, Charging, TextChargeKey } from './types';

const toTextKey = ({ accountId, chargeId }: TextChargeKey): MeterKey => ({
  accountId,
  kind: 'text',
  referenceId: chargeId,
});

const toCallKey = ({ accountId, callId }: ChargedCall): MeterKey => ({
  accountId,
  kind: 'call',
  referenceId: callId,
});

const getCallCharge = (meter: Meter, minuteCents: number): CallCharge => ({
  minuteCount: meter.getUnitCount(),
  costCents: meter.getTotalCharge().costCents,
  remainingMinutes: countAffordableUnits('call', meter.getFunds(), minuteCents),
});

export function createCharging(
  context: ServerContext,
  dependencies: MeterDependencies,
): Charging {
  const { database, clock } = context;

  function runWithMeter<Result>(
    key: MeterKey,
    outerTransaction: Transaction | undefined,
    operation: (meter: Meter, transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const runOperation = async (transaction: Transaction): Promise<Result> =>
      operation(
        await openMeter(context, dependencies, transaction, key),
        transaction,
      );
    return outerTransaction
      ? runOperation(outerTransaction)
      : database.transaction().execute(runOperation);
  }

  /** Resolves to the unit price, or throws the reason that one unit is refused. */
  async function authoriseUnit(
    transaction: Database,
    kind: ChargeKind,
    e164: string,
    funds: Funds,
  ): Promise<number> {
    const unitCents = await findUnitCents(transaction, kind, e164);
    if (countAffordableUnits(kind, funds, unitCents) === 0) {
      throw new AppError(NO_CREDIT_ERROR_CODES[kind]);
    }
    await dependencies.freeTraffic.assertBelowCeiling(transaction, kind, funds);
    return unitCents;
  }

  return {
    chargeText: (text, outerTransaction) =>
      runWithMeter(
        toTextKey(text),
        outerTransaction,
        async (meter, transaction) => {
          if (meter.getUnitCount() === 0) {
            const unitCents = await authoriseUnit(
              transaction,
              'text',
              text.e164,
              meter.getFunds(),
            );
            await meter.chargeUpTo(1, unitCents);
          }
          return meter.getTotalCharge();
        },
      ),

    refundText: (text, transaction) =>
      runWithMeter(toTextKey(text), transaction, meter =>
        meter.refundDownTo(0),
      ),

    async authoriseCall({ accountId, e164 }, transaction) {
      const executor = transaction ?? database;
      const funds = await getFunds(executor, accountId, clock.now());
      const minuteCents = await authoriseUnit(executor, 'call', e164, funds);
      return {
        minuteCents,
        availableMinutes: countAffordableUnits('call', funds, minuteCents),
      };
    },

    extendCall: (call, transaction) =>
      runWithMeter(toCallKey(call), transaction, async meter => {
        const current = getCallCharge(meter, call.minuteCents);
        if (call.minuteCount > current.minuteCount + current.remainingMinutes) {
          throw new AppError('NO_CREDIT_FOR_CALL');
        }
        await meter.chargeUpTo(call.minuteCount, call.minuteCents);
        return getCallCharge(meter, call.minuteCents);
      }),

    settleCall: (call, transaction) =>
      runWithMeter(toCallKey(call), transaction, async meter => {
        const minuteCount = countBilledMinutes(call.durationMs);
        await meter.refundDownTo(minuteCount);
        await meter.chargeUpTo(minuteCount, call.minuteCents);
        return getCallCharge(meter, call.minuteCents);
      }),
  };
}
