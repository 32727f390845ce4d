const PADDING_BLOCK_BYTES = 160;
const PADDING_MARKER = 0x80;

/** ISO/IEC 7816-4 padding, so that ciphertext length reveals only a block count. */
export function addPadding(plaintext: Uint8Array): Uint8Array {
  const blockCount = Math.floor(plaintext.length / PADDING_BLOCK_BYTES) + 1;
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_BYTES);
  padded.set(plaintext);
  padded[plaintext.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) {
    markerIndex -= 1;
  }
  if (padded[markerIndex] !== PADDING_MARKER) {
    throw new Error('padded has no 0x80 marker before its trailing zeros');
  }
  return padded.slice(0, markerIndex);
}
