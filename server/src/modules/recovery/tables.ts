import type { Generated, GeneratedAlways } from 'kysely';

export interface BackupRecordsTable {
  accountId: string;
  id: Buffer;
  personaId: string | null;
  ciphertext: Buffer;
  sizeBytes: GeneratedAlways<number>;
}

declare module '../../services/database/tables' {
  interface Tables {
    deviceRevocations: { deviceKeyHash: Buffer; signature: string };
    backups: { accountId: string; usedBytes: Generated<number> };
    backupRecords: BackupRecordsTable;
  }
}
