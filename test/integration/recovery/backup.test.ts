import { DAY_MS } from '../../../common/clock';
import { BACKUP_QUOTA_BYTES } from '../../../common/wire/recovery';
import { BACKUP_TABLES } from '../../../src/modules/recovery/backup/tableList';
import { MIGRATIONS } from '../../../src/services/database/migrations';
import { waitForEmptyOutbox } from '../../support/correspondent';
import { dumpRows } from '../../support/databaseRows';
import { findPlaintexts } from '../../support/findPlaintexts';
import {
  exportKey,
  listMessages,
  listTexts,
  setUpRecoveryFixture,
} from '../../support/recoveryFixture';
import { waitUntil } from '../../support/waitUntil';

const fixture = setUpRecoveryFixture();
const FILE_BYTES = Buffer.from('%PDF-1.4 lease');

const addContact = ({ phone, persona }, name, number = '+12025550143') =>
  phone.modules.contacts.addContact(persona.id, { name, number, email: '' });

const listContactNames = async (phone, { persona }) =>
  (await phone.modules.contacts.listContacts(persona.id)).map(
    ({ name }) => name,
  );

async function sendFile({ phone, persona }, conversationId, text) {
  const { media, messages } = phone.modules;
  const file = await media.storeBytes(persona.id, {
    name: 'lease.pdf',
    mimeType: 'application/pdf',
    bytes: FILE_BYTES,
  });
  const message = await messages.sendMessage(conversationId, {
    text,
    fileId: file.id,
  });
  await waitForEmptyOutbox(phone);
  return message;
}

const dumpTables = (phone, names) =>
  Promise.all(
    names.map(name => phone.query(`select * from ${name} order by 1, 2`)),
  );

test('a restored phone has the rows of the old phone', async () => {
  const { owner, contact } = await fixture.createPair();
  const { calls, contacts, messages } = owner.phone.modules;
  const personaId = owner.persona.id;
  await addContact(owner, 'Landlord');
  await exportKey(owner.phone);
  const message = await owner.sendText(contact, '{"door": 4321}');
  await owner.waitForMessage({ id: message.id, status: 'delivered' });
  await messages.editMessage(message.id, '007');
  await messages.setReaction(message.id, '👍');
  await contacts.blockParty(personaId, '+12025550199');
  await contacts.setSwitches(personaId, { doNotDisturb: true });
  await calls.setShowsInRecents(personaId, true);
  await calls.setShowsInRecents(personaId, false);
  await waitForEmptyOutbox(owner.phone);
  const names = BACKUP_TABLES.map(({ name }) => name).filter(
    name => name !== 'settings',
  );
  const expectedRows = await dumpTables(owner.phone, names);

  const phone = await fixture.restorePhone(await exportKey(owner.phone));

  expect(await dumpTables(phone, names)).toEqual(expectedRows);
});

test('a restored attachment downloads again', async () => {
  const { owner, conversationId } = await fixture.createPair();
  const { fileId } = await sendFile(owner, conversationId, '');

  const phone = await fixture.restorePhone(await exportKey(owner.phone));

  await phone.modules.media.downloadFile(fileId);
  expect(Buffer.from(await phone.modules.media.readBytes(fileId))).toEqual(
    FILE_BYTES,
  );
});

test('a message, an edit and a deletion sent while the phone was lost all arrive', async () => {
  const { owner, contact } = await fixture.createPair();
  const secret = await contact.sendText(owner, 'Door code 4321');
  await contact.waitForMessage({ id: secret.id, status: 'delivered' });
  const key = await exportKey(owner.phone);
  owner.phone.device.network.setOnline(false);
  const { messages } = contact.phone.modules;
  await messages.deleteMessage(secret.id);
  await messages.editMessage(
    (await contact.waitForMessage({ text: 'Hi' })).id,
    'Hi there',
  );
  await contact.sendText(owner, 'Still available?');
  await waitForEmptyOutbox(contact.phone);

  const phone = await fixture.restorePhone(key);

  await waitUntil(async () =>
    expect(await listTexts(phone, owner)).toEqual([
      'Hello',
      'Hi there',
      'Still available?',
    ]),
  );
});

