import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { callEvents } from '../../../common/wire/calls';
import { findFreePort } from '../../../dev/rig/ports';
import {
  OUTSIDE_NUMBER,
  startCallFixture,
} from '../../support/calls/callFixture';
import { startProgram } from '../../support/calls/peerProgram';
import { createWebRtcPeer } from '../../support/calls/webRtcPeer';
import { waitUntil } from '../../support/waitUntil';

const CALL_COUNT = 200;
const LOSS_PERCENT = 10;

const phones = [];
let fixture;
let sipp;
let sippPort;
let offer;

beforeAll(async () => {
  sippPort = await findFreePort();
  fixture = await startCallFixture({ SIP_TRUNK_PORT: String(sippPort) });
  while (phones.length < CALL_COUNT) {
    phones.push(await fixture.createPhone());
  }
  const peer = await createWebRtcPeer();
  offer = peer.offer;
  peer.close();
});
afterEach(() => sipp?.close());
afterAll(() => fixture.close());

async function startSipp(
  scenarioName: string,
  port: number,
  extraArguments = '',
) {
  sipp = await startProgram(
    `sipp -sf scenario.xml -i 127.0.0.1 -p ${port} -bind_local -mi 127.0.0.1 -mp ${await findFreePort()}
     -ci 127.0.0.1 -m ${CALL_COUNT} -lost ${LOSS_PERCENT} ${extraArguments} -max_invite_retrans 9 -nostdin`,
    {
      files: {
        'scenario.xml': readFileSync(join(__dirname, scenarioName)),
        'numbers.csv': [
          'SEQUENTIAL',
          ...phones.map(phone => phone.e164),
          '',
        ].join('\n'),
      },
    },
  );
}

async function expectEveryCallCompleted(direction: string) {
  await sipp.exit;
  expect(sipp.getOutput()).toMatch(
    new RegExp(`Successful call.*\\|\\s+${CALL_COUNT}\\s`),
  );
  await waitUntil(() => {
    const endReasons = phones
      .flatMap(phone => phone.listRecords())
      .filter(record => record.direction === direction)
      .map(record => record.endReason);
    expect(endReasons).toEqual(Array(CALL_COUNT).fill('hungUp'));
  });
  expect(fixture.server.modules.calls.getCallCount()).toBe(0);
}

test(`${CALL_COUNT} calls from SIPp complete with ${LOSS_PERCENT}% loss`, async () => {
  for (const phone of phones) {
    phone
      .getConnection()
      .socket.once(callEvents.incoming.name, ({ callId }) =>
        phone.answerCall(callId, offer),
      );
  }
  // Not the trunk's port, where late retransmissions would count as calls in the next test.
  await startSipp(
    'sippCaller.xml',
    await findFreePort(),
    `-inf numbers.csv -r 20 127.0.0.1:${fixture.carrier.info.sipPort}`,
  );
  await expectEveryCallCompleted('in');
});

test(`${CALL_COUNT} calls to SIPp complete with ${LOSS_PERCENT}% loss`, async () => {
  await startSipp('sippCallee.xml', sippPort);
  for (const phone of phones) {
    phone
      .getConnection()
      .socket.once(
        callEvents.status.name,
        ({ callId, state }) => state === 'active' && phone.endCall(callId),
      );
    await phone.startCall({ type: 'outside', number: OUTSIDE_NUMBER }, offer);
  }
  await expectEveryCallCompleted('out');
});
