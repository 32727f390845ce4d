import type { PrekeyAlgorithm } from '../../services/crypto/sessions/prekeys';
import type { SqlBoolean } from '../../services/database/tables';

export interface PrekeyRow {
  lineId: string;
  algorithm: PrekeyAlgorithm;
  id: number;
  isOneTime: SqlBoolean;
  secret: Uint8Array;
  /** When the server stopped handing out the public key. */
  replacedAt: number | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    peerRecords: { lineId: string; peerLineId: string; record: Uint8Array };
    prekeys: PrekeyRow;
    /** `signedPrekeys` is the JSON of the reusable prekeys that the server holds. */
    prekeyPublications: {
      lineId: string;
      signedPrekeys: string;
      rotatesAt: number;
    };
    /** Envelopes that the server has not confirmed, so that a retry repeats them exactly. */
    pendingEnvelopes: {
      lineId: string;
      transmissionId: string;
      peerLineId: string;
      id: string;
      body: string;
      createdAt: number;
    };
  }
}
