import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { sanitiseSdp } from '../../../src/modules/calls/sdp';
import { createSealedCodec } from '../../../src/modules/calls/signalCodec';
import {
  generateLineKeys,
  toPublicLine,
} from '../../../src/services/crypto/lineKeys';

const buildSdp = (address, foundation = 1) =>
  [
    'v=0',
    `o=- 1 2 IN IP4 ${address}`,
    'm=audio 50000 UDP/TLS/RTP/SAVPF 111',
    `c=IN IP6 ${address}`,
    `a=rtcp:50001 IN IP4 ${address}`,
    `a=candidate:1 1 udp 2122260223 ${address} 50000 typ host`,
    `a=candidate:2 1 udp 1686052607 ${address} 50000 typ srflx raddr ${address} rport 1`,
    `a=candidate:${foundation} 1 udp 41885439 192.0.2.1 49152 typ relay raddr ${address} rport 50000 network-cost 10`,
    'a=candidate:4 1 udp 41885439 tracker.example 49152 typ relay',
    'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
    'a=fmtp:111 minptime=10;useinbandfec=1',
    '',
  ].join('\r\n');

const SANITISED_SDP = [
  'v=0',
  'o=- 1 2 IN IP4 0.0.0.0',
  'm=audio 9 UDP/TLS/RTP/SAVPF 111',
  'c=IN IP4 0.0.0.0',
  'a=rtcp:9 IN IP4 0.0.0.0',
  'a=fmtp:111 minptime=10;useinbandfec=1;cbr=1',
  'a=candidate:1 1 udp 16777215 192.0.2.1 49152 typ relay raddr 0.0.0.0 rport 0',
  '',
].join('\r\n');

test('a sanitised SDP is the same whatever address the phone has', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.ipV4(), fc.ipV6()),
      fc.nat(),
      (address, foundation) => {
        expect(sanitiseSdp(buildSdp(address, foundation))).toBe(SANITISED_SDP);
      },
    ),
    { seed: 6 },
  );
});

describe('sealed signals', () => {
  const OFFER = { kind: 'offer', sdp: buildSdp('198.51.100.7'), generation: 1 };
  let caller, callee, stranger;

  const createCodec = (line, peer, callId = 'call') =>
    createSealedCodec(
      { sodium, callId, line },
      toPublicLine(sodium, peer.id, peer.keys),
    );

  beforeAll(async () => {
    await sodium.ready;
    [caller, callee, stranger] = Array.from({ length: 3 }, () => ({
      id: randomUUID(),
      keys: generateLineKeys(sodium),
    }));
  });

  test('the callee reads the sanitised offer', () => {
    const signal = createCodec(caller, callee).encode(OFFER);

    expect(createCodec(callee, caller).decode(signal)).toEqual({
      ...OFFER,
      sdp: SANITISED_SDP,
    });
  });

  test.each([
    ['for another call', () => createCodec(caller, callee, 'other')],
    ['for another line', () => createCodec(caller, stranger)],
    ['from another line', () => createCodec(stranger, callee)],
    [
      'signed by another key',
      () => createCodec({ ...stranger, id: caller.id }, callee),
    ],
  ])('a signal %s is refused', (_name, createSender) => {
    const signal = createSender().encode(OFFER);

    expect(() => createCodec(callee, caller).decode(signal)).toThrow(
      'not signed by the peer',
    );
  });
});
