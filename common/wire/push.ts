import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { emptySchema, idSchema } from './primitives';

const MAX_PUSH_TOKEN_LENGTH = 4096;

/** All that a push network sees. `callId` is random and names no party. */
export const wakeUpSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['message', 'mail']) }),
  z.object({ kind: z.literal('call'), callId: idSchema }),
]);

export type WakeUp = z.infer<typeof wakeUpSchema>;

export const pushEndpoints = {
  /** Replaces the account's token: an account has one phone at a time. */
  register: {
    method: 'PUT',
    path: '/v1/push-token',
    body: z.object({ token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) }),
    response: emptySchema,
  },
  unregister: {
    method: 'DELETE',
    path: '/v1/push-token',
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
