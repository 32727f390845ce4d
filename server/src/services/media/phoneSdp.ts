import { parse, write } from 'sdp-transform';
import { AppError } from '../../../../common/errors';
import { PAYLOAD_TYPES, SAMPLE_RATE } from './codecs';

/** Throws INVALID_REQUEST unless `offer` describes one DTLS-SRTP audio stream with PCMU. */
export function validatePhoneOffer(offer: string): void {
  const session = parse(offer);
  const audio = { ...session, ...session.media[0] };
  const isValid =
    session.media.length === 1 &&
    audio.type === 'audio' &&
    audio.fingerprint &&
    audio.iceUfrag &&
    audio.icePwd &&
    String(audio.payloads).split(' ').includes(String(PAYLOAD_TYPES.PCMU));
  if (!isValid) {
    throw new AppError(
      'INVALID_REQUEST',
      'signal is not a WebRTC offer of one audio stream with PCMU',
    );
  }
}

interface RestrictOptions {
  dtmfPayloadType?: number | null;
  /** An offer loses its candidates, so that a phone cannot aim the engine's packets at another host. */
  keepCandidates?: boolean;
}

/** Reduces a WebRTC description to PCMU, without header extensions or stream identifiers. */
export function restrictToPcmu(
  sdp: string,
  { dtmfPayloadType, keepCandidates }: RestrictOptions = {},
): string {
  const session = parse(sdp);
  const rate = SAMPLE_RATE;
  const formats = [{ payload: PAYLOAD_TYPES.PCMU, codec: 'PCMU', rate }];
  if (dtmfPayloadType) {
    formats.push({ payload: dtmfPayloadType, codec: 'telephone-event', rate });
  }
  for (const audio of session.media) {
    audio.payloads = formats.map(format => format.payload).join(' ');
    audio.rtp = formats;
    audio.fmtp = [];
    // The phone is not renegotiated with when the carrier answers or ends a hold.
    audio.direction = 'sendrecv';
    delete audio.rtcpFb;
    delete audio.ext;
    delete audio.ssrcs;
    delete audio.msid;
    delete audio.invalid;
    if (!keepCandidates) {
      audio.port = 9;
      audio.connection = { version: 4, ip: '0.0.0.0' };
      delete audio.rtcp;
      delete audio.candidates;
      delete audio.endOfCandidates;
    }
  }
  const restricted = write({ ...session, invalid: undefined });
  return keepCandidates
    ? restricted
    : restricted.replace(/^a=candidate.*\r\n/gm, '');
}
