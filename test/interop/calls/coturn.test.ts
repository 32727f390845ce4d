import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../../../common/clock';
import { callRequests } from '../../../common/wire/calls';
import { findFreePort } from '../../../dev/rig/ports';
import { buildIceServers } from '../../../server/src/modules/calls/iceServers';
import { launchChromium } from '../../support/browser/chromium';
import { createBrowserPeer } from '../../support/calls/browserPeer';
import { startCallFixture, waitForRing } from '../../support/calls/callFixture';
import { startProgram } from '../../support/calls/peerProgram';
import { waitUntil } from '../../support/waitUntil';

let coturn;
let fixture;
let browser;
let page;

beforeAll(async () => {
  const port = await findFreePort();
  const secret = randomUUID();
  coturn = await startProgram(
    `stdbuf -oL turnserver -n --listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port=${port}
     --use-auth-secret --static-auth-secret=${secret} --realm=selvary.test --allow-loopback-peers
     --no-cli --no-tls --no-dtls --log-file=stdout --pidfile=turn.pid --db=turn.db`,
    { readyText: 'SQLite DB connection success' },
  );
  fixture = await startCallFixture({
    TURN_URLS: `turn:127.0.0.1:${port}`,
    TURN_SECRET: secret,
  });
  browser = await launchChromium();
  page = await browser.newPage();
});
afterAll(async () => {
  await browser?.close();
  await fixture?.close();
  await coturn?.close();
});

const createRelayedPeer = (iceServers, remoteOffer?) =>
  createBrowserPeer(
    page,
    { iceServers, iceTransportPolicy: 'relay' },
    remoteOffer,
  );
const fetchIceServers = phone =>
  phone.getConnection().request(callRequests.getIceServers, {});
const listCandidateTypes = sdp => [...new Set(sdp.match(/(?<= typ )\w+/g))];

test('an app call carries a tone each way through coturn alone', async () => {
  const caller = await fixture.createPhone();
  const callee = await fixture.createPhone();
  const callerPeer = await createRelayedPeer(await fetchIceServers(caller));
  await caller.startCall(
    { type: 'app', lineId: callee.lineId },
    callerPeer.offer,
  );
  const { callId, signal } = await waitForRing(callee);
  const calleePeer = await createRelayedPeer(
    await fetchIceServers(callee),
    signal,
  );
  await callee.answerCall(callId, calleePeer.offer);
  const answer = await waitUntil(() => caller.listSignals(callId)[0] ?? false);
  await callerPeer.acceptAnswer(answer);
  await callerPeer.playTone(500);
  await calleePeer.playTone(1200);

  await waitUntil(async () =>
    expect([
      await callerPeer.getHeardHz(),
      await calleePeer.getHeardHz(),
    ]).toEqual([1200, 500]),
  );
  expect(listCandidateTypes(signal + answer)).toEqual(['relay']);
});

test('coturn refuses credentials from an hour ago', async () => {
  const peer = await createRelayedPeer(
    buildIceServers(fixture.server.context.config, Date.now() - HOUR_MS),
  );
  expect(listCandidateTypes(peer.offer)).toEqual([]);
});
