import { once } from 'node:events';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { createRelayClient } from '../../../server/src/services/smtp/relayClient';

const CREDENTIALS = `selvary:${encodeURIComponent('p@ss:word')}`;

let relay;
let logins;

afterEach(() => new Promise(resolve => relay.close(resolve)));

/** Resolves to the port of a relay that requires a login. */
async function startRelay(options = {}) {
  logins = [];
  relay = new SMTPServer({
    allowInsecureAuth: true,
    closeTimeout: 1,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    onAuth({ username, password }, _session, reply) {
      logins.push({ username, password });
      reply(password === 'wrong' ? new Error('refused') : null, {
        user: username,
      });
    },
    onData: (stream, _session, reply) => stream.resume().on('end', reply),
    ...options,
  });
  relay.on('error', jest.fn());
  const listener = relay.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return listener.address().port;
}

async function generateCertificate() {
  const pems = await generate([], { keyType: 'ec', algorithm: 'sha256' });
  return { key: pems.private, cert: pems.cert };
}

const sendMessage = relayUrl =>
  createRelayClient({
    MAIL_DOMAIN: 'selvary.test',
    MAIL_RELAY_URL: relayUrl,
  }).sendMessage(
    { sender: 'seller@selvary.test', recipients: ['buyer@outside.test'] },
    Buffer.from('Subject: Bike\r\n\r\nHello\r\n'),
  );

test('logs in with the decoded credentials of the URL', async () => {
  const port = await startRelay();
  expect(await sendMessage(`smtp://${CREDENTIALS}@127.0.0.1:${port}`)).toEqual(
    [],
  );
  expect(logins).toEqual([{ username: 'selvary', password: 'p@ss:word' }]);
});

test('logs in to a loopback relay that requires STARTTLS first', async () => {
  const port = await startRelay({
    allowInsecureAuth: false,
    disabledCommands: [],
    ...(await generateCertificate()),
  });
  await sendMessage(`smtp://${CREDENTIALS}@127.0.0.1:${port}`);
  expect(logins).toHaveLength(1);
});

test('a refused login is no verdict on the message', async () => {
  const port = await startRelay();
  await expect(
    sendMessage(`smtp://selvary:wrong@127.0.0.1:${port}`),
  ).rejects.toMatchObject({ code: 'EAUTH' });
});

test('sends no credentials to a relay with an untrusted certificate', async () => {
  const port = await startRelay({
    secure: true,
    ...(await generateCertificate()),
  });
  await expect(
    sendMessage(`smtps://${CREDENTIALS}@127.0.0.1:${port}`),
  ).rejects.toThrow(/self.signed/);
  expect(logins).toEqual([]);
});
