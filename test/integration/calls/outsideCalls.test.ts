import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '../../../common/clock';
import {
  RING_TIMEOUT_MS,
  voicemailEndpoints,
} from '../../../common/wire/calls';
import { analyseAudio } from '../../../dev/outside/calls/audioMeter';
import {
  CARRIER_TONE_HZ,
  EARLY_MEDIA_TONE_HZ,
} from '../../../dev/outside/calls/types';
import {
  OUTSIDE_NUMBER,
  PHONE_TONE_HZ,
  startCallFixture,
  waitForRecords,
  waitForRing,
  waitForState,
} from '../../support/calls/callFixture';
import type { CallFixture } from '../../support/calls/callFixture';
import { readWavSamples } from '../../support/calls/wavSamples';
import { addCredit, exhaustAllowance } from '../../support/credit';
import { waitUntil } from '../../support/waitUntil';

const US_MINUTE_CENTS = 2;

let fixture: CallFixture;
let phone: Awaited<ReturnType<CallFixture['createPhone']>>;

beforeAll(async () => {
  fixture = await startCallFixture();
});
beforeEach(async () => {
  fixture.carrier.setBehaviour('answer');
  phone = await fixture.createPhone();
});
afterEach(() => {
  fixture.closePhones();
  fixture.carrier.calls.splice(0).forEach(call => call.hangUp());
});
afterAll(() => fixture.close());

const waitForSummary = (carrierCall, expected) =>
  waitUntil(() => expect(carrierCall.getSummary()).toMatchObject(expected));

async function expectAudioBothWays(peer, carrierCall, toneHz = PHONE_TONE_HZ) {
  peer.playTone(toneHz);
  await waitUntil(() => expect(peer.getHeardHz()).toBe(CARRIER_TONE_HZ));
  await waitForSummary(carrierCall, { heard: { frequencyHz: toneHz } });
}

async function startActiveCall() {
  const call = await phone.callNumber(OUTSIDE_NUMBER);
  await waitForState(phone, call.callId, 'active');
  return { ...call, carrierCall: await fixture.waitForInvite(phone) };
}

const callPersona = (from: string | null = OUTSIDE_NUMBER) =>
  fixture.carrier.placeCall({ from, to: phone.e164 });

describe('outgoing calls', () => {
  test("carry the persona's number, early media, and then audio both ways", async () => {
    fixture.carrier.setBehaviour('earlyMedia');
    const { callId, peer } = await phone.callNumber('(305) 555-0143');
    const carrierCall = await fixture.waitForInvite(phone);
    expect(carrierCall.getSummary()).toMatchObject({
      from: phone.e164,
      to: OUTSIDE_NUMBER,
    });
    await waitUntil(() => expect(peer.getHeardHz()).toBe(EARLY_MEDIA_TONE_HZ));
    expect(phone.getStatus(callId)).toMatchObject({
      state: 'ringing',
      hasEarlyMedia: true,
    });
    carrierCall.answer();
    await expectAudioBothWays(peer, carrierCall);
  });

  test('send keypad digits in order', async () => {
    const { callId, carrierCall } = await startActiveCall();
    await phone.sendDigits(callId, '11');
    await phone.sendDigits(callId, '*#');
    await waitForSummary(carrierCall, { digits: '11*#' });
  });

  test('are free when cancelled while ringing', async () => {
    fixture.carrier.setBehaviour('ring');
    const { callId } = await phone.callNumber(OUTSIDE_NUMBER);
    const carrierCall = await fixture.waitForInvite(phone);
    await phone.endCall(callId);
    await waitForSummary(carrierCall, { state: 'ended' });
    expect(await phone.getUsage()).toMatchObject({ minutesUsed: 0 });
  });

  test.each([
    ['busy', 'ended', 'busy'],
    ['notInService', 'failed', 'numberNotInService'],
    ['fail', 'failed', 'carrierUnavailable'],
  ] as const)(
    'report a carrier set to %s as %s with reason %s',
    async (behaviour, state, endReason) => {
      fixture.carrier.setBehaviour(behaviour);
      await phone.callNumber(OUTSIDE_NUMBER);
      expect(await waitForRecords(phone)).toMatchObject([
        { state, endReason, seconds: 0 },
      ]);
    },
  );

  test.each([
    ['911', 'EMERGENCY_NUMBER'],
    ['+44999', 'EMERGENCY_NUMBER'],
    ['88202', 'SHORT_CODE'],
    ['+19005550143', 'PREMIUM_RATE_NUMBER'],
    [OUTSIDE_NUMBER, 'NO_CREDIT_FOR_CALL'],
  ])(
    'to %s are refused with %s, and no INVITE leaves',
    async (number, code) => {
      await exhaustAllowance(fixture.server, phone.accountId);
      await expect(phone.callNumber(number)).rejects.toMatchObject({ code });
      expect(fixture.listCarrierCalls(phone)).toEqual([]);
    },
  );

  test('never reach an app user through the carrier', async () => {
    const other = await fixture.createPhone();
    await expect(phone.callNumber(other.e164)).rejects.toMatchObject({
      code: 'CALLEE_IS_APP_USER',
    });
  });

  test('are refused without a WebRTC offer', async () => {
    await expect(
      phone.startCall(
        { type: 'outside', number: OUTSIDE_NUMBER },
        'v=0\r\nm=video',
      ),
    ).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });

  test('resume on a new network after a 5-second drop, and are billed once', async () => {
    const { callId, carrierCall } = await startActiveCall();
    phone.close();
    fixture.clock.advance(5 * SECOND_MS);
    await phone.connect();
    expect(await phone.syncCall(callId)).toMatchObject({ state: 'active' });
    const peer = await phone.createPeer(callId);
    await phone.sendSignal(callId, peer.offer);
    await expectAudioBothWays(peer, carrierCall);
    carrierCall.hangUp();
    expect(await waitForRecords(phone)).toMatchObject([
      { endReason: 'hungUp' },
    ]);
    expect(await phone.getUsage()).toMatchObject({ minutesUsed: 1 });
    expect(fixture.listCarrierCalls(phone)).toHaveLength(1);
  });

  test('use allowance, then credit, warn in the last minute and end at the paid boundary', async () => {
    await exhaustAllowance(fixture.server, phone.accountId, { call: 1 });
    await addCredit(fixture.server, phone.accountId, US_MINUTE_CENTS + 1);
    const { callId, carrierCall } = await startActiveCall();
    const { answeredAt, creditEndsAt } = phone.getStatus(callId);
    expect(creditEndsAt).toBeNull();
    fixture.clock.advance(MINUTE_MS);
    await waitUntil(() =>
      expect(phone.getStatus(callId).creditEndsAt).toBe(
        answeredAt + 2 * MINUTE_MS,
      ),
    );
    fixture.clock.advance(MINUTE_MS);
    expect(await waitForRecords(phone)).toMatchObject([
      {
        endReason: 'creditExhausted',
        seconds: 120,
        costCents: US_MINUTE_CENTS,
      },
    ]);
    await waitForSummary(carrierCall, { state: 'ended' });
    expect(await phone.getUsage()).toMatchObject({ creditCents: 1 });
  });

  test('are each billed when a phone reuses a call id', async () => {
    const callId = randomUUID();
    for (let index = 0; index < 2; index += 1) {
      const { offer } = await phone.createPeer(randomUUID());
      await phone.startCall(
        { type: 'outside', number: OUTSIDE_NUMBER },
        offer,
        callId,
      );
      await waitForState(phone, callId, 'active');
      await phone.endCall(callId);
    }
    expect(await phone.getUsage()).toMatchObject({ minutesUsed: 2 });
  });
});

