/** One phone's part in a live call. The row is deleted when the call ends. */
export interface CallLegsTable {
  id: string;
  /** Keyed hash of the account, which has one call at a time. Null for a callee that is not rung. */
  accountHash: Buffer | null;
  processId: string;
  /** A lease that the process renews. */
  expiresAt: Date;
  /** A `CallLeg` under the server key. */
  encryptedLeg: Buffer;
}

declare module '../../services/database/tables' {
  interface Tables {
    callLegs: CallLegsTable;
    voicemails: { id: string; lineId: string; blobId: string };
  }
}
