import type { Country } from '../../../common/dialling';
import type { NumberOffer } from '../../../common/wire/numbers';

export type { NumberOffer };

export interface NumbersModule {
  /** `prefix` is an area code or prefix as typed: "020", "(202)" or "+44 161". */
  searchNumbers(country: Country, prefix: string): Promise<NumberOffer[]>;
  /** Releases the persona's previous number. Rejects with NUMBER_TAKEN. */
  assignNumber(personaId: string, e164: string): Promise<void>;
  /** Keeps the persona and its history. */
  releaseNumber(personaId: string): Promise<void>;
}
