import type { CallEndReason, CallRecord } from '../../../../common/wire/calls';

export type Side = 'caller' | 'callee';

/** `outbound` has the carrier as its callee, and `inbound` as its caller. */
export type CallKind = 'app' | 'outbound' | 'inbound';

export interface Presence {
  lastSeenAt: number;
  unansweredPingCount: number;
}

export interface CallState {
  kind: CallKind;
  /** Rises with each change that a phone can see. */
  revision: number;
  startedAt: number;
  answeredAt: number | null;
  end: { at: number; reason: CallEndReason } | null;
  hasEarlyMedia: boolean;
  lastPingAt: number;
  presence: Record<Side, Presence>;
  paidMinuteCount: number;
  /** Set while a charge is unanswered. */
  chargeRequestedAt: number | null;
  isLastPaidMinute: boolean;
}

export type CallEvent =
  | { type: 'answered' | 'earlyMedia' | 'tick' | 'chargeRefused' }
  | { type: 'hungUp' | 'seen'; side: Side }
  | { type: 'failed'; reason: CallEndReason }
  | { type: 'charged'; minuteCount: number; remainingMinutes: number };

export type CallEffect =
  | { type: 'ring' | 'notify' | 'saveAnswer' }
  | { type: 'ping'; side: Side }
  | { type: 'charge'; minuteCount: number }
  | { type: 'finish'; reason: CallEndReason };

export interface Transition {
  state: CallState;
  effects: CallEffect[];
}

/** All that another process needs to bill and log one phone's part in a call. */
export interface CallLeg extends Pick<
  CallRecord,
  | 'callId'
  | 'recordId'
  | 'callType'
  | 'direction'
  | 'remote'
  | 'startedAt'
  | 'verdict'
> {
  accountId: string;
  lineId: string;
  /** Null unless this leg pays. */
  minuteCents: number | null;
  /** Time known to have been used. Null until the call is answered. */
  durationMs: number | null;
}

/** The carrier's end of an outside call, with its media bridge. */
export interface OutsideLeg {
  /** The first offer also dials or answers. Resolves to null if the leg has closed. */
  answerOffer(phoneOffer: string): Promise<string | null>;
  sendDigits(digits: string): Promise<void>;
  close(): Promise<void>;
}
