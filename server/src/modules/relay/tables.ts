import type { Generated } from 'kysely';
import type { IncomingEventName } from '../../../../common/wire/envelopes';

interface LinePair {
  senderLineId: string;
  recipientLineId: string;
}

export interface EnvelopesTable extends LinePair {
  sequence: Generated<number>;
  acceptedAt: Date;
  recipientAccountId: string;
  id: string;
  /** Null for a sealed item, whose `senderLineId` is the nil UUID. */
  senderE164: string | null;
  eventName: IncomingEventName;
  body: Buffer;
}

declare module '../../services/database/tables' {
  interface Tables {
    envelopes: EnvelopesTable;
    closedQueues: LinePair & { expiresAt: Date };
  }
}
