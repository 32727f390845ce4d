import { z } from 'zod';
import { MAX_ENVELOPE_BYTES, MAX_ENVELOPES_PER_BATCH } from '../limits';
import {
  createBytesSchema,
  e164Schema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import type { SocketRequest } from './socket';

/** The events that carry envelopes, in both directions. */
export const ENVELOPE_EVENT_NAMES = [
  'message.new',
  'message.replace',
  'message.delete',
  'status',
] as const;

/** Adds the events that only the server sends. */
export const INCOMING_EVENT_NAMES = [
  ...ENVELOPE_EVENT_NAMES,
  'mail.new',
] as const;

export type EnvelopeEventName = (typeof ENVELOPE_EVENT_NAMES)[number];
export type IncomingEventName = (typeof INCOMING_EVENT_NAMES)[number];

/** The server sends no more until some of these are acknowledged. */
export const MAX_UNACKNOWLEDGED_ENVELOPES = 2 * MAX_ENVELOPES_PER_BATCH;

/** What one sending line may have waiting for one recipient line. */
export const MAX_QUEUED_ENVELOPES = 10_000;
export const MAX_QUEUED_BYTES = 32 * 2 ** 20;

/** A sealed item is this byte, then `crypto_box_seal(addPadding(plaintext), inboxPublicKey)`. */
export const SEALED_ITEM_VERSION = 1;

export const outgoingEnvelopeSchema = z.object({
  /** Chosen by the sender and kept on a retry, so that duplicates are dropped. */
  id: idSchema,
  senderLineId: idSchema,
  recipientLineId: idSchema,
  body: createBytesSchema(MAX_ENVELOPE_BYTES),
});

export const incomingEnvelopeSchema = z.object({
  id: idSchema,
  /** The server's order of acceptance. */
  sequence: z.int(),
  acceptedAt: timestampSchema,
  recipientLineId: idSchema,
  /** Null when `body` is JSON that the server sealed to the line's inbox key. */
  sender: z.object({ lineId: idSchema, e164: e164Schema }).nullable(),
  body: z.string(),
});

export type OutgoingEnvelope = z.infer<typeof outgoingEnvelopeSchema>;
export type IncomingEnvelope = z.infer<typeof incomingEnvelopeSchema>;

/** A screened envelope is reported as `accepted`, so that blocking is silent. */
export const envelopeResultSchema = z.enum([
  'accepted',
  'RECIPIENT_UNAVAILABLE',
  'RECIPIENT_QUEUE_FULL',
]);

export type EnvelopeResult = z.infer<typeof envelopeResultSchema>;

/** Client to server under each envelope event name. Answered after the commit, one result an envelope. */
export const sendEnvelopesSchemas = {
  payload: z.array(outgoingEnvelopeSchema).min(1).max(MAX_ENVELOPES_PER_BATCH),
  response: z.array(envelopeResultSchema),
} as const;

/** Server to client under each envelope event name, in sequence order. */
export const incomingEnvelopesSchema = z.array(incomingEnvelopeSchema);

/** Sent after the phone's commit. Unacknowledged envelopes are redelivered on the next connection. */
export const acknowledgeEnvelopesRequest = {
  name: 'envelope.ack',
  payload: z.array(z.int()).min(1).max(MAX_ENVELOPES_PER_BATCH),
  response: emptySchema,
  isAnswerOptional: true,
} as const satisfies SocketRequest;

/** A number from the envelope sequence. It travels in a message's ciphertext, so that every phone orders the message alike. */
export const reserveSequenceRequest = {
  name: 'sequence.reserve',
  payload: emptySchema,
  response: z.object({
    sequence: z.int(),
    /** Lets the phone read its backlog before it chooses a group message's recipients. */
    oldestQueuedSequence: z.int().nullable(),
  }),
} as const satisfies SocketRequest;
