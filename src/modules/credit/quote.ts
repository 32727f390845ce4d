import {
  NO_CREDIT_ERROR_CODES,
  countAffordableUnits,
  countFreeUnits,
  getAllowancePeriod,
  getDestinationCountry,
  getUnitCents,
} from '../../../common/charging';
import { getErrorCode } from '../../../common/errors';
import type { ChargeKind, Quote, NamedRate, Usage } from './types';

/** Cached usage may date from an earlier month. */
export function applyAllowanceReset(usage: Usage, now: number): Usage {
  if (now < usage.resetsAt) {
    return usage;
  }
  const { resetsAt } = getAllowancePeriod(now);
  return { ...usage, textsUsed: 0, minutesUsed: 0, resetsAt };
}

export function computeQuote(
  kind: ChargeKind,
  e164: string,
  usage: Usage,
  rates: NamedRate[],
): Quote {
  try {
    const country = getDestinationCountry(e164);
    const unitCents = getUnitCents(
      kind,
      rates.find(rate => rate.country === country),
    );
    const affordableUnitCount = countAffordableUnits(kind, usage, unitCents);
    if (affordableUnitCount === 0) {
      return { refusal: NO_CREDIT_ERROR_CODES[kind] };
    }
    return {
      refusal: null,
      unitCents,
      currency: usage.currency,
      freeUnitCount: countFreeUnits(kind, usage),
      affordableUnitCount,
    };
  } catch (error) {
    return { refusal: getErrorCode(error) };
  }
}
