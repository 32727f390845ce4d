import { createMemoryDatabaseFile } from '../../../dev/phone/device/memoryStorage';
import {
  countUnreadByPersona,
  listConversationSummaries,
} from '../../../src/modules/messages/repositories/conversations';
import { searchMessages } from '../../../src/modules/messages/repositories/search';
import { listMessages } from '../../../src/modules/messages/repositories/timeline';
import { markMessagesRead } from '../../../src/modules/messages/repositories/messages';
import { openDatabase } from '../../../src/services/database/openDatabase';

/** SQLite's plan for each read of the messages table that `runQueries` makes. */
async function explainMessageReads(runQueries) {
  const key = new Uint8Array(32);
  const connection = await createMemoryDatabaseFile().open(key);
  const execute = jest.fn(connection.execute);
  const database = await openDatabase(
    { open: async () => ({ ...connection, execute }) },
    key,
  );
  execute.mockClear();
  await runQueries(database);
  const plans = await Promise.all(
    execute.mock.calls.map(([sql, parameters]) =>
      connection.execute(`explain query plan ${sql}`, parameters),
    ),
  );
  await database.destroy();
  return plans
    .flatMap(plan => plan.rows.map(row => row.detail))
    .filter(detail => /\bmessages?\b|TEMP B-TREE/.test(detail));
}

describe('the cost of reading messages does not grow with their number', () => {
  it('seeks to a page', async () => {
    const steps = await explainMessageReads(database =>
      listMessages(database, 'conversation', { sequence: 100, position: 1 }),
    );

    expect(steps).toEqual([
      expect.stringContaining(
        'messages_by_conversation (conversation_id=? AND sequence<?)',
      ),
    ]);
  });

  it('seeks to the latest and the unread messages of each conversation', async () => {
    const steps = await explainMessageReads(database =>
      listConversationSummaries(database, 'persona'),
    );

    expect(steps).toEqual([
      expect.stringContaining('INDEX unread_messages'),
      expect.stringContaining('INTEGER PRIMARY KEY (rowid=?)'),
      expect.stringContaining('INDEX messages_by_conversation'),
    ]);
  });

  it('reads only the messages that the search index returns', async () => {
    const steps = await explainMessageReads(database =>
      searchMessages(database, 'persona', 'bike'),
    );

    expect(steps).toEqual([
      expect.stringContaining('INTEGER PRIMARY KEY (rowid=?)'),
    ]);
  });

  it.each([
    ['counts', countUnreadByPersona],
    ['clears', database => markMessagesRead(database, 'conversation', 0)],
  ])(
    '%s unread messages without visiting read ones',
    async (_verb, runQueries) => {
      expect(await explainMessageReads(runQueries)).toEqual([
        expect.stringContaining('INDEX unread_messages'),
      ]);
    },
  );
});