describe('incoming calls', () => {
  test('have audio both ways, and are free with no allowance or credit', async () => {
    await exhaustAllowance(fixture.server, phone.accountId);
    const carrierCall = await callPersona();
    const { callId, remote } = await waitForRing(phone);
    expect(remote).toEqual({ e164: OUTSIDE_NUMBER, lineId: null });
    await expectAudioBothWays(
      await phone.answerOutsideCall(callId),
      carrierCall,
    );
    await phone.endCall(callId);
    await waitForSummary(carrierCall, { state: 'ended' });
    expect(await waitForRecords(phone)).toMatchObject([
      { state: 'ended', costCents: 0 },
    ]);
  });

  test('from a withheld number are missed once cancelled', async () => {
    const carrierCall = await callPersona(null);
    await waitForRing(phone);
    carrierCall.hangUp();
    expect(await waitForRecords(phone)).toMatchObject([
      { state: 'missed', remote: { e164: null } },
    ]);
  });

  test('to a national number ring the persona that has it', async () => {
    const e164 = await phone.findAvailableNumber('FR');
    await phone.assignNumber(await phone.createPersona(), { e164 });
    await fixture.carrier.placeCall({
      from: '0199001234',
      to: e164.replace('+33', '0'),
    });
    expect(await waitForRing(phone)).toMatchObject({
      remote: { e164: '+33199001234' },
    });
  });

  test('to a number that no persona has are refused', async () => {
    const carrierCall = await fixture.carrier.placeCall({
      from: null,
      to: OUTSIDE_NUMBER,
    });
    await waitForSummary(carrierCall, { status: 404 });
  });
});

describe('voicemail', () => {
  async function leaveMessage() {
    await waitUntil(() => fixture.server.modules.calls.getCallCount() === 0);
    const carrierCall = await callPersona();
    await waitUntil(() => fixture.server.modules.calls.getCallCount() === 1);
    expect(carrierCall.getSummary().state).toBe('ringing');
    fixture.clock.advance(RING_TIMEOUT_MS);
    await waitUntil(
      () => analyseAudio(carrierCall.getRecentSamples()).level > 0.01,
    );
    fixture.clock.advance(4 * SECOND_MS);
    const sampleCount = carrierCall.getRecentSamples().length;
    await waitUntil(
      () => carrierCall.getRecentSamples().length > sampleCount + 6000,
    );
    carrierCall.hangUp();
  }

  test('is sealed to the line and reaches a phone that was off', async () => {
    phone.close();
    await leaveMessage();
    await phone.connect();
    const [missed, withMessage] = await waitForRecords(phone, 2);
    expect(withMessage).toEqual({
      ...missed,
      state: 'missed',
      voicemail: expect.anything(),
    });

    const params = { voicemailId: withMessage.voicemail.id };
    const sealed = await phone.request(voicemailEndpoints.download, { params });
    expect(
      analyseAudio(readWavSamples(phone.openSealed(sealed))).frequencyHz,
    ).toBe(CARRIER_TONE_HZ);
    await phone.request(voicemailEndpoints.delete, { params });
    await expect(
      phone.request(voicemailEndpoints.download, { params }),
    ).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('greets a blocked caller and keeps nothing, but keeps a message under do not disturb', async () => {
    await phone.setScreening({}, [OUTSIDE_NUMBER]);
    await leaveMessage();
    await phone.setScreening({ doNotDisturb: true });
    await leaveMessage();
    expect(await waitForRecords(phone, 2)).toMatchObject([
      { verdict: 'silent', voicemail: null },
      { verdict: 'silent', voicemail: expect.anything() },
    ]);
    expect(phone.incomingCalls).toEqual([]);
  });
});
