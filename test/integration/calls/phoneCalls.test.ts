import { callCommands } from '../../../dev/phone/commands/calls';
import { OUTSIDE_NUMBER } from '../../support/calls/callFixture';
import {
  getCall,
  getSystemState,
  setUpPhonePair,
  waitForHistory,
  waitForPhase,
} from '../../support/calls/phonePairFixture';
import { exhaustAllowance, getLatestAccountId } from '../../support/credit';
import { createMovie } from '../../support/mediaFixtures';
import { waitUntil } from '../../support/waitUntil';

let backend, caller, callee, selling, dating;
const { connectCall, dialDating, leaveMissedCall, ringDating } = setUpPhonePair(
  state => ({ backend, caller, callee, selling, dating } = state),
);

describe('app calls', () => {
  test('an answered call is logged on both sides, at no cost even with no allowance', async () => {
    await exhaustAllowance(
      backend.server,
      await getLatestAccountId(backend.server),
    );
    await connectCall();

    callee.modules.calls.endCall();

    expect(await waitForHistory(callee, dating)).toMatchObject([
      { direction: 'in', state: 'ended' },
    ]);
    await waitForHistory(caller, selling);
    expect(
      await callCommands.calls(caller.client, { persona: selling.id }),
    ).toEqual([
      {
        direction: 'out',
        remote: dating.number.e164,
        state: 'ended',
        seconds: expect.any(Number),
        costCents: 0,
      },
    ]);
  });

  test('the microphone stays closed while the phone rings', async () => {
    await ringDating();

    expect(callee.device.webRtc.microphone).toBe('closed');
  });

  test('a decline ends the call and closes the microphone', async () => {
    await ringDating();

    callee.modules.calls.endCall();

    await waitForPhase(caller, 'ended');
    expect(caller.device.webRtc.microphone).toBe('closed');
  });

  test('two phones that dial each other at once share one call', async () => {
    const bothDialling = Promise.all([
      dialDating(),
      callee.modules.calls.placeCall(dating.id, selling.number.e164),
    ]);
    for (const { webRtc } of [caller.device, callee.device]) {
      const { openSession } = webRtc;
      webRtc.openSession = listener =>
        bothDialling.then(() => openSession(listener));
    }

    await waitForPhase(caller, 'active');
    await waitForPhase(callee, 'active');
    expect(getCall(caller).id).toBe(getCall(callee).id);
  });

  test('a second call is refused and leaves the first connected', async () => {
    await connectCall();

    await expect(
      caller.modules.calls.placeCall(selling.id, OUTSIDE_NUMBER),
    ).rejects.toMatchObject({ code: 'CALL_IN_PROGRESS' });
    expect(getCall(caller).phase).toBe('active');
  });

  test('deleting the persona ends its call', async () => {
    await connectCall();

    await caller.modules.personas.deletePersona(selling.id);

    await waitUntil(() =>
      expect(caller.device.webRtc.microphone).toBe('closed'),
    );
  });

  test('a hang-up while offline reaches the other phone after reconnecting', async () => {
    await connectCall();
    caller.device.network.setOnline(false);

    caller.modules.calls.endCall();
    caller.device.network.setOnline(true);

    expect(await waitForHistory(callee, dating)).toMatchObject([
      { endReason: 'hungUp' },
    ]);
  });

  test('a line whose key differs from the pinned one is not dialled', async () => {
    await caller.modules.sessions.pinPeerIdentity(
      selling.number.lineId,
      dating.number.lineId,
      new Uint8Array(32).fill(1),
    );

    await expect(dialDating()).rejects.toMatchObject({
      code: 'IDENTITY_MISMATCH',
    });
  });

  test('a caller whose key differs from the pinned one does not ring', async () => {
    await callee.modules.sessions.pinPeerIdentity(
      dating.number.lineId,
      selling.number.lineId,
      new Uint8Array(32).fill(1),
    );

    await leaveMissedCall();

    await waitForHistory(callee, dating);
    expect(getSystemState(callee)).toEqual({ call: null, recents: [] });
  });
});

