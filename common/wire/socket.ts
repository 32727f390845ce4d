import { z } from 'zod';
import type { ErrorBody } from '../errors';
import {
  emptySchema,
  publicKeySchema,
  signatureSchema,
  timestampSchema,
} from './primitives';

/** Fits a full batch of envelopes of the maximum size. A larger message closes the socket. */
export const MAX_SOCKET_MESSAGE_BYTES = 9 * 2 ** 20;

/** Further requests are answered RATE_LIMITED until earlier ones finish. */
export const MAX_PENDING_SOCKET_REQUESTS = 256;

/** A server-to-client socket event. */
export interface SocketEvent {
  name: string;
  payload: z.ZodType;
}

/** A client-to-server socket event, answered through its acknowledgement callback. */
export interface SocketRequest extends SocketEvent {
  response: z.ZodType;
  /** The server also runs it without a callback, which saves sending the answer. */
  isAnswerOptional?: true;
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
