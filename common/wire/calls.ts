import { z } from 'zod';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock';
import type { Endpoint } from './endpoint';
import {
  e164Schema,
  emptySchema,
  idSchema,
  timestampSchema,
} from './primitives';
import type { SocketEvent, SocketRequest } from './socket';

/** How long a persona rings. */
export const RING_TIMEOUT_MS = 30 * SECOND_MS;
/** How long an outside number rings, which leaves time for its own voicemail. */
export const OUTSIDE_RING_TIMEOUT_MS = 2 * MINUTE_MS;
export const CALL_PING_INTERVAL_MS = 5 * SECOND_MS;
export const MAX_UNANSWERED_CALL_PINGS = 6;
export const MAX_CALL_DURATION_MS = 4 * HOUR_MS;
export const MAX_VOICEMAIL_DURATION_MS = 2 * MINUTE_MS;
export const MAX_CALL_SIGNAL_LENGTH = 16 * 2 ** 10;

export const callTypeSchema = z.enum(['app', 'outside']);

export const callEndReasonSchema = z.enum([
  'hungUp',
  'cancelled',
  'declined',
  'noAnswer',
  'busy',
  'creditExhausted',
  'durationLimit',
  /** A phone stopped answering pings. */
  'connectionLost',
  'numberNotInService',
  'carrierRefused',
  'carrierUnavailable',
  'serverFailure',
]);

/** App calls: opaque to the server. Outside calls: the phone's SDP offer or the server's SDP answer. */
const signalSchema = z.string().min(1).max(MAX_CALL_SIGNAL_LENGTH);

const callKeySchema = z.object({ callId: idSchema });

/** The phone's own view of a call. Ignore one whose `revision` is lower than the last. */
export const callStatusSchema = callKeySchema.extend({
  /** Chosen by the server for this side alone. History is keyed by it, since a caller could reuse a `callId`. */
  recordId: idSchema,
  revision: z.int(),
  state: z.enum(['ringing', 'active', 'ended', 'missed', 'failed']),
  /** The carrier is playing ringback or an announcement, so the phone plays none. */
  hasEarlyMedia: z.boolean(),
  answeredAt: timestampSchema.nullable(),
  /** Set during the last minute that allowance and credit cover. */
  creditEndsAt: timestampSchema.nullable(),
  endReason: callEndReasonSchema.nullable(),
});

const remotePartySchema = z.object({
  /** Null for a withheld or malformed caller id. */
  e164: e164Schema.nullable(),
  /** Null on outside calls. */
  lineId: idSchema.nullable(),
});

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});

export const incomingCallSchema = callKeySchema.extend({
  recordId: idSchema,
  callType: callTypeSchema,
  /** The line that was called. */
  lineId: idSchema,
  remote: remotePartySchema,
  startedAt: timestampSchema,
  /** Relative, so that a wrong phone clock cannot shorten the ring. */
  remainingRingMs: z.int(),
  /** The caller's offer on an app call. */
  signal: signalSchema.nullable(),
});

/** A sealed item, sent to each side when a call ends, and again with `voicemail` if one is left. */
export const callRecordSchema = callKeySchema.extend({
  type: z.literal('call'),
  version: z.literal(1),
  recordId: idSchema,
  callType: callTypeSchema,
  direction: z.enum(['in', 'out']),
  remote: remotePartySchema,
  state: z.enum(['ended', 'missed', 'failed']),
  endReason: callEndReasonSchema,
  startedAt: timestampSchema,
  seconds: z.int(),
  costCents: z.int(),
  /** Only `allow` may notify. A blocked caller leaves no record. */
  verdict: z.enum(['allow', 'silent', 'held']),
  voicemail: z.object({ id: idSchema, seconds: z.int() }).nullable(),
});

export type CallType = z.infer<typeof callTypeSchema>;
export type CallEndReason = z.infer<typeof callEndReasonSchema>;
export type CallStatus = z.infer<typeof callStatusSchema>;
export type IceServer = z.infer<typeof iceServerSchema>;
export type IncomingCall = z.infer<typeof incomingCallSchema>;
export type CallRecord = z.infer<typeof callRecordSchema>;

/** Requests that name a call fail with CALL_NOT_FOUND once it is over. */
export const callRequests = {
  /** Fresh TURN credentials for one call. Empty when the operator runs no relay. */
  getIceServers: {
    name: 'call.iceServers',
    payload: emptySchema,
    response: z.array(iceServerSchema),
  },
  /** Never retried: after a lost acknowledgement, send `sync` or `end`. */
  start: {
    name: 'call.start',
    payload: callKeySchema.extend({
      lineId: idSchema,
      to: z.discriminatedUnion('type', [
        z.object({ type: z.literal('app'), lineId: idSchema }),
        z.object({ type: z.literal('outside'), number: z.string().max(64) }),
      ]),
      signal: signalSchema,
    }),
    response: callStatusSchema,
  },
  answer: {
    name: 'call.answer',
    payload: callKeySchema.extend({ signal: signalSchema }),
    response: callStatusSchema,
  },
  /** Cancels, declines or hangs up. */
  end: { name: 'call.end', payload: callKeySchema, response: callStatusSchema },
  /** A later signal, such as an ICE restart. */
  signal: {
    name: 'call.signal',
    payload: callKeySchema.extend({ signal: signalSchema }),
    response: callStatusSchema,
  },
  /** Answers a ping, resumes after a reconnect, or checks a wake-up. Signals after `lastSequence` are sent again. */
  sync: {
    name: 'call.sync',
    payload: callKeySchema.extend({ lastSequence: z.int().min(0) }),
    response: callStatusSchema,
  },
  /** Outside calls only. The server generates the tones. */
  sendDigits: {
    name: 'call.digits',
    payload: callKeySchema.extend({
      digits: z.string().regex(/^[0-9*#]{1,32}$/),
    }),
    response: callStatusSchema,
  },
} as const satisfies Record<string, SocketRequest>;

export const callEvents = {
  /** Repeated while the call rings, so a phone that connects late receives it too. */
  incoming: { name: 'call.incoming', payload: incomingCallSchema },
  status: { name: 'call.status', payload: callStatusSchema },
  /** `sequence` counts from 1 for each side, and excludes the signal in `call.incoming`. */
  signal: {
    name: 'call.signal',
    payload: callKeySchema.extend({ sequence: z.int(), signal: signalSchema }),
  },
  /** Sent to a phone that dialled or answered, which replies with `sync`. */
  ping: { name: 'call.ping', payload: callKeySchema },
} as const satisfies Record<string, SocketEvent>;

const voicemailParamsSchema = z.object({ voicemailId: idSchema });

export const voicemailEndpoints = {
  /** A 16-bit, 8 kHz mono WAV file, sealed to the line's inbox key like a sealed item. */
  download: {
    method: 'GET',
    path: '/v1/voicemails/:voicemailId',
    params: voicemailParamsSchema,
    response: 'binary',
  },
  /** Idempotent. Send it once the phone has stored its copy. */
  delete: {
    method: 'DELETE',
    path: '/v1/voicemails/:voicemailId',
    params: voicemailParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
