import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { simpleParser } from 'mailparser';
import { DAY_MS } from '../../../common/clock';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import { addressEndpoints } from '../../../common/wire/addresses';
import { mailEndpoints } from '../../../common/wire/mail';
import { personaEndpoints } from '../../../common/wire/personas';
import { dumpRows } from '../../support/databaseRows';
import { fillMailStorage } from '../../support/mail/fillMailStorage';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';
import { waitUntil } from '../../support/waitUntil';

const BUYER = 'buyer@outside.test';
const BUSY_REPLY = '451 4.3.0 Busy';

// Allows 100 recipients an hour, and enough new accounts for this file.
const { getBackend, createMailbox } = setUpMailBackend({
  RATE_LIMIT_MULTIPLIER: '2',
});

let mailbox;
beforeEach(async () => {
  mailbox = await createMailbox();
});

const listRelayedMails = () =>
  getBackend().outside.mail.relayedMails.filter(
    ({ from }) => from === mailbox.address,
  );

const waitForDeliveryResult = () =>
  waitUntil(async () => {
    // Retry delays follow PostgreSQL's clock.
    await sql`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs where task_identifier = 'sendMail' and run_at > now()
    `.execute(getBackend().server.context.database);
    const [sentCopy] = await mailbox.listMails();
    return sentCopy.deliveryStatus !== 'sending' && sentCopy;
  });

async function sendOutside(mail) {
  await mailbox.sendMail({ to: [BUYER], ...mail });
  const { raw } = await waitUntil(() => listRelayedMails()[0] ?? false);
  return { ...(await simpleParser(raw)), raw };
}

describe('to outside addresses', () => {
  test('a reply has both parts and its threading headers', async () => {
    const inReplyTo = '<2@outside.test>';
    const references = ['<1@outside.test>', inReplyTo];
    expect(
      await sendOutside({
        subject: 'Re: Vélo',
        body: { inReplyTo, references },
      }),
    ).toMatchObject({
      from: { text: mailbox.address },
      subject: 'Re: Vélo',
      text: 'Still available?',
      html: '<p>Still <b>available</b>?</p>',
      inReplyTo,
      references,
    });
  });

  test('headers name no software, host or language', async () => {
    const { headers } = await sendOutside({});
    expect([...headers.keys()].sort()).toEqual([
      'content-type',
      'date',
      'dkim-signature',
      'from',
      'message-id',
      'mime-version',
      'subject',
      'to',
    ]);
  });

  test('the date is in UTC', async () => {
    expect((await sendOutside({})).raw).toMatch(/^Date: .* \+0000\r$/m);
  });

  test('a line break in any field adds no header', async () => {
    const text = 'a\r\nX-Injected: yes';
    const { raw } = await sendOutside({
      subject: text,
      files: [
        {
          content: randomBytes(1),
          filename: text,
          contentType: text,
          contentId: text,
          isInline: true,
        },
      ],
      body: {
        to: [{ name: text, address: BUYER }],
        inReplyTo: `<${text}>`,
        references: [text],
      },
    });
    expect(raw).not.toMatch(/^X-Injected/im);
  });

  test('a 25 MB attachment arrives intact', async () => {
    const content = randomBytes(MAX_ATTACHMENT_BYTES);
    const { attachments } = await sendOutside({
      files: [{ content, filename: 'plan.bin' }],
    });
    expect(attachments[0].content.equals(content)).toBe(true);
  });

  test('a repeated send leaves once', async () => {
    const mail = await mailbox.prepareMail({ to: [BUYER] });
    await mailbox.submitMail(mail);
    await mailbox.submitMail(mail);
    expect((await waitForDeliveryResult()).deliveryStatus).toBe('sent');
    expect(listRelayedMails()).toHaveLength(1);
  });

  test('permanent refusals are reported for each recipient', async () => {
    await mailbox.sendMail({
      to: [BUYER, 'unknown@Outside.test', 'full@outside.test'],
    });
    expect(await waitForDeliveryResult()).toMatchObject({
      deliveryStatus: 'failed',
      failures: [
        { address: 'unknown@Outside.test', code: 'MAIL_ADDRESS_UNKNOWN' },
        { address: 'full@outside.test', code: 'MAIL_RECIPIENT_FULL' },
      ],
    });
  });
});

