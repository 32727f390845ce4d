import type { Generated } from 'kysely';
import type { ChargeKind } from '../../../../common/charging';
import type { Rate, TopUpStatus } from '../../../../common/wire/credit';

/** A refund is a new entry with the opposite signs. */
export interface LedgerEntriesTable {
  sequence: Generated<number>;
  accountId: string;
  kind: ChargeKind | 'topUp';
  /** A keyed hash shared by the entries of one text, call or order. */
  referenceHash: Buffer;
  unitCount: number;
  freeUnitCount: number;
  /** The change in balance: negative for a charge. */
  amountCents: number;
  /** The allowance period that `freeUnitCount` applies to. */
  periodStartsAt: Date;
  createdAt: Date;
}

export interface TopUpsTable {
  id: Generated<string>;
  accountId: string | null;
  store: string;
  receiptHash: Buffer;
  /** Kept only while `status` is pending. */
  encryptedReceipt: Buffer | null;
  orderHash: Buffer | null;
  amountCents: number | null;
  status: TopUpStatus;
  createdAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    rates: Rate;
    ledgerEntries: LedgerEntriesTable;
    /** Maintained by a trigger on `ledgerEntries`. */
    creditBalances: { accountId: string; creditCents: Generated<number> };
    /** Maintained by a trigger on `ledgerEntries`. */
    allowanceUsage: {
      accountId: string;
      periodStartsAt: Date;
      textsUsed: number;
      minutesUsed: number;
    };
    freeTrafficDays: { dayStartsAt: Date; valueCents: number };
    topUps: TopUpsTable;
  }
}
