import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { findFreePort } from '../../../dev/rig/ports';
import { startSipUserAgent } from '../../../server/src/services/sip';
import { createMutationArbitrary } from '../../support/calls/mutatedText';
import { buildSdp, openRawSipPeer } from '../../support/calls/rawSipPeer';
import { waitUntil } from '../../support/waitUntil';

const LOCAL_MEDIA = { address: '127.0.0.1', port: 5000 };
const CHALLENGE = 'Digest realm="carrier", nonce="abc"';

let peer;
let userAgent;
let listener;
let onError;
let incomingCall;

async function startPair(options = {}) {
  const port = await findFreePort();
  peer = await openRawSipPeer(port);
  onError = jest.fn();
  listener = {
    onRemoteMedia: jest.fn(),
    onEnded: jest.fn(),
    onAnswered: jest.fn(),
    onRejected: jest.fn(),
  };
  userAgent = await startSipUserAgent(
    {
      protocol: 'udp',
      bindAddress: '127.0.0.1',
      publicAddress: '127.0.0.1',
      port,
      peer: { address: '127.0.0.1', port: peer.port },
      trustedAddresses: ['127.0.0.0/8'],
      credentials: { user: 'trunk', password: 'secret' },
      onError,
      ...options,
    },
    async call => {
      incomingCall = call;
      call.setListener(listener);
      call.answer(LOCAL_MEDIA);
    },
  );
}

afterEach(async () => {
  await userAgent.close();
  peer.close();
});

const placeCall = () =>
  userAgent.placeCall({
    ...listener,
    from: '+12025550100',
    to: '+13055550143',
    localMedia: LOCAL_MEDIA,
  });
const computeMd5 = text => createHash('md5').update(text).digest('hex');
const computeDigest = ({ method, uri }) =>
  `"${computeMd5(`${computeMd5('trunk:carrier:secret')}:abc:${computeMd5(`${method}:${uri}`)}`)}"`;

test('a challenged INVITE is acknowledged and sent again with a digest', async () => {
  await startPair();
  placeCall();
  peer.respond(await peer.receive('INVITE'), 407, {
    'proxy-authenticate': CHALLENGE,
  });
  await peer.receive('ACK', 1);
  const invite = await peer.receive('INVITE', 2);
  expect(invite.headers['proxy-authorization'][0].response).toBe(
    computeDigest(invite),
  );
});

test('a wrong password fails the call instead of looping', async () => {
  await startPair();
  placeCall();
  for (const seq of [1, 2, 3]) {
    peer.respond(await peer.receive('INVITE', seq), 401, {
      'www-authenticate': CHALLENGE,
    });
  }
  await waitUntil(() => expect(listener.onRejected).toHaveBeenCalledWith(401));
});

test('a registration authenticates and is refreshed before it expires', async () => {
  await startPair({ shouldRegister: true });
  peer.respond(await peer.receive('REGISTER'), 401, {
    'www-authenticate': CHALLENGE,
  });
  const register = await peer.receive('REGISTER', 2);
  expect(register.headers.authorization[0].response).toBe(
    computeDigest(register),
  );
  peer.respond(register, 200, { expires: '1' });
  await peer.receive('REGISTER', 3);
});

test('an answer that crosses a CANCEL is acknowledged and ended', async () => {
  await startPair();
  placeCall().hangUp();
  const invite = await peer.receive('INVITE');
  peer.respond(invite, 180);
  await peer.receive('CANCEL');
  peer.respond(invite, 200, { content: buildSdp() });
  await peer.receive('ACK');
  await peer.receive('BYE');
  expect(listener.onAnswered).not.toHaveBeenCalled();
});

test('a session is refreshed along its route set, and ends when the carrier has lost it', async () => {
  await startPair();
  placeCall();
  peer.respond(await peer.receive('INVITE'), 200, {
    content: buildSdp(),
    'session-expires': '1;refresher=uac',
    'record-route': '<sip:far.invalid;lr>, <sip:near.invalid;lr>',
  });
  const refresh = await peer.receive('INVITE', 2);
  expect(refresh.headers.route.map(route => route.uri.host)).toEqual([
    'near.invalid',
    'far.invalid',
  ]);
  peer.respond(refresh, 481);
  await waitUntil(() => expect(listener.onEnded).toHaveBeenCalledTimes(1));
});

