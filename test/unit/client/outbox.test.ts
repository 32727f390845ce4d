import fc from 'fast-check';
import { AppError } from '../../../common/errors';
import { OUTBOX_TIMEOUT_MS } from '../../../common/limits';
import { createNodeDevice } from '../../../dev/phone/device';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { runTransaction } from '../../../src/services/database/transaction';
import { createBackgroundTasks } from '../../../src/services/events/backgroundTasks';
import { createEmitter } from '../../../src/services/events/createEmitter';
import { createOutbox } from '../../../src/services/outbox/outbox';

async function startOutbox(send) {
  jest.useRealTimers();
  const device = await createNodeDevice(error => {
    throw error;
  });
  const database = await openDatabase(device.databaseFile, new Uint8Array(32));
  await database
    .insertInto('personas')
    .values({ id: 'persona', name: '', colour: '', note: '', createdAt: 0 })
    .execute();
  jest.useFakeTimers();
  const connections = createEmitter();
  let status = 'offline';
  const socket = {
    getStatus: () => status,
    onConnected: connections.subscribe,
  };
  const outbox = createOutbox({
    clock: device.clock,
    database,
    device,
    socket,
    tasks: createBackgroundTasks(device.reportError),
  });
  const failures = [];
  const enqueueItem = outbox.register('text', {
    send: async item => send(item.payload),
    markFailed: async (_transaction, item, code) => {
      failures.push([item.payload, code]);
    },
  });
  await outbox.start();
  let itemCount = 0;

  return {
    device,
    failures,
    enqueue: (payload, queueKey = 'conversation') =>
      runTransaction(database, transaction =>
        enqueueItem(transaction, {
          id: `id-${itemCount++}`,
          personaId: 'persona',
          queueKey,
          payload,
        }),
      ),
    connect() {
      status = 'connected';
      connections.emit();
    },
  };
}

afterEach(() => jest.useRealTimers());

test('items are sent once each and in order, through any pattern of retryable errors', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean(), { maxLength: 20 }),
      async attemptFailures => {
        const sentPayloads = [];
        let attemptCount = 0;
        const outbox = await startOutbox(payload => {
          if (attemptFailures[attemptCount++]) {
            throw new AppError('RATE_LIMITED');
          }
          sentPayloads.push(payload);
        });
        outbox.connect();
        await Promise.all([1, 2, 3, 4].map(payload => outbox.enqueue(payload)));
        await jest.runAllTimersAsync();
        expect(sentPayloads).toEqual([1, 2, 3, 4]);
      },
    ),
    { seed: 1, numRuns: 15 },
  );
});

test('an offline item fails at the timeout and not before', async () => {
  const outbox = await startOutbox(jest.fn());
  await outbox.enqueue('hello');
  await jest.advanceTimersByTimeAsync(OUTBOX_TIMEOUT_MS - 1);
  expect(outbox.failures).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(outbox.failures).toEqual([['hello', 'NO_CONNECTION']]);
});

test('a permanent error fails only its own item', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new AppError('RECIPIENT_UNAVAILABLE'));
  const outbox = await startOutbox(send);
  await outbox.enqueue('first');
  await outbox.enqueue('second');
  outbox.connect();
  await jest.runAllTimersAsync();
  expect(send.mock.calls).toEqual([['first'], ['second']]);
  expect(outbox.failures).toEqual([['first', 'RECIPIENT_UNAVAILABLE']]);
});

test('unencrypted storage holds the id of a retried item but not its payload', async () => {
  const outbox = await startOutbox(
    jest.fn().mockRejectedValue(new AppError('RATE_LIMITED')),
  );
  outbox.connect();
  await outbox.enqueue('Door code 4321');
  await jest.advanceTimersByTimeAsync(1);
  const storedText = [...outbox.device.preferences.items.values()].join();
  expect(storedText).toContain('id-0');
  expect(storedText).not.toContain('Door code');
});
