// The Double Ratchet: https://signal.org/docs/specifications/doubleratchet/
// No function changes its arguments, so discarding a result undoes it.
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { encodeBase64, encodeUtf8 } from '../../../../common/encoding';
import type { Sodium } from '../../device/sodium';
import { CryptoError, KEY_BYTES } from '../bytes';
import { computeSharedSecret, generateCurveKeyPair } from '../curve';
import type { Chain, RatchetState } from './state';

/** Limits both the keys that a message may skip in a chain and the keys that a session stores. */
export const MAX_SKIPPED_KEYS = 1000;
/** A skipped key is deleted once this many later receiving chains have closed. */
export const MAX_CLOSED_CHAINS = 20;

const ROOT_KDF_INFO = encodeUtf8('selvary-ratchet-v1');
const MESSAGE_KEY_INPUT = Uint8Array.of(1);
const CHAIN_KEY_INPUT = Uint8Array.of(2);

export interface RatchetHeader {
  ratchetKey: Uint8Array;
  previousChainLength: number;
  index: number;
}

export interface RatchetStep {
  state: RatchetState;
  messageKey: Uint8Array;
}

type ReceivingChain = NonNullable<RatchetState['receivingChain']>;
type ReceivingState = RatchetState & { receivingChain: ReceivingChain };
type SendingKeys = Pick<
  RatchetState,
  'rootKey' | 'ratchetKeyPair' | 'sendingChain'
>;

/** The specification's KDF_RK. */
function advanceRootChain(
  rootKey: Uint8Array,
  privateKey: Uint8Array,
  peerRatchetKey: Uint8Array,
): { rootKey: Uint8Array; chain: Chain } {
  const sharedSecret = computeSharedSecret(privateKey, peerRatchetKey);
  const keys = hkdf(
    sha256,
    sharedSecret,
    rootKey,
    ROOT_KDF_INFO,
    2 * KEY_BYTES,
  );
  return {
    rootKey: keys.slice(0, KEY_BYTES),
    chain: { key: keys.slice(KEY_BYTES), index: 0 },
  };
}

/** With `advanceChain`, the specification's KDF_CK. */
const deriveMessageKey = (chain: Chain): Uint8Array =>
  hmac(sha256, chain.key, MESSAGE_KEY_INPUT);

const advanceChain = <C extends Chain>(chain: C): C => ({
  ...chain,
  key: hmac(sha256, chain.key, CHAIN_KEY_INPUT),
  index: chain.index + 1,
});

function startSendingChain(
  sodium: Sodium,
  rootKey: Uint8Array,
  peerRatchetKey: Uint8Array,
): SendingKeys {
  const ratchetKeyPair = generateCurveKeyPair(sodium);
  const next = advanceRootChain(
    rootKey,
    ratchetKeyPair.privateKey,
    peerRatchetKey,
  );
  return { rootKey: next.rootKey, ratchetKeyPair, sendingChain: next.chain };
}

/** The key derivation of the specification's DHRatchet. */
function startChains(
  sodium: Sodium,
  rootKey: Uint8Array,
  privateKey: Uint8Array,
  peerRatchetKey: Uint8Array,
): SendingKeys & { receivingChain: ReceivingChain } {
  const next = advanceRootChain(rootKey, privateKey, peerRatchetKey);
  return {
    ...startSendingChain(sodium, next.rootKey, peerRatchetKey),
    receivingChain: { ...next.chain, id: encodeBase64(peerRatchetKey) },
  };
}

export const createInitiatorRatchet = (
  sodium: Sodium,
  sessionSecret: Uint8Array,
  peerSignedPrekey: Uint8Array,
): RatchetState => ({
  ...startSendingChain(sodium, sessionSecret, peerSignedPrekey),
  receivingChain: null,
  previousChainLength: 0,
  closedChainIds: [],
  skippedKeys: [],
});

