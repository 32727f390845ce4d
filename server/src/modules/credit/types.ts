import type { Charge } from '../../../../common/charging';
import type { Usage } from '../../../../common/wire/credit';
import type { Transaction } from '../../services/database';

export interface TextChargeKey {
  accountId: string;
  /** Unique to one message and one recipient. Stored only as a keyed hash. */
  chargeId: string;
}

export interface CallAuthorisation {
  /** Fixed for the whole call. */
  minuteCents: number;
  /** Minutes that allowance and credit cover now; at least 1. */
  availableMinutes: number;
}

export interface ChargedCall {
  accountId: string;
  callId: string;
  /** From `authoriseCall`. */
  minuteCents: number;
}

export interface CallCharge {
  /** Totals for the call so far. */
  minuteCount: number;
  costCents: number;
  /** Further minutes that allowance and credit cover now. */
  remainingMinutes: number;
}

/**
 * Every method joins `transaction` when given, and notifies the phone on commit.
 * Refusals are `AppError`s: PREMIUM_RATE_NUMBER, NO_RATE_FOR_COUNTRY,
 * FREE_TRAFFIC_PAUSED, NO_CREDIT_FOR_TEXT and NO_CREDIT_FOR_CALL.
 */
export interface Charging {
  /** Idempotent by `chargeId`; after a refund the same id is charged anew. */
  chargeText(
    text: TextChargeKey & { e164: string },
    transaction?: Transaction,
  ): Promise<Charge>;
  /** Returns the allowance or credit. Does nothing unless `chargeId` is charged. */
  refundText(text: TextChargeKey, transaction?: Transaction): Promise<void>;
  /** Call before dialling. Reserves nothing, so an unanswered call needs no settling. */
  authoriseCall(
    call: { accountId: string; e164: string },
    transaction?: Transaction,
  ): Promise<CallAuthorisation>;
  /**
   * Raises the call's total to `minuteCount`, or throws NO_CREDIT_FOR_CALL. Idempotent.
   * Call it as each minute starts (1 on answer), never earlier, so that a crash bills no unused minute.
   */
  extendCall(
    call: ChargedCall & { minuteCount: number },
    transaction?: Transaction,
  ): Promise<CallCharge>;
  /** Corrects the total to the started minutes of `durationMs`, as far as funds allow. Idempotent. */
  settleCall(
    call: ChargedCall & { durationMs: number },
    transaction?: Transaction,
  ): Promise<CallCharge>;
}

export interface CreditModule extends Charging {
  getUsage(accountId: string): Promise<Usage>;
}
