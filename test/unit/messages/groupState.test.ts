import fc from 'fast-check';
import {
  includesGroupState,
  mergeGroupStates,
} from '../../../src/modules/messages/groups/groupState';

const createRegisterArbitrary = (...values) =>
  fc.record({ value: fc.constantFrom(null, ...values), sequence: fc.nat(3) });
const state = fc.record({
  title: createRegisterArbitrary('Flat share', 'null'),
  timerMs: createRegisterArbitrary(1000, 60_000),
  members: fc.dictionary(
    fc.constantFrom('a', 'b', 'c', 'd'),
    createRegisterArbitrary('+12025550100', '+12025550101'),
  ),
});
const assertForStates = predicate =>
  fc.assert(fc.property(state, state, state, predicate), { seed: 3 });

describe('mergeGroupStates', () => {
  it('is commutative', () => {
    assertForStates((first, second) => {
      expect(JSON.stringify(mergeGroupStates(first, second))).toBe(
        JSON.stringify(mergeGroupStates(second, first)),
      );
    });
  });

  it('is associative', () => {
    assertForStates((first, second, third) => {
      expect(mergeGroupStates(mergeGroupStates(first, second), third)).toEqual(
        mergeGroupStates(first, mergeGroupStates(second, third)),
      );
    });
  });

  it('includes both inputs, so that syncing ends', () => {
    assertForStates((first, second) => {
      const merged = mergeGroupStates(first, second);
      expect(
        [first, second, merged].every(input =>
          includesGroupState(merged, input),
        ),
      ).toBe(true);
    });
  });
});
