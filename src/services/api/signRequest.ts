import { encodeBase64 } from '../../../common/encoding';
import {
  BODY_HASH_BYTES,
  buildRequestSigningInput,
  NONCE_BYTES,
  SIGNATURE_HEADERS,
} from '../../../common/requestSigning';
import type { KeyPair, Sodium } from '../device/sodium';

export interface UnsignedRequest {
  method: string;
  path: string;
  body: Uint8Array;
  timestamp: number;
}

/** Returns the headers that authenticate `request`. */
export function signRequest(
  sodium: Sodium,
  keyPair: KeyPair,
  request: UnsignedRequest,
): Record<string, string> {
  const nonce = encodeBase64(sodium.randombytes_buf(NONCE_BYTES));
  const bodyHash = sodium.crypto_generichash(
    BODY_HASH_BYTES,
    request.body,
    null,
  );
  const signature = sodium.crypto_sign_detached(
    buildRequestSigningInput({ ...request, bodyHash, nonce }),
    keyPair.privateKey,
  );
  return {
    [SIGNATURE_HEADERS.publicKey]: encodeBase64(keyPair.publicKey),
    [SIGNATURE_HEADERS.timestamp]: String(request.timestamp),
    [SIGNATURE_HEADERS.nonce]: nonce,
    [SIGNATURE_HEADERS.signature]: encodeBase64(signature),
  };
}
