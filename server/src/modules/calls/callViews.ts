import { SECOND_MS } from '../../../../common/clock';
import type {
  CallEndReason,
  CallRecord,
  CallStatus,
} from '../../../../common/wire/calls';
import { getPaidUntil } from './callMachine';
import type { CallLeg, CallState } from './types';

const FAILURE_REASONS: CallEndReason[] = [
  'connectionLost',
  'numberNotInService',
  'carrierRefused',
  'carrierUnavailable',
  'serverFailure',
];

function getFinalState(
  leg: CallLeg,
  reason: CallEndReason,
): CallRecord['state'] {
  if (leg.durationMs !== null || reason === 'declined') {
    return 'ended';
  }
  if (leg.direction === 'in') {
    return 'missed';
  }
  return FAILURE_REASONS.includes(reason) ? 'failed' : 'ended';
}

export function buildCallStatus(leg: CallLeg, state: CallState): CallStatus {
  const liveState = state.answeredAt === null ? 'ringing' : 'active';
  return {
    callId: leg.callId,
    recordId: leg.recordId,
    revision: state.revision,
    state: state.end ? getFinalState(leg, state.end.reason) : liveState,
    hasEarlyMedia: state.hasEarlyMedia,
    answeredAt: state.answeredAt,
    creditEndsAt: state.isLastPaidMinute ? getPaidUntil(state) : null,
    endReason: state.end?.reason ?? null,
  };
}

/** The last status of a call whose process died with its state. */
export function buildOrphanStatus(leg: CallLeg): CallStatus {
  return {
    callId: leg.callId,
    recordId: leg.recordId,
    revision: Number.MAX_SAFE_INTEGER,
    state: getFinalState(leg, 'serverFailure'),
    hasEarlyMedia: false,
    answeredAt: null,
    creditEndsAt: null,
    endReason: 'serverFailure',
  };
}

export function buildCallRecord(
  leg: CallLeg,
  endReason: CallEndReason,
  costCents = 0,
): CallRecord {
  return {
    type: 'call',
    version: 1,
    callId: leg.callId,
    recordId: leg.recordId,
    callType: leg.callType,
    direction: leg.direction,
    remote: leg.remote,
    state: getFinalState(leg, endReason),
    endReason,
    startedAt: leg.startedAt,
    seconds: Math.ceil((leg.durationMs ?? 0) / SECOND_MS),
    costCents,
    verdict: leg.verdict,
    voicemail: null,
  };
}
