import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../../common/clock';
import {
  CALL_PING_INTERVAL_MS,
  callRequests,
  RING_TIMEOUT_MS,
} from '../../../common/wire/calls';
import { personaEndpoints } from '../../../common/wire/personas';
import { pushEndpoints } from '../../../common/wire/push';
import {
  startCallFixture,
  waitForRecords,
  waitForRing,
  waitForState,
} from '../../support/calls/callFixture';
import type { CallFixture } from '../../support/calls/callFixture';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';
import { countOutcomes } from '../../support/outcomes';
import { addNumberLine } from '../../support/socketAccount';
import { waitUntil } from '../../support/waitUntil';

let fixture: CallFixture;

beforeAll(async () => {
  fixture = await startCallFixture();
});
afterEach(() => fixture.closePhones());
afterAll(() => fixture.close());

async function createPair() {
  return {
    caller: await fixture.createPhone(),
    callee: await fixture.createPhone(),
  };
}

async function startRingingCall() {
  const { caller, callee } = await createPair();
  const { callId } = await caller.callLine(callee);
  await waitForRing(callee);
  return { caller, callee, callId };
}

async function startActiveCall() {
  const call = await startRingingCall();
  await call.callee.answerCall(call.callId);
  await waitForState(call.caller, call.callId, 'active');
  return call;
}

test("the offer arrives with the caller's line and number, and the answer comes back", async () => {
  const { caller, callee, callId } = await startActiveCall();
  expect(callee.incomingCalls[0]).toMatchObject({
    callId,
    signal: 'offer',
    remote: { e164: caller.e164, lineId: caller.lineId },
  });
  expect(caller.listSignals(callId)).toEqual(['answer']);
});

test('a finished call is recorded for both sides, free and uncounted', async () => {
  const { caller, callee, callId } = await startActiveCall();
  fixture.clock.advance(90 * SECOND_MS);
  await callee.endCall(callId);
  const [outgoing] = await waitForRecords(caller);
  expect(outgoing).toMatchObject({
    direction: 'out',
    state: 'ended',
    costCents: 0,
  });
  expect(outgoing.seconds).toBeGreaterThanOrEqual(90);
  expect(await waitForRecords(callee)).toMatchObject([
    { direction: 'in', seconds: outgoing.seconds },
  ]);
  expect(await caller.getUsage()).toMatchObject({ minutesUsed: 0 });
});

test('a declined call is not a missed call', async () => {
  const { caller, callee, callId } = await startRingingCall();
  await callee.endCall(callId);
  expect(await waitForState(caller, callId, 'ended')).toMatchObject({
    endReason: 'declined',
  });
  expect(await waitForRecords(callee)).toMatchObject([{ state: 'ended' }]);
});

test('a cancel that overtakes the wake-up leaves one missed call and no ring', async () => {
  const { caller, callee } = await createPair();
  const token = randomUUID();
  await callee.request(pushEndpoints.register, { body: { token } });
  callee.close();
  const callId = randomUUID();
  await Promise.all([caller.callLine(callee, callId), caller.endCall(callId)]);
  await waitUntil(() =>
    expect(fixture.outside.push.sentWakeUps).toContainEqual({
      token,
      wakeUp: { kind: 'call', callId },
    }),
  );

  await callee.connect();
  await expect(callee.syncCall(callId)).rejects.toMatchObject({
    code: 'CALL_NOT_FOUND',
  });
  expect(await waitForRecords(callee)).toMatchObject([
    { state: 'missed', costCents: 0 },
  ]);
  expect(callee.incomingCalls).toEqual([]);
});

test('a phone that connects while it is being called rings', async () => {
  const { caller, callee } = await createPair();
  callee.close();
  const { callId } = await caller.callLine(callee);
  await callee.connect();
  expect(await waitForRing(callee)).toMatchObject({ callId, signal: 'offer' });
});

test('a call rings as, and is recorded under, the persona that was dialled', async () => {
  const { caller, callee } = await createPair();
  const dating = await addNumberLine(callee, { line: callee.buildLine() });
  const { callId } = await caller.callLine(dating);
  expect(await waitForRing(callee)).toMatchObject({ lineId: dating.lineId });
  await caller.endCall(callId);
  expect(await waitForRecords(callee)).toMatchObject([
    { recipientLineId: dating.lineId },
  ]);
});

test('blocked, held, do not disturb, offline and busy on another persona all look like no answer', async () => {
  const setUpByName = {
    ignored: async () => undefined,
    blocked: (callee, caller) => callee.setScreening({}, [caller.e164]),
    held: callee => callee.setScreening({ contactsOnly: true }),
    silent: callee => callee.setScreening({ doNotDisturb: true }),
    offline: async callee => callee.close(),
    async otherPersona(callee) {
      const other = await addNumberLine(callee, { line: callee.buildLine() });
      const { callId } = await (await fixture.createPhone()).callLine(other);
      await callee.answerCall(callId);
    },
  };
  const calls = [];
  for (const [name, setUp] of Object.entries(setUpByName)) {
    const { caller, callee } = await createPair();
    await setUp(callee, caller);
    calls.push({ name, caller, callee, callId: randomUUID() });
  }
  await Promise.all(
    calls.map(call => call.caller.callLine(call.callee, call.callId)),
  );
  fixture.clock.advance(RING_TIMEOUT_MS / 2);
  await waitUntil(() =>
    calls.every(call => call.caller.getAnsweredPingCount() > 0),
  );
  expect(calls.flatMap(call => call.caller.statuses)).toEqual([]);
  fixture.clock.advance(RING_TIMEOUT_MS / 2);

  const calleeViews = {};
  for (const { name, caller, callee, callId } of calls) {
    await waitForState(caller, callId, 'ended');
    expect(caller.statuses).toMatchObject([
      { revision: 1, endReason: 'noAnswer' },
    ]);
    await callee.connect();
    const records = await waitForRecords(callee, name === 'blocked' ? 0 : 1);
    const wasRung = callee.incomingCalls.some(call => call.callId === callId);
    calleeViews[name] = [
      wasRung,
      ...records.map(record => `${record.state} ${record.verdict}`),
    ];
  }
  expect(calleeViews).toEqual({
    ignored: [true, 'missed allow'],
    blocked: [false],
    held: [false, 'missed held'],
    silent: [false, 'missed silent'],
    offline: [false, 'missed allow'],
    otherPersona: [false, 'missed allow'],
  });
});

