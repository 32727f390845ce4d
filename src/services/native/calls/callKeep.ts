import { AppRegistry, Platform } from 'react-native';
import RNCallKeep, { CONSTANTS } from 'react-native-callkeep';
import type { EventsPayload, InitialEvents } from 'react-native-callkeep';
import InCallManager from 'react-native-incall-manager';
import { RTCAudioSession } from 'react-native-webrtc';
import type {
  SystemCall,
  SystemCallAction,
  SystemCalls,
} from '../../device/calls';
import { createBufferedEmitter } from '../../events/createBufferedEmitter';
import { createEmitter } from '../../events/createEmitter';
import { i18n } from '../../i18n';
import { logError } from '../errorLog';
import { buildOptions, registerWithSystem } from './callKeepSetup';

const IS_IOS = Platform.OS === 'ios';
const { FAILED, MISSED, REMOTE_ENDED, UNANSWERED } = CONSTANTS.END_CALL_REASONS;
const END_REASONS = {
  ended: REMOTE_ENDED,
  failed: FAILED,
  missed: IS_IOS ? UNANSWERED : MISSED,
};
/** Telecom logs every call that it manages, and needs a `tel:` address for it. */
const PLACEHOLDER_HANDLE = IS_IOS ? 'Selvary' : '0';
const VIBRATION_PATTERN_MS = [0, 800, 1200];
const UNLIMITED_DURATION = -1;

export function createCallKeepSystemCalls(): SystemCalls {
  const actions = createEmitter<SystemCallAction>();
  const redials = createBufferedEmitter<string>();
  const knownCallIds = new Set<string>();
  let currentCall: SystemCall | null = null;
  let isSystemMuted = false;
  let answeredCallId: string | null = null;
  /** The last action on a call that native code rang before JavaScript reported it. */
  let earlyAction: SystemCallAction | null = null;

  function emitAction(action: SystemCallAction): void {
    if (knownCallIds.has(action.callId)) {
      actions.emit(action);
    } else {
      earlyAction = action;
    }
  }

  function handleAnswer({ callUUID }: EventsPayload['answerCall']): void {
    answeredCallId = callUUID;
    emitAction({ type: 'answer', callId: callUUID });
  }

  const handleEnd = ({ callUUID }: EventsPayload['endCall']): void =>
    emitAction({ type: 'end', callId: callUUID });

  /** The library also raises this event for calls that the app itself starts. */
  function handleStart({
    callUUID,
    handle,
  }: EventsPayload['didReceiveStartCallAction']): void {
    if (callUUID) {
      // Android opens a connection before a persona is chosen, or after a quick cancel.
      if (callUUID !== currentCall?.id) {
        RNCallKeep.reportEndCallWithUUID(callUUID, REMOTE_ENDED);
      }
      if (knownCallIds.has(callUUID)) {
        return;
      }
      knownCallIds.add(callUUID);
      RNCallKeep.backToForeground();
    }
    redials.emit(handle);
  }

  function replayEvents(events: InitialEvents): void {
    RNCallKeep.clearInitialEvents();
    for (const event of events) {
      if (event.name === 'RNCallKeepDidReceiveStartCallAction') {
        handleStart(event.data);
      } else if (event.name === 'RNCallKeepPerformAnswerCallAction') {
        handleAnswer(event.data);
      } else if (event.name === 'RNCallKeepPerformEndCallAction') {
        handleEnd(event.data);
      }
    }
  }

  /** Android ignores an incoming call until the user enables the calling account. */
  async function ringWithoutSystem(call: SystemCall): Promise<void> {
    if (!(await RNCallKeep.hasPhoneAccount()) && currentCall === call) {
      InCallManager.startRingtone(
        '_DEFAULT_',
        VIBRATION_PATTERN_MS,
        'default',
        UNLIMITED_DURATION,
      );
    }
  }

  // The first listener triggers the replay, so this one is added first.
  RNCallKeep.addEventListener('didLoadWithEvents', replayEvents);
  RNCallKeep.addEventListener('didReceiveStartCallAction', handleStart);
  RNCallKeep.addEventListener('answerCall', handleAnswer);
  RNCallKeep.addEventListener('endCall', handleEnd);
  RNCallKeep.addEventListener('didPerformSetMutedCallAction', event => {
    isSystemMuted = event.muted;
    actions.emit({
      type: 'mute',
      callId: event.callUUID,
      isMuted: event.muted,
    });
  });
  RNCallKeep.addEventListener('didToggleHoldCallAction', event =>
    actions.emit({
      type: 'hold',
      callId: event.callUUID,
      isOnHold: event.hold,
    }),
  );
  RNCallKeep.addEventListener('didPerformDTMFAction', ({ callUUID, digits }) =>
    actions.emit({ type: 'digits', callId: callUUID, digits }),
  );
  RNCallKeep.addEventListener('didActivateAudioSession', () =>
    RTCAudioSession.audioSessionDidActivate(),
  );
  RNCallKeep.addEventListener('didDeactivateAudioSession', () =>
    RTCAudioSession.audioSessionDidDeactivate(),
  );
  // Android starts this task for a tap in the call log while the app is closed.
  AppRegistry.registerHeadlessTask(
    'RNCallKeepBackgroundMessage',
    () => async event => handleStart(event),
  );
  registerWithSystem();

  return {
    hasAccess: () => RNCallKeep.hasPhoneAccount(),
    async requestAccess() {
      // `setup` rejects when the user cancels; `hasAccess` gives the result.
      await Promise.allSettled([RNCallKeep.setup(buildOptions(false))]);
    },
    reportCall(call) {
      const { id, e164 } = call;
      const displayName =
        call.displayName ?? i18n.t('system.call', { ns: 'calls' });
      const handle = e164 ?? PLACEHOLDER_HANDLE;
      const handleType = e164 ? 'number' : 'generic';
      currentCall = call;
      isSystemMuted = false;
      knownCallIds.add(id);
      RNCallKeep.setSettings(buildOptions(call.showsInRecents));
      if (call.direction === 'out') {
        RNCallKeep.startCall(id, handle, displayName, handleType, false);
      } else if (earlyAction?.callId === id) {
        Promise.resolve(earlyAction).then(actions.emit).catch(logError);
      } else {
        RNCallKeep.displayIncomingCall(
          id,
          handle,
          displayName,
          handleType,
          false,
          {
            ios: { supportsGrouping: false, supportsUngrouping: false },
          },
        );
        ringWithoutSystem(call).catch(logError);
      }
      earlyAction = null;
    },
    reportAnswered(callId) {
      InCallManager.stopRingtone();
      if (currentCall?.direction === 'out') {
        RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
      } else if (answeredCallId !== callId) {
        RNCallKeep.answerIncomingCall(callId);
      }
      RNCallKeep.setCurrentCallActive(callId);
    },
    reportMuted(callId, isMuted) {
      // Android's setMutedCall never reaches Telecom, so the next route change would unmute the call.
      if (IS_IOS && isMuted !== isSystemMuted) {
        isSystemMuted = isMuted;
        RNCallKeep.setMutedCall(callId, isMuted);
      }
    },
    reportResumed: callId => RNCallKeep.setOnHold(callId, false),
    reportEnded(callId, outcome) {
      if (currentCall?.id === callId) {
        currentCall = null;
        InCallManager.stopRingtone();
      }
      RNCallKeep.reportEndCallWithUUID(callId, END_REASONS[outcome]);
    },
    onAction: actions.subscribe,
    onRedial: redials.subscribe,
  };
}
