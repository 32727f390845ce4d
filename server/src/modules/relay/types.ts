import type {
  EnvelopeEventName,
  IncomingEnvelope,
  OutgoingEnvelope,
} from '../../../../common/wire/envelopes';
import type { Connection } from '../../services/realtime/types';

export interface QueuedEnvelope {
  recipientAccountId: string;
  eventName: EnvelopeEventName;
  envelope: IncomingEnvelope;
}

/** Identifies one row of the queue. */
export interface EnvelopeKey {
  accountId: string;
  sequence: number;
}

export interface NewEnvelope {
  id: string;
  eventName: EnvelopeEventName;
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
  eventName: EnvelopeEventName;
  envelope: OutgoingEnvelope;
}
