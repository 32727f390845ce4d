import type { ScreeningVerdict } from '../../../../common/screening';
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
  /** For a sealed item, stored in place of a sender's line id. */
  collapseId?: string;
  /** Base64. */
  body: string;
}

export interface PersonaRevision {
  personaId: string;
  routingRevision: number;
}

export interface RouteEnd extends PersonaRevision {
  accountId: string;
  lineId: string;
  e164: string;
}

/** Two live numbers, and how the recipient screens the sender. */
export interface Route {
  sender: RouteEnd;
  recipient: RouteEnd;
  verdict: ScreeningVerdict;
}

/** An envelope as a phone sent it, before any check. */
export interface Submission {
  connection: Connection;
  eventName: IncomingEventName;
  envelope: OutgoingEnvelope;
  /** Identifies the envelope's sender and recipient lines. */
  pairKey: string;
}

export interface RoutedSubmission {
  submission: Submission;
  route: Route;
}
