import { SECOND_MS } from '../../../common/clock';
import { AppError } from '../../../common/errors';
import { createCallStore } from '../../../src/modules/calls/callStore';
import { createNegotiator } from '../../../src/modules/calls/negotiator';
import { createBackgroundTasks } from '../../../src/services/events/backgroundTasks';

jest.mock('../../../src/modules/calls/negotiator', () => ({
  createNegotiator: jest.fn(),
}));
jest.useFakeTimers();

const CALL_ID = 'call';
const TIMEOUT_MS = 30 * SECOND_MS;

let endOnServer, negotiator, reportError, store, tasks;

beforeEach(() => {
  endOnServer = jest.fn();
  reportError = jest.fn();
  negotiator = {
    start: async () => undefined,
    restartIce: jest.fn().mockRejectedValue(new AppError('NO_CONNECTION')),
    setMuted: () => undefined,
    close: jest.fn(),
  };
  createNegotiator.mockReturnValue(negotiator);
  tasks = createBackgroundTasks(reportError);
  store = createCallStore(
    {
      device: { permissions: { check: async () => 'granted' } },
      socket: { getStatus: () => 'connected' },
      tasks,
    },
    endOnServer,
  );
});

afterEach(async () => {
  await tasks.stop();
  expect(reportError).not.toHaveBeenCalled();
});

const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

const beginCall = (direction, remainingRingMs?: number) =>
  store.beginCall(
    {
      callId: CALL_ID,
      parties: { direction, type: 'outside' },
      remainingRingMs,
    },
    { applyState: () => undefined },
  );

const receiveStatus = state =>
  store.findDriver().receiveStatus({ callId: CALL_ID, revision: 1, state });

function setMediaConnected(isConnected) {
  const [, , listener] = createNegotiator.mock.lastCall;
  listener.onConnectionChange(isConnected);
}

async function expectEndAfter(durationMs, expectedFields) {
  await advanceTime(durationMs - 1);
  expect(store.getCall().phase).not.toBe('ended');
  await advanceTime(1);
  expect(store.getCall()).toMatchObject({ phase: 'ended', ...expectedFields });
}

describe('an incoming call with 12 seconds of ring left', () => {
  beforeEach(() => {
    beginCall('in', 12 * SECOND_MS);
  });

  test('stops ringing then, without the server', () =>
    expectEndAfter(12 * SECOND_MS, { endReason: 'noAnswer' }));

  test('keeps that deadline when a reconnect brings a status', async () => {
    await advanceTime(10 * SECOND_MS);

    receiveStatus('ringing');

    await expectEndAfter(2 * SECOND_MS, { endReason: 'noAnswer' });
  });

  test('is not declined on the server when it stops ringing', async () => {
    await advanceTime(12 * SECOND_MS);

    expect(endOnServer).not.toHaveBeenCalled();
  });

  test('gets 30 seconds to connect when answered in the last second', async () => {
    await advanceTime(11 * SECOND_MS);

    store.updateCall({ type: 'answered' });

    await expectEndAfter(TIMEOUT_MS, { failure: 'CALL_MEDIA_FAILED' });
  });
});

describe('a ringing outgoing call', () => {
  beforeEach(() => {
    beginCall('out');
    receiveStatus('ringing');
  });

  test('reports a lost connection after 30 seconds without the server', () =>
    expectEndAfter(TIMEOUT_MS, { endReason: 'connectionLost' }));

  test('rings past 30 seconds while the server sends statuses', async () => {
    await advanceTime(25 * SECOND_MS);
    receiveStatus('ringing');

    await advanceTime(25 * SECOND_MS);

    expect(store.getCall().phase).toBe('ringing');
  });

  test('fails 30 seconds after an answer that brings no audio', async () => {
    receiveStatus('active');
    await advanceTime(25 * SECOND_MS);
    receiveStatus('active');

    await expectEndAfter(5 * SECOND_MS, { failure: 'CALL_MEDIA_FAILED' });
  });
});

describe('an active call', () => {
  beforeEach(() => {
    beginCall('out');
    receiveStatus('active');
    setMediaConnected(true);
  });

  test('ends 30 seconds after the server’s last status', async () => {
    await advanceTime(25 * SECOND_MS);
    receiveStatus('active');

    await expectEndAfter(TIMEOUT_MS, { endReason: 'connectionLost' });
  });

  test('ends 30 seconds after its audio stops, although the server answers', async () => {
    setMediaConnected(false);
    await advanceTime(25 * SECOND_MS);
    receiveStatus('active');

    await expectEndAfter(5 * SECOND_MS, { endReason: 'connectionLost' });
  });

  test('restarts ICE when its audio stops, and then every 8 seconds', async () => {
    setMediaConnected(false);

    await advanceTime(16 * SECOND_MS);

    expect(negotiator.restartIce).toHaveBeenCalledTimes(3);
  });

  test('continues when its audio returns in time', async () => {
    setMediaConnected(false);
    await advanceTime(29 * SECOND_MS);
    receiveStatus('active');
    setMediaConnected(true);

    await advanceTime(29 * SECOND_MS);

    expect(store.getCall().phase).toBe('active');
  });

  test('closes its media and hangs up when it times out', async () => {
    await advanceTime(TIMEOUT_MS);

    expect(negotiator.close).toHaveBeenCalled();
    expect(endOnServer).toHaveBeenCalledWith(CALL_ID);
  });
});
