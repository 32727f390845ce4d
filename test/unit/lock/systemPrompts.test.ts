import {
  createSystemPrompts,
  trackSystemPrompts,
} from '../../../src/services/systemPrompts';

const createDevice = pickMedia =>
  trackSystemPrompts({
    systemPrompts: createSystemPrompts(),
    pickers: { pickMedia },
  });

test('a picker counts as open until it resolves', async () => {
  const { pickers, systemPrompts } = createDevice(async source => [source]);
  const result = pickers.pickMedia('camera');
  expect(systemPrompts.isOpen()).toBe(true);
  expect(await result).toEqual(['camera']);
  expect(systemPrompts.isOpen()).toBe(false);
});

test('a picker that rejects no longer counts as open', async () => {
  const { pickers, systemPrompts } = createDevice(() =>
    Promise.reject(new Error('no camera')),
  );
  await expect(pickers.pickMedia('camera')).rejects.toThrow('no camera');
  expect(systemPrompts.isOpen()).toBe(false);
});
