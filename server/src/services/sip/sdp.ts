import { randomInt } from 'node:crypto';
import { isIPv4 } from 'node:net';
import { parse } from 'sdp-transform';
import { DEFAULT_DTMF_PAYLOAD_TYPE, PAYLOAD_TYPES } from '../media/codecs';
import type { Codec, RemoteMedia, SocketAddress } from '../media/types';

const CODECS: Codec[] = ['PCMU', 'PCMA'];
const HOLD_ADDRESS = '0.0.0.0';
const ANSWER_DIRECTIONS = {
  sendrecv: 'sendrecv',
  sendonly: 'recvonly',
  recvonly: 'sendonly',
  inactive: 'inactive',
} as const;

type MediaSection = ReturnType<typeof parse>['media'][number];

const isPlainAudio = ({ type, protocol, port }: MediaSection): boolean =>
  type === 'audio' && protocol === 'RTP/AVP' && port > 0 && port <= 65535;

/** Null unless `sdp` has an IPv4 RTP audio stream with PCMU or PCMA. */
export function parseRemoteMedia(sdp: string): RemoteMedia | null {
  const session = parse(sdp);
  const audio = session.media.find(isPlainAudio);
  const address = String((audio?.connection ?? session.connection)?.ip);
  const [codec] = String(audio?.payloads)
    .split(' ')
    .flatMap(type => CODECS.filter(name => `${PAYLOAD_TYPES[name]}` === type));
  if (!audio || !codec || !isIPv4(address)) {
    return null;
  }
  const direction = audio.direction ?? session.direction ?? 'sendrecv';
  const dtmf = audio.rtp.find(
    format =>
      /^telephone-event$/i.test(format.codec) &&
      format.rate === 8000 &&
      format.payload > PAYLOAD_TYPES.PCMA &&
      format.payload < 128,
  );
  return {
    address,
    port: audio.port,
    codec,
    dtmfPayloadType: dtmf?.payload ?? null,
    isReceiving: direction.includes('recv') && address !== HOLD_ADDRESS,
  };
}

type AudioFormat = Pick<RemoteMedia, 'codec' | 'dtmfPayloadType'>;

/** Lists every codec when `format` is null. */
function buildAudioLines(
  port: number,
  format: AudioFormat | null,
  direction = 'sendrecv',
): string[] {
  const dtmfType = format ? format.dtmfPayloadType : DEFAULT_DTMF_PAYLOAD_TYPE;
  const namesByType = new Map<number, string>(
    (format ? [format.codec] : CODECS).map(name => [PAYLOAD_TYPES[name], name]),
  );
  if (dtmfType !== null) {
    namesByType.set(dtmfType, 'telephone-event');
  }
  return [
    `m=audio ${port} RTP/AVP ${[...namesByType.keys()].join(' ')}`,
    ...[...namesByType].map(([type, name]) => `a=rtpmap:${type} ${name}/8000`),
    ...(dtmfType === null ? [] : [`a=fmtp:${dtmfType} 0-15`]),
    'a=ptime:20',
    `a=${direction}`,
  ];
}

/** Our side of one call's offers and answers. Nothing in them comes from the phone. */
export interface SdpSession {
  buildOffer(
    format: AudioFormat | null,
    direction?: 'sendrecv' | 'sendonly',
  ): string;
  buildAnswer(offer: string): string;
}

export function createSdpSession({ address, port }: SocketAddress): SdpSession {
  const sessionId = randomInt(2 ** 31);
  let version = 0;
  let lastMedia = '';

  function buildSdp(mediaLines: string[]): string {
    const media = mediaLines.join('\r\n');
    if (media !== lastMedia) {
      version += 1;
      lastMedia = media;
    }
    return [
      'v=0',
      `o=- ${sessionId} ${version} IN IP4 ${address}`,
      's=-',
      `c=IN IP4 ${address}`,
      't=0 0',
      media,
      '',
    ].join('\r\n');
  }

  return {
    buildOffer: (format, direction) =>
      buildSdp(buildAudioLines(port, format, direction)),
    buildAnswer(offer) {
      const session = parse(offer);
      const audio = session.media.find(isPlainAudio);
      const direction =
        ANSWER_DIRECTIONS[audio?.direction ?? session.direction ?? 'sendrecv'];
      return buildSdp(
        session.media.flatMap(section =>
          section === audio
            ? buildAudioLines(port, parseRemoteMedia(offer), direction)
            : `m=${section.type} 0 ${section.protocol} ${section.payloads}`,
        ),
      );
    },
  };
}
