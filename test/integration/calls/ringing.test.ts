import { HOUR_MS, MINUTE_MS } from '../../../common/clock';
import { OUTSIDE_NUMBER } from '../../support/calls/callFixture';
import {
  getCall,
  getSystemState,
  setUpPhonePair,
  waitForHistory,
  waitForPhase,
} from '../../support/calls/phonePairFixture';
import { waitUntil } from '../../support/waitUntil';

let backend, caller, callee, selling, dating;
const { connectCall, leaveMissedCall, ringDating } = setUpPhonePair(
  state => ({ backend, caller, callee, selling, dating } = state),
);

/** Drops the socket and announces no network afterwards, as a suspension does. */
function suspendCallee() {
  callee.device.network.setOnline(false);
  callee.device.network.isOnline = () => true;
}

describe('ringing', () => {
  test.each([
    ['5 minutes slow', -5 * MINUTE_MS],
    ['an hour fast', HOUR_MS],
  ])('a phone whose clock is %s rings and answers', async (_name, offsetMs) => {
    callee.device.clock.offsetMs = offsetMs;

    await connectCall();

    expect(getSystemState(callee).call.isAnswered).toBe(true);
  });

  test('a push wake rings a suspended phone', async () => {
    suspendCallee();

    await ringDating();

    expect(getSystemState(callee).call.e164).toBe(selling.number.e164);
  });

  test('a cancel that overtakes the wake-up leaves one missed call and no ringing', async () => {
    callee.device.network.setOnline(false);
    await leaveMissedCall();

    callee.device.network.setOnline(true);

    expect(await waitForHistory(callee, dating)).toMatchObject([
      { state: 'missed', costCents: 0 },
    ]);
    expect(getSystemState(callee).call).toBeNull();
  });

  test('a missed call notifies and counts until it is seen', async () => {
    const { calls } = callee.modules;
    const countNotifications = async () =>
      (await callee.device.notifier.listDisplayed()).length;
    await leaveMissedCall();
    await waitUntil(async () => (await countNotifications()) === 1);
    expect(await calls.countUnseenCalls()).toEqual({ [dating.id]: 1 });

    await calls.markCallsSeen(dating.id);

    await waitUntil(async () => (await countNotifications()) === 0);
    expect(await calls.countUnseenCalls()).toEqual({});
  });

  test('a block that the server lacks still stops the ring and the log entry', async () => {
    await callee.query(
      `insert into blocked_parties (id, persona_id, kind, value) values ('block', ?, 'number', ?)`,
      [dating.id, selling.number.e164],
    );
    await leaveMissedCall();

    // A later call proves that the blocked one has been processed.
    backend.outside.calls.placeCall({
      from: OUTSIDE_NUMBER,
      to: dating.number.e164,
    });
    await waitForPhase(callee, 'ringing');
    backend.outside.calls.calls.at(-1).hangUp();

    expect(await waitForHistory(callee, dating)).toMatchObject([
      { remoteE164: OUTSIDE_NUMBER },
    ]);
    await waitUntil(() =>
      expect(getSystemState(callee).recents).toMatchObject([
        { e164: OUTSIDE_NUMBER },
      ]),
    );
  });

  test('the system learns no number of a persona that opted out of Recents', async () => {
    await callee.modules.calls.setShowsInRecents(dating.id, false);

    await ringDating();

    expect(getSystemState(callee).call).toMatchObject({
      e164: null,
      displayName: null,
      showsInRecents: false,
    });
  });
});

describe('ringback', () => {
  const playsRingback = phone => phone.device.callAudio.isRingbackPlaying;

  /** Resolves with the carrier's call, which has sent its provisional response. */
  async function ringOutsideNumber() {
    await caller.modules.calls.placeCall(selling.id, OUTSIDE_NUMBER);
    await waitForPhase(caller, 'ringing');
    return waitUntil(
      () =>
        backend.outside.calls.calls.find(
          call => call.getSummary().from === selling.number.e164,
        ) ?? false,
    );
  }

  test('plays on an app call for the caller only', async () => {
    await ringDating();
    await waitForPhase(caller, 'ringing');

    expect([caller, callee].map(playsRingback)).toEqual([true, false]);
  });

  test('plays on the carrier’s 180, until the answer', async () => {
    const carrierCall = await ringOutsideNumber();
    const wasPlayingWhileRinging = [playsRingback(caller)];
    caller.modules.calls.onCallChange(() => {
      if (getCall(caller)?.phase === 'ringing') {
        wasPlayingWhileRinging.push(playsRingback(caller));
      }
    });

    carrierCall.answer();

    await waitForPhase(caller, 'active');
    expect(wasPlayingWhileRinging).not.toContain(false);
    expect(playsRingback(caller)).toBe(false);
  });

  test('stops for the early media of the carrier’s 183', async () => {
    backend.outside.calls.setBehaviour('earlyMedia');

    await ringOutsideNumber();

    await waitUntil(() => !playsRingback(caller));
    expect(getCall(caller)).toMatchObject({
      phase: 'ringing',
      hasEarlyMedia: true,
    });
  });

  test('stops when the outside phone declines', async () => {
    const carrierCall = await ringOutsideNumber();

    carrierCall.hangUp();

    await waitUntil(() => getCall(caller)?.phase !== 'ringing');
    expect(playsRingback(caller)).toBe(false);
  });
});
