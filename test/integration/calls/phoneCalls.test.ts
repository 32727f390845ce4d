import { HOUR_MS, MINUTE_MS } from '../../../common/clock';
import { callCommands } from '../../../dev/phone/commands/calls';
import { exhaustAllowance, getLatestAccountId } from '../../support/credit';
import { createMovie } from '../../support/mediaFixtures';
import { startTestBackend } from '../../support/testBackend';
import { closePhones, startTestPhone } from '../../support/testPhone';
import { waitUntil } from '../../support/waitUntil';

const OUTSIDE_NUMBER = '+13055550143';
let backend, caller, callee, selling, dating;

const getCall = phone => phone.modules.calls.getCall();
const getSystemState = phone => phone.device.systemCalls.store.getState();
const waitForPhase = (phone, phase) =>
  waitUntil(() => expect(getCall(phone)).toMatchObject({ phase }));
const waitForHistory = (phone, persona) =>
  waitUntil(async () => {
    const calls = await phone.modules.calls.listCalls(persona.id);
    return calls.length > 0 && calls;
  });
const dialDating = () =>
  caller.modules.calls.placeCall(selling.id, dating.number.e164);

async function ringDating() {
  await dialDating();
  await waitForPhase(callee, 'ringing');
}

async function connectCall() {
  await ringDating();
  callee.device.systemCalls.performAction({
    type: 'answer',
    callId: getSystemState(callee).call.id,
  });
  await waitForPhase(caller, 'active');
  await waitForPhase(callee, 'active');
}

async function leaveMissedCall() {
  await dialDating();
  await waitForPhase(caller, 'ringing');
  caller.modules.calls.endCall();
  await waitForHistory(caller, selling);
}

/** Drops the socket and announces no network afterwards, as a suspension does. */
function suspendCallee() {
  callee.device.network.setOnline(false);
  callee.device.network.isOnline = () => true;
}

beforeAll(async () => {
  backend = await startTestBackend({
    serviceNames: ['numbers', 'push', 'billing', 'calls'],
  });
});
afterAll(() => backend.close());

beforeEach(async () => {
  const { database } = backend.server.context;
  await database.deleteFrom('pushTokens').execute();
  callee = await startTestPhone(backend.serverUrl, {
    pushGateway: backend.outside.push.createGateway(),
  });
  caller = await startTestPhone(backend.serverUrl);
  selling = await caller.createPersona();
  dating = await callee.createPersona({ name: 'Dating' });
  await waitUntil(() =>
    database.selectFrom('pushTokens').selectAll().executeTakeFirstOrThrow(),
  );
});

afterEach(() => closePhones([caller, callee]));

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
