import {
  computeCharge,
  countAffordableUnits,
} from '../../../../common/charging';
import type { Charge, ChargeKind, Funds } from '../../../../common/charging';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../services/database';
import type { FreeTraffic } from './freeTraffic';
import {
  appendEntries,
  getFunds,
  getPeriodStart,
  listChargedUnits,
  lockLedger,
} from './ledger';
import type { LedgerEntry } from './ledger';
import type { NotifyChange } from './notifier';

export interface MeterKey {
  accountId: string;
  kind: ChargeKind;
  referenceId: string;
}

/** The units charged for one text or call. Valid until its transaction ends. */
export interface Meter {
  getFunds(): Funds;
  getUnitCount(): number;
  getTotalCharge(): Charge;
  /** Adds units up to a total of `unitCount`, as far as funds allow. */
  chargeUpTo(unitCount: number, unitCents: number): Promise<void>;
  /** Reverses the latest units down to a total of `unitCount`. */
  refundDownTo(unitCount: number): Promise<void>;
}

export interface MeterDependencies {
  freeTraffic: FreeTraffic;
  notifyChange: NotifyChange;
}

/** Locks the account's ledger for the rest of `transaction`. */
export async function openMeter(
  { clock, crypto }: ServerContext,
  { freeTraffic, notifyChange }: MeterDependencies,
  transaction: Transaction,
  { accountId, kind, referenceId }: MeterKey,
): Promise<Meter> {
  await lockLedger(transaction, accountId);
  const now = clock.now();
  const referenceHash = crypto.computeKeyedHash(`ledger:${kind}`, referenceId);
  const units = await listChargedUnits(transaction, accountId, referenceHash);
  let funds = await getFunds(transaction, accountId, now);

  async function saveEntries(entries: LedgerEntry[]): Promise<void> {
    if (entries.length > 0) {
      await appendEntries(transaction, entries);
      await notifyChange(accountId, transaction);
      funds = await getFunds(transaction, accountId, now);
    }
  }

  async function chargeUpTo(
    unitCount: number,
    unitCents: number,
  ): Promise<void> {
    const addedUnitCount = Math.min(
      Math.max(0, unitCount - units.length),
      countAffordableUnits(kind, funds, unitCents),
    );
    const { freeUnitCount } = computeCharge(kind, funds, {
      unitCount: addedUnitCount,
      unitCents,
    });
    const entries = Array.from({ length: addedUnitCount }, (_, index) => ({
      accountId,
      kind,
      referenceHash,
      unitCount: 1,
      freeUnitCount: index < freeUnitCount ? 1 : 0,
      amountCents: index < freeUnitCount ? 0 : -unitCents,
      periodStartsAt: getPeriodStart(now),
      createdAt: new Date(now),
    }));
    units.push(...entries);
    await saveEntries(entries);
    if (freeUnitCount > 0) {
      await freeTraffic.recordUse(transaction, freeUnitCount * unitCents);
    }
  }

  function refundDownTo(unitCount: number): Promise<void> {
    const refundedUnits = units.splice(unitCount).reverse();
    return saveEntries(
      refundedUnits.map(unit => ({
        ...unit,
        unitCount: -unit.unitCount,
        freeUnitCount: -unit.freeUnitCount,
        amountCents: -unit.amountCents,
        createdAt: new Date(now),
      })),
    );
  }

  return {
    getFunds: () => funds,
    getUnitCount: () => units.length,
    getTotalCharge: () => ({
      freeUnitCount: units.reduce((sum, unit) => sum + unit.freeUnitCount, 0),
      costCents: units.reduce((sum, unit) => sum - unit.amountCents, 0),
    }),
    chargeUpTo,
    refundDownTo,
  };
}
