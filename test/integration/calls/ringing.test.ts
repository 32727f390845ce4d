import { OUTSIDE_NUMBER } from '../../support/calls/callFixture';
import {
  getCall,
  setUpPhonePair,
  waitForPhase,
} from '../../support/calls/phonePairFixture';
import { waitUntil } from '../../support/waitUntil';

let backend, caller, callee, selling;
const { ringDating } = setUpPhonePair(
  state => ({ backend, caller, callee, selling } = state),
);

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