test.each([
  ['deleted for everyone', null, (messages, id) => messages.deleteMessage(id)],
  ['deleted locally', null, (messages, id) => messages.deleteLocalMessage(id)],
  ['disappearing', DAY_MS, () => undefined],
])(
  'a message that is %s returns neither as text, quote nor file',
  async (_label, timerMs, removeMessage) => {
    const { owner, conversationId } = await fixture.createPair();
    const { messages } = owner.phone.modules;
    await messages.setTimer(conversationId, timerMs);
    const secret = await sendFile(owner, conversationId, 'Door code 4321');
    await messages.setTimer(conversationId, null);
    await waitForEmptyOutbox(owner.phone);
    await messages.sendMessage(conversationId, {
      text: 'Noted',
      quotedMessageId: secret.id,
    });
    await exportKey(owner.phone);
    await removeMessage(messages, secret.id);

    const phone = await fixture.restorePhone(await exportKey(owner.phone));

    expect(await listTexts(phone, owner)).toEqual(['Hello', 'Hi', 'Noted']);
    expect(JSON.stringify(await listMessages(phone, owner))).not.toContain(
      'Door code',
    );
    expect(await phone.query('select * from media_files')).toEqual([]);
  },
);

test('the draft of a disappearing message is not backed up', async () => {
  const { phone, persona } = await fixture.createOwner();
  await phone.query(
    `insert into conversations (id, persona_id, own_line_id, thread_key, timer_ms, draft)
      values ('conversation', ?, 'line', 'thread', ?, 'Door code 4321')`,
    [persona.id, DAY_MS],
  );
  const restoredPhone = await fixture.restorePhone(await exportKey(phone));
  expect(await restoredPhone.query('select draft from conversations')).toEqual([
    { draft: '' },
  ]);
});

test('a restored group receives what was sent while the phone was lost', async () => {
  const { owner, contact } = await fixture.createPair();
  const { number } = await contact.phone.createPersona();
  const { messages } = contact.phone.modules;
  const group = await messages.startGroup(contact.persona.id, [
    owner.e164,
    number.e164,
  ]);
  await messages.sendText(group.id, 'Lunch?');
  const { conversationId } = await owner.waitForMessage({ text: 'Lunch?' });
  const key = await exportKey(owner.phone);
  owner.phone.device.network.setOnline(false);
  await messages.sendText(group.id, 'At noon');
  await waitForEmptyOutbox(contact.phone);

  const phone = await fixture.restorePhone(key);

  await waitUntil(async () =>
    expect(await listMessages(phone, owner)).toContainEqual(
      expect.objectContaining({ conversationId, text: 'At noon' }),
    ),
  );
});

test('an unsent message is restored as failed, and Retry sends it', async () => {
  const { owner, contact } = await fixture.createPair();
  owner.phone.device.network.setOnline(false);
  const { id } = await owner.sendText(contact, 'On my way');
  await owner.phone.query('delete from outbox_items');
  owner.phone.device.network.setOnline(true);

  const { messages } = (
    await fixture.restorePhone(await exportKey(owner.phone))
  ).modules;

  expect(await messages.getMessage(id)).toMatchObject({ status: 'failed' });
  await messages.retryMessage(id);
  await contact.waitForMessage({ text: 'On my way' });
});

test('history stays on the phone until the export is confirmed', async () => {
  const { owner } = await fixture.createPair();
  await owner.phone.modules.recovery.revealKey('Export');
  await owner.phone.modules.recovery.flushBackup();
  expect(await fixture.listRecords(owner)).toEqual([]);
});

test('turning history off deletes it from the server and keeps contacts', async () => {
  const { owner } = await fixture.createPair();
  await addContact(owner, 'Landlord');
  await exportKey(owner.phone);
  await owner.phone.modules.recovery.setHistoryEnabled(false);

  const phone = await fixture.restorePhone(await exportKey(owner.phone));

  expect(await fixture.listRecords(owner)).toHaveLength(1);
  expect(await listContactNames(phone, owner)).toEqual(['Landlord']);
  expect(await phone.modules.recovery.getStatus()).toMatchObject({
    isHistoryEnabled: false,
  });
});

