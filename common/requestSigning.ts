import { MINUTE_MS } from './clock';
import { encodeBase64, encodeUtf8 } from './encoding';

export const SIGNATURE_HEADERS = {
  /** Base64 Ed25519 device public key. */
  publicKey: 'x-selvary-key',
  /** Decimal milliseconds since the Unix epoch. */
  timestamp: 'x-selvary-timestamp',
  /** Base64 of `NONCE_BYTES` random bytes. */
  nonce: 'x-selvary-nonce',
  /** Base64 detached signature of `buildRequestSigningInput`. */
  signature: 'x-selvary-signature',
} as const;

/** On every response, so that a phone with a wrong clock can correct its timestamps. */
export const SERVER_TIME_HEADER = 'x-selvary-server-time';

export const NONCE_BYTES = 16;
export const BODY_HASH_BYTES = 32;
export const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

export interface SignedRequestFields {
  /** Upper case. */
  method: string;
  /** Path and query string, exactly as sent. */
  path: string;
  /** Unkeyed BLAKE2b-256 of the raw body; of zero bytes when there is none. */
  bodyHash: Uint8Array;
  timestamp: number;
  nonce: string;
}

export function buildRequestSigningInput(
  fields: SignedRequestFields,
): Uint8Array {
  const { method, path, bodyHash, timestamp, nonce } = fields;
  return encodeUtf8(
    [
      'selvary-request-v1',
      method,
      path,
      encodeBase64(bodyHash),
      timestamp,
      nonce,
    ].join('\n'),
  );
}

export function buildChallengeSigningInput(challenge: string): Uint8Array {
  return encodeUtf8(`selvary-socket-v1\n${challenge}`);
}