test('a second call to a persona that is talking is busy, and the first carries on', async () => {
  const { callee, callId } = await startActiveCall();
  const secondCaller = await fixture.createPhone();
  expect(await secondCaller.callLine(callee)).toMatchObject({
    state: 'ended',
    endReason: 'busy',
  });
  expect(await waitForRecords(callee)).toMatchObject([{ state: 'missed' }]);
  expect(await callee.syncCall(callId)).toMatchObject({ state: 'active' });
});

test('two phones that dial each other at once get one call', async () => {
  const { caller, callee } = await createPair();
  expect(
    await countOutcomes([caller.callLine(callee), callee.callLine(caller)]),
  ).toEqual({
    success: 1,
    CALL_IN_PROGRESS: 1,
  });
  await waitUntil(
    () => caller.incomingCalls.length + callee.incomingCalls.length > 0,
  );
});

test('a caller can redial as soon as its hang-up is acknowledged', async () => {
  const { caller, callee, callId } = await startActiveCall();
  await caller.endCall(callId);
  const redial = await caller.callLine(callee);
  await waitUntil(() =>
    expect(callee.incomingCalls.at(-1).callId).toBe(redial.callId),
  );
});

test('a phone that reconnects gets the signals that it missed', async () => {
  const { caller, callee, callId } = await startActiveCall();
  caller.close();
  await callee.sendSignal(callId, 'restart');
  await caller.connect();
  expect(await caller.syncCall(callId)).toMatchObject({ state: 'active' });
  expect(caller.listSignals(callId)).toEqual(['answer', 'restart']);
});

test('a dead phone ends the call for the other', async () => {
  const { caller, callee, callId } = await startActiveCall();
  callee.close();
  await waitUntil(() => {
    fixture.clock.advance(CALL_PING_INTERVAL_MS);
    expect(caller.getStatus(callId)).toMatchObject({
      endReason: 'connectionLost',
    });
  });
});

test('deleting a persona ends its call', async () => {
  const { caller, callee, callId } = await startActiveCall();
  await callee.request(personaEndpoints.delete, {
    params: { personaId: callee.personaId },
  });
  fixture.clock.advance(CALL_PING_INTERVAL_MS);
  expect(await waitForState(caller, callId, 'ended')).toMatchObject({
    endReason: 'hungUp',
  });
});

test('a third account can neither touch a call nor dial from its lines', async () => {
  const { caller, callee, callId } = await startRingingCall();
  const other = await fixture.createPhone();
  const outcomes = await countOutcomes([
    other.answerCall(callId),
    other.endCall(callId),
    other.syncCall(callId),
    other.sendSignal(callId, 'offer'),
    other.getConnection().request(callRequests.start, {
      callId,
      lineId: caller.lineId,
      to: { type: 'app', lineId: callee.lineId },
      signal: 'offer',
    }),
  ]);
  expect(outcomes).toEqual({ CALL_NOT_FOUND: 4, NOT_FOUND: 1 });
});

test('a caller cannot answer its own call', async () => {
  const { caller, callId } = await startRingingCall();
  await expect(caller.answerCall(callId)).rejects.toMatchObject({
    code: 'INVALID_REQUEST',
  });
});

test('the rows of a live call name neither party', async () => {
  const { caller, callee, callId } = await startActiveCall();
  const rows = await dumpRows(fixture.server.context.database);
  const legRows = rows.filter(row => row.startsWith('call_legs'));
  const identifiers = [caller, callee].flatMap(phone => [
    phone.accountId,
    phone.lineId,
    phone.e164,
  ]);
  expect(legRows.length).toBeGreaterThanOrEqual(2);
  expect(
    findPlaintexts([...legRows, ...fixture.logLines].join(), [
      callId,
      ...identifiers,
    ]),
  ).toEqual([]);
});

test('TURN credentials expire within ten minutes and share no identifier', async () => {
  const phone = await fixture.createPhone();
  const fetchUsername = async () =>
    (
      await phone.getConnection().request(callRequests.getIceServers, {})
    )[0].username.split(':');
  const [expirySeconds, firstId] = await fetchUsername();
  const [, secondId] = await fetchUsername();
  expect(
    Number(expirySeconds) - fixture.clock.now() / SECOND_MS,
  ).toBeLessThanOrEqual(600);
  expect(firstId).not.toBe(secondId);
});
