import { sql } from 'kysely';
import type { Database } from '../../services/database';
import { isUnexpired } from '../../services/database/expiry';
import type { UploadPartsTable, UploadsTable } from './tables';

/** Every upload counts as at least this, so that the quota also bounds the number of rows. */
const MIN_COUNTED_BYTES = 64 * 2 ** 10;

interface UploadKey {
  personaId: string;
  uploadId: string;
}

export const selectUpload = (
  database: Database,
  { personaId, uploadId }: UploadKey,
): Promise<UploadsTable | undefined> =>
  database
    .selectFrom('uploads')
    .selectAll()
    .where('id', '=', uploadId)
    .where('personaId', '=', personaId)
    .executeTakeFirst();

/** A repeat extends the expiry. Resolves to false if the id belongs to a different upload. */
export async function upsertUpload(
  database: Database,
  upload: UploadsTable,
): Promise<boolean> {
  const row = await database
    .insertInto('uploads')
    .values(upload)
    .onConflict(conflict =>
      conflict
        .column('id')
        .doUpdateSet({ expiresAt: upload.expiresAt })
        .where('uploads.personaId', '=', upload.personaId)
        .where('uploads.sizeBytes', '=', upload.sizeBytes),
    )
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteUpload(
  database: Database,
  { personaId, uploadId }: UploadKey,
): Promise<void> {
  await database
    .deleteFrom('uploads')
    .where('id', '=', uploadId)
    .where('personaId', '=', personaId)
    .execute();
}

/** Backups are summed apart, so that a stranger's voicemails cannot stop the account from sending files. */
export async function sumUploadBytes(
  database: Database,
  { accountId, isBackup }: { accountId: string; isBackup: boolean },
  now: number,
): Promise<number> {
  const { totalBytes } = await database
    .selectFrom('uploads')
    .innerJoin('personas', 'personas.id', 'uploads.personaId')
    .select(
      sql<string | null>`sum(greatest(size_bytes, ${MIN_COUNTED_BYTES}))`.as(
        'totalBytes',
      ),
    )
    .where('personas.accountId', '=', accountId)
    .where('isIncoming', '=', false)
    .where('uploads.expiresAt', isBackup ? 'is' : 'is not', null)
    .where(isUnexpired('uploads', now))
    .executeTakeFirstOrThrow();
  return Number(totalBytes);
}

export async function selectPartIndexes(
  database: Database,
  uploadId: string,
): Promise<number[]> {
  const parts = await database
    .selectFrom('uploadParts')
    .select('partIndex')
    .where('uploadId', '=', uploadId)
    .orderBy('partIndex')
    .execute();
  return parts.map(part => part.partIndex);
}

export async function selectPartBlobId(
  database: Database,
  { uploadId, partIndex }: { uploadId: string; partIndex: number },
  now: number,
): Promise<string | undefined> {
  const part = await database
    .selectFrom('uploadParts')
    .innerJoin('uploads', 'uploads.id', 'uploadParts.uploadId')
    .select('blobId')
    .where('uploadId', '=', uploadId)
    .where('partIndex', '=', partIndex)
    .where(isUnexpired('uploads', now))
    .executeTakeFirst();
  return part?.blobId;
}

/** Serialises the quota checks of an account's personas until the transaction ends. */
export async function lockUploadQuota(
  transaction: Database,
  accountId: string,
): Promise<void> {
  const lockName = `upload-quota:${accountId}`;
  await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
    transaction,
  );
}

export async function insertPart(
  database: Database,
  part: UploadPartsTable,
): Promise<void> {
  await database
    .insertInto('uploadParts')
    .values(part)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
