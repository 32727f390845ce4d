import type { SqlBoolean } from '../../services/database/tables';
import type { MediaFile } from './types';

export interface MediaFileRow extends MediaFile {
  /** The stream key, in base64. */
  key: string;
  /** The file's id on the server, if it is ever uploaded. */
  uploadId: string;
}

/** An upload that no other phone needs, so it is deleted with its file. */
export interface PrivateUploadRow {
  fileId: string;
  personaId: string;
  uploadId: string;
  isComplete: SqlBoolean;
}

declare module '../../services/database/tables' {
  interface Tables {
    mediaFiles: MediaFileRow;
    mediaFileOwners: { fileId: string; ownerCount: number };
    mediaFileDeletions: { fileId: string };
    privateUploads: PrivateUploadRow;
  }
}
