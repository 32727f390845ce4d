import type { ErrorCode } from '../../../common/errors';
import type { CallEndReason, CallStatus } from '../../../common/wire/calls';
import type { CallControls, CallParties, CallPhase, LiveCall } from './types';

export type CallUpdate =
  | { type: 'answered' | 'hungUp' | 'expired' | 'dismissed' }
  | { type: 'statusReceived'; status: CallStatus }
  | { type: 'mediaChanged'; isConnected: boolean }
  | { type: 'controlsChanged'; controls: Partial<CallControls> }
  | { type: 'failed'; failure: ErrorCode };

interface CallStart extends Pick<LiveCall, 'lineChange'> {
  type: 'began';
  parties: CallParties;
}

export type CallEvent = { callId: string } & (CallUpdate | CallStart);

export const isInProgress = (call: LiveCall | null): boolean =>
  call !== null && call.phase !== 'ended';

export const isAnswered = ({ phase }: LiveCall): boolean =>
  phase === 'connecting' || phase === 'active' || phase === 'reconnecting';

export const isAwaitingAnswer = ({ direction, phase }: LiveCall): boolean =>
  direction === 'in' && phase === 'ringing';

/** Whether both sides dialled each other at once, and the server chose `incoming`. */
export function isGlare(call: LiveCall | null, incoming: CallParties): boolean {
  return (
    call?.direction === 'out' &&
    (call.phase === 'dialling' || call.failure === 'CALL_IN_PROGRESS') &&
    incoming.direction === 'in' &&
    incoming.type === 'app' &&
    incoming.lineId === call.lineId &&
    incoming.remoteLineId === call.remoteLineId
  );
}

export const canBegin = (
  call: LiveCall | null,
  parties: CallParties,
): boolean => !isInProgress(call) || isGlare(call, parties);

const createCall = (
  id: string,
  { parties, lineChange }: CallStart,
): LiveCall => ({
  ...parties,
  id,
  lineChange,
  phase: parties.direction === 'out' ? 'dialling' : 'ringing',
  revision: 0,
  hasEarlyMedia: false,
  answeredAt: null,
  creditEndsAt: null,
  endReason: null,
  failure: null,
  isMuted: false,
  isOnHold: false,
  isSpeakerOn: false,
});

function getPhaseAfterStatus(call: LiveCall, { state }: CallStatus): CallPhase {
  if (state !== 'ringing' && state !== 'active') {
    return 'ended';
  }
  // Only the user answers an incoming call: no status may open the microphone.
  if (call.direction === 'in' || isAnswered(call)) {
    return call.phase;
  }
  return state === 'active' ? 'connecting' : 'ringing';
}

function applyStatus(call: LiveCall, status: CallStatus): LiveCall {
  const { revision, hasEarlyMedia, answeredAt, creditEndsAt } = status;
  const phase = getPhaseAfterStatus(call, status);
  const endReason = phase === 'ended' ? (status.endReason ?? 'hungUp') : null;
  return {
    ...call,
    phase,
    revision,
    hasEarlyMedia,
    answeredAt,
    creditEndsAt,
    endReason,
  };
}

function getHangUpReason(call: LiveCall): CallEndReason {
  if (isAnswered(call)) {
    return 'hungUp';
  }
  return call.direction === 'in' ? 'declined' : 'cancelled';
}

function applyUpdate(call: LiveCall, update: CallUpdate): LiveCall {
  switch (update.type) {
    case 'answered':
      return isAwaitingAnswer(call) ? { ...call, phase: 'connecting' } : call;
    case 'statusReceived':
      return applyStatus(call, update.status);
    case 'mediaChanged':
      if (update.isConnected) {
        return isAnswered(call) ? { ...call, phase: 'active' } : call;
      }
      return call.phase === 'active'
        ? { ...call, phase: 'reconnecting' }
        : call;
    case 'controlsChanged':
      return { ...call, ...update.controls };
    case 'hungUp':
      return { ...call, phase: 'ended', endReason: getHangUpReason(call) };
    case 'expired':
      return {
        ...call,
        phase: 'ended',
        endReason: isAwaitingAnswer(call) ? 'noAnswer' : 'connectionLost',
      };
    case 'failed':
      return { ...call, phase: 'ended', failure: update.failure };
    case 'dismissed':
      return call;
  }
}

function applyUpdateAfterEnd(
  call: LiveCall,
  update: CallUpdate,
): LiveCall | null {
  if (update.type === 'dismissed') {
    return null;
  }
  // CALL_NOT_FOUND can overtake the final status, which holds the real reason.
  return update.type === 'statusReceived' &&
    update.status.endReason &&
    call.endReason === 'connectionLost'
    ? { ...call, endReason: update.status.endReason }
    : call;
}

/** A phone has one call at a time. Events for any other call change nothing. */
export function reduceCall(
  call: LiveCall | null,
  event: CallEvent,
): LiveCall | null {
  if (event.type === 'began') {
    return canBegin(call, event.parties) && call?.id !== event.callId
      ? createCall(event.callId, event)
      : call;
  }
  if (call?.id !== event.callId) {
    return call;
  }
  if (
    event.type === 'statusReceived' &&
    event.status.revision < call.revision
  ) {
    return call;
  }
  if (call.phase === 'ended') {
    return applyUpdateAfterEnd(call, event);
  }
  return applyUpdate(call, event);
}
