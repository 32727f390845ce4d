import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS } from '../../../common/clock';
import {
  MAIL_CHANGES_PAGE_SIZE,
  mailEndpoints,
} from '../../../common/wire/mail';
import { personaEndpoints } from '../../../common/wire/personas';
import { sumSizes } from '../../../server/src/modules/mail/chunks';
import { fillMailStorage } from '../../support/mail/fillMailStorage';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';

const FULL_REPLY = '552 5.2.2 Mailbox full';
const BLOCKED_SENDER = 'offers@blocked.test';
/** Slightly more than one mail of `deliverSizedMail` takes. */
const MAIL_BYTES = 22_000;

const { getBackend, createMailbox, deliverMail, openSession } =
  setUpMailBackend();

let mailbox;
beforeEach(async () => {
  mailbox = await createMailbox();
  await mailbox.blockParty({ kind: 'mailDomain', value: 'blocked.test' });
});

const deliverSizedMail = (mail = {}) =>
  deliverMail({
    to: mailbox.address,
    attachments: [{ content: randomBytes(20_000) }],
    ...mail,
  });

const fillStorage = freeBytes =>
  fillMailStorage(getBackend(), mailbox.address, freeBytes);

const listFolders = async () =>
  (await mailbox.listMails()).map(({ folder }) => folder);

const deleteMail = ({ id }) =>
  mailbox.request(mailEndpoints.delete, { body: { ids: [id] } });

async function countRows(table, lineColumn) {
  const { rows } = await sql`
    select count(*) from ${sql.table(table)}
    where ${sql.ref(lineColumn)} = (select id from lines where address = ${mailbox.address})
  `.execute(getBackend().server.context.database);
  return rows[0].count;
}

async function deliverToTrash(target) {
  await deliverSizedMail({ to: target.address });
  const { id } = (await target.listMails()).at(-1);
  await target.updateMail({ id, folder: 'trash' });
  return id;
}

describe('the storage limit', () => {
  test('parallel deliveries to two personas fill it exactly', async () => {
    const sibling = await createMailbox({ account: mailbox.account });
    await fillStorage(5 * MAIL_BYTES);
    const replies = await Promise.all(
      Array.from({ length: 16 }, (_, index) =>
        deliverSizedMail({ to: [mailbox, sibling][index % 2].address }),
      ),
    );
    const { mails, storage } = await mailbox.listChanges();
    expect(replies.filter(reply => reply === FULL_REPLY)).toHaveLength(11);
    expect(storage.usedBytes).toBe(sumSizes(mails));
  });

  test('a bounce marks the account full until mail is deleted', async () => {
    await fillStorage(1000);
    await deliverSizedMail();
    expect((await mailbox.getStorage()).isFull).toBe(true);
    const [mail] = await mailbox.listMails();
    expect(await deleteMail(mail)).toMatchObject({
      usedBytes: 0,
      isFull: false,
    });
  });

  test('unblocked mail evicts only as much blocked mail as it needs', async () => {
    await fillStorage(2 * MAIL_BYTES);
    await deliverSizedMail({ from: BLOCKED_SENDER });
    await deliverSizedMail({ from: BLOCKED_SENDER });
    await deliverSizedMail();
    expect(await listFolders()).toEqual(['inbox', 'blocked', 'inbox']);
  });

  test('blocked mail that would evict other blocked mail is accepted and dropped', async () => {
    await fillStorage(MAIL_BYTES);
    await deliverSizedMail({ from: BLOCKED_SENDER });
    const mails = await mailbox.listMails();
    expect(await deliverSizedMail({ from: BLOCKED_SENDER })).toMatch(/^250/);
    expect(await mailbox.listMails()).toEqual(mails);
  });

  test('any amount of blocked mail leaves one announcement queued', async () => {
    for (let count = 0; count < 3; count += 1) {
      await deliverSizedMail({ from: BLOCKED_SENDER });
    }
    expect(await countRows('envelopes', 'recipientLineId')).toBe(1);
  });

  test('blocked mail that does not fit is refused like any other, with no banner', async () => {
    await fillStorage(1000);
    expect(await deliverSizedMail({ from: BLOCKED_SENDER })).toBe(FULL_REPLY);
    expect((await mailbox.getStorage()).isFull).toBe(false);
  });

  test.each([
    ['inbox', /^452 4\.5\.3/],
    ['blocked', /^250/],
  ])(
    'a second recipient that is nearly full of %s mail gets %s',
    async (folder, expectedReply) => {
      const other = await createMailbox();
      await fillStorage(1000);
      const [{ id }] = await mailbox.listMails();
      await mailbox.updateMail({ id, folder });
      const { sendCommand } = await openSession();
      await sendCommand('MAIL FROM:<>');
      await sendCommand(`RCPT TO:<${other.address}>`);
      expect(await sendCommand(`RCPT TO:<${mailbox.address}>`)).toMatch(
        expectedReply,
      );
    },
  );

  test("deleting a persona frees exactly its mail's size and blobs", async () => {
    const sibling = await createMailbox({ account: mailbox.account });
    await deliverSizedMail();
    await deliverMail({
      to: sibling.address,
      attachments: [{ content: randomBytes(200_000) }],
    });
    await sibling.request(personaEndpoints.delete, {
      params: { personaId: sibling.personaId },
    });
    const { database, jobs } = getBackend().server.context;
    await jobs.runNow('collectBlobs');
    expect((await mailbox.getStorage()).usedBytes).toBe(
      sumSizes(await mailbox.listMails()),
    );
    expect(await database.selectFrom('blobs').selectAll().execute()).toEqual(
      [],
    );
  });
});

