import fc from 'fast-check';
import {
  isAnswered,
  reduceCall,
} from '../../../src/modules/calls/stateMachine';

const OPTIONS = { seed: 6, numRuns: 300 };
const callId = fc.constantFrom('first', 'second');
const parties = fc.record({
  personaId: fc.constant('persona'),
  lineId: fc.constant('line'),
  direction: fc.constantFrom('in', 'out'),
  type: fc.constantFrom('app', 'outside'),
  remoteE164: fc.constant('+12025550143'),
  remoteLineId: fc.constantFrom('peer', 'otherPeer'),
});
const status = fc.record({
  revision: fc.nat(4),
  state: fc.constantFrom('ringing', 'active', 'active', 'ended', 'missed'),
  hasEarlyMedia: fc.boolean(),
  answeredAt: fc.option(fc.nat()),
  creditEndsAt: fc.constant(null),
  endReason: fc.constantFrom(null, 'busy'),
});
const createEvent = (type, fields = {}) =>
  fc.record({ type: fc.constant(type), callId, ...fields });
const events = fc.array(
  fc.oneof(
    createEvent('began', { parties }),
    createEvent('statusReceived', { status }),
    createEvent('mediaChanged', { isConnected: fc.boolean() }),
    createEvent('controlsChanged', {
      controls: fc.record({ isMuted: fc.boolean() }),
    }),
    createEvent('answered'),
    fc.oneof(
      createEvent('failed', {
        failure: fc.constantFrom('NO_CONNECTION', 'CALL_IN_PROGRESS'),
      }),
      ...['hungUp', 'expired', 'dismissed'].map(type => createEvent(type)),
    ),
  ),
  { maxLength: 60, size: 'max' },
);

/** Checks each transition that `isRelevant` selects, and that there was one. */
function checkTransitions(isRelevant, isValid) {
  let relevantCount = 0;
  fc.assert(
    fc.property(events, sequence => {
      let before = null;
      return sequence.every(event => {
        const transition = { before, event, after: reduceCall(before, event) };
        before = transition.after;
        if (!transition.before || !isRelevant(transition)) {
          return true;
        }
        relevantCount += 1;
        return isValid(transition);
      });
    }),
    OPTIONS,
  );
  expect(relevantCount).toBeGreaterThan(0);
}

const isSameCall = ({ before, after }) => before.id === after?.id;

test('the server’s reason replaces a lost connection', () =>
  checkTransitions(
    ({ before, event }) =>
      before.endReason === 'connectionLost' &&
      event.callId === before.id &&
      event.status?.endReason &&
      event.status.revision >= before.revision,
    ({ after, event }) =>
      after.phase === 'ended' && after.endReason === event.status.endReason,
  ));

test('any other ended call never changes', () =>
  checkTransitions(
    step =>
      step.before.phase === 'ended' &&
      step.before.endReason !== 'connectionLost' &&
      isSameCall(step),
    ({ before, after }) => after === before,
  ));

test('an update for another call changes nothing', () =>
  checkTransitions(
    ({ before, event }) => event.type !== 'began' && event.callId !== before.id,
    ({ before, after }) => after === before,
  ));

test('only the user answers an incoming call', () =>
  checkTransitions(
    ({ before, after }) =>
      after?.direction === 'in' && isAnswered(after) && !isAnswered(before),
    ({ event }) => event.type === 'answered',
  ));

test('a call in progress is replaced only by the line that it is dialling', () =>
  checkTransitions(
    step => step.before.phase !== 'ended' && !isSameCall(step),
    ({ before, after }) =>
      before.phase === 'dialling' &&
      after.direction === 'in' &&
      after.remoteLineId === before.remoteLineId,
  ));

test('hanging up ends the call in every phase', () =>
  checkTransitions(
    ({ before, event }) =>
      event.type === 'hungUp' && event.callId === before.id,
    ({ after }) => after.phase === 'ended',
  ));

test('a call has a reason or a failure exactly when it has ended', () =>
  checkTransitions(
    ({ after }) => after,
    ({ after }) =>
      [after.endReason, after.failure].filter(Boolean).length ===
      (after.phase === 'ended' ? 1 : 0),
  ));

test('an answered call never rings again', () =>
  checkTransitions(
    ({ before }) => isAnswered(before),
    ({ after }) => isAnswered(after) || after.phase === 'ended',
  ));

test('an older status is ignored', () =>
  checkTransitions(
    ({ before, event }) => event.status?.revision < before.revision,
    ({ before, after }) => after === before,
  ));

test('only the user unmutes', () =>
  checkTransitions(
    step => isSameCall(step) && step.before.isMuted && !step.after.isMuted,
    ({ event }) => event.type === 'controlsChanged',
  ));
