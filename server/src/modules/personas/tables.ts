import type { Generated } from 'kysely';

export interface PersonasTable {
  id: string;
  sequence: Generated<number>;
  accountId: string;
  encryptedDetails: string;
  expiresAt: Date | null;
  createdAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    personas: PersonasTable;
  }
}
