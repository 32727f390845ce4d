import type { Generated, JSONColumnType } from 'kysely';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';

export interface OneTimePrekeysTable {
  lineId: string;
  kind: 'curve' | 'signed' | 'kem';
  id: number;
  publicKey: string;
  /** Null for the kind `curve`. */
  signature: string | null;
  /** A claimed key keeps its row, so that a retried upload cannot offer it again. */
  isClaimed: Generated<boolean>;
  claimableAt: Generated<Date>;
}

export interface ReusablePrekeys {
  signedPrekey: PrekeyBundle['signedPrekey'];
  kemPrekey: PrekeyBundle['kemPrekey'];
}

declare module '../../services/database/tables' {
  interface Tables {
    signedPrekeys: {
      lineId: string;
      signedPrekey: JSONColumnType<PrekeyBundle['signedPrekey']>;
      lastResortKemPrekey: JSONColumnType<PrekeyBundle['kemPrekey']>;
      /** The two keys above as they were first served today. They stay in use until `servedUntil`. */
      servedPrekeys: Generated<ReusablePrekeys | null>;
      servedUntil: Generated<Date>;
      /** How many claimable one-time keys of each kind a replacement dropped, and no upload has made up. */
      vacancyCount: number;
    };
    oneTimePrekeys: OneTimePrekeysTable;
  }
}
