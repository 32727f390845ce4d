import type { Generated } from 'kysely';
import type { Country } from '../../../../common/dialling';

export interface NumbersTable {
  e164: string;
  country: Country;
  hasVoice: boolean;
  hasSms: boolean;
  hasMms: boolean;
  providerRef: string | null;
  /** Null while assigned, and in the future during quarantine. */
  availableAt: Generated<Date | null>;
  /** Random in [0, 1), so that an index range is a random sample. */
  sampleKey: Generated<number>;
}

declare module '../../services/database/tables' {
  interface Tables {
    numbers: NumbersTable;
  }
}
