import type { Insertable } from 'kysely';
import { AppError } from '../../../../common/errors';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../services/database';
import {
  insertLine,
  isAccountRestricted,
  lockLine,
  selectLiveLines,
} from './repository';
import type { LineColumn, LiveLine } from './repository';
import type { LinesTable } from './tables';

export type { LiveLine };

type FindLine = (
  value: string,
  transaction?: Database,
) => Promise<LiveLine | null>;

type ListLines<Key> = (key: Key, transaction?: Database) => Promise<LiveLine[]>;

/** Every look-up returns only lines that are live at the injected clock's current time. */
export interface LinesModule {
  findById: FindLine;
  findByNumber: FindLine;
  /** Takes a full address in any case. */
  findByAddress: FindLine;
  listByIds: ListLines<string[]>;
  /** Takes full addresses in lower case. */
  listByAddresses: ListLines<string[]>;
  listByPersona: ListLines<string>;
  listByAccount: ListLines<string>;
  /** Throws NOT_FOUND unless the line is live and belongs to `accountId`. */
  requireOwned(
    accountId: string,
    lineId: string,
    transaction?: Database,
  ): Promise<LiveLine>;
  /**
   * Delays the line's deletion until `transaction` ends, or resolves to false if it is gone. The deletion
   * locks the line before the rows that reference it, so call this before changing several of those.
   */
  lockLine(transaction: Transaction, lineId: string): Promise<boolean>;
  /** Throws ACCOUNT_RESTRICTED while the account has a suspension. */
  createLine(
    line: Insertable<LinesTable>,
    transaction: Database,
  ): Promise<void>;
}

export function createLinesModule({
  database,
  clock,
  crypto,
}: ServerContext): LinesModule {
  const listLines = (
    column: LineColumn,
    values: string[],
    transaction: Database = database,
  ): Promise<LiveLine[]> =>
    selectLiveLines(transaction, column, values, clock.now());

  async function findLine(
    column: LineColumn,
    value: string,
    transaction?: Database,
  ): Promise<LiveLine | null> {
    const [line] = await listLines(column, [value], transaction);
    return line ?? null;
  }

  async function requireOwned(
    accountId: string,
    lineId: string,
    transaction?: Database,
  ): Promise<LiveLine> {
    const line = await findLine('lines.id', lineId, transaction);
    if (line?.accountId !== accountId) {
      throw new AppError('NOT_FOUND', 'the account has no such live line');
    }
    return line;
  }

  async function createLine(
    line: Insertable<LinesTable>,
    transaction: Database,
  ): Promise<void> {
    if (await isAccountRestricted(transaction, line.personaId)) {
      throw new AppError('ACCOUNT_RESTRICTED', 'the account has a suspension');
    }
    // libsodium rejects low-order keys, which would fail every later delivery.
    try {
      crypto.sealToInbox(line.inboxPublicKey, new Uint8Array());
    } catch {
      throw new AppError(
        'INVALID_REQUEST',
        'line.inboxPublicKey is not a valid X25519 key',
      );
    }
    await insertLine(transaction, line);
  }

  return {
    findById: (id, transaction) => findLine('lines.id', id, transaction),
    findByNumber: (e164, transaction) =>
      findLine('lines.e164', e164, transaction),
    findByAddress: (address, transaction) =>
      findLine('lines.address', address.toLowerCase(), transaction),
    listByIds: (ids, transaction) => listLines('lines.id', ids, transaction),
    listByAddresses: (addresses, transaction) =>
      listLines('lines.address', addresses, transaction),
    listByPersona: (personaId, transaction) =>
      listLines('lines.personaId', [personaId], transaction),
    listByAccount: (accountId, transaction) =>
      listLines('personas.accountId', [accountId], transaction),
    requireOwned,
    lockLine,
    createLine,
  };
}
