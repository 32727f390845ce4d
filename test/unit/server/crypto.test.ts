import fc from 'fast-check';
import sodium from 'sodium-native';
import { removePadding } from '../../../common/padding';
import { SEALED_ITEM_VERSION } from '../../../common/wire/envelopes';
import { createServerCrypto } from '../../../server/src/services/crypto';

const crypto = createServerCrypto(Buffer.alloc(32, 1).toString('base64'));
const otherCrypto = createServerCrypto(Buffer.alloc(32, 2).toString('base64'));

test('decrypt reverses encrypt', () => {
  fc.assert(
    fc.property(fc.uint8Array(), plaintext => {
      expect(crypto.decrypt(crypto.encrypt(plaintext))).toEqual(
        Buffer.from(plaintext),
      );
    }),
    { seed: 1 },
  );
});

test('decrypt rejects a change to any byte', () => {
  const encrypted = crypto.encrypt(Buffer.from('outgoing text'));

  for (const [index, byte] of encrypted.entries()) {
    const changed = Buffer.from(encrypted);
    changed[index] = byte + 1;
    expect(() => crypto.decrypt(changed)).toThrow();
  }
});

test('a keyed hash depends on the key, the purpose and the value', () => {
  const hashes = [
    crypto.computeKeyedHash('purpose', 'value'),
    crypto.computeKeyedHash('purpose', 'other value'),
    crypto.computeKeyedHash('other purpose', 'value'),
    otherCrypto.computeKeyedHash('purpose', 'value'),
  ];

  expect(new Set(hashes.map(hash => hash.toString('hex'))).size).toBe(4);
});

test('a sealed item is a version byte and a sealed box of the padded plaintext', () => {
  const publicKey = Buffer.alloc(sodium.crypto_box_PUBLICKEYBYTES);
  const secretKey = Buffer.alloc(sodium.crypto_box_SECRETKEYBYTES);
  sodium.crypto_box_keypair(publicKey, secretKey);
  const plaintext = Buffer.from('incoming text');

  const sealed = crypto.sealToInbox(publicKey.toString('base64'), plaintext);

  const box = sealed.subarray(1);
  const padded = Buffer.alloc(box.length - sodium.crypto_box_SEALBYTES);
  sodium.crypto_box_seal_open(padded, box, publicKey, secretKey);
  expect(sealed[0]).toBe(SEALED_ITEM_VERSION);
  expect(removePadding(padded)).toEqual(plaintext);
});
