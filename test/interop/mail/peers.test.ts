import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { findFreePort } from '../../../dev/rig/ports';
import { fillMailStorage } from '../../support/mail/fillMailStorage';
import { startPostfix } from '../../support/mail/postfix';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';
import { waitUntil } from '../../support/waitUntil';

const BUYER = 'buyer@outside.test';

/** Takes the TXT record as its argument, so it asks no DNS. */
const DKIM_VERIFIER = `
import dkim, sys
print(dkim.verify(sys.stdin.buffer.read(), dnsfunc=lambda name, timeout=0: sys.argv[1].encode()))
`;

const settings = {};
let postfixPort;
let postfix;
let mailbox;

beforeAll(async () => {
  postfixPort = await findFreePort();
  settings.MAIL_RELAY_URL = `smtp://127.0.0.1:${postfixPort}`;
});

const { getBackend, createMailbox } = setUpMailBackend(settings);

beforeAll(async () => {
  const { mail } = getBackend().outside;
  const relayPort = new URL(mail.settings.MAIL_RELAY_URL).port;
  postfix = await startPostfix(postfixPort, {
    transport_maps: `inline:{ selvary.test=smtp:[127.0.0.1]:${mail.smtpPort}, outside.test=smtp:[127.0.0.1]:${relayPort} }`,
  });
});
afterAll(() => postfix?.close());
beforeEach(async () => {
  mailbox = await createMailbox();
});

function sendWithSwaks(port) {
  const options = {
    server: `127.0.0.1:${port}`,
    helo: 'outside.test',
    from: BUYER,
    to: mailbox.address,
    header: 'Subject: Vélo',
    body: '.A line that starts with a dot',
  };
  return promisify(execFile)(
    'swaks',
    Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  );
}

const waitForOutsideMail = () =>
  waitUntil(
    () =>
      getBackend().outside.mail.relayedMails.find(({ raw }) =>
        raw.includes(mailbox.address),
      ) ?? false,
  );

function verifyDkim(raw) {
  const record = getBackend().outside.mail.dnsRecords.get(
    'TXT selvary._domainkey.selvary.test',
  );
  const output = execFileSync(
    '/usr/bin/python3',
    ['-c', DKIM_VERIFIER, record],
    { input: raw },
  );
  return output.toString().trim() === 'True';
}

test.each([
  ['swaks', () => getBackend().outside.mail.smtpPort],
  ['Postfix', () => postfixPort],
])('%s delivers a mail', async (_peer, getPort) => {
  await sendWithSwaks(getPort());
  const mail = await waitUntil(
    async () => (await mailbox.listMails())[0] ?? false,
  );
  expect(mail.subject).toBe('Vélo');
  expect((await mailbox.readBody(mail)).text.trim()).toBe(
    '.A line that starts with a dot',
  );
});

test('Postfix bounces mail for a full account to its sender', async () => {
  await fillMailStorage(getBackend(), mailbox.address);
  await sendWithSwaks(postfixPort);
  expect(await waitForOutsideMail()).toEqual({
    from: '',
    to: [BUYER],
    raw: expect.stringContaining('Status: 5.2.2'),
  });
});

test('python3-dkim accepts a mail that Postfix relayed, unless it is altered', async () => {
  await mailbox.sendMail({
    to: [BUYER],
    subject: 'Vélo à vendre 🚲',
    files: [{ content: randomBytes(200_000), filename: 'reçu.pdf' }],
    body: { text: `Line one\n.\nTrailing space \n${'long '.repeat(500)}` },
  });
  const { raw } = await waitForOutsideMail();
  expect(raw).toContain('by postfix.outside.test');
  expect(verifyDkim(raw)).toBe(true);
  expect(verifyDkim(raw.replace('Line one', 'Line two'))).toBe(false);
});