/** Takes the first ratchet step at once, so the state never holds `signedPrekeySecret`. */
export const createResponderRatchet = (
  sodium: Sodium,
  sessionSecret: Uint8Array,
  signedPrekeySecret: Uint8Array,
  peerRatchetKey: Uint8Array,
): RatchetState => ({
  ...startChains(sodium, sessionSecret, signedPrekeySecret, peerRatchetKey),
  previousChainLength: 0,
  closedChainIds: [],
  skippedKeys: [],
});

export const takeSendingKey = (
  state: RatchetState,
): RatchetStep & { header: RatchetHeader } => ({
  state: { ...state, sendingChain: advanceChain(state.sendingChain) },
  messageKey: deriveMessageKey(state.sendingChain),
  header: {
    ratchetKey: state.ratchetKeyPair.publicKey,
    previousChainLength: state.previousChainLength,
    index: state.sendingChain.index,
  },
});

const hasReceivingChain = (state: RatchetState): state is ReceivingState =>
  state.receivingChain !== null;

function skipMessageKeys(
  state: ReceivingState,
  endIndex: number,
): ReceivingState {
  let chain = state.receivingChain;
  if (endIndex - chain.index > MAX_SKIPPED_KEYS) {
    throw new CryptoError(`header skips more than ${MAX_SKIPPED_KEYS} keys`);
  }
  const skippedKeys = [...state.skippedKeys];
  while (chain.index < endIndex) {
    const messageKey = deriveMessageKey(chain);
    skippedKeys.push({ chainId: chain.id, index: chain.index, messageKey });
    chain = advanceChain(chain);
  }
  return {
    ...state,
    receivingChain: chain,
    skippedKeys: skippedKeys.slice(-MAX_SKIPPED_KEYS),
  };
}

function closeReceivingChain(
  state: RatchetState,
  chainLength: number,
): RatchetState {
  if (!hasReceivingChain(state)) {
    return state;
  }
  const { skippedKeys, receivingChain } = skipMessageKeys(state, chainLength);
  const closedChainIds = [...state.closedChainIds, receivingChain.id].slice(
    -MAX_CLOSED_CHAINS,
  );
  return {
    ...state,
    receivingChain: null,
    closedChainIds,
    skippedKeys: skippedKeys.filter(key =>
      closedChainIds.includes(key.chainId),
    ),
  };
}

const stepRatchet = (
  sodium: Sodium,
  state: RatchetState,
  header: RatchetHeader,
): ReceivingState => ({
  ...closeReceivingChain(state, header.previousChainLength),
  ...startChains(
    sodium,
    state.rootKey,
    state.ratchetKeyPair.privateKey,
    header.ratchetKey,
  ),
  previousChainLength: state.sendingChain.index,
});

function takeChainKey(state: ReceivingState, index: number): RatchetStep {
  const skipped = skipMessageKeys(state, index);
  return {
    state: { ...skipped, receivingChain: advanceChain(skipped.receivingChain) },
    messageKey: deriveMessageKey(skipped.receivingChain),
  };
}

/**
 * Returns null if the key for `header` was already used or deleted. Keep the
 * returned state only if `messageKey` authenticates the message.
 */
export function takeReceivingKey(
  sodium: Sodium,
  state: RatchetState,
  header: RatchetHeader,
): RatchetStep | null {
  const chainId = encodeBase64(header.ratchetKey);
  const skippedKey = state.skippedKeys.find(
    key => key.chainId === chainId && key.index === header.index,
  );
  if (skippedKey) {
    const skippedKeys = state.skippedKeys.filter(key => key !== skippedKey);
    return {
      state: { ...state, skippedKeys },
      messageKey: skippedKey.messageKey,
    };
  }
  if (hasReceivingChain(state) && state.receivingChain.id === chainId) {
    return header.index < state.receivingChain.index
      ? null
      : takeChainKey(state, header.index);
  }
  return state.closedChainIds.includes(chainId)
    ? null
    : takeChainKey(stepRatchet(sodium, state, header), header.index);
}
