import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../../src/services/native/netinfo';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('turns off the reachability probe', () => {
  createNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports each change once, and treats an unknown result as online', () => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  for (const isConnected of [null, true, false, false, true]) {
    emitState({ isConnected, isInternetReachable: false });
  }

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
