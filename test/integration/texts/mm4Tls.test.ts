import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/rig/ports';
import { createMm4Client } from '../../../server/src/services/mm4/client';
import { startMm4Listener } from '../../../server/src/services/mm4/listener';
import { MM4_TYPES } from '../../../server/src/services/mm4/messages';

const RECIPIENT = '+12025550143';
const MESSAGE = {
  type: MM4_TYPES.forward,
  transactionId: '1',
  messageId: '1',
  from: '+13035550142',
  to: [RECIPIENT],
  text: 'Hello',
};
const IP_ADDRESS_NAME_TYPE = 7;

let directory, certificate, certificateFiles, listener, port, receiveMessage;

async function startListener(options) {
  port = await findFreePort();
  receiveMessage = jest.fn();
  listener = await startMm4Listener({
    ...options,
    host: LOOPBACK_HOST,
    port,
    domain: 'mms.selvary.test',
    allowedNetworks: [LOOPBACK_HOST],
    receiveMessage,
    onError: jest.fn(),
  });
}

/** nodemailer reads `query` as its options. */
const sendMessage = ({ requiresTls, query }) =>
  createMm4Client({
    url: `smtp://${LOOPBACK_HOST}:${port}?${new URLSearchParams(query)}`,
    domain: 'mms.carrier.test',
    peerDomain: 'mms.selvary.test',
    requiresTls,
  }).sendMessage(MESSAGE, RECIPIENT);

beforeAll(async () => {
  const pems = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {
        name: 'subjectAltName',
        altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }],
      },
    ],
  });
  certificate = pems.cert;
  directory = await mkdtemp(join(tmpdir(), 'selvary-mm4-'));
  const path = join(directory, 'tls.pem');
  await writeFile(path, `${pems.private}\n${certificate}\n`);
  certificateFiles = { certFile: path, keyFile: path };
});

afterEach(() => listener.close());

afterAll(() => rm(directory, { recursive: true }));

describe('a listener with a certificate', () => {
  beforeEach(() => startListener({ certificateFiles }));

  test('receives a message after STARTTLS', async () => {
    await sendMessage({ requiresTls: true, query: { 'tls.ca': certificate } });

    expect(receiveMessage).toHaveBeenCalledWith(
      expect.objectContaining({ text: 'Hello' }),
      [RECIPIENT],
    );
  });

  test('refuses a message without STARTTLS, which the client will retry', async () => {
    await expect(
      sendMessage({ requiresTls: false, query: { ignoreTLS: true } }),
    ).rejects.toMatchObject({ responseCode: 530 });
  });
});

describe('a client that requires TLS sends nothing', () => {
  test('to a listener without STARTTLS', async () => {
    await startListener();

    await expect(sendMessage({ requiresTls: true })).rejects.toMatchObject({
      code: 'ETLS',
    });
  });

  test('to a listener with an untrusted certificate', async () => {
    await startListener({ certificateFiles });

    await expect(sendMessage({ requiresTls: true })).rejects.toThrow(
      /self.signed/,
    );
  });
});
