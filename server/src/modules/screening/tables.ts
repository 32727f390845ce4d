import type { Generated } from 'kysely';

export type ScreeningList = 'blocked' | 'contacts';

export interface ScreeningSettingsTable {
  personaId: string;
  /** Under the server key, so that a database dump alone cannot test guesses against the hashes. */
  encryptedKey: Buffer;
  doNotDisturb: Generated<boolean>;
  contactsOnly: Generated<boolean>;
}

export interface ScreeningHashesTable {
  personaId: string;
  hash: string;
  list: ScreeningList;
}

declare module '../../services/database/tables' {
  interface Tables {
    screeningSettings: ScreeningSettingsTable;
    screeningHashes: ScreeningHashesTable;
  }
}
