import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import {
  decodeBase64,
  decodeJson,
  encodeJson,
  encodeUtf8,
} from '../../../../common/encoding';
import { AppError } from '../../../../common/errors';
import { BACKUP_RECORD_ID_BYTES } from '../../../../common/wire/recovery';
import type { BackupRecord } from '../../../../common/wire/recovery';
import type { ClientEnvironment } from '../../../app/clientContext';
import {
  decryptBackupRecord,
  encryptBackupRecord,
} from '../../../services/crypto/backupKeyring';
import { KEY_BYTES } from '../../../services/crypto/bytes';
import { MIGRATIONS } from '../../../services/database/migrations';
import type { RestoreRecordsTable } from '../tables';

/** libsodium requires exactly eight bytes. The digit is the derivation's version. */
const ID_KDF_CONTEXT = 'selvbid1';

const plaintextSchema = z.object({
  /** The `user_version` of the database that the row came from. */
  schemaVersion: z.int(),
  table: z.string(),
  row: z.unknown(),
});

export interface RecordCodec {
  /** A keyed hash, so the server learns neither the table nor the key. */
  computeId(tableName: string, rowKey: string): string;
  encryptRow(row: RestoreRecordsTable): Uint8Array;
  /** Throws `CryptoError` for a damaged record, and BACKUP_TOO_NEW for one from a later schema. */
  decryptRecord(record: BackupRecord): RestoreRecordsTable;
}

const getLabel = (id: string): string => `row:${id}`;

export function createRecordCodec({
  device: { sodium },
  keyStore,
}: ClientEnvironment): RecordCodec {
  const { backupKeyring } = keyStore.getKeys();
  // From the first key, so that ids survive a replacement of the recovery key.
  const idKey = sodium.crypto_kdf_derive_from_key(
    KEY_BYTES,
    1,
    ID_KDF_CONTEXT,
    backupKeyring[0],
  );
  return {
    computeId: (tableName, rowKey) =>
      bytesToHex(
        sodium.crypto_generichash(
          BACKUP_RECORD_ID_BYTES,
          encodeUtf8(`${tableName}\n${rowKey}`),
          idKey,
        ),
      ),
    encryptRow: ({ id, tableName, content }) =>
      encryptBackupRecord(
        sodium,
        backupKeyring,
        getLabel(id),
        encodeJson({
          schemaVersion: MIGRATIONS.length,
          table: tableName,
          row: JSON.parse(content),
        }),
      ),
    decryptRecord({ id, ciphertext }) {
      const plaintext = decryptBackupRecord(
        sodium,
        backupKeyring,
        getLabel(id),
        decodeBase64(ciphertext),
      );
      const { schemaVersion, table, row } = plaintextSchema.parse(
        decodeJson(plaintext),
      );
      if (schemaVersion > MIGRATIONS.length) {
        throw new AppError(
          'BACKUP_TOO_NEW',
          `schemaVersion is ${schemaVersion}; this build supports up to ${MIGRATIONS.length}`,
        );
      }
      return { id, tableName: table, content: JSON.stringify(row) };
    },
  };
}
