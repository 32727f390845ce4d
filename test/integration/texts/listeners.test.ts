import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import fc from 'fast-check';
import { createTransport } from 'nodemailer';
import smpp from 'smpp';
import { findFreePort, LOOPBACK_HOST } from '../../../dev/rig/ports';
import { createLogger } from '../../../server/src/services/logger';
import {
  MAX_MM4_MESSAGE_BYTES,
  startMm4Listener,
} from '../../../server/src/services/mm4/listener';
import { createSmppLink } from '../../../server/src/services/smpp/link';

describe('the MM4 listener', () => {
  const receiveMessage = jest.fn();
  let listener;
  let port;

  async function startListener(allowedNetworks) {
    port = await findFreePort();
    listener = await startMm4Listener({
      host: LOOPBACK_HOST,
      port,
      domain: 'mms.selvary.test',
      allowedNetworks,
      receiveMessage,
      onError: jest.fn(),
    });
  }

  afterEach(() => listener.close());

  test('refuses a peer outside the carrier’s networks at the greeting', async () => {
    await startListener(['127.0.0.2', '127.1.0.0/16']);
    const socket = connect(port, LOOPBACK_HOST);

    const [greeting] = await once(socket, 'data');

    socket.destroy();
    expect(String(greeting)).toMatch(/^554 /);
  });

  test.each([
    ['ordinary mail', 'Subject: Hello\r\n\r\nHello', /554.*X-Mms-Message-Type/],
    [
      'an oversized message',
      `${'a'.repeat(510)}\r\n`.repeat(MAX_MM4_MESSAGE_BYTES / 512 + 1),
      /55\d.*exceeds/,
    ],
  ])('refuses %s', async (_name, raw, expected) => {
    await startListener(['127.0.0.0/24']);
    const envelope = {
      from: 'system-user@mms.carrier.test',
      to: 'system-user@mms.selvary.test',
    };

    await expect(
      createTransport({ host: LOOPBACK_HOST, port }).sendMail({
        envelope,
        raw,
      }),
    ).rejects.toThrow(expected);

    expect(receiveMessage).not.toHaveBeenCalled();
  });
});

test('the SMPP link answers a corrupted deliver_sm or ends the session', async () => {
  const carrier = createServer().listen(0, LOOPBACK_HOST);
  await once(carrier, 'listening');
  const validPdu = new smpp.PDU('deliver_sm', {
    source_addr: '13035550142',
    destination_addr: '12025550143',
    esm_class: 0x40,
    short_message: Buffer.from('05000309030241', 'hex'),
    sar_msg_ref_num: 9,
  }).toBuffer();
  const bodyIndexArbitrary = fc.integer({ min: 16, max: validPdu.length });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(bodyIndexArbitrary, fc.nat(255))),
      bodyIndexArbitrary,
      async (changes, length) => {
        const pdu = Buffer.from(validPdu.subarray(0, length));
        pdu.writeUInt32BE(length);
        changes.forEach(([index, value]) => (pdu[index] = value));
        const link = createSmppLink({
          url: `smpp://${LOOPBACK_HOST}:${carrier.address().port}`,
          config: {
            SMPP_SYSTEM_ID: '',
            SMPP_PASSWORD: '',
            SMPP_SYSTEM_TYPE: '',
          },
          logger: createLogger({ write: jest.fn() }),
          handlers: { receiveSms: async () => null, receiveReceipt: jest.fn() },
          onBound: jest.fn(),
        });
        link.start();
        const [socket] = await once(carrier, 'connection');
        await once(socket, 'data');

        socket.write(pdu);

        const reaction = await new Promise(resolve => {
          socket.on('data', bytes => resolve(new smpp.PDU(bytes).command));
          socket.on('close', () => resolve('closed'));
        });
        await link.close();
        expect(['deliver_sm_resp', 'closed']).toContain(reaction);
      },
    ),
    { seed: 4, numRuns: 150 },
  );
  await once(carrier.close(), 'close');
});