describe('Trash and Blocked', () => {
  test("Empty Trash leaves the inbox and other personas' mail", async () => {
    const sibling = await createMailbox({ account: mailbox.account });
    await deliverSizedMail();
    await deliverToTrash(mailbox);
    await deliverToTrash(sibling);
    await mailbox.request(mailEndpoints.emptyFolder, {
      params: { personaId: mailbox.personaId, folder: 'trash' },
    });
    expect(await listFolders()).toEqual(['inbox']);
    expect(await sibling.listMails()).toHaveLength(1);
  });

  test.each([
    [29, ['trash', 'blocked', 'inbox']],
    [30, ['inbox']],
  ])('after %d days the folders hold %j', async (dayCount, expectedFolders) => {
    await deliverToTrash(mailbox);
    await deliverSizedMail({ from: BLOCKED_SENDER });
    await mailbox.updateMail({
      id: await deliverToTrash(mailbox),
      folder: 'inbox',
    });
    const { clock, server } = getBackend();
    clock.advance(dayCount * DAY_MS);
    await server.context.jobs.runNow('deleteExpiredMail');
    expect(await listFolders()).toEqual(expectedFolders);
  });

  test('received mail cannot move to Sent', async () => {
    const id = await deliverToTrash(mailbox);
    await expect(
      mailbox.updateMail({ id, folder: 'sent' }),
    ).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
  });
});

describe('the change feed', () => {
  test('forgets a deletion once the phone has read past it', async () => {
    await deliverSizedMail();
    await deleteMail((await mailbox.listMails())[0]);
    const { cursor } = await mailbox.listChanges();
    expect(await countRows('mailDeletions', 'lineId')).toBe(1);
    await mailbox.listChanges(cursor);
    expect(await countRows('mailDeletions', 'lineId')).toBe(0);
  });

  test('lists only what changed after the cursor', async () => {
    await Promise.all([1, 2, 3].map(() => deliverSizedMail()));
    const [, read, deleted] = await mailbox.listMails();
    const { cursor } = await mailbox.listChanges();
    await mailbox.updateMail({ id: read.id, encryptedState: 'AAAA' });
    await deleteMail(deleted);
    expect(await mailbox.listChanges(cursor)).toMatchObject({
      mails: [{ id: read.id, encryptedState: 'AAAA' }],
      deletedIds: [deleted.id],
    });
  });

  test('pages through a mailbox without gaps or repeats', async () => {
    await deliverSizedMail();
    await sql`
      insert into mails (account_id, id, line_id, folder, size_bytes, received_at, sealed_summary)
      select account_id, gen_random_uuid(), line_id, folder, size_bytes, received_at, sealed_summary
      from mails, generate_series(1, ${MAIL_CHANGES_PAGE_SIZE})
      where line_id = ${mailbox.publicLine.id}
    `.execute(getBackend().server.context.database);
    const first = await mailbox.listChanges();
    const second = await mailbox.listChanges(first.cursor);
    const ids = [...first.mails, ...second.mails].map(({ id }) => id);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect(ids).toHaveLength(MAIL_CHANGES_PAGE_SIZE + 1);
    expect(new Set(ids).size).toBe(ids.length);
  });
});
