import type { MediaFile } from './types';

export interface MediaFileRow extends MediaFile {
  /** The stream key, in base64. */
  key: string;
  /** The file's id on the server, if it is ever uploaded. */
  uploadId: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    mediaFiles: MediaFileRow;
    mediaFileOwners: { fileId: string; ownerCount: number };
    mediaFileDeletions: { fileId: string };
  }
}
