import RNCallKeep from 'react-native-callkeep';
import { createCallKeepSystemCalls } from '../../../src/services/native/calls/callKeep';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Platform: { OS: 'ios' },
}));
jest.mock('react-native-incall-manager', () => ({ stopRingtone: jest.fn() }));
jest.mock('react-native-webrtc', () => ({}));
jest.mock('react-native-callkeep', () => ({
  CONSTANTS: { END_CALL_REASONS: { REMOTE_ENDED: 2 } },
  addEventListener: jest.fn(),
  backToForeground: jest.fn(),
  clearInitialEvents: jest.fn(),
  reportEndCallWithUUID: jest.fn(),
  setSettings: jest.fn(),
  setup: async () => true,
  startCall: jest.fn(),
}));

const NUMBER = '+12025550143';
const CALL = {
  id: 'call',
  direction: 'out',
  e164: NUMBER,
  displayName: NUMBER,
  showsInRecents: true,
};
let systemCalls;

const emitEvent = (name, payload) =>
  Object.fromEntries(RNCallKeep.addEventListener.mock.calls)[name](payload);

beforeEach(() => {
  jest.clearAllMocks();
  systemCalls = createCallKeepSystemCalls();
});

test('a Recents tap that launched the app reaches the first listener only', () => {
  const listener = jest.fn();
  emitEvent('didLoadWithEvents', [
    { name: 'RNCallKeepDidReceiveStartCallAction', data: { handle: NUMBER } },
  ]);

  systemCalls.onRedial(listener)();
  systemCalls.onRedial(listener);

  expect(listener.mock.calls).toEqual([[NUMBER]]);
});

test('a call that the app starts is not a redial', () => {
  const listener = jest.fn();
  systemCalls.onRedial(listener);

  systemCalls.reportCall(CALL);
  emitEvent('didReceiveStartCallAction', { callUUID: CALL.id, handle: NUMBER });

  expect(listener).not.toHaveBeenCalled();
});

test('a connection that the system opens after a cancel is ended', () => {
  systemCalls.reportCall(CALL);
  systemCalls.reportEnded(CALL.id, 'ended');
  RNCallKeep.reportEndCallWithUUID.mockClear();

  emitEvent('didReceiveStartCallAction', { callUUID: CALL.id, handle: NUMBER });

  expect(RNCallKeep.reportEndCallWithUUID).toHaveBeenCalledWith(CALL.id, 2);
});

test('a call that opts out of Recents turns the setting off', () => {
  systemCalls.reportCall({ ...CALL, e164: null, showsInRecents: false });

  expect(
    RNCallKeep.setSettings.mock.lastCall[0].ios.includesCallsInRecents,
  ).toBe(false);
});
