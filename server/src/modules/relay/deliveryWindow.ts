import { MAX_ENVELOPES_PER_BATCH } from '../../../../common/limits';
import {
  incomingEnvelopesSchema,
  MAX_UNACKNOWLEDGED_ENVELOPES,
  type IncomingEnvelope,
} from '../../../../common/wire/envelopes';
import type { Connection } from '../../services/realtime/types';
import type { QueuedEnvelope } from './types';

/**
 * One connection's delivery state. It tracks a set of sequences and no cursor,
 * because a lower sequence can commit after a higher one.
 */
export interface DeliveryWindow {
  readonly connection: Connection;
  /** Sent, and not yet deleted from the queue. */
  readonly sentSequences: Set<number>;
  /** Whether the queue may hold envelopes that this connection has not been sent. */
  hasBacklog: boolean;
  isReading: boolean;
}

export function createDeliveryWindow(connection: Connection): DeliveryWindow {
  return {
    connection,
    sentSequences: new Set(),
    hasBacklog: true,
    isReading: false,
  };
}

export const getFreeSlotCount = (window: DeliveryWindow): number =>
  MAX_UNACKNOWLEDGED_ENVELOPES - window.sentSequences.size;

/** Emits `queued` in order, one event for each run of envelopes with the same event name. */
export function emitEnvelopes(
  window: DeliveryWindow,
  queued: QueuedEnvelope[],
): void {
  const unsent = queued.filter(
    ({ envelope }) => !window.sentSequences.has(envelope.sequence),
  );
  let run: IncomingEnvelope[] = [];
  unsent.forEach(({ eventName, envelope }, index) => {
    window.sentSequences.add(envelope.sequence);
    run.push(envelope);
    if (
      unsent[index + 1]?.eventName !== eventName ||
      run.length === MAX_ENVELOPES_PER_BATCH
    ) {
      const event = { name: eventName, payload: incomingEnvelopesSchema };
      window.connection.emit(event, run);
      run = [];
    }
  });
}