describe('a known number', () => {
  async function messageSelling(persona = dating) {
    const { messages } = callee.modules;
    const { id } = await messages.startConversation(
      persona.id,
      selling.number.e164,
    );
    await messages.sendText(id, 'Hello');
    await waitUntil(async () =>
      expect(await callee.query('select status from messages')).toEqual([
        { status: expect.stringMatching(/^(sent|delivered)$/) },
      ]),
    );
  }

  async function logCallFromEarlierLine() {
    await leaveMissedCall();
    await waitForHistory(callee, dating);
    for (const phone of [caller, callee]) {
      await phone.query("update calls set remote_line_id = 'earlierLine'");
    }
  }

  async function ringFromOutside(from) {
    backend.outside.calls.placeCall({ from, to: dating.number.e164 });
    await waitForPhase(callee, 'ringing');
  }

  test('has no line change while it keeps its line', async () => {
    await messageSelling();
    await leaveMissedCall();
    await waitForHistory(callee, dating);

    await ringDating();

    expect(getCall(caller).lineChange).toBeNull();
    expect(getCall(callee).lineChange).toBeNull();
  });

  test('has a key change in both directions if an earlier call had another line', async () => {
    await logCallFromEarlierLine();

    await ringDating();

    expect(getCall(caller).lineChange).toBe('keyChanged');
    expect(getCall(callee).lineChange).toBe('keyChanged');
  });

  test('keeps its key change after a missed call from the new line', async () => {
    await logCallFromEarlierLine();
    await leaveMissedCall();
    await waitUntil(async () =>
      expect(await callee.modules.calls.listCalls(dating.id)).toHaveLength(2),
    );

    await ringDating();

    expect(getCall(callee).lineChange).toBe('keyChanged');
  });

  test('has a key change if an encrypted conversation had another line', async () => {
    await messageSelling();
    await callee.query(
      "update conversation_members set line_id = 'earlierLine'",
    );

    await ringDating();

    expect(getCall(callee).lineChange).toBe('keyChanged');
  });

  test('has no line change from another persona’s conversation', async () => {
    await messageSelling(await callee.createPersona({ name: 'Work' }));
    await callee.query(
      "update conversation_members set line_id = 'earlierLine'",
    );

    await ringDating();

    expect(getCall(callee).lineChange).toBeNull();
  });

  test('is marked unencrypted on an outside call after an encrypted conversation', async () => {
    await messageSelling();
    await callee.query('update conversation_members set party = ?', [
      OUTSIDE_NUMBER,
    ]);

    await ringFromOutside(OUTSIDE_NUMBER);

    expect(getCall(callee).lineChange).toBe('unencrypted');
  });

  test('has no line change if its calls were all outside calls', async () => {
    await ringFromOutside(OUTSIDE_NUMBER);
    backend.outside.calls.calls.at(-1).hangUp();
    await waitForHistory(callee, dating);

    await ringFromOutside(OUTSIDE_NUMBER);

    expect(getCall(callee).lineChange).toBeNull();
  });
});

describe('a voice recording', () => {
  const startRecording = () =>
    callee.modules.media.startRecording(dating.id, jest.fn());
  let stopRecorder;

  beforeEach(() => {
    callee.device.mediaControls.recordedBytes = createMovie({
      handlerType: 'soun',
    });
    stopRecorder = jest.spyOn(callee.device.soundRecorder, 'stop');
  });

  test('stops once when a call rings, and can still be sent', async () => {
    const recording = await startRecording();

    await ringDating();

    await waitUntil(() => expect(stopRecorder).toHaveBeenCalled());
    expect(await recording.finish()).toMatchObject({ kind: 'voice' });
    expect(stopRecorder).toHaveBeenCalledTimes(1);
  });

  test('that starts during the ring stops at the answer', async () => {
    await ringDating();
    await startRecording();

    callee.modules.calls.answerCall();

    await waitForPhase(callee, 'active');
    expect(stopRecorder).toHaveBeenCalledTimes(1);
  });
});

describe('a redial from Recents', () => {
  const getOptions = () =>
    callee.modules.calls.getRedialOptions(selling.number.e164);

  beforeEach(async () => {
    await leaveMissedCall();
    await waitForHistory(callee, dating);
  });

  async function callSecondPersona() {
    const work = await callee.createPersona({ name: 'Work' });
    await caller.modules.calls.placeCall(selling.id, work.number.e164);
    await waitForPhase(caller, 'ringing');
    caller.modules.calls.endCall();
    await waitForHistory(callee, work);
    return work;
  }

  test('asks when two personas have had calls with the number', async () => {
    const work = await callSecondPersona();

    expect(await getOptions()).toEqual({
      personaIds: [dating.id, work.id],
      isCertain: false,
    });
  });

  test('asks when the call may have been a deleted persona’s', async () => {
    const work = await callSecondPersona();

    await callee.modules.personas.deletePersona(work.id);

    expect(await getOptions()).toEqual({
      personaIds: [dating.id],
      isCertain: false,
    });
  });
});
