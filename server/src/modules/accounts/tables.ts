import type { Generated } from 'kysely';

export interface AccountsTable {
  id: Generated<string>;
  devicePublicKey: Buffer;
  recoveryPublicKey: Buffer;
  encryptedBackupKeyring: string;
  createdAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    accounts: AccountsTable;
  }
}
