import type {
  IncomingEventName,
  IncomingEnvelope,
  OutgoingEnvelope,
} from '../../../../common/wire/envelopes';
import type { Connection } from '../../services/realtime/types';

export interface QueuedEnvelope {
  recipientAccountId: string;
  eventName: IncomingEventName;
  envelope: IncomingEnvelope;
}

/** Identifies one row of the queue. */
export interface EnvelopeKey {
  accountId: string;
  sequence: number;
}

export interface NewEnvelope {
  id: string;
  eventName: IncomingEventName;
  recipientAccountId: string;
  recipientLineId: string;
  sender: IncomingEnvelope['sender'];
  /** Base64. */
  body: string;
}

export interface LinePair {
  senderLineId: string;
  recipientLineId: string;
}

/** An envelope as a phone sent it, before any check. */
export interface Submission {
  connection: Connection;
  eventName: IncomingEventName;
  envelope: OutgoingEnvelope;
}
