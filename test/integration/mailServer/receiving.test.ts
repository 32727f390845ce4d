import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MINUTE_MS } from '../../../common/clock';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import { addressEndpoints } from '../../../common/wire/addresses';
import { mailEndpoints } from '../../../common/wire/mail';
import { MAX_MAIL_BODY_BYTES } from '../../../common/wire/mailContent';
import { pushEndpoints } from '../../../common/wire/push';
import { buildNewsletter } from '../../../dev/outside/mail/newsletter';
import { dumpRows } from '../../support/databaseRows';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';
import { waitUntil } from '../../support/waitUntil';

const { getBackend, createMailbox, deliverMail, deliverRaw, openSession } =
  setUpMailBackend();

let mailbox;
beforeEach(async () => {
  mailbox = await createMailbox();
});

async function readSingleMail() {
  const mails = await mailbox.listMails();
  expect(mails).toHaveLength(1);
  return { ...mails[0], ...(await mailbox.readBody(mails[0])) };
}

describe('content', () => {
  test("a delivered mail opens with the address's key", async () => {
    await deliverMail({
      from: 'Bike buyer <buyer@outside.test>',
      to: mailbox.address.toUpperCase(),
      subject: 'Vélo',
      html: '<style>p{}</style><p>Still&nbsp;<b>for</b> sale?</p>',
    });
    expect(await readSingleMail()).toMatchObject({
      folder: 'inbox',
      from: { name: 'Bike buyer', address: 'buyer@outside.test' },
      subject: 'Vélo',
      preview: 'Still for sale?',
      html: expect.stringContaining('<b>for</b>'),
    });
  });

  test('no row or log line holds the sender, subject or text', async () => {
    const marker = 'marked-secret';
    await deliverMail({
      from: `${marker}@outside.test`,
      to: mailbox.address,
      subject: marker,
      text: marker,
    });
    const { server, logLines } = getBackend();
    const stored = [await dumpRows(server.context.database), logLines].join();
    expect(await mailbox.listMails()).toHaveLength(1);
    expect(stored).not.toContain(marker);
    expect(stored).not.toContain(Buffer.from(marker).toString('hex'));
  });

  test('plain text beside the HTML is part of what the reader shows', async () => {
    await deliverRaw(
      mailbox.address,
      'Content-Type: multipart/mixed; boundary=b\r\n\r\n--b\r\nContent-Type: text/html\r\n\r\n<p>Hi</p>\r\n--b\r\n\r\nFooter <1>\r\n--b--\r\n',
    );
    expect((await readSingleMail()).html).toContain('Footer &lt;1&gt;');
  });

  test('a message that does not parse is kept whole, as an attachment', async () => {
    const raw =
      'Subject: Broken\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\nNo boundary follows\r\n';
    await deliverRaw(mailbox.address, raw);
    const { id, subject, attachments } = await readSingleMail();
    expect(subject).toBe('Broken');
    expect(String(await mailbox.readPart(id, attachments[0]))).toBe(raw);
  });

  test('a blank HTML alternative does not hide the text', async () => {
    await deliverMail({ to: mailbox.address, html: '\n', text: 'Words' });
    expect(await readSingleMail()).toMatchObject({ html: null, text: 'Words' });
  });

  test('a text too large for the reader is kept as an attachment', async () => {
    await deliverRaw(
      mailbox.address,
      `Subject: Log\r\n\r\n${'a'.repeat(MAX_MAIL_BODY_BYTES)}`,
    );
    expect(await readSingleMail()).toMatchObject({
      subject: 'Log',
      attachments: [{ filename: 'message.eml' }],
    });
  });

  test('a redelivered message is stored once', async () => {
    const raw = 'Message-ID: <1@outside.test>\r\n\r\nHello\r\n';
    await deliverRaw(mailbox.address, raw);
    expect(await deliverRaw(mailbox.address, raw)).toMatch(/^250/);
    expect(await mailbox.listMails()).toHaveLength(1);
  });

  test('a 25 MB attachment arrives intact', async () => {
    const content = randomBytes(MAX_ATTACHMENT_BYTES);
    await deliverMail({ to: mailbox.address, attachments: [{ content }] });
    const { id, attachments } = await readSingleMail();
    const received = await mailbox.readPart(id, attachments[0]);
    expect(received.equals(content)).toBe(true);
  });
});

