import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppRegistry } from 'react-native';
import { keepTimersRunningInCalls } from '../../../src/services/native/backgroundTimers';
import { NativeBackgroundTimers } from '../../../src/services/native/specs/NativeBackgroundTimers';

jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  TurboModuleRegistry: { get: () => ({ startHeadlessTask: jest.fn() }) },
}));

const onTaskFinished = jest.fn();
let systemCalls;

/** Runs the task that the native module was asked to start. */
function runHeadlessTask() {
  const [taskKey] = NativeBackgroundTimers.startHeadlessTask.mock.lastCall;
  const getTask = new Map(AppRegistry.registerHeadlessTask.mock.calls).get(
    taskKey,
  );
  getTask()().then(onTaskFinished);
}

beforeEach(() => {
  jest.clearAllMocks();
  systemCalls = keepTimersRunningInCalls({
    reportCall: jest.fn(),
    reportEnded: jest.fn(),
  });
  systemCalls.reportCall({ id: 'call' });
});

test('finishes the headless task when the call ends', async () => {
  runHeadlessTask();
  systemCalls.reportEnded('call', 'ended');
  await flushPromises();

  expect(onTaskFinished).toHaveBeenCalled();
});

test('keeps the headless task active when a different call ends', async () => {
  runHeadlessTask();
  systemCalls.reportEnded('other call', 'missed');
  await flushPromises();

  expect(onTaskFinished).not.toHaveBeenCalled();
});

test('finishes a headless task that starts after its call has ended', async () => {
  systemCalls.reportEnded('call', 'ended');
  runHeadlessTask();
  await flushPromises();

  expect(onTaskFinished).toHaveBeenCalled();
});
