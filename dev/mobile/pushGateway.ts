import type { Unsubscribe } from '../../common/subscription';
import { wakeUpSchema } from '../../common/wire/push';
import type { WakeUp } from '../../common/wire/push';
import type { PushGateway } from '../../src/services/device/notifications';
import { createBufferedEmitter } from '../../src/services/events/createBufferedEmitter';

const COMPLETE_EVENT = /^data: (.*)\n\n/gm;
const RECONNECT_DELAY_MS = 2000;

/** React Native has no EventSource, but its XMLHttpRequest reports partial text. */
function subscribeToEventStream(
  url: string,
  listener: (data: string) => void,
): Unsubscribe {
  let request: XMLHttpRequest;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openStream(): void {
    let handledCount = 0;
    request = new XMLHttpRequest();
    request.onprogress = () => {
      const events = [...request.responseText.matchAll(COMPLETE_EVENT)];
      events.slice(handledCount).forEach(([, data]) => listener(data));
      handledCount = events.length;
    };
    // The stream ends when the rig restarts or the system suspends the app.
    request.onloadend = () => {
      reconnectTimer = setTimeout(openStream, RECONNECT_DELAY_MS);
    };
    request.open('GET', url);
    request.send();
  }

  openStream();
  return () => {
    // `abort` dispatches loadend synchronously, so the timer is cleared after it.
    request.abort();
    clearTimeout(reconnectTimer);
  };
}

/** Reads wake-ups from dev/outside/push. It cannot start or resume a suspended app. */
export function createLocalPushGateway(stageUrl: string): PushGateway {
  const wakeUps = createBufferedEmitter<WakeUp>();
  let unsubscribe: Unsubscribe | undefined;

  return {
    async register(token) {
      unsubscribe?.();
      unsubscribe = subscribeToEventStream(
        `${stageUrl}/outside/push/${token}`,
        data => wakeUps.emit(wakeUpSchema.parse(JSON.parse(data))),
      );
    },
    onWake: wakeUps.subscribe,
    unregister: async () => unsubscribe?.(),
  };
}
