import { z } from 'zod';
import {
  decodeBase64,
  decodeJson,
  encodeBase64,
  encodeJson,
} from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { publicLineSchema } from '../../../common/wire/lines';
import type { PublicLine } from '../../../common/wire/lines';
import { toPublicLine, verifyPublicLine } from '../../services/crypto/lineKeys';
import { openAndVerify, signAndSeal } from '../../services/crypto/signedSeal';
import type { Sodium } from '../../services/device/sodium';
import type { OwnLine } from '../lines/types';
import { sanitiseSdp } from './sdp';

const signalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['offer', 'answer']),
    sdp: z.string(),
    /** Counts the caller's offers from 1. Null in an answer from the server. */
    generation: z.int().nullable(),
  }),
  z.object({ kind: z.literal('restartRequest') }),
]);

const sealedContentSchema = z.object({
  /** Lets the callee seal its answer with no request to the directory. */
  sender: publicLineSchema,
  signal: signalSchema,
});

export type Signal = z.infer<typeof signalSchema>;
type SealedContent = z.infer<typeof sealedContentSchema>;

export interface SignalCodec {
  encode(signal: Signal): string;
  decode(text: string): Signal;
}

interface SealingContext {
  sodium: Sodium;
  callId: string;
  line: OwnLine;
}

const getPurpose = (callId: string): string => `call-signal-v1 ${callId}`;

const isSameIdentity = (
  first: Pick<PublicLine, 'id' | 'identityPublicKey'>,
  second: PublicLine,
): boolean =>
  first.id === second.id &&
  first.identityPublicKey === second.identityPublicKey;

const sanitiseSignal = (signal: Signal): Signal =>
  'sdp' in signal ? { ...signal, sdp: sanitiseSdp(signal.sdp) } : signal;

/** Null unless `sender` signed it for this call and line. The caller checks who `sender` is. */
export function openSealedSignal(
  { sodium, callId, line }: SealingContext,
  text: string,
): SealedContent | null {
  try {
    const item = openAndVerify(
      sodium,
      { purpose: getPurpose(callId), recipient: line },
      decodeBase64(text),
    );
    const { sender, signal } = sealedContentSchema.parse(
      decodeJson(item.plaintext),
    );
    return isSameIdentity(item.sender, sender) &&
      verifyPublicLine(sodium, sender)
      ? { sender, signal: sanitiseSignal(signal) }
      : null;
  } catch {
    return null;
  }
}

/** For app calls. The SDP holds the DTLS fingerprint, so its signature authenticates the audio. */
export function createSealedCodec(
  context: SealingContext,
  peer: PublicLine,
): SignalCodec {
  const { sodium, callId, line } = context;
  const sender = toPublicLine(sodium, line.id, line.keys);
  return {
    encode: signal =>
      encodeBase64(
        signAndSeal(
          sodium,
          { purpose: getPurpose(callId), sender: line, recipient: peer },
          encodeJson({ sender, signal: sanitiseSignal(signal) }),
        ),
      ),
    decode(text) {
      const content = openSealedSignal(context, text);
      if (!content || !isSameIdentity(content.sender, peer)) {
        throw new AppError(
          'IDENTITY_MISMATCH',
          'signal was not signed by the peer for this callId',
        );
      }
      return content.signal;
    },
  };
}

/** For outside calls, where the phone sends bare offers and the server bare answers. */
export const PLAIN_CODEC: SignalCodec = {
  encode(signal) {
    if (signal.kind !== 'offer') {
      throw new Error(`signal.kind must be "offer"; it is "${signal.kind}"`);
    }
    return sanitiseSdp(signal.sdp);
  },
  decode: sdp => ({ kind: 'answer', sdp, generation: null }),
};
