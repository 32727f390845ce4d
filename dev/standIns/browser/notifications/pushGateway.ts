import { wakeUpSchema } from '../../../../common/wire/push';
import type { WakeUp } from '../../../../common/wire/push';
import type { PushGateway } from '../../../../src/services/device/notifications';
import { createBufferedEmitter } from '../../../../src/services/events/createBufferedEmitter';
import { watchSwitch } from '../switchStore';
import type { SwitchStore } from '../switchStore';

/** Listens only in the background, because a browser allows six streams to an origin. */
export function createBrowserPushGateway(
  switches: SwitchStore,
  resumeApp: () => void,
): PushGateway {
  const wakeUps = createBufferedEmitter<WakeUp>();
  let registeredToken: string | null = null;
  let stream: EventSource | undefined;

  function updateStream(): void {
    stream?.close();
    const { appState, network } = switches.getState();
    if (registeredToken && appState === 'background' && network === 'online') {
      stream = new EventSource(`/outside/push/${registeredToken}`);
      stream.addEventListener('message', ({ data }) => {
        resumeApp();
        wakeUps.emit(wakeUpSchema.parse(JSON.parse(data)));
      });
    }
  }

  async function setToken(token: string | null): Promise<void> {
    if (token !== registeredToken) {
      registeredToken = token;
      updateStream();
    }
  }

  watchSwitch(switches, 'appState', updateStream);
  watchSwitch(switches, 'network', updateStream);

  return {
    register: setToken,
    onWake: wakeUps.subscribe,
    unregister: () => setToken(null),
  };
}
