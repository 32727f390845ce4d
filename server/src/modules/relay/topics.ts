import { z } from 'zod';
import type { BusTopic } from '../../services/realtime/bus';

/** Published in the commit that adds envelopes to these accounts' queues. */
export const enqueuedTopic = {
  name: 'relay.enqueued',
  payload: z.object({
    accountIds: z.array(z.string()),
    /** Set when the publishing process delivers to its own connections from memory. */
    skipSource: z.boolean(),
  }),
} as const satisfies BusTopic;

/** Sent by a process to itself, to learn when a caller's transaction commits. */
export const sealedItemsCommittedTopic = {
  name: 'relay.sealedItemsCommitted',
  payload: z.array(z.object({ accountId: z.string(), sequence: z.int() })),
} as const satisfies BusTopic;
