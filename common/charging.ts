import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { MINUTE_MS } from './clock';
import { AppError } from './errors';
import { MONTHLY_FREE_MINUTES, MONTHLY_FREE_TEXTS } from './limits';
import type { Rate, Usage } from './wire/credit';

/** A unit is one text to one recipient, or one started minute of a call. */
export type ChargeKind = 'text' | 'call';

export type Funds = Pick<Usage, 'textsUsed' | 'minutesUsed' | 'creditCents'>;

export interface Charge {
  /** Units taken from the allowance. */
  freeUnitCount: number;
  costCents: number;
}

/** The credit that each store product adds. */
export const PACK_CENTS_BY_ID: ReadonlyMap<string, number> = new Map([
  ['app.selvary.credit.500', 500],
  ['app.selvary.credit.1000', 1000],
  ['app.selvary.credit.2500', 2500],
]);

export const NO_CREDIT_ERROR_CODES = {
  text: 'NO_CREDIT_FOR_TEXT',
  call: 'NO_CREDIT_FOR_CALL',
} as const;

/** The UTC calendar month that contains `time`. */
export function getAllowancePeriod(time: number): {
  startsAt: number;
  resetsAt: number;
} {
  const date = new Date(time);
  return {
    startsAt: Date.UTC(date.getUTCFullYear(), date.getUTCMonth()),
    resetsAt: Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1),
  };
}

export const countBilledMinutes = (durationMs: number): number =>
  Math.ceil(Math.max(0, durationMs) / MINUTE_MS);

export const countFreeUnits = (kind: ChargeKind, funds: Funds): number =>
  Math.max(
    0,
    kind === 'text'
      ? MONTHLY_FREE_TEXTS - funds.textsUsed
      : MONTHLY_FREE_MINUTES - funds.minutesUsed,
  );

export const countAffordableUnits = (
  kind: ChargeKind,
  funds: Funds,
  unitCents: number,
): number =>
  countFreeUnits(kind, funds) + Math.floor(funds.creditCents / unitCents);

/** Allowance first, then credit. The result may exceed `funds.creditCents`. */
export function computeCharge(
  kind: ChargeKind,
  funds: Funds,
  { unitCount, unitCents }: { unitCount: number; unitCents: number },
): Charge {
  const freeUnitCount = Math.min(unitCount, countFreeUnits(kind, funds));
  return { freeUnitCount, costCents: (unitCount - freeUnitCount) * unitCents };
}

/** The country whose rate applies to `e164`. Throws PREMIUM_RATE_NUMBER, NO_RATE_FOR_COUNTRY or INVALID_NUMBER. */
export function getDestinationCountry(e164: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) {
    throw new AppError('INVALID_NUMBER');
  }
  if (number.getType() === 'PREMIUM_RATE') {
    throw new AppError('PREMIUM_RATE_NUMBER');
  }
  // A range that is missing from the metadata is priced as its calling code's main country.
  const country = number.country ?? number.getPossibleCountries()[0];
  if (!country) {
    throw new AppError('NO_RATE_FOR_COUNTRY');
  }
  return country;
}

/** Throws NO_RATE_FOR_COUNTRY unless `rate` has a price for `kind`. */
export function getUnitCents(kind: ChargeKind, rate: Rate | undefined): number {
  const unitCents = kind === 'text' ? rate?.textCents : rate?.minuteCents;
  if (!unitCents) {
    throw new AppError('NO_RATE_FOR_COUNTRY');
  }
  return unitCents;
}
