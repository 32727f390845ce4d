import { formatNumber } from '../../../common/dialling';
import type { ClientContext } from '../../app/clientContext';
import type {
  SystemCall,
  SystemCallOutcome,
} from '../../services/device/calls';
import type { CallPlan } from './callPlan';
import type { Dependencies } from './dependencies';
import { markRecentsWarningDue, readShowsInRecents } from './settings';
import { isAnswered, isAwaitingAnswer, isInProgress } from './stateMachine';
import type { LiveCall } from './types';

/** Mirrors one call's state in the system's call interface and audio routing. */
export interface SystemPresenter {
  applyState(call: LiveCall): void;
}

const usesAudio = (call: LiveCall): boolean =>
  isInProgress(call) && !isAwaitingAnswer(call);

const playsRingback = (call: LiveCall): boolean =>
  call.direction === 'out' && call.phase === 'ringing' && !call.hasEarlyMedia;

function getOutcome(call: LiveCall): SystemCallOutcome {
  if (call.failure) {
    return 'failed';
  }
  return call.direction === 'in' &&
    call.answeredAt === null &&
    call.endReason !== 'declined'
    ? 'missed'
    : 'ended';
}

async function buildSystemCall(
  { database }: ClientContext,
  { contacts, notifications }: Dependencies,
  { callId, parties: { personaId, direction, remoteE164 } }: CallPlan,
): Promise<SystemCall> {
  const showsInRecents = await readShowsInRecents(database, personaId);
  const call = { id: callId, direction, showsInRecents };
  if (!showsInRecents || !remoteE164) {
    return { ...call, e164: null, displayName: null };
  }
  // The system shows the name on the lock screen, as it does a notification's.
  const { showsSender } = await notifications.getSettings();
  const displayName = showsSender
    ? await contacts.getDisplayName(personaId, remoteE164)
    : formatNumber(remoteE164);
  return { ...call, e164: remoteE164, displayName };
}

export async function createSystemPresenter(
  context: ClientContext,
  dependencies: Dependencies,
  plan: CallPlan,
): Promise<SystemPresenter> {
  const { callAudio, systemCalls } = context.device;
  const systemCall = await buildSystemCall(context, dependencies, plan);
  let lastCall: LiveCall | null = null;

  return {
    applyState(call) {
      const previous = lastCall;
      lastCall = call;
      const hasChanged = (getFlag: (state: LiveCall) => boolean): boolean =>
        getFlag(call) !== (previous !== null && getFlag(previous));

      // A recording can also start while a minimised call rings.
      if (!previous || (hasChanged(usesAudio) && usesAudio(call))) {
        context.tasks.run(dependencies.media.stopRecording);
      }
      if (!previous) {
        systemCalls.reportCall(systemCall);
        context.tasks.run(dependencies.media.stopSound);
        if (systemCall.e164) {
          context.tasks.run(() => markRecentsWarningDue(context));
        }
      }
      if (hasChanged(playsRingback)) {
        callAudio.setRingback(playsRingback(call));
      }
      if (hasChanged(usesAudio)) {
        callAudio.setActive(usesAudio(call));
      }
      if (hasChanged(isAnswered) && isAnswered(call)) {
        systemCalls.reportAnswered(call.id);
      }
      if (hasChanged(state => state.isSpeakerOn)) {
        callAudio.setSpeaker(call.id, call.isSpeakerOn);
      }
      if (hasChanged(state => state.isMuted)) {
        systemCalls.reportMuted(call.id, call.isMuted);
      }
      if (hasChanged(state => state.isOnHold) && !call.isOnHold) {
        systemCalls.reportResumed(call.id);
      }
      if (hasChanged(state => state.phase === 'ended')) {
        systemCalls.reportEnded(call.id, getOutcome(call));
      }
    },
  };
}
