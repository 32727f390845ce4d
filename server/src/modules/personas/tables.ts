import type { Generated } from 'kysely';

export interface PersonasTable {
  id: string;
  sequence: Generated<number>;
  accountId: string;
  /** Triggers raise it whenever the persona's number or screening changes. */
  routingRevision: Generated<number>;
  encryptedDetails: string;
  expiresAt: Date | null;
  createdAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    personas: PersonasTable;
  }
}
