import type { Generated } from 'kysely';
import type { IncomingEventName } from '../../../common/wire/envelopes';

export interface ProcessedEnvelopesTable {
  lineId: string;
  /** Empty for items that the server sealed. */
  senderLineId: string;
  id: string;
  acceptedAt: number;
}

/** Sealed items that this version of the app could not apply. */
interface UnappliedEnvelopesTable {
  position: Generated<number>;
  lineId: string;
  eventName: IncomingEventName;
  /** The JSON of the envelope, still sealed. */
  envelope: string;
}

declare module '../database/tables' {
  interface Tables {
    processedEnvelopes: ProcessedEnvelopesTable;
    unappliedEnvelopes: UnappliedEnvelopesTable;
  }
}