describe('with one backed-up contact', () => {
  let owner;
  let savedContact;
  let key;

  beforeEach(async () => {
    owner = await fixture.createOwner();
    savedContact = await addContact(owner, 'Bike buyer');
    key = await exportKey(owner.phone);
  });

  async function fillQuota() {
    const [{ accountId }] = await fixture.listRecords(owner);
    await fixture.server.context.database
      .updateTable('backups')
      .set({ usedBytes: BACKUP_QUOTA_BYTES })
      .where('accountId', '=', accountId)
      .execute();
    await addContact(owner, 'Landlord', '+12025550144');
    await exportKey(owner.phone);
  }

  test('a restored phone uploads later changes by itself', async () => {
    const phone = await fixture.restorePhone(key);
    await addContact({ ...owner, phone }, 'Landlord', '+12025550144');
    await waitUntil(async () =>
      expect(await fixture.listRecords(owner)).toHaveLength(2),
    );
  });

  test('the server sees neither content, row id nor table name', async () => {
    const rows = (await dumpRows(fixture.server.context.database)).filter(row =>
      row.startsWith('backup_records'),
    );
    expect(rows).not.toEqual([]);
    expect(
      findPlaintexts(rows.join(), ['Bike buyer', savedContact.id, 'contacts']),
    ).toEqual([]);
  });

  test('deleting the persona frees its records', async () => {
    const [{ accountId }] = await fixture.listRecords(owner);
    await owner.phone.modules.personas.deletePersona(owner.persona.id);
    await owner.phone.modules.personas.syncPersonas();
    expect(
      await fixture.server.context.database
        .selectFrom('backups')
        .select('usedBytes')
        .where('accountId', '=', accountId)
        .execute(),
    ).toEqual([{ usedBytes: 0 }]);
  });

  test('a full backup refuses new rows but still takes edits', async () => {
    await fillQuota();
    await owner.phone.modules.contacts.updateContact(savedContact.id, {
      name: 'Sofa buyer',
      number: '+12025550143',
      email: '',
    });
    await exportKey(owner.phone);

    expect(await owner.phone.modules.recovery.getStatus()).toMatchObject({
      backupState: 'full',
    });
    expect(
      await listContactNames(await fixture.restorePhone(key), owner),
    ).toEqual(['Sofa buyer']);
  });

  test('refused rows are uploaded once there is room', async () => {
    await fillQuota();
    await owner.phone.modules.contacts.deleteContact(savedContact.id);
    const phone = await fixture.restorePhone(await exportKey(owner.phone));
    expect(await listContactNames(phone, owner)).toEqual(['Landlord']);
  });

  test('a damaged record is reported and the rest is restored', async () => {
    const [{ id, ciphertext }] = await fixture.listRecords(owner);
    await addContact(owner, 'Landlord', '+12025550144');
    await exportKey(owner.phone);
    await fixture.server.context.database
      .updateTable('backupRecords')
      .set({ ciphertext: ciphertext.subarray(0, -1) })
      .where('id', '=', id)
      .execute();

    const phone = await fixture.restorePhone(key);

    expect(await listContactNames(phone, owner)).toEqual(['Landlord']);
    expect(phone.reportedErrors.splice(0)).toHaveLength(1);
  });

  test('a record from a later schema pauses the restore', async () => {
    MIGRATIONS.push([]);
    await addContact(owner, 'Landlord', '+12025550144');
    await exportKey(owner.phone).finally(() => MIGRATIONS.pop());
    await expect(fixture.restorePhone(key)).rejects.toMatchObject({
      code: 'BACKUP_TOO_NEW',
    });
  });

  test('a backup of several pages and import batches is restored whole', async () => {
    await owner.phone.query(
      `with recursive counter(value) as (select 1 union all select value + 1 from counter where value < 2100)
      insert into contacts (id, persona_id, name)
        select value, ?, hex(zeroblob(iif(value <= 12, 100000, 1))) from counter`,
      [owner.persona.id],
    );
    const phone = await fixture.restorePhone(await exportKey(owner.phone));
    expect(await phone.query('select count(*) as count from contacts')).toEqual(
      [{ count: 2101 }],
    );
  });
});
