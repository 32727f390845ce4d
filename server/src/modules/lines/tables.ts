import type { Generated } from 'kysely';
import type { NewLine } from '../../../../common/wire/lines';

/** Exactly one of `e164` and `address` is set. Keys are base64, as on the wire. */
export interface LinesTable extends NewLine {
  sequence: Generated<number>;
  personaId: string;
  e164: string | null;
  address: string | null;
  expiresAt: Date | null;
  /** A stopped address keeps its row, because its keys still open its mail. */
  isStopped: Generated<boolean>;
  /** Set by the operator. A suspended line receives, but cannot send or call. */
  isSuspended: Generated<boolean>;
}

/** Outlives its line, and keeps the account from taking a new one. */
interface SuspensionsTable {
  accountId: string;
  /** The suspended number or address. */
  lineName: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    lines: LinesTable;
    suspensions: SuspensionsTable;
  }
}
