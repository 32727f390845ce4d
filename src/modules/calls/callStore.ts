import { SECOND_MS } from '../../../common/clock';
import type { Unsubscribe } from '../../../common/subscription';
import type { ClientContext } from '../../app/clientContext';
import { createEmitter } from '../../services/events/createEmitter';
import { createCallDriver } from './callDriver';
import type { CallDriver } from './callDriver';
import type { CallPlan } from './callPlan';
import { isGlare, reduceCall } from './stateMachine';
import type { CallEvent, CallUpdate } from './stateMachine';
import type { SystemPresenter } from './systemPresenter';
import type { LiveCall } from './types';

const HANG_UP_DISPLAY_MS = SECOND_MS;
const OUTCOME_DISPLAY_MS = 8 * SECOND_MS;

/** Holds the one call, and passes each new state to its driver and presenter. */
export interface CallStore {
  getCall(): LiveCall | null;
  subscribe(listener: () => void): Unsubscribe;
  /** False if another call is in progress. */
  beginCall(plan: CallPlan, presenter: SystemPresenter): boolean;
  updateCall(update: CallUpdate): void;
  /** Null unless the call is in progress. `callId` defaults to the current call's. */
  findDriver(callId?: string): CallDriver | null;
}

function getDisplayDurationMs(call: LiveCall): number {
  const needsNoExplanation =
    call.endReason === 'hungUp' ||
    call.endReason === 'cancelled' ||
    (call.direction === 'in' && call.answeredAt === null && !call.failure);
  return needsNoExplanation ? HANG_UP_DISPLAY_MS : OUTCOME_DISPLAY_MS;
}

export function createCallStore(
  context: ClientContext,
  onEndedLocally: (callId: string) => void,
): CallStore {
  const changes = createEmitter();
  let call: LiveCall | null = null;
  let driver: CallDriver | null = null;
  let presenter: SystemPresenter | null = null;

  function dispatch(event: CallEvent): void {
    const nextCall = reduceCall(call, event);
    if (nextCall === call) {
      return;
    }
    call = nextCall;
    if (nextCall) {
      presenter?.applyState(nextCall);
      driver?.applyState(nextCall);
    }
    if (nextCall?.phase === 'ended') {
      const { callId } = event;
      // Ending an expired ring would tell the caller that it was declined.
      if (
        event.type !== 'statusReceived' &&
        nextCall.endReason !== 'noAnswer'
      ) {
        onEndedLocally(callId);
      }
      context.tasks.runAfter(getDisplayDurationMs(nextCall), async () =>
        dispatch({ type: 'dismissed', callId }),
      );
    }
    changes.emit();
  }

  function updateCall(update: CallUpdate): void {
    if (call) {
      dispatch({ ...update, callId: call.id });
    }
  }

  return {
    getCall: () => call,
    subscribe: changes.subscribe,
    beginCall(plan, newPresenter) {
      const { callId, parties, lineChange } = plan;
      const event: CallEvent = { type: 'began', callId, parties, lineChange };
      if (reduceCall(call, event) === call) {
        return false;
      }
      const answersAtOnce = isGlare(call, parties);
      updateCall({ type: 'hungUp' });
      presenter = newPresenter;
      driver = createCallDriver(context, plan, update =>
        dispatch({ ...update, callId }),
      );
      dispatch(event);
      if (answersAtOnce) {
        updateCall({ type: 'answered' });
      }
      return true;
    },
    updateCall,
    findDriver: (callId = call?.id) =>
      call && call.id === callId && call.phase !== 'ended' ? driver : null,
  };
}
