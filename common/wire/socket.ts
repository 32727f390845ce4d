import { z } from 'zod';
import type { ErrorBody } from '../errors';
import {
  emptySchema,
  publicKeySchema,
  signatureSchema,
  timestampSchema,
} from './primitives';

/** A server-to-client socket event. */
export interface SocketEvent {
  name: string;
  payload: z.ZodType;
}

/** A client-to-server socket event, answered through its acknowledgement callback. */
export interface SocketRequest extends SocketEvent {
  response: z.ZodType;
}

export type SocketAcknowledgement<Response> = { ok: Response } | ErrorBody;

/** The first event on every connection. */
export const challengeEvent = {
  name: 'auth.challenge',
  payload: z.object({ challenge: z.string(), serverTime: timestampSchema }),
} as const satisfies SocketEvent;

/** Must succeed before any other request. Queued envelopes follow it. */
export const authenticateRequest = {
  name: 'auth.response',
  payload: z.object({ publicKey: publicKeySchema, signature: signatureSchema }),
  response: emptySchema,
} as const satisfies SocketRequest;
