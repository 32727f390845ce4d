import type { Generated } from 'kysely';
import type { TextOutcome } from '../../../../common/wire/texts';

export type CarrierChannel = 'sms' | 'mms';

/** One row for each recipient of a message. It outlives its content so that a retry is recognised. */
export interface OutgoingTextsTable {
  /** Also the charge id. */
  id: Generated<string>;
  sequence: Generated<number>;
  accountId: string;
  /** Null once the line is deleted. */
  lineId: string | null;
  messageId: string;
  recipientIndex: number;
  channel: CarrierChannel | 'internal';
  state: 'queued' | 'sent' | 'delivered' | 'failed';
  /** A keyed hash of line and recipient. Null unless queued. */
  threadHash: Buffer | null;
  /** A `QueuedContent` under the server key. Null unless queued. */
  encryptedContent: Buffer | null;
  acceptedSegmentCount: Generated<number>;
  /** Raised by each claim, so it also identifies the current lease. */
  attemptCount: Generated<number>;
  /** The end of the lease while a process is sending. Null while an older text of the thread is queued. */
  nextAttemptAt: Date | null;
  queuedAt: Date;
}

/** Written by the submit's answer and by the receipt, in either order. */
interface TextReceiptsTable {
  carrierIdHash: Buffer;
  textId: string | null;
  outcome: TextOutcome | null;
  createdAt: Date;
}

interface TextSegmentsTable {
  /** A keyed hash of line, sender, reference and segment count. */
  textHash: Buffer;
  position: number;
  segmentCount: number;
  lineId: string;
  /** Tells a repeated segment from a reused reference. */
  checksum: Buffer;
  sealedSegment: Buffer;
  isSilent: boolean;
  receivedAt: Date;
}

/** A stored delivery that the carrier may repeat because its answer was lost. */
interface CarrierDeliveriesTable {
  id: Generated<string>;
  fingerprint: Buffer;
  sessionId: string;
  expiresAt: Date;
}

declare module '../../services/database/tables' {
  interface Tables {
    outgoingTexts: OutgoingTextsTable;
    textReceipts: TextReceiptsTable;
    textFiles: { blobId: string; personaId: string };
    textSegments: TextSegmentsTable;
    carrierDeliveries: CarrierDeliveriesTable;
  }
}
