import type { Unsubscribe } from '../../common/subscription';
import { wakeUpSchema } from '../../common/wire/push';
import type { WakeUp } from '../../common/wire/push';
import type { PushGateway } from '../../src/services/device/notifications';
import { createBufferedEmitter } from '../../src/services/events/createBufferedEmitter';

const COMPLETE_EVENT = /^data: (.*)\n\n/gm;

/** React Native has no EventSource, but its XMLHttpRequest reports partial text. */
function subscribeToEventStream(
  url: string,
  listener: (data: string) => void,
): Unsubscribe {
  const request = new XMLHttpRequest();
  let handledCount = 0;
  request.onprogress = () => {
    const events = [...request.responseText.matchAll(COMPLETE_EVENT)];
    events.slice(handledCount).forEach(([, data]) => listener(data));
    handledCount = events.length;
  };
  request.open('GET', url);
  request.send();
  return () => request.abort();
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
