import { createMemoryDatabaseFile } from '../../../dev/phone/device/memoryStorage';
import { insertBody } from '../../../src/modules/mail/repositories/bodies';
import {
  getUnreadCounts,
  listMails,
  searchMails,
} from '../../../src/modules/mail/repositories/mails';
import { openDatabase } from '../../../src/services/database/openDatabase';

let connection, database, execute;

beforeEach(async () => {
  const key = new Uint8Array(32);
  connection = await createMemoryDatabaseFile().open(key);
  execute = jest.fn(connection.execute);
  database = await openDatabase(
    { open: async () => ({ ...connection, execute }) },
    key,
  );
  await database
    .insertInto('personas')
    .values(
      ['selling', 'dating'].map(id => ({
        id,
        name: id,
        colour: '',
        note: '',
        createdAt: 0,
      })),
    )
    .execute();
});

afterEach(() => database.destroy());

const insertMail = (sequence, subject, personaId = 'selling') =>
  database
    .insertInto('mails')
    .values({
      id: `mail-${sequence}`,
      personaId,
      lineId: 'line',
      folder: 'inbox',
      isPromotion: 0,
      sequence,
      receivedAt: 0,
      isRead: 0,
      summary: JSON.stringify({
        from: { name: 'Landlord', address: 'flat@outside.test' },
        subject,
        preview: '',
      }),
    })
    .execute();

const searchSubjects = async query =>
  (await searchMails(database, 'selling', query)).mails.map(
    mail => mail.subject,
  );

async function explainQuery(runQuery) {
  await runQuery();
  const [sql, parameters] = execute.mock.lastCall;
  return (
    await connection.execute(`explain query plan ${sql}`, parameters)
  ).rows.map(row => row.detail);
}

describe('the cost of opening a mailbox does not grow with its size', () => {
  it('seeks to a page without sorting', async () => {
    expect(
      await explainQuery(() => listMails(database, 'selling', 'inbox')),
    ).toEqual([
      expect.stringContaining(
        'mails_by_list (persona_id=? AND list_name=? AND sequence<?)',
      ),
    ]);
  });

  it('reads unread counts without visiting mail', async () => {
    expect(
      await explainQuery(() => getUnreadCounts(database, 'inbox')),
    ).toEqual(['SCAN mail_unread_counts']);
  });

  it('searches the index without sorting', async () => {
    expect(await explainQuery(() => searchSubjects('rent'))).toEqual([
      expect.stringContaining('mail_search VIRTUAL TABLE INDEX'),
      expect.stringContaining('INTEGER PRIMARY KEY (rowid=?)'),
    ]);
  });
});

it('pages through every mail once, newest first', async () => {
  const sequences = Array.from({ length: 70 }, (_, index) => 70 - index);
  await Promise.all(sequences.map(sequence => insertMail(sequence, 'Rent')));

  const first = await listMails(database, 'selling', 'inbox');
  const second = await listMails(
    database,
    'selling',
    'inbox',
    first.nextCursor,
  );

  expect([...first.mails, ...second.mails].map(mail => mail.sequence)).toEqual(
    sequences,
  );
  expect(second.nextCursor).toBeNull();
});

describe('search', () => {
  it.each([
    'depot',
    'DÉP',
    'landlord dépôt',
    'flat@outside.test',
    '"dépôt',
    'dépôt*)',
  ])('finds %j', async query => {
    await insertMail(1, 'Dépôt de garantie');

    expect(await searchSubjects(query)).toEqual(['Dépôt de garantie']);
  });

  it.each(['"', '*', 'rent OR bike', 'subject:rent'])(
    'reads %j as text, not as syntax',
    async query => {
      await insertMail(1, 'Rent');

      expect(await searchSubjects(query)).toEqual([]);
    },
  );

  it('leaves out other personas', async () => {
    await insertMail(1, 'Dinner', 'dating');

    expect(await searchSubjects('dinner')).toEqual([]);
  });

  it.each([1, 120])(
    'keeps no word of a deleted persona with %i mails in the index',
    async mailCount => {
      const readIndex = async () =>
        (
          await connection.execute('select block from mail_search_data', [])
        ).rows
          .map(row => Buffer.from(row.block).toString('latin1'))
          .join();
      await Promise.all(
        Array.from({ length: mailCount }, (_, index) =>
          insertMail(index + 1, 'Rent'),
        ),
      );
      await insertBody(database, 'mail-1', { attachments: [] }, 'zanzibar');
      expect(await readIndex()).toContain('zanzibar');

      await database.deleteFrom('personas').execute();

      expect(await readIndex()).not.toContain('zanzibar');
    },
  );
});
