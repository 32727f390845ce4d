import { startTestBackend } from '../testBackend';
import { closePhones, startTestPhone } from '../testPhone';
import { waitUntil } from '../waitUntil';

export const getCall = phone => phone.modules.calls.getCall();

export const getSystemState = phone =>
  phone.device.systemCalls.store.getState();

export const waitForPhase = (phone, phase) =>
  waitUntil(() => expect(getCall(phone)).toMatchObject({ phase }));

export const waitForHistory = (phone, persona) =>
  waitUntil(async () => {
    const calls = await phone.modules.calls.listCalls(persona.id);
    return calls.length > 0 && calls;
  });

/**
 * One server a file, and two real clients a test: `caller` has the persona
 * `selling`, and `callee` has `dating`. `onStart` receives all four, and `backend`.
 */
export function setUpPhonePair(onStart) {
  let backend, caller, callee, selling, dating;

  beforeAll(async () => {
    backend = await startTestBackend({
      serviceNames: ['numbers', 'push', 'billing', 'calls'],
    });
  });
  beforeEach(async () => {
    const { database } = backend.server.context;
    backend.outside.calls.setBehaviour('ring');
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
    onStart({ backend, caller, callee, selling, dating });
  });
  afterEach(() => closePhones([caller, callee]));
  afterAll(() => backend.close());

  const dialDating = () =>
    caller.modules.calls.placeCall(selling.id, dating.number.e164);

  async function ringDating() {
    await dialDating();
    await waitForPhase(callee, 'ringing');
  }

  return {
    dialDating,
    ringDating,
    async connectCall() {
      await ringDating();
      callee.device.systemCalls.performAction({
        type: 'answer',
        callId: getSystemState(callee).call.id,
      });
      await waitForPhase(caller, 'active');
      await waitForPhase(callee, 'active');
    },
    async leaveMissedCall() {
      await dialDating();
      await waitForPhase(caller, 'ringing');
      caller.modules.calls.endCall();
      await waitForHistory(caller, selling);
    },
  };
}
