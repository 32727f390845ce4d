import { z } from 'zod';
import { encodeUtf8 } from '../encoding';
import { accountEndpoints } from './accounts';
import type { Endpoint } from './endpoint';
import {
  createBytesSchema,
  emptySchema,
  idSchema,
  publicKeySchema,
  signatureSchema,
} from './primitives';

/** Of ciphertext, for each account. At the quota, only existing records can change. */
export const BACKUP_QUOTA_BYTES = 256 * 2 ** 20;
export const MAX_BACKUP_RECORD_BYTES = 512 * 2 ** 10;
/** Both limits apply to an upload and to a downloaded page. */
export const MAX_BACKUP_BATCH_RECORDS = 500;
export const MAX_BACKUP_BATCH_BYTES = 2 ** 20;
export const BACKUP_RECORD_ID_BYTES = 16;

const recordIdSchema = z
  .hex()
  .lowercase()
  .length(2 * BACKUP_RECORD_ID_BYTES);

const backupRecordSchema = z.object({
  id: recordIdSchema,
  ciphertext: createBytesSchema(MAX_BACKUP_RECORD_BYTES),
});

const backupBatchSchema = z.object({
  /** A record is deleted with its persona. `personaId` is null for account-wide settings. */
  records: z
    .array(backupRecordSchema.extend({ personaId: idSchema.nullable() }))
    .max(MAX_BACKUP_BATCH_RECORDS)
    .refine(
      records => new Set(records.map(({ id }) => id)).size === records.length,
      'record ids must be unique',
    ),
  deletedIds: z.array(recordIdSchema).max(MAX_BACKUP_BATCH_RECORDS),
});

export type BackupRecord = z.infer<typeof backupRecordSchema>;
export type BackupBatch = z.infer<typeof backupBatchSchema>;

/** What the recovery key signs to revoke the base64 `devicePublicKey`. */
export const buildRevocationSigningInput = (
  devicePublicKey: string,
): Uint8Array => encodeUtf8(`selvary-revocation-v1\n${devicePublicKey}`);

export const recoveryEndpoints = {
  /** Signed by the recovery key. Changes nothing. */
  findAccount: {
    method: 'GET',
    path: '/v1/recovery/account',
    response: z.object({
      devicePublicKey: publicKeySchema,
      encryptedBackupKeyring: z.base64(),
    }),
  },
  /** Signed by the recovery key. Revokes the account's current device key. */
  replaceDevice: {
    method: 'PUT',
    path: '/v1/recovery/device',
    body: z.object({
      devicePublicKey: publicKeySchema,
      revocationSignature: signatureSchema,
    }),
    response: emptySchema,
  },
  /** The revocation of the device key that signed the request, if there is one. */
  getRevocation: {
    method: 'GET',
    path: '/v1/recovery/revocation',
    response: z.object({ signature: signatureSchema.nullable() }),
  },
  /** Idempotent. */
  replaceKey: {
    method: 'PUT',
    path: '/v1/recovery/key',
    body: accountEndpoints.create.body,
    response: emptySchema,
  },
  /** Succeeds if the signing key has no account, so that a retry is safe. */
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;

export const backupEndpoints = {
  /** Idempotent. `refusedIds` are new records for which the quota left no room. */
  update: {
    method: 'PATCH',
    path: '/v1/backup',
    body: backupBatchSchema,
    response: z.object({
      usedBytes: z.int(),
      refusedIds: z.array(recordIdSchema),
    }),
  },
  getSummary: {
    method: 'GET',
    path: '/v1/backup',
    response: z.object({ usedBytes: z.int(), recordCount: z.int() }),
  },
  /** In id order. An empty page is the last. */
  listRecords: {
    method: 'POST',
    path: '/v1/backup/page',
    body: z.object({ afterId: recordIdSchema.nullable() }),
    response: z.array(backupRecordSchema),
  },
} as const satisfies Record<string, Endpoint>;
