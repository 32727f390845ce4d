import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../../src/services/native/netinfo';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const SERVER_URL = 'https://selvary.example';

test('probes the Selvary server instead of the default host', () => {
  createNetworkMonitor(SERVER_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${SERVER_URL}/health` }),
  );
});

test('reports each change once, and treats an unknown result as online', () => {
  const listener = jest.fn();
  createNetworkMonitor(SERVER_URL).onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isInternetReachable of [null, true, false, false, true]) {
    emitState({ isConnected: true, isInternetReachable });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
