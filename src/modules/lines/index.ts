import { decodeBase64, encodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import type { ClientContext } from '../../app/clientContext';
import {
  decryptBackupRecord,
  encryptBackupRecord,
} from '../../services/crypto/backupKeyring';
import {
  generateLineKeys,
  parseLineKeys,
  serialiseLineKeys,
  toPublicLine,
} from '../../services/crypto/lineKeys';
import type { Database } from '../../services/database/transaction';
import { generateId } from '../../services/keys/generateId';
import type { LinesTable } from './tables';
import type { LinesModule, OwnLine } from './types';

const getBackupLabel = (lineId: string): string => `line:${lineId}`;

const toOwnLine = (row: LinesTable): OwnLine => ({
  ...row,
  keys: parseLineKeys(row.keys),
});

async function findLine(
  database: Database,
  lineId: string,
): Promise<OwnLine | null> {
  const row = await database
    .selectFrom('lines')
    .selectAll()
    .where('id', '=', lineId)
    .executeTakeFirst();
  return row ? toOwnLine(row) : null;
}

export function createLinesModule({
  device: { sodium },
  keyStore,
}: ClientContext): LinesModule {
  return {
    generateLine() {
      const lineId = generateId(sodium);
      const keys = generateLineKeys(sodium);
      const encryptedKeys = encryptBackupRecord(
        sodium,
        keyStore.getKeys().backupKeyring,
        getBackupLabel(lineId),
        serialiseLineKeys(keys),
      );
      return {
        ...toPublicLine(sodium, lineId, keys),
        encryptedKeys: encodeBase64(encryptedKeys),
      };
    },
    async storeLine(database, personaId, { id, encryptedKeys }) {
      const keys = decryptBackupRecord(
        sodium,
        keyStore.getKeys().backupKeyring,
        getBackupLabel(id),
        decodeBase64(encryptedKeys),
      );
      await database
        .insertInto('lines')
        .values({ id, personaId, keys })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
    findLine,
    async getLine(database, lineId) {
      const line = await findLine(database, lineId);
      if (!line) {
        throw new AppError('NOT_FOUND', 'lineId is not a line of this account');
      }
      return line;
    },
    async listNumberLines(database) {
      const rows = await database
        .selectFrom('lines')
        .innerJoin('numbers', 'numbers.lineId', 'lines.id')
        .selectAll('lines')
        .execute();
      return rows.map(toOwnLine);
    },
  };
}
