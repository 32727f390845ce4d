import fc from 'fast-check';
import { createRecording } from '../../../server/src/modules/calls/voicemail/recording';
import { generateTone } from '../../../server/src/services/media/codecs';
import { restrictToPcmu } from '../../../server/src/services/media/phoneSdp';
import {
  createRtpRebaser,
  parseRtp,
  serialiseRtp,
} from '../../../server/src/services/media/rtp';
import {
  getUriUser,
  parseUserNumber,
} from '../../../server/src/services/sip/numbers';
import {
  createSdpSession,
  parseRemoteMedia,
} from '../../../server/src/services/sip/sdp';
import { createFrameSplitter } from '../../../server/src/services/sip/transport';
import { createMutationArbitrary } from '../../support/calls/mutatedText';
import { buildSdp } from '../../support/calls/rawSipPeer';

const SETTINGS = { seed: 6, numRuns: 1000 };

const buildPacket = (sequence, fields = {}) => ({
  hasMarker: false,
  payloadType: 0,
  sequence,
  timestamp: sequence * 160,
  ssrc: 1,
  payload: generateTone([600], 160),
  ...fields,
});

test('any datagram is refused or parses to a packet that survives a round trip', () => {
  const property = fc.property(
    fc.nat(63),
    fc.uint8Array({ maxLength: 90, size: 'max' }),
    (flags, rest) => {
      const packet = parseRtp(Buffer.of(0x80 + flags, ...rest));
      expect(packet && parseRtp(serialiseRtp(packet))).toEqual(packet);
    },
  );
  fc.assert(property, SETTINGS);
});

test('a rebased stream keeps gaps and reordering, across a wrap and a new source', () => {
  const inputs = [
    ...[65534, 1, 65535].map(sequence => buildPacket(sequence)),
    buildPacket(30000, { ssrc: 2 }),
  ];
  const outputs = inputs.map(createRtpRebaser());
  expect(outputs.map(packet => packet.sequence - outputs[0].sequence)).toEqual([
    0, 3, 1, 4,
  ]);
  expect(new Set(outputs.map(packet => packet.ssrc)).size).toBe(1);
});

test('malformed SDP is refused, or answered with the same codec', () => {
  const offer = buildSdp(
    '8 0 96',
    'a=rtpmap:96 telephone-event/8000',
    'a=sendrecv',
    'm=video 4002 RTP/AVP 97',
  );
  const property = fc.property(createMutationArbitrary(offer), sdp => {
    const media = parseRemoteMedia(sdp);
    const answer = media
      ? createSdpSession({ address: '127.0.0.1', port: 5000 }).buildAnswer(sdp)
      : '';
    expect(parseRemoteMedia(answer)?.codec).toBe(media?.codec);
  });
  fc.assert(property, SETTINGS);
});

test("a phone's offer cannot name an address for the engine to send to", () => {
  const candidate = 'a=candidate:1 1 udp 1 198.51.100.7 4000 typ host';
  const offer = buildSdp(
    '0',
    'c=IN IP4 198.51.100.7',
    'a=rtcp:9 IN IP4 198.51.100.7',
    candidate,
  );
  expect(
    restrictToPcmu(offer.replace('t=0 0', `t=0 0\r\n${candidate}`)),
  ).not.toContain('198.51.100.7');
});

test('a SIP stream gives the same messages wherever it is cut', () => {
  const messages = [
    'A\r\nContent-Length: 6\r\n\r\n\r\n\r\nab',
    'B\r\nl: 0\r\n\r\n',
    'C\r\n\r\n',
  ];
  const stream = messages.join('\r\n\r\n');
  for (let index = 0; index < stream.length; index += 1) {
    const splitFrames = createFrameSplitter();
    expect(
      [stream.slice(0, index), stream.slice(index)].flatMap(splitFrames),
    ).toEqual(messages);
  }
});

test.each(['A\r\nContent-Length: 99999999\r\n\r\n', 'A'.repeat(20_000)])(
  'an oversized SIP message is refused (%#)',
  text => {
    expect(() => createFrameSplitter()(text)).toThrow('MAX_MESSAGE_BYTES');
  },
);

test.each([
  ['sip:+442079460000@carrier.invalid;user=phone', 'US', '+442079460000'],
  ['sip:12025550143@carrier.invalid', 'US', '+12025550143'],
  ['sip:2025550143@carrier.invalid', 'US', '+12025550143'],
  ['sip:0199001234@carrier.invalid', 'FR', '+33199001234'],
  [
    'sips:%2B33199001234;verstat=TN-Validation-Passed@carrier.invalid',
    'US',
    '+33199001234',
  ],
  ['tel:+1-202-555-0143', 'GB', '+12025550143'],
  ['sip:anonymous@anonymous.invalid', 'US', null],
  ['sip:198.51.100.200', 'US', null],
])('%s, read in %s, is the number %s', (uri, country, expected) => {
  expect(parseUserNumber(getUriUser(uri), country)).toBe(expected);
});

test('a recording keeps the time of lost packets and drops trailing silence', () => {
  const recording = createRecording();
  for (let sequence = 0; sequence < 100; sequence += 2) {
    recording.addPacket(
      buildPacket(
        sequence,
        sequence > 48 ? { payload: generateTone([], 160) } : {},
      ),
    );
  }
  expect(recording.getSamples()).toHaveLength(49 * 160);
});

test('a click is not a voicemail', () => {
  const recording = createRecording();
  recording.addPacket(buildPacket(0));
  expect(recording.getSamples()).toBeNull();
});
