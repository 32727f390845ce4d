import fc from 'fast-check';
import { createBatcher } from '../../../server/src/services/batcher';
import {
  createFrameDecoder,
  encodeFrames,
} from '../../../server/src/services/realtime/busFrames';

test('bus frames fit NOTIFY and decode to the values sent', () => {
  const largeText = fc
    .tuple(fc.string({ unit: 'binary' }), fc.nat(2000))
    .map(([text, repeatCount]) => text.repeat(repeatCount));
  fc.assert(
    fc.property(fc.array(largeText, { maxLength: 4 }), values => {
      const frames = values.flatMap(encodeFrames);
      const decoded = [];
      frames.forEach(createFrameDecoder(value => decoded.push(value)));
      expect(frames.every(frame => Buffer.byteLength(frame) < 8000)).toBe(true);
      expect(decoded).toEqual(values);
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe('a batcher', () => {
  const createPairBatcher = runBatch =>
    createBatcher({ maxWeight: 2, getWeight: () => 1, runBatch });

  test('runs inputs in order, in batches of the maximum weight', async () => {
    const runBatch = jest.fn(async inputs => inputs.map(input => input * 10));
    const { add } = createPairBatcher(runBatch);
    expect(await Promise.all([1, 2, 3].map(add))).toEqual([10, 20, 30]);
    expect(runBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
  });

  test('fails only the inputs of the batch that rejects', async () => {
    const { add } = createPairBatcher(
      jest.fn().mockRejectedValueOnce(new Error('commit failed')),
    );
    const results = await Promise.allSettled([1, 2, 3].map(add));
    expect(results.map(({ status }) => status)).toEqual([
      'rejected',
      'rejected',
      'fulfilled',
    ]);
  });
});
