import { createHmac, hkdfSync } from 'node:crypto';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';
import fc from 'fast-check';
import sodium from 'libsodium-wrappers';
import { encodeBase64 } from '../../../common/encoding';
import { decryptWithPrefixedNonce } from '../../../src/services/crypto/aead';
import {
  catchCryptoError,
  CryptoError,
} from '../../../src/services/crypto/bytes';
import {
  encodeHeader,
  parseMessage,
} from '../../../src/services/crypto/sessions/messageFormat';
import { flipBit } from '../../support/flipBit';
import {
  createParties,
  decryptText,
  encryptText,
  transferText,
} from '../../support/sessionParty';

const SEED = 20270108;

const side = fc.constantFrom(0, 1);
const position = fc.nat();
const actionsArbitrary = fc.array(
  fc.oneof(
    { weight: 5, arbitrary: fc.record({ type: fc.constant('send'), side }) },
    {
      weight: 4,
      arbitrary: fc.record({ type: fc.constant('deliver'), side, position }),
    },
    {
      weight: 4,
      arbitrary: fc.record({
        type: fc.constantFrom('drop', 'duplicate', 'tamper', 'truncate'),
        side,
        position,
        offset: fc.noBias(fc.nat()),
      }),
    },
  ),
  { minLength: 15, maxLength: 40, size: 'max' },
);

beforeAll(() => sodium.ready);

function expectRejectedWithoutChange(party, body) {
  const stateBefore = JSON.stringify(party.record);
  expect(() => decryptText(party, body)).toThrow(CryptoError);
  expect(JSON.stringify(party.record)).toBe(stateBefore);
}

/** Each action's `side` is the recipient. Returns the parties and what each has and has not received. */
function simulateNetwork(actions) {
  const parties = createParties();
  const inFlight = [[], []];
  const delivered = [[], []];
  actions.forEach((action, actionIndex) => {
    const recipient = parties[action.side];
    if (action.type === 'send') {
      const text = `Message ${actionIndex}`;
      const body = encryptText(parties[1 - action.side], recipient, text);
      inFlight[action.side].push({ text, body });
      return;
    }
    const queue = (action.type === 'duplicate' ? delivered : inFlight)[
      action.side
    ];
    if (queue.length === 0) {
      return;
    }
    const index = action.position % queue.length;
    const { text, body } = queue[index];
    switch (action.type) {
      case 'deliver':
        expect(decryptText(recipient, body)).toBe(text);
        delivered[action.side].push(...queue.splice(index, 1));
        break;
      case 'drop':
        queue.splice(index, 1);
        break;
      case 'duplicate':
        expectRejectedWithoutChange(recipient, body);
        break;
      case 'tamper':
        expectRejectedWithoutChange(recipient, flipBit(body, action.offset));
        break;
      case 'truncate':
        expectRejectedWithoutChange(
          recipient,
          body.slice(0, action.offset % body.length),
        );
    }
  });
  return { parties, inFlight, delivered };
}

function collectKeys(value) {
  if (ArrayBuffer.isView(value)) {
    return value.byteLength === 32 ? [value] : [];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(collectKeys)
    : [];
}

const computeHmac = (key, byte) =>
  Uint8Array.from(
    createHmac('sha256', key).update(Uint8Array.of(byte)).digest(),
  );

function deriveMessageKeys(chainKey, keyCount) {
  return keyCount === 0
    ? []
    : [
        computeHmac(chainKey, 1),
        ...deriveMessageKeys(computeHmac(chainKey, 2), keyCount - 1),
      ];
}

/** Tries keys directly on the ciphertext, without the ratchet's replay checks. */
function canAnyKeyDecrypt(keys, sender, recipient, body) {
  const message = parseMessage(body);
  const associatedData = [
    ...[sender, recipient].map(
      ({ channel }) =>
        `${channel.lineId} ${encodeBase64(channel.identity.publicKey)}`,
    ),
    encodeBase64(encodeHeader(message)),
  ].join('\n');
  return keys.some(key =>
    catchCryptoError(() =>
      decryptWithPrefixedNonce(
        sodium,
        { key, associatedData },
        message.ciphertext,
      ),
    ),
  );
}

/** Every key in the party's state, taken both as a message key and as a chain key. */
const listCandidateKeys = party =>
  collectKeys(party).flatMap(key => [key, ...deriveMessageKeys(key, 6)]);

test('each intact message decrypts exactly once through loss, reordering, duplication and tampering', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const { parties, inFlight } = simulateNetwork(actions);

      parties.forEach((party, index) => {
        for (const { text, body } of inFlight[index].reverse()) {
          expect(decryptText(party, body)).toBe(text);
        }
      });
      transferText(parties[0], parties[1]);
      expect(parties[0].record.activeSessionId).toBe(
        parties[1].record.activeSessionId,
      );
    }),
    { seed: SEED, numRuns: 25 },
  );
});

