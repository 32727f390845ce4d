import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { matchesNumberQuery } from '../../../common/dialling';
import { createMemoryDatabaseFile } from '../../../dev/phone/device/memoryStorage';
import {
  insertMessage,
  updateMessage,
} from '../../../src/modules/messages/repositories/messages';
import { searchMessages } from '../../../src/modules/messages/repositories/search';
import { getExcerpt } from '../../../src/screens/messages/ConversationListScreen/searchText';
import { openDatabase } from '../../../src/services/database/openDatabase';

// These share their token in the search index.
const SELLING = 'abc00000-0000-4000-8000-000000000001';
const DATING = 'abc00000-0000-4000-8000-000000000002';
let database;

beforeEach(async () => {
  database = await openDatabase(createMemoryDatabaseFile(), new Uint8Array(32));
  for (const id of [SELLING, DATING]) {
    await database
      .insertInto('personas')
      .values({ id, name: '', colour: '', note: '', createdAt: 0 })
      .execute();
    await database
      .insertInto('conversations')
      .values({ id, personaId: id, ownLineId: id, threadKey: id })
      .execute();
  }
});
afterEach(() => database.destroy());

function storeText(text, personaId = SELLING) {
  const id = randomUUID();
  return insertMessage(database, {
    id,
    contentId: id,
    personaId,
    conversationId: personaId,
    text,
    kind: 'text',
    authorId: '',
    sender: '',
    status: 'sent',
    sequence: 1,
    isOutgoing: 0,
    isUnread: 0,
    sentAt: 0,
  });
}

const searchTexts = async query =>
  (await searchMessages(database, SELLING, query)).map(({ text }) => text);

async function readIndex() {
  const { rows } = await sql`select block from message_search_data`.execute(
    database,
  );
  return Buffer.concat(rows.map(row => row.block)).toString('latin1');
}

describe('searchMessages', () => {
  it.each(['cafe', 'CAFÉ', 'cafe\u0301', 'ecole caf', '"l’école"'])(
    'finds a message by %s',
    async query => {
      await storeText('Au café de l’École');
      await storeText('Ailleurs');

      expect(await searchTexts(query)).toEqual(['Au café de l’École']);
    },
  );

  it.each(['soeur', 'SŒUR'])('finds both spellings of %s', async query => {
    await storeText('Ma sœur');
    await storeText('Ta soeur');

    expect(await searchTexts(query)).toEqual(['Ta soeur', 'Ma sœur']);
  });

  it('stays within the persona', async () => {
    await storeText('Dinner', DATING);

    expect(await searchTexts('dinner')).toEqual([]);
  });

  it('does not match the persona id', async () => {
    await storeText('Dinner');

    expect(await searchTexts('abc')).toEqual([]);
  });

  it('reads no query as FTS5 syntax', async () => {
    const query = fc.string({
      unit: fc.oneof(
        fc.constantFrom('"', '*', ' OR ', ')', ':', '\0'),
        fc.string({ unit: 'binary' }),
      ),
    });

    await fc.assert(
      fc.asyncProperty(query, async input => {
        expect(await searchTexts(input)).toEqual([]);
      }),
      { seed: 5 },
    );
  });

  it.each([
    ['an edit', ({ id }) => updateMessage(database, id, { text: 'Other' })],
    ['deleting the persona', () => database.deleteFrom('personas').execute()],
  ])(
    'leaves no word in the index after %s',
    async (_description, removeText) => {
      const message = await storeText('Zanzibar');
      expect(await readIndex()).toContain('anzibar');

      await removeText(message);

      expect(await readIndex()).not.toContain('anzibar');
    },
  );
});

test.each([
  ['the persona is deleted', 'delete from personas'],
  ['it is deleted', 'delete from conversations'],
  ['it is unlisted', 'update conversations set last_position = null'],
])(
  'a long conversation leaves no word in the index when %s',
  async (_description, statement) => {
    await storeText('Dinner', DATING);
    await Promise.all(Array.from({ length: 120 }, () => storeText('Zanzibar')));

    await sql`${sql.raw(statement)} where id = ${SELLING}`.execute(database);

    const { rows } =
      await sql`select v from message_search_config where k = 'secure-delete'`.execute(
        database,
      );
    expect(await readIndex()).not.toContain('anzibar');
    expect(await searchMessages(database, DATING, 'dinner')).toHaveLength(1);
    expect(rows).toEqual([{ v: 1 }]);
  },
);

test.each([
  ['07400 123459', true],
  ['0044 7400-123', true],
  ['flat 7400', false],
  ['()', false],
])('the query %s matches +447400123459: %s', (query, expected) => {
  expect(matchesNumberQuery('+447400123459', query)).toBe(expected);
});

test('an excerpt starts shortly before the match', () => {
  expect(getExcerpt('I will be there by six at the Café Central', 'cafe')).toBe(
    '… at the Café Central',
  );
});
