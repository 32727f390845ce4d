import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../common/clock';
import { startTestBackend } from '../../support/testBackend';
import { startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

let backend, phone;

const getState = () => phone.modules.lock.getState();
const updateSettings = settings =>
  phone.modules.lock.updateSettings(settings, 'reason');
const setForeground = value => phone.device.appState.setForeground(value);

function stayInBackground(monotonicMs, systemMs = monotonicMs) {
  setForeground(false);
  phone.device.monotonicClock.offsetMs += monotonicMs;
  phone.device.clock.offsetMs += systemMs;
  setForeground(true);
}

/** Android's passcode screen is another activity, whose result precedes the app's return. */
async function answerPasscodeScreen(result) {
  phone.device.biometrics.authenticate = async () => {
    await Promise.resolve();
    setForeground(false);
    return result;
  };
  await Promise.allSettled([phone.modules.lock.unlockApp('reason')]);
  setForeground(true);
}

async function stayInPicker(durationMs) {
  const picker = phone.device.systemPrompts.track(Promise.resolve());
  stayInBackground(durationMs);
  await picker;
}

beforeAll(async () => {
  backend = await startTestBackend({ serviceNames: ['numbers'] });
});
afterAll(() => backend.close());

beforeEach(async () => {
  phone = await startTestPhone(backend.serverUrl);
  await updateSettings({ isEnabled: true });
});
afterEach(async () => {
  await phone.close();
  expect(phone.reportedErrors).toEqual([]);
});

test('a cold start is locked whatever the timeout', async () => {
  await updateSettings({ timeoutMinutes: 60 });
  await phone.restart();
  expect(getState().status).not.toBe('unlocked');
  await waitUntil(() =>
    expect(getState()).toMatchObject({ status: 'locked', isPromptDue: true }),
  );
});

test.each([
  ['within the timeout', 'unlocked', 4 * MINUTE_MS, 4 * MINUTE_MS],
  ['at the timeout', 'locked', 5 * MINUTE_MS, 5 * MINUTE_MS],
  ['after a sleep that stopped the monotonic clock', 'locked', 0, HOUR_MS],
  ['with the system clock set to the departure time', 'locked', HOUR_MS, 0],
  ['with the system clock set back', 'locked', 0, -HOUR_MS],
])(
  'a return %s is %s',
  async (_name, expectedStatus, monotonicMs, systemMs) => {
    await updateSettings({ timeoutMinutes: 5 });
    stayInBackground(monotonicMs, systemMs);
    expect(getState().status).toBe(expectedStatus);
  },
);

test('a reported system clock change locks within the timeout', async () => {
  await updateSettings({ timeoutMinutes: 5 });
  setForeground(false);
  phone.device.monotonicClock.emitSystemClockChange();
  setForeground(true);
  expect(getState().status).toBe('locked');
});

test.each([
  ['passed', 'unlocked'],
  ['failed', 'locked'],
])(
  'a passcode screen that %s leaves the app %s, with no new prompt',
  async (result, status) => {
    stayInBackground(0);
    await answerPasscodeScreen(result);
    expect(getState()).toMatchObject({ status, isPromptDue: false });
  },
);

test.each([
  [30 * SECOND_MS, 'unlocked'],
  [MINUTE_MS, 'locked'],
])(
  '%d ms in a system picker leaves the app %s',
  async (durationMs, expectedStatus) => {
    await stayInPicker(durationMs);
    expect(getState().status).toBe(expectedStatus);
  },
);

test.each([{ isEnabled: false }, { timeoutMinutes: 60 }])(
  'the change %j needs authentication',
  async change => {
    phone.device.biometrics.result = 'failed';
    await expect(updateSettings(change)).rejects.toThrow('UNLOCK_FAILED');
    expect(getState().settings).toEqual({ isEnabled: true, timeoutMinutes: 0 });
  },
);

test('an owner who removed the passcode can still unlock', async () => {
  stayInBackground(0);
  phone.device.biometrics.result = 'unavailable';
  await phone.modules.lock.unlockApp('reason');
  expect(getState().status).toBe('unlocked');
});