describe('with one recipient deferred', () => {
  const marker = 'marked-secret';
  const deferredAddress = `${marker}@outside.test`;

  beforeEach(async () => {
    getBackend().outside.mail.relayRefusals.set(deferredAddress, BUSY_REPLY);
    await sendOutside({ to: [BUYER, deferredAddress], subject: marker });
  });

  test('the retry goes to that recipient alone', async () => {
    getBackend().outside.mail.relayRefusals.delete(deferredAddress);
    await waitForDeliveryResult();
    expect(listRelayedMails().map(({ to }) => to)).toEqual([
      [BUYER],
      [deferredAddress],
    ]);
  });

  test('the mail fails after a day', async () => {
    getBackend().clock.advance(DAY_MS);
    expect((await waitForDeliveryResult()).failures).toEqual([
      { address: deferredAddress, code: 'MAIL_DELIVERY_TIMEOUT' },
    ]);
  });

  test('no row or blob of the waiting mail is readable', async () => {
    const { blobs, database } = getBackend().server.context;
    const { blobId } = await database
      .selectFrom('queuedMails')
      .selectAll()
      .executeTakeFirstOrThrow();
    const stored = [
      await dumpRows(database),
      Buffer.from(await blobs.get(blobId)),
    ].join();
    expect(stored).not.toContain(marker);
    expect(stored).not.toContain(Buffer.from(marker).toString('hex'));
  });

  test('deleting the persona cancels the mail', async () => {
    await mailbox.request(personaEndpoints.delete, {
      params: { personaId: mailbox.personaId },
    });
    const rows = await dumpRows(getBackend().server.context.database);
    expect(rows.filter(row => row.includes(mailbox.publicLine.id))).toEqual([]);
  });
});

describe('between Selvary addresses', () => {
  let recipient;
  beforeEach(async () => {
    recipient = await createMailbox();
  });

  test('the recipient reads a signed mail that never reached the relay', async () => {
    await mailbox.sendMail({ to: [recipient.address] });
    const [mail] = await recipient.listMails();
    const { id: lineId, identityPublicKey } = mailbox.publicLine;
    expect(mail.sender).toEqual({
      address: mailbox.address,
      lineId,
      identityPublicKey,
    });
    expect((await recipient.readBody(mail)).text).toBe('Still available?');
    expect(listRelayedMails()).toEqual([]);
  });

  test("deleting the Sent copy leaves the recipient's attachment", async () => {
    const content = randomBytes(200_000);
    await mailbox.sendMail({
      to: [recipient.address],
      files: [{ content, filename: 'plan.bin' }],
    });
    const [{ id }] = await mailbox.listMails();
    await mailbox.request(mailEndpoints.delete, { body: { ids: [id] } });
    await getBackend().server.context.jobs.runNow('collectBlobs');
    const [mail] = await recipient.listMails();
    const { attachments } = await recipient.readBody(mail);
    expect(
      (await recipient.readPart(mail.id, attachments[0])).equals(content),
    ).toBe(true);
  });

  test('a blocked sender sees the mail as sent', async () => {
    await recipient.blockParty({ kind: 'mailAddress', value: mailbox.address });
    await mailbox.sendMail({ to: [recipient.address] });
    expect(await recipient.listMails()).toMatchObject([{ folder: 'blocked' }]);
    expect(await mailbox.listMails()).toMatchObject([
      { deliveryStatus: 'sent' },
    ]);
  });

  test('a full recipient is reported', async () => {
    await fillMailStorage(getBackend(), recipient.address);
    await mailbox.sendMail({ to: [recipient.address] });
    expect(await mailbox.listMails()).toMatchObject([
      { failures: [{ code: 'MAIL_RECIPIENT_FULL' }] },
    ]);
  });

  test('an address that stopped after the look-up is reported', async () => {
    const mail = await mailbox.prepareMail({ to: [recipient.address] });
    await recipient.request(addressEndpoints.delete, {
      params: { personaId: recipient.personaId },
    });
    await mailbox.submitMail(mail);
    expect(await mailbox.listMails()).toMatchObject([
      { failures: [{ code: 'MAIL_ADDRESS_UNKNOWN' }] },
    ]);
  });
});

describe('refusals', () => {
  test.each([
    [1000, 'MAIL_UPLOAD_INCOMPLETE'],
    [2 * MAX_ATTACHMENT_BYTES, 'MAIL_TOO_LARGE'],
  ])(
    'a declared part of %d bytes that was not uploaded gets %s',
    async (length, code) => {
      const mail = await mailbox.prepareMail({ to: [BUYER] });
      mail.partLengths.push(length);
      await expect(mailbox.submitMail(mail)).rejects.toMatchObject({ code });
    },
  );

  test('a full account cannot send', async () => {
    await fillMailStorage(getBackend(), mailbox.address);
    await expect(mailbox.sendMail({ to: [BUYER] })).rejects.toMatchObject({
      code: 'MAIL_STORAGE_FULL',
    });
  });

  test('the hourly limit counts recipients', async () => {
    const to = Array.from(
      { length: 20 },
      (_, index) => `buyer${index}@outside.test`,
    );
    for (let count = 0; count < 5; count += 1) {
      await mailbox.sendMail({ to });
    }
    await expect(mailbox.sendMail({ to: [BUYER] })).rejects.toMatchObject({
      code: 'RATE_LIMITED',
    });
  });
});
