import { requireDialledNumber } from './dialling';
import type { Country } from './dialling';
import { AppError } from './errors';

/** Reads a typed number as someone whom `ownNumber` can reach. Throws the `AppError` that says why not. */
export function requireRecipientNumber(
  input: string,
  ownNumber: { e164: string; country: Country },
): string {
  const e164 = requireDialledNumber(input, ownNumber.country);
  if (e164 === ownNumber.e164) {
    throw new AppError('OWN_NUMBER');
  }
  return e164;
}
