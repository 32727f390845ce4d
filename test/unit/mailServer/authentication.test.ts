import { generateKeyPairSync } from 'node:crypto';
import { dkimSign } from 'mailauth';
import { createStandInDns } from '../../../dev/outside/mail/dns';
import { createSenderAuthenticator } from '../../../server/src/modules/mail/receiving/authenticateSender';

const AUTHOR = 'orders@shop.test';

const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 1024,
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'der' },
});
const dkimRecord = `v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`;
// shop.test has a reject policy and no SPF record.
const dns = createStandInDns('shop.test', dkimRecord);
const resolveDns = jest.fn(dns.resolveDns);
const authenticateSender = createSenderAuthenticator({
  internet: { resolveDns },
  mailDomain: 'selvary.test',
});

async function signMessage({
  from = AUTHOR,
  signingDomain = 'shop.test',
} = {}) {
  dns.records.set(`TXT selvary._domainkey.${signingDomain}`, dkimRecord);
  const message = `From: ${from}\r\nSubject: Order\r\n\r\nIt has shipped.\r\n`;
  const { signatures } = await dkimSign(message, {
    signatureData: [{ signingDomain, selector: 'selvary', privateKey }],
  });
  return signatures + message;
}

const authenticateMessage = message =>
  authenticateSender({
    raw: Buffer.from(message),
    fromAddress: AUTHOR,
    transaction: {
      sender: AUTHOR,
      remoteAddress: '192.0.2.1',
      heloName: 'shop.test',
    },
  }).catch(refusal => refusal.responseCode);

beforeEach(() => resolveDns.mockClear());

test("the author's signature verifies with one DNS query", async () => {
  expect(await authenticateMessage(await signMessage())).toBe('verified');
  expect(resolveDns.mock.calls).toEqual([
    ['selvary._domainkey.shop.test', 'TXT'],
  ]);
});

test("a subdomain's signature verifies under relaxed alignment", async () => {
  const message = await signMessage({ signingDomain: 'mail.shop.test' });
  expect(await authenticateMessage(message)).toBe('verified');
});

test('an altered body is rejected', async () => {
  const message = (await signMessage()).replace('shipped', 'failed');
  expect(await authenticateMessage(message)).toBe(550);
});

test("a signature from a domain that starts with the author's is rejected", async () => {
  const message = await signMessage({ signingDomain: 'shop.test.other.test' });
  expect(await authenticateMessage(message)).toBe(550);
});

test('a signed message with a second author is forged', async () => {
  const message = await signMessage({ from: `${AUTHOR}, alerts@bank.test` });
  expect(await authenticateMessage(message)).toBe('forged');
});

test('a signed message with an added From field is forged', async () => {
  const message = `From: alerts@bank.test\r\n${await signMessage()}`;
  expect(await authenticateMessage(message)).toBe('forged');
});
