import fc from 'fast-check';
import { countBilledMinutes } from '../../../common/charging';
import { MINUTE_MS } from '../../../common/clock';
import {
  CALL_PING_INTERVAL_MS,
  MAX_UNANSWERED_CALL_PINGS,
} from '../../../common/wire/calls';
import {
  createCallState,
  getDurationMs,
  reduceCall,
} from '../../../server/src/modules/calls/callMachine';
import type { CallEvent } from '../../../server/src/modules/calls/types';

const SETTINGS = { seed: 6, numRuns: 300 };

const kindArbitrary = fc.constantFrom('app', 'outbound', 'inbound');
const sideArbitrary = fc.constantFrom('caller', 'callee');
const stepsArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      {
        weight: 12,
        arbitrary: fc.record({
          type: fc.constantFrom('tick', 'answered', 'earlyMedia'),
        }),
      },
      {
        weight: 6,
        arbitrary: fc.record({
          type: fc.constant('seen'),
          side: sideArbitrary,
        }),
      },
      fc.record({ type: fc.constant('hungUp'), side: sideArbitrary }),
      fc.constant({ type: 'failed', reason: 'serverFailure' }),
    ),
    fc.nat(20_000),
  ),
  { maxLength: 30, size: 'max' },
);

/** Drives the reducer, and answers its charges from `fundedMinutes`. */
function createSimulation(kind, fundedMinutes = Infinity) {
  const simulation = {
    state: createCallState(kind, 0),
    now: 0,
    effects: [],
    dispatch,
  };
  function dispatch(event: CallEvent, delayMs = 0) {
    simulation.now += delayMs;
    const { state, effects } = reduceCall(
      Object.freeze(simulation.state),
      event,
      simulation.now,
    );
    simulation.state = state;
    simulation.effects.push(
      ...effects.map(effect => ({ ...effect, at: simulation.now })),
    );
    const minuteCount = effects.find(
      effect => effect.type === 'charge',
    )?.minuteCount;
    if (minuteCount > fundedMinutes) {
      dispatch({ type: 'chargeRefused' });
    } else if (minuteCount) {
      dispatch({
        type: 'charged',
        minuteCount,
        remainingMinutes: fundedMinutes - minuteCount,
      });
    }
  }
  return simulation;
}

const checkEveryHistory = check =>
  fc.assert(
    fc.property(kindArbitrary, stepsArbitrary, (kind, steps) => {
      const simulation = createSimulation(kind);
      steps.forEach(([event, delayMs]) => simulation.dispatch(event, delayMs));
      check(simulation);
    }),
    SETTINGS,
  );

test('a call finishes once, and does nothing afterwards', () =>
  checkEveryHistory(({ state, effects }) => {
    const finishIndex = effects.findIndex(effect => effect.type === 'finish');
    expect(finishIndex).toBe(state.end ? effects.length - 1 : -1);
  }));

test('only an answered outbound call is charged, each minute once and never before it starts', () =>
  checkEveryHistory(({ state, effects }) =>
    effects
      .filter(effect => effect.type === 'charge')
      .forEach(({ minuteCount, at }, index) => {
        expect([state.kind, minuteCount]).toEqual(['outbound', index + 1]);
        expect(at).toBeGreaterThanOrEqual(
          (state.answeredAt ?? Infinity) + index * MINUTE_MS,
        );
      }),
  ));

test('a callee is never pinged before it answers', () =>
  checkEveryHistory(({ state, effects }) => {
    const earlyPings = effects.filter(
      ({ type, side, at }) =>
        type === 'ping' &&
        side === 'callee' &&
        at < (state.answeredAt ?? Infinity),
    );
    expect(earlyPings).toEqual([]);
  }));

test('every call ends once its phones fall silent', () =>
  checkEveryHistory(simulation => {
    for (let count = 0; count <= MAX_UNANSWERED_CALL_PINGS; count += 1) {
      simulation.dispatch({ type: 'tick' }, CALL_PING_INTERVAL_MS);
    }
    expect(simulation.state.end).not.toBeNull();
  }));

function simulateTalking(simulation, durationMs) {
  const endsAt = simulation.now + durationMs;
  while (simulation.now < endsAt) {
    simulation.dispatch(
      { type: 'tick' },
      Math.min(997, endsAt - simulation.now),
    );
    simulation.dispatch({ type: 'seen', side: 'caller' });
  }
}

test('around each minute boundary, a call lasts until the hang-up or the end of its funds', () => {
  const minutesArbitrary = fc.integer({ min: 1, max: 4 });
  const property = fc.property(
    minutesArbitrary,
    minutesArbitrary,
    fc.constantFrom(-1000, -1, 0, 1, 1000),
    (fundedMinutes, talkMinutes, offsetMs) => {
      const talkMs = talkMinutes * MINUTE_MS + offsetMs;
      const simulation = createSimulation('outbound', fundedMinutes);
      simulation.dispatch({ type: 'answered' }, 7000);
      simulateTalking(simulation, talkMs);
      simulation.dispatch({ type: 'hungUp', side: 'caller' });
      expect(getDurationMs(simulation.state)).toBe(
        Math.min(talkMs, fundedMinutes * MINUTE_MS),
      );
      expect(simulation.state.isLastPaidMinute).toBe(
        talkMs >= (fundedMinutes - 1) * MINUTE_MS,
      );
    },
  );
  fc.assert(property, SETTINGS);
});

test('a phone that dies is not billed for the wait', () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 3 * MINUTE_MS }),
    talkMs => {
      const simulation = createSimulation('outbound');
      simulation.dispatch({ type: 'answered' });
      simulateTalking(simulation, talkMs);
      while (!simulation.state.end) {
        simulation.dispatch({ type: 'tick' }, CALL_PING_INTERVAL_MS);
      }
      expect(countBilledMinutes(getDurationMs(simulation.state))).toBe(
        countBilledMinutes(talkMs),
      );
    },
  );
  fc.assert(property, SETTINGS);
});

test.each([
  ['app', 30_000],
  ['inbound', 30_000],
  ['outbound', 120_000],
])('an unanswered %s call ends after exactly %i ms', (kind, timeoutMs) => {
  const simulation = createSimulation(kind);

  simulation.dispatch({ type: 'tick' }, timeoutMs - 1);
  simulation.dispatch({ type: 'tick' }, 1);

  expect(simulation.state.end).toEqual({ at: timeoutMs, reason: 'noAnswer' });
});

test('a call that is answered just before the ring timeout continues', () => {
  const simulation = createSimulation('app');

  simulation.dispatch({ type: 'answered' }, 29_999);
  simulation.dispatch({ type: 'tick' }, 1);

  expect(simulation.state.end).toBeNull();
});

test('a call ends 30 seconds after the first unanswered ping', () => {
  const simulation = createSimulation('inbound');
  const findEffect = type =>
    simulation.effects.find(effect => effect.type === type);
  simulation.dispatch({ type: 'answered' });

  while (!simulation.state.end) {
    simulation.dispatch({ type: 'tick' }, 100);
  }

  expect(findEffect('finish')).toMatchObject({
    at: findEffect('ping').at + 30_000,
    reason: 'connectionLost',
  });
});
