import { MINUTE_MS } from '../../../common/clock';
import { MAX_MESSAGE_BYTES } from '../../../server/src/services/smtp/sessionLimits';
import { setUpMailBackend } from '../../support/mail/setUpMailBackend';

const { getBackend, createMailbox, deliverMail, deliverRaw, openSession } =
  setUpMailBackend({ RATE_LIMIT_MULTIPLIER: '1' });

let mailbox;
beforeAll(async () => {
  mailbox = await createMailbox();
});

test('EHLO offers STARTTLS, SIZE, 8BITMIME and SMTPUTF8, and no AUTH', async () => {
  const { capabilities } = await openSession();
  expect(capabilities.match(/(?<=^250.)[A-Z\d]+\b/gm).sort()).toEqual([
    '8BITMIME',
    'PIPELINING',
    'SIZE',
    'SMTPUTF8',
    'STARTTLS',
  ]);
});

test('a declared size over the limit is refused at MAIL', async () => {
  const { sendCommand } = await openSession();
  expect(
    await sendCommand(`MAIL FROM:<> SIZE=${MAX_MESSAGE_BYTES + 1}`),
  ).toMatch(/^552/);
});

test('an undeclared oversized message is refused', async () => {
  const { socket, startData, sendCommand } = await openSession();
  await startData(mailbox.address);
  socket.write(Buffer.alloc(MAX_MESSAGE_BYTES + 1, 'a'));
  expect(await sendCommand('\r\n.')).toMatch(/^552 5\.3\.4/);
});

test('a message that never ends is cut off', async () => {
  const { socket, startData, readReply } = await openSession();
  await startData(mailbox.address);
  socket.write(Buffer.alloc(2 * MAX_MESSAGE_BYTES + 100, 'a'));
  expect(await readReply()).toMatch(/^552 5\.3\.4/);
});

test('a message that trickles in is cut off', async () => {
  const { socket, startData, readReply } = await openSession();
  await startData(mailbox.address);
  const timer = setInterval(() => socket.writable && socket.write('a'), 100);
  getBackend().clock.advance(MINUTE_MS);
  const reply = await readReply().finally(() => clearInterval(timer));
  expect(reply).toMatch(/^421 4\.4\.2/);
});

test('large mail is deferred once its network has filled its buffer space, while small mail passes', async () => {
  const sessions = await Promise.all([openSession(), openSession()]);
  const content = Buffer.alloc(MAX_MESSAGE_BYTES - 100, 'a');
  for (const { socket, startData } of sessions) {
    await startData(mailbox.address);
    await new Promise(resolve => socket.write(content, resolve));
  }
  expect(await deliverMail({ to: mailbox.address })).toMatch(/^250/);
  const replies = await Promise.all(
    sessions.map(({ sendCommand }) => sendCommand('\r\n.')),
  );
  expect(replies).toContainEqual(expect.stringMatching(/^452 4\.3\.1/));
});

test('a deeply nested message is refused', async () => {
  const raw = Array.from(
    { length: 10_000 },
    (_, depth) =>
      `Content-Type: multipart/mixed; boundary=b${depth}\r\n\r\n--b${depth}\r\n`,
  ).join('');
  expect(await deliverRaw(mailbox.address, raw)).toMatch(/^554 5\.6\.0/);
});

test('a message with oversized headers is refused', async () => {
  const raw = `${'X-Filler: value\r\n'.repeat(20_000)}\r\nHello`;
  expect(await deliverRaw(mailbox.address, raw)).toMatch(/^554 5\.6\.0/);
});

test('a session that keeps guessing addresses is cut off', async () => {
  const { sendCommand } = await openSession();
  await sendCommand('MAIL FROM:<>');
  for (let count = 0; count < 100; count += 1) {
    await sendCommand('RCPT TO:<nobody@selvary.test>');
  }
  expect(await sendCommand('RCPT TO:<nobody@selvary.test>')).toMatch(/^421/);
});

test('a network gets 20 connections', async () => {
  await Promise.all(Array.from({ length: 20 }, () => openSession()));
  expect(await deliverMail({ to: mailbox.address })).toMatch(/^421 4\.7\.0/);
});