test('a session that the carrier fails to refresh ends', async () => {
  await startPair();
  placeCall();
  peer.respond(await peer.receive('INVITE'), 200, {
    content: buildSdp(),
    'session-expires': '1;refresher=uas',
  });
  await peer.receive('BYE');
  expect(listener.onEnded).toHaveBeenCalledTimes(1);
});

test("the session interval rises to the carrier's minimum", async () => {
  await startPair();
  placeCall();
  peer.respond(await peer.receive('INVITE'), 422, { 'min-se': '1800' });
  expect((await peer.receive('INVITE', 2)).headers['session-expires']).toBe(
    '1800',
  );
});

test('an INVITE with no offer takes its answer from the ACK', async () => {
  await startPair();
  peer.sendRequest('INVITE');
  const { to } = (await peer.receive(200)).headers;
  peer.sendRequest('ACK', { to, content: buildSdp('8') });
  await waitUntil(() =>
    expect(listener.onRemoteMedia.mock.lastCall).toMatchObject([
      { codec: 'PCMA' },
    ]),
  );
});

test('a re-INVITE puts the call on hold', async () => {
  await startPair();
  peer.sendRequest('INVITE', { content: buildSdp() });
  const { to } = (await peer.receive(200)).headers;
  peer.sendRequest('ACK', { to });
  peer.sendRequest('INVITE', {
    to,
    seq: 2,
    content: buildSdp('0', 'a=sendonly'),
  });
  expect((await peer.receive(200, 2)).content).toContain('a=recvonly');
  expect(listener.onRemoteMedia.mock.lastCall).toMatchObject([
    { isReceiving: false },
  ]);
});

test.each([
  [488, 'INVITE', { content: buildSdp('18') }],
  [420, 'INVITE', { require: '100rel' }],
  [422, 'INVITE', { 'session-expires': '10' }],
  [481, 'BYE', {}],
  [405, 'REFER', {}],
])('status %i answers %s with %j', async (status, method, fields) => {
  await startPair();
  peer.sendRequest(method, fields);
  await peer.receive(status);
  expect(userAgent.getDialogCount()).toBe(0);
});

test("nothing is accepted from outside the carrier's addresses", async () => {
  await startPair({ trustedAddresses: ['198.51.100.0/24'] });
  peer.sendRequest('INVITE', { content: buildSdp() });
  placeCall();
  peer.respond(await peer.receive('INVITE'), 200, { content: buildSdp() });
  await peer.receive('INVITE');
  expect(peer.inbox.filter(message => message.status)).toEqual([]);
  expect(userAgent.getDialogCount()).toBe(0);
});

test('a refused TCP connection fails the call at once', async () => {
  await startPair({
    protocol: 'tcp',
    peer: { address: '127.0.0.1', port: await findFreePort() },
  });
  placeCall();
  await waitUntil(() => expect(listener.onRejected).toHaveBeenCalledWith(503));
});

test('malformed requests raise no error, and the user agent keeps answering', async () => {
  await startPair();
  const invite = peer.buildRequest('INVITE', {
    'call-id': 'ID',
    content: buildSdp('0 101', 'a=rtpmap:101 telephone-event/8000'),
    'record-route': '<sip:proxy.invalid;lr>',
    'session-expires': '300;refresher=uac',
  });
  const texts = fc.sample(createMutationArbitrary(invite), {
    seed: 6,
    numRuns: 1000,
  });
  for (let seq = 100; texts.length > 0; seq += 1) {
    texts
      .splice(0, 50)
      .forEach((text, index) =>
        peer.sendText(text.replace(': ID', `: ${seq}-${index}`)),
      );
    peer.sendRequest('OPTIONS', { seq });
    await peer.receive(200, seq);
  }
  expect(onError.mock.calls).toEqual([]);
});

test('a caller that Remote-Party-ID marks as private is withheld', async () => {
  await startPair();
  peer.sendRequest('INVITE', {
    content: buildSdp(),
    'remote-party-id': '<tel:+13055550143>;party=calling;privacy=full',
  });
  await peer.receive(200);
  expect(incomingCall.from).toBeNull();
});
