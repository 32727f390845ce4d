import type { Generated, JSONColumnType } from 'kysely';
import type { PrekeyBundle } from '../../../../common/wire/prekeys';

export interface OneTimePrekeysTable {
  lineId: string;
  kind: 'curve' | 'kem';
  id: number;
  publicKey: string;
  /** Null for a curve key. */
  signature: string | null;
  /** A claimed key keeps its row, so that a retried upload cannot offer it again. */
  isClaimed: Generated<boolean>;
  claimableAt: Generated<Date>;
}

declare module '../../services/database/tables' {
  interface Tables {
    signedPrekeys: {
      lineId: string;
      signedPrekey: JSONColumnType<PrekeyBundle['signedPrekey']>;
      lastResortKemPrekey: JSONColumnType<PrekeyBundle['kemPrekey']>;
    };
    oneTimePrekeys: OneTimePrekeysTable;
  }
}
