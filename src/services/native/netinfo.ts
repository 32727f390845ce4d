import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../device/system';
import { createEmitter } from '../events/createEmitter';

export function createNetworkMonitor(): NetworkMonitor {
  // Must precede the first listener: the default probe goes to a Google host.
  // No probe is needed, because the socket retries until its server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const changes = createEmitter<boolean>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    // null means not yet known, which must not delay a connection attempt.
    const isOnlineNow = isConnected !== false;
    if (isOnlineNow !== isOnline) {
      isOnline = isOnlineNow;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, onChange: changes.subscribe };
}
