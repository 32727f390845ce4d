import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../device/system';
import { createEmitter } from '../events/createEmitter';

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // Must precede the first listener: the default probe goes to a Google host.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    // Android's own result is false on a network that reaches only our server.
    useNativeReachability: false,
  });

  const changes = createEmitter<boolean>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // null means not yet known, which must not delay a connection attempt.
    const isOnlineNow = isConnected !== false && isInternetReachable !== false;
    if (isOnlineNow !== isOnline) {
      isOnline = isOnlineNow;
      changes.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, onChange: changes.subscribe };
}
