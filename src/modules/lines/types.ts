import type { NewLine } from '../../../common/wire/lines';
import type { Database } from '../../services/database/transaction';
import type { OwnLine } from '../../services/inbox/types';

export type { OwnLine };

/** The keys of this account's numbers and addresses. */
export interface LinesModule {
  /** Makes a random id and new keys. They are stored locally once the server lists the line. */
  generateLine(): NewLine;
  storeLine(
    database: Database,
    personaId: string,
    line: Pick<NewLine, 'id' | 'encryptedKeys'>,
  ): Promise<void>;
  findLine(database: Database, lineId: string): Promise<OwnLine | null>;
  /** Rejects with NOT_FOUND. */
  getLine(database: Database, lineId: string): Promise<OwnLine>;
  listNumberLines(database: Database): Promise<OwnLine[]>;
}
