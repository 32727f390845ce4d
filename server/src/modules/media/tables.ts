export interface UploadsTable {
  id: string;
  personaId: string;
  sizeBytes: number;
  /** Null for a file of the backup. */
  expiresAt: Date | null;
  /** A file from outside. It is left out of the quota, which strangers must not be able to fill. */
  isIncoming: boolean;
}

export interface UploadPartsTable {
  uploadId: string;
  partIndex: number;
  blobId: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    uploads: UploadsTable;
    uploadParts: UploadPartsTable;
  }
}
