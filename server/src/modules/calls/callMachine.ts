import { MINUTE_MS, SECOND_MS } from '../../../../common/clock';
import {
  CALL_PING_INTERVAL_MS,
  MAX_CALL_DURATION_MS,
  MAX_UNANSWERED_CALL_PINGS,
  OUTSIDE_RING_TIMEOUT_MS,
  RING_TIMEOUT_MS,
} from '../../../../common/wire/calls';
import type { CallEndReason } from '../../../../common/wire/calls';
import type {
  CallEffect,
  CallEvent,
  CallKind,
  CallState,
  Side,
  Transition,
} from './types';

const CHARGE_RETRY_DELAY_MS = 10 * SECOND_MS;

/** Holds nothing about screening or the callee's presence, so a caller cannot observe either. */
export function createCallState(kind: CallKind, now: number): CallState {
  const presence = { lastSeenAt: now, unansweredPingCount: 0 };
  return {
    kind,
    revision: 0,
    startedAt: now,
    answeredAt: null,
    end: null,
    hasEarlyMedia: false,
    lastPingAt: now,
    presence: { caller: presence, callee: presence },
    paidMinuteCount: 0,
    chargeRequestedAt: null,
    isLastPaidMinute: false,
  };
}

export const getPaidUntil = (state: CallState): number =>
  (state.answeredAt ?? Infinity) + state.paidMinuteCount * MINUTE_MS;

/** The phones that have dialled or answered. */
function listJoinedPhones({ kind, answeredAt }: CallState): Side[] {
  const sides: Side[] = kind === 'inbound' ? [] : ['caller'];
  return kind === 'outbound' || answeredAt === null
    ? sides
    : [...sides, 'callee'];
}

/** The last time that every phone was known to be on the call. */
const getLastSeenAt = (state: CallState): number =>
  Math.min(
    ...listJoinedPhones(state).map(side => state.presence[side].lastSeenAt),
  );

/** Null if unanswered. An answered call has always started its first minute. */
export function getDurationMs(state: CallState): number | null {
  return state.answeredAt === null
    ? null
    : Math.max(1, (state.end?.at ?? getLastSeenAt(state)) - state.answeredAt);
}

const keepState = (state: CallState): Transition => ({ state, effects: [] });

const publishState = (state: CallState, effect: CallEffect): Transition => ({
  state: { ...state, revision: state.revision + 1 },
  effects: [effect],
});

const endCall = (
  state: CallState,
  reason: CallEndReason,
  at: number,
): Transition =>
  publishState({ ...state, end: { at, reason } }, { type: 'finish', reason });

function markSeen(state: CallState, side: Side, now: number): CallState {
  const seen = { lastSeenAt: now, unansweredPingCount: 0 };
  return { ...state, presence: { ...state.presence, [side]: seen } };
}

function chargeIfDue({ state, effects }: Transition, now: number): Transition {
  const isDue =
    state.kind === 'outbound' &&
    now >= getPaidUntil(state) &&
    now >= (state.chargeRequestedAt ?? -Infinity) + CHARGE_RETRY_DELAY_MS;
  if (!isDue) {
    return { state, effects };
  }
  const minuteCount = state.paidMinuteCount + 1;
  return {
    state: { ...state, chargeRequestedAt: now },
    effects: [...effects, { type: 'charge', minuteCount }],
  };
}

function pingPhones(state: CallState, now: number): Transition {
  const presence = { ...state.presence };
  const effects: CallEffect[] =
    state.answeredAt === null ? [{ type: 'ring' }] : [];
  for (const side of listJoinedPhones(state)) {
    const unansweredPingCount = presence[side].unansweredPingCount + 1;
    presence[side] = { ...presence[side], unansweredPingCount };
    effects.push({ type: 'ping', side });
  }
  return { state: { ...state, presence, lastPingAt: now }, effects };
}

function applyTick(state: CallState, now: number): Transition {
  const ringTimeoutMs =
    state.kind === 'outbound' ? OUTSIDE_RING_TIMEOUT_MS : RING_TIMEOUT_MS;
  const limitAt = (state.answeredAt ?? Infinity) + MAX_CALL_DURATION_MS;
  if (state.answeredAt === null && now >= state.startedAt + ringTimeoutMs) {
    return endCall(state, 'noAnswer', now);
  }
  if (now >= limitAt) {
    return endCall(state, 'durationLimit', limitAt);
  }
  if (now < state.lastPingAt + CALL_PING_INTERVAL_MS) {
    return chargeIfDue(keepState(state), now);
  }
  const isPhoneLost = listJoinedPhones(state).some(
    side =>
      state.presence[side].unansweredPingCount >= MAX_UNANSWERED_CALL_PINGS,
  );
  return isPhoneLost
    ? endCall(state, 'connectionLost', getLastSeenAt(state))
    : chargeIfDue(pingPhones(state, now), now);
}

function answerCall(ringing: CallState, now: number): Transition {
  const answered = markSeen({ ...ringing, answeredAt: now }, 'callee', now);
  const { state, effects } = publishState(answered, { type: 'notify' });
  return chargeIfDue(
    { state, effects: [...effects, { type: 'saveAnswer' }] },
    now,
  );
}

function getHangUpReason(state: CallState, side: Side): CallEndReason {
  if (state.answeredAt !== null) {
    return 'hungUp';
  }
  return side === 'caller' ? 'cancelled' : 'declined';
}

/** The whole life of a call, as a pure function. An ended call ignores every event. */
export function reduceCall(
  state: CallState,
  event: CallEvent,
  now: number,
): Transition {
  if (state.end) {
    return keepState(state);
  }
  const isRinging = state.answeredAt === null;
  switch (event.type) {
    case 'tick':
      return applyTick(state, now);
    case 'seen':
      return keepState(markSeen(state, event.side, now));
    case 'earlyMedia':
      return isRinging && !state.hasEarlyMedia
        ? publishState({ ...state, hasEarlyMedia: true }, { type: 'notify' })
        : keepState(state);
    case 'answered':
      return isRinging ? answerCall(state, now) : keepState(state);
    case 'hungUp':
      return endCall(state, getHangUpReason(state, event.side), now);
    case 'failed':
      return endCall(state, event.reason, now);
    case 'charged':
      return publishState(
        {
          ...state,
          paidMinuteCount: event.minuteCount,
          chargeRequestedAt: null,
          isLastPaidMinute: event.remainingMinutes === 0,
        },
        { type: 'notify' },
      );
    case 'chargeRefused':
      return endCall(state, 'creditExhausted', getPaidUntil(state));
  }
}
