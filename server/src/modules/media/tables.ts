export interface UploadsTable {
  id: string;
  personaId: string;
  sizeBytes: number;
  expiresAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    uploads: UploadsTable;
    uploadParts: { uploadId: string; partIndex: number; blobId: string };
  }
}
