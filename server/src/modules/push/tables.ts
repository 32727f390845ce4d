export interface PushTokensTable {
  accountId: string;
  /** Under the server key. */
  encryptedToken: Buffer;
}

declare module '../../services/database/tables' {
  interface Tables {
    pushTokens: PushTokensTable;
  }
}