describe('recipients', () => {
  test('unknown, expired and deleted addresses get the same refusal at RCPT', async () => {
    const { clock } = getBackend();
    const expired = await createMailbox({ expiresAt: clock.now() + MINUTE_MS });
    await mailbox.request(addressEndpoints.delete, {
      params: { personaId: mailbox.personaId },
    });
    clock.advance(MINUTE_MS);
    const { sendCommand } = await openSession();
    await sendCommand('MAIL FROM:<>');
    for (const address of [
      'nobody@selvary.test',
      expired.address,
      mailbox.address,
    ]) {
      expect(await sendCommand(`RCPT TO:<${address}>`)).toBe(
        '550 5.1.1 No such address',
      );
    }
  });

  test('nothing is relayed', async () => {
    expect(await deliverMail({ to: 'landlord@outside.test' })).toMatch(
      /^550 5\.7\.1/,
    );
  });

  test('each recipient of one message gets a copy', async () => {
    const other = await createMailbox();
    await deliverMail({ to: [mailbox.address, other.address], text: 'Both' });
    const [copy] = await other.listMails();
    expect((await other.readBody(copy)).text).toBe(
      (await readSingleMail()).text,
    );
  });

  test.each(['postmaster', 'Abuse'])(
    'mail to %s is forwarded to the operator',
    async role => {
      await deliverMail({ to: `${role}@selvary.test`, subject: role });
      expect(getBackend().outside.mail.relayedMails.at(-1)).toEqual({
        from: '',
        to: ['operator@outside.test'],
        raw: expect.stringContaining(`Subject: ${role}`),
      });
    },
  );
});

describe('sender authentication', () => {
  test.each([
    ['buyer@outside.test', 'verified'],
    ['buyer@no-records.test', 'unverified'],
    ['bank@forged.test', 'forged'],
    ['bank@rejected.test, buyer@outside.test', 'forged'],
  ])('mail from %s is %s', async (from, expected) => {
    await deliverRaw(mailbox.address, `From: ${from}\r\n\r\nHello\r\n`);
    expect((await readSingleMail()).authentication).toBe(expected);
  });

  test('an aligned DKIM signature satisfies a reject policy', async () => {
    const { DKIM_KEY_FILE } = getBackend().server.context.config;
    const privateKey = readFileSync(DKIM_KEY_FILE, 'utf8');
    await deliverMail({
      from: 'seller@selvary.test',
      to: mailbox.address,
      text: 'Signed',
      dkim: { domainName: 'selvary.test', keySelector: 'selvary', privateKey },
    });
    expect((await readSingleMail()).authentication).toBe('verified');
  });

  test('a reject policy is honoured', async () => {
    expect(
      await deliverMail({ from: 'bank@rejected.test', to: mailbox.address }),
    ).toMatch(/^550 5\.7\.26/);
  });

  test('mail is deferred while its policy cannot be read', async () => {
    getBackend().outside.mail.dnsRecords.set(
      'TXT _dmarc.timeout.test',
      Object.assign(new Error('timeout'), { code: 'ETIMEOUT' }),
    );
    expect(
      await deliverMail({ from: 'bank@timeout.test', to: mailbox.address }),
    ).toMatch(/^451 4\.4\.3/);
  });
});

describe('a newsletter', () => {
  beforeEach(() => deliverMail(buildNewsletter(mailbox.address)));

  test('is a promotion', async () => {
    expect((await readSingleMail()).isPromotion).toBe(true);
  });

  test('does not wake the phone, as ordinary mail does', async () => {
    const other = await createMailbox();
    for (const { request, address } of [mailbox, other]) {
      await request(pushEndpoints.register, { body: { token: address } });
    }
    await deliverMail(buildNewsletter(mailbox.address));
    await deliverMail({ to: other.address });
    const { clock, outside } = getBackend();
    clock.advance(MINUTE_MS);
    await waitUntil(() => outside.push.sentWakeUps.length > 0);
    expect(outside.push.sentWakeUps).toMatchObject([{ token: other.address }]);
  });

  test('is unsubscribed from by a POST from the server', async () => {
    const url = (await readSingleMail()).unsubscribe.oneClickUrl;
    await mailbox.request(mailEndpoints.unsubscribe, { body: { url } });
    expect(getBackend().outside.mail.webRequests).toContain(
      `POST /unsubscribe${new URL(url).search}`,
    );
  });

  test('has its image fetched by the server', async () => {
    const [url] = (await readSingleMail()).html.match(/https:[^"]+png/);
    expect(
      await mailbox.request(mailEndpoints.fetchImage, { body: { url } }),
    ).toEqual({
      contentType: 'image/png',
      base64: expect.stringMatching(/^iVBOR/),
    });
  });
});
