import { concatBytes } from '@noble/hashes/utils.js';
import { encodeUtf8 } from '../../../common/encoding';
import type { Sodium } from '../device/sodium';

/** Iteration raises the cost of searching for another key with the same digits. */
const HASH_ITERATIONS = 5200;
const GROUPS_PER_LINE = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

export interface LineIdentity {
  lineId: string;
  identityKey: Uint8Array;
}

function computeFingerprint(
  sodium: Sodium,
  { lineId, identityKey }: LineIdentity,
): string {
  let hash = encodeUtf8(`selvary-safety-number-v1\n${lineId}`);
  for (let iteration = 0; iteration < HASH_ITERATIONS; iteration++) {
    hash = sodium.crypto_generichash(32, concatBytes(hash, identityKey), null);
  }
  return Array.from({ length: GROUPS_PER_LINE }, (_, groupIndex) => {
    const offset = groupIndex * BYTES_PER_GROUP;
    const value = hash
      .subarray(offset, offset + BYTES_PER_GROUP)
      .reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  }).join(' ');
}

/** Twelve groups of five digits, the same in either argument order. */
export const computeSafetyNumber = (
  sodium: Sodium,
  first: LineIdentity,
  second: LineIdentity,
): string =>
  [first, second]
    .map(line => computeFingerprint(sodium, line))
    .sort()
    .join(' ');
