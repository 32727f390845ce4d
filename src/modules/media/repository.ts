import { encodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import type { ClientContext } from '../../app/clientContext';
import { KEY_BYTES } from '../../services/crypto/bytes';
import type { Database } from '../../services/database/transaction';
import type { Sodium } from '../../services/device/sodium';
import { generateId } from '../../services/keys/generateId';
import type { MediaFileRow, PrivateUploadRow } from './tables';
import { MEDIA_TOPIC } from './types';
import type { FileState, MediaFile } from './types';

export const generateFileSecrets = (
  sodium: Sodium,
): Pick<MediaFileRow, 'id' | 'key' | 'uploadId'> => ({
  id: generateId(sodium),
  key: encodeBase64(sodium.randombytes_buf(KEY_BYTES)),
  uploadId: generateId(sodium),
});

export function toMediaFile(row: MediaFileRow): MediaFile {
  const file: MediaFile & Partial<MediaFileRow> = { ...row };
  delete file.key;
  delete file.uploadId;
  return file;
}

export async function selectFile(
  database: Database,
  fileId: string,
): Promise<MediaFileRow> {
  const row = await database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('id', '=', fileId)
    .executeTakeFirst();
  if (!row) {
    throw new AppError('ATTACHMENT_UNAVAILABLE', 'no file has this fileId');
  }
  return row;
}

export async function insertFile(
  database: Database,
  row: MediaFileRow,
): Promise<MediaFile> {
  await database.insertInto('mediaFiles').values(row).execute();
  return toMediaFile(row);
}

export async function updateFileState(
  { changes, database }: ClientContext,
  fileId: string,
  state: FileState,
): Promise<void> {
  await database
    .updateTable('mediaFiles')
    .set({ state })
    .where('id', '=', fileId)
    .execute();
  changes.publish(MEDIA_TOPIC);
}

export async function insertPrivateUpload(
  database: Database,
  row: PrivateUploadRow,
): Promise<void> {
  await database
    .insertInto('privateUploads')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
