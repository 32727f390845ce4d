import { AppRegistry } from 'react-native';
import type { SystemCalls } from '../device/calls';
import { NativeBackgroundTimers } from './specs/NativeBackgroundTimers';

const TASK_KEY = 'CallTimers';

/**
 * Android's own call screen pauses the activity, and with it every JavaScript timer,
 * including those that complete ICE gathering and reconnect the socket. Timers do run
 * during a headless task, so one is active for as long as any call is.
 */
export function keepTimersRunningInCalls(
  systemCalls: SystemCalls,
): SystemCalls {
  const activeCallIds = new Set<string>();
  const taskResolvers: (() => void)[] = [];

  AppRegistry.registerHeadlessTask(TASK_KEY, () => async () => {
    if (activeCallIds.size > 0) {
      await new Promise<void>(resolve => taskResolvers.push(resolve));
    }
  });

  return {
    ...systemCalls,
    reportCall(call) {
      activeCallIds.add(call.id);
      NativeBackgroundTimers?.startHeadlessTask(TASK_KEY);
      systemCalls.reportCall(call);
    },
    reportEnded(callId, outcome) {
      systemCalls.reportEnded(callId, outcome);
      activeCallIds.delete(callId);
      if (activeCallIds.size === 0) {
        taskResolvers.splice(0).forEach(resolve => resolve());
      }
    },
  };
}
