import type { Generated } from 'kysely';
import type { MailFolder, MailRecord } from '../../../../common/wire/mail';

export interface MailKey {
  accountId: string;
  mailId: string;
}

export interface MailsTable {
  accountId: string;
  id: string;
  lineId: string;
  sequence: Generated<number>;
  revision: Generated<number>;
  folder: MailFolder;
  sizeBytes: number;
  receivedAt: Date;
  expiresAt: Date | null;
  /** A keyed hash of the line and the raw message, by which a redelivery is dropped. */
  fingerprint: string | null;
  sealedSummary: Buffer;
  sealedSender: Buffer | null;
  sealedFailures: Buffer | null;
  deliveryStatus: MailRecord['deliveryStatus'];
  encryptedState: string | null;
}

/** A slice of a part's ciphertext: in `bytes` if it is small, otherwise in a blob. */
export interface StoredChunk {
  partIndex: number;
  chunkIndex: number;
  sizeBytes: number;
  bytes: Buffer | null;
  blobId: string | null;
}

/** Triggers on `mails` maintain `usedBytes` and clear `hasBounced`. */
interface MailStorageTable {
  accountId: string;
  usedBytes: Generated<number>;
  hasBounced: Generated<boolean>;
}

/** A message that waits for the relay. Its envelope, under the server key, holds the blob's key. */
interface QueuedMailsTable extends MailKey {
  lineId: string;
  encryptedEnvelope: Buffer;
  blobId: string;
  queuedAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    mails: MailsTable;
    mailChunks: MailKey & StoredChunk;
    mailDeletions: Pick<
      MailsTable,
      'accountId' | 'id' | 'lineId' | 'revision'
    > & { isSentCopy: boolean };
    mailStorage: MailStorageTable;
    mailUploads: StoredChunk & {
      lineId: string;
      mailId: string;
      expiresAt: Date;
    };
    queuedMails: QueuedMailsTable;
  }
}
