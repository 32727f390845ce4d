/** Returns a copy of `bytes` with one bit inverted. `bitIndex` wraps around. */
export function flipBit(bytes, bitIndex) {
  const copy = Uint8Array.from(bytes);
  const byteIndex = Math.floor(bitIndex / 8) % copy.length;
  const bitValue = 2 ** (bitIndex % 8);
  const isSet = Math.floor(copy[byteIndex] / bitValue) % 2 === 1;
  copy[byteIndex] += isSet ? -bitValue : bitValue;
  return copy;
}
