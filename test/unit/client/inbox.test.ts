import { MAX_ENVELOPES_PER_BATCH } from '../../../common/limits';
import { createMemoryDatabaseFile } from '../../../dev/phone/device/memoryStorage';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { createInbox } from '../../../src/services/inbox/inbox';

const SEQUENCES = Array.from(
  { length: MAX_ENVELOPES_PER_BATCH },
  (_, index) => index + 1,
);

test('a waiting query runs before a full batch has been applied', async () => {
  const database = await openDatabase(
    createMemoryDatabaseFile(),
    new Uint8Array(32),
  );
  const line = { id: 'line', personaId: 'persona', keys: new Uint8Array(1) };
  await database
    .insertInto('personas')
    .values({ id: 'persona', name: '', colour: '', note: '', createdAt: 0 })
    .execute();
  await database.insertInto('lines').values(line).execute();

  const runningTasks = [];
  let appliedCount = 0;
  let countAtQuery;
  const socket = {
    notify: jest.fn(),
    onConnected: jest.fn(),
    subscribe: jest.fn(),
  };
  const inbox = createInbox({
    database,
    socket,
    tasks: { run: task => runningTasks.push(task()) },
  });
  inbox.setPeerHandler(async () => {
    appliedCount += 1;
    countAtQuery ??= database.connection().execute(async () => appliedCount);
  });
  inbox.start({ findLine: async () => line });

  const [, deliverEnvelopes] = socket.subscribe.mock.calls[0];
  deliverEnvelopes(
    SEQUENCES.map(sequence => ({
      id: `envelope-${sequence}`,
      sequence,
      acceptedAt: 0,
      recipientLineId: line.id,
      sender: { lineId: 'peer' },
    })),
  );
  await Promise.all(runningTasks);
  await database.destroy();

  expect(await countAtQuery).toBe(15);
  expect(appliedCount).toBe(MAX_ENVELOPES_PER_BATCH);
});
