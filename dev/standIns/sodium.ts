import { randomBytes } from '@noble/hashes/utils.js';
import sodium from 'libsodium-wrappers';
import type { Sodium } from '../../src/services/device/sodium';

/** libsodium's WebAssembly build. Its own generator is replaced, because it calls the platform's once a byte. */
export async function loadSodium(): Promise<Sodium> {
  await sodium.ready;
  return {
    ...sodium,
    randombytes_buf: randomBytes,
    crypto_box_keypair: () =>
      sodium.crypto_box_seed_keypair(randomBytes(sodium.crypto_box_SEEDBYTES)),
  };
}
