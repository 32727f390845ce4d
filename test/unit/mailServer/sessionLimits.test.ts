import { systemClock } from '../../../common/clock';
import {
  createSessionLimits,
  MAX_MESSAGE_BYTES,
} from '../../../server/src/services/smtp/sessionLimits';

const LARGEST_MESSAGE = Buffer.alloc(MAX_MESSAGE_BYTES);

let limits;
beforeEach(() => {
  limits = createSessionLimits({ clock: systemClock, rateLimitMultiplier: 1 });
});

/** Leaves a message in progress, and resolves to 'buffered' or to its reply code. */
const holdMessage = remoteAddress =>
  new Promise(resolve =>
    limits
      .processMessage({ remoteAddress }, [LARGEST_MESSAGE], () => {
        resolve('buffered');
        return new Promise(() => {});
      })
      .catch(refusal => resolve(refusal.responseCode)),
  );

test("one network cannot take another's buffer space", async () => {
  await holdMessage('192.0.2.1');
  expect(await holdMessage('192.0.2.1')).toBe(452);
  expect(await holdMessage('192.0.2.2')).toBe('buffered');
});

test('all networks together hold four of the largest messages', async () => {
  for (const host of [1, 2, 3, 4]) {
    expect(await holdMessage(`192.0.2.${host}`)).toBe('buffered');
  }
  expect(await holdMessage('192.0.2.5')).toBe(452);
});

test('a finished message frees its space', async () => {
  const remoteAddress = '192.0.2.1';
  await limits.processMessage(
    { remoteAddress },
    [LARGEST_MESSAGE],
    async () => {},
  );
  expect(await holdMessage(remoteAddress)).toBe('buffered');
});