test('stolen state opens no message that its owner already received or sent', () => {
  fc.assert(
    fc.property(actionsArbitrary, actions => {
      const { parties, inFlight, delivered } = simulateNetwork(actions);
      const [victim, peer] = parties;
      const keys = listCandidateKeys(victim);

      for (const { body } of delivered[0]) {
        expect(canAnyKeyDecrypt(keys, peer, victim, body)).toBe(false);
        // Repeats the handshake with the stolen identity key and prekeys.
        expect(() => decryptText({ ...victim, record: null }, body)).toThrow(
          CryptoError,
        );
      }
      for (const { body } of [...delivered[1], ...inFlight[1]]) {
        expect(canAnyKeyDecrypt(keys, victim, peer, body)).toBe(false);
      }
    }),
    { seed: SEED, numRuns: 8 },
  );
});

test('stolen state does open a message still in flight, so the key search is effective', () => {
  const [victim, peer] = createParties();
  transferText(peer, victim);
  const body = encryptText(peer, victim, 'In flight');

  expect(canAnyKeyDecrypt(listCandidateKeys(victim), peer, victim, body)).toBe(
    true,
  );
});

test('stolen state stops working after a round trip with a new ratchet key', () => {
  const [victim, peer] = createParties();
  transferText(peer, victim);
  const stolenState = { ...victim };
  const bodies = ['Exposed', 'Protected'].map(text => {
    transferText(victim, peer);
    const body = encryptText(peer, victim, text);
    decryptText(victim, body);
    return body;
  });

  expect(decryptText(stolenState, bodies[0])).toBe('Exposed');
  expect(() => decryptText(stolenState, bodies[1])).toThrow(CryptoError);
});

test("the first message key follows the specifications' formulas, computed with libsodium and OpenSSL", () => {
  const [initiator, responder] = createParties();
  const body = encryptText(initiator, responder, 'For sale');
  const { handshake, ratchet } = parseMessage(body);
  const signedSecret = responder.signedPrekey.secret;
  const keyMaterial = Buffer.concat([
    Buffer.alloc(32, 0xff),
    sodium.crypto_scalarmult(
      signedSecret,
      sodium.crypto_sign_ed25519_pk_to_curve25519(
        initiator.channel.identity.publicKey,
      ),
    ),
    ...[
      sodium.crypto_sign_ed25519_sk_to_curve25519(
        responder.channel.identity.privateKey,
      ),
      signedSecret,
      responder.oneTimePrekeys[0].secret,
    ].map(secret => sodium.crypto_scalarmult(secret, handshake.ephemeralKey)),
    ml_kem768.decapsulate(
      handshake.kemCiphertext,
      ml_kem768.keygen(responder.kemPrekey.secret).secretKey,
    ),
  ]);
  const sessionSecret = Buffer.from(
    hkdfSync(
      'sha256',
      keyMaterial,
      Buffer.alloc(32),
      'SelvaryV1_CURVE25519_SHA-256_ML-KEM-768',
      32,
    ),
  );
  const ratchetSecret = sodium.crypto_scalarmult(
    signedSecret,
    ratchet.ratchetKey,
  );
  const chainKey = Buffer.from(
    hkdfSync('sha256', ratchetSecret, sessionSecret, 'selvary-ratchet-v1', 64),
  ).subarray(32);

  expect(
    canAnyKeyDecrypt(
      deriveMessageKeys(chainKey, 1),
      initiator,
      responder,
      body,
    ),
  ).toBe(true);
});
