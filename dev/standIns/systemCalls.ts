import type { StoreApi } from 'zustand/vanilla';
import type {
  SystemCall,
  SystemCallAction,
  SystemCallOutcome,
  SystemCalls,
} from '../../src/services/device/calls';
import { createBufferedEmitter } from '../../src/services/events/createBufferedEmitter';
import { createEmitter } from '../../src/services/events/createEmitter';

export interface SystemCallState {
  call: (SystemCall & { isAnswered: boolean; isMuted: boolean }) | null;
  /** Newest first. */
  recents: (SystemCall & { outcome: SystemCallOutcome })[];
}

export interface StandInSystemCalls extends SystemCalls {
  store: StoreApi<SystemCallState>;
  /** Acts as a tap on the system's call screen. */
  performAction(action: SystemCallAction): void;
  /** Acts as a tap in Recents. */
  redialNumber(number: string): void;
}

const MAX_RECENT_CALLS = 20;

export const createEmptySystemCallState = (): SystemCallState => ({
  call: null,
  recents: [],
});

export function createStandInSystemCalls(
  store: StoreApi<SystemCallState>,
): StandInSystemCalls {
  const actions = createEmitter<SystemCallAction>();
  const redials = createBufferedEmitter<string>();
  const updateCall = (values: Partial<SystemCallState['call']>): void =>
    store.setState(({ call }) => ({ call: call && { ...call, ...values } }));
  return {
    store,
    performAction: actions.emit,
    redialNumber: redials.emit,
    hasAccess: async () => true,
    requestAccess: async () => undefined,
    reportCall: call =>
      store.setState({ call: { ...call, isAnswered: false, isMuted: false } }),
    reportAnswered: () => updateCall({ isAnswered: true }),
    reportMuted: (_callId, isMuted) => updateCall({ isMuted }),
    reportResumed: () => undefined,
    reportEnded(callId, outcome) {
      const { call, recents } = store.getState();
      if (call?.id === callId) {
        store.setState({
          call: null,
          recents: call.showsInRecents
            ? [{ ...call, outcome }, ...recents].slice(0, MAX_RECENT_CALLS)
            : recents,
        });
      }
    },
    onAction: actions.subscribe,
    onRedial: redials.subscribe,
  };
}
