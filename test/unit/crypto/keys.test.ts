import { randomUUID } from 'node:crypto';
import sodium from 'libsodium-wrappers';
import { encodeUtf8 } from '../../../common/encoding';
import {
  decryptBackupRecord,
  encryptBackupRecord,
  generateBackupKeyring,
  unwrapBackupKeyring,
  wrapBackupKeyring,
} from '../../../src/services/crypto/backupKeyring';
import { CryptoError } from '../../../src/services/crypto/bytes';
import {
  generateLineKeys,
  parseLineKeys,
  serialiseLineKeys,
  toPublicLine,
  verifyPublicLine,
} from '../../../src/services/crypto/lineKeys';
import {
  deriveRecoverySigningKeyPair,
  generateRecoveryKey,
} from '../../../src/services/crypto/recoveryKey';
import { computeSafetyNumber } from '../../../src/services/crypto/safetyNumber';
import {
  openSealedItem,
  sealItem,
} from '../../../src/services/crypto/sealedItems';
import {
  openAndVerify,
  signAndSeal,
} from '../../../src/services/crypto/signedSeal';
import { verifySignature } from '../../../src/services/crypto/signing';
import { flipBit } from '../../support/flipBit';

const PLAINTEXT = Uint8Array.from(encodeUtf8('Door code 4321'));

function createLine() {
  const id = randomUUID();
  const keys = generateLineKeys(sodium);
  return { id, keys, publicLine: toPublicLine(sodium, id, keys) };
}

function expectCorruptionRejected(bytes, open) {
  bytes.forEach((_, index) => {
    expect(() => open(flipBit(bytes, index * 8))).toThrow(CryptoError);
    expect(() => open(bytes.subarray(0, index))).toThrow(CryptoError);
  });
}

let line;
let otherLine;

beforeAll(async () => {
  await sodium.ready;
  line = createLine();
  otherLine = createLine();
});

describe('line keys', () => {
  test('survive serialisation', () => {
    expect(parseLineKeys(serialiseLineKeys(line.keys))).toEqual(line.keys);
  });

  test('of an unknown version are refused', () => {
    expect(() =>
      parseLineKeys(flipBit(serialiseLineKeys(line.keys), 1)),
    ).toThrow('has version 3; expected 1');
  });

  test('verify as a public line', () => {
    expect(verifyPublicLine(sodium, line.publicLine)).toBe(true);
  });

  test.each(['id', 'identityPublicKey', 'inboxPublicKey'])(
    'do not verify with a substituted %s',
    field => {
      const forgedLine = {
        ...line.publicLine,
        [field]: otherLine.publicLine[field],
      };

      expect(verifyPublicLine(sodium, forgedLine)).toBe(false);
    },
  );
});

test.each([
  [63, 32],
  [64, 31],
])(
  'a %i-byte signature with a %i-byte key never reaches libsodium',
  (signatureLength, keyLength) => {
    const uncheckedSodium = {
      ...sodium,
      crypto_sign_verify_detached: () => true,
    };

    expect(
      verifySignature(
        uncheckedSodium,
        new Uint8Array(signatureLength),
        PLAINTEXT,
        new Uint8Array(keyLength),
      ),
    ).toBe(false);
  },
);

describe('a sealed item', () => {
  const sealPlaintext = () =>
    sealItem(sodium, PLAINTEXT, line.keys.inbox.publicKey);

  test('opens only with the keys of its line', () => {
    expect(openSealedItem(sodium, sealPlaintext(), line.keys)).toEqual(
      PLAINTEXT,
    );
    expect(() =>
      openSealedItem(sodium, sealPlaintext(), otherLine.keys),
    ).toThrow(CryptoError);
  });

  test('is refused when changed or truncated', () => {
    expectCorruptionRejected(sealPlaintext(), bytes =>
      openSealedItem(sodium, bytes, line.keys),
    );
  });
});

describe('a signed seal', () => {
  const sealMail = (recipient = line.publicLine) =>
    signAndSeal(
      sodium,
      { purpose: 'mail', sender: otherLine, recipient },
      PLAINTEXT,
    );

  test('yields its plaintext and its signer', () => {
    const { id, identityPublicKey } = otherLine.publicLine;

    expect(
      openAndVerify(sodium, { purpose: 'mail', recipient: line }, sealMail()),
    ).toEqual({
      sender: { id, identityPublicKey },
      plaintext: PLAINTEXT,
    });
  });

  test('is refused for another purpose', () => {
    expect(() =>
      openAndVerify(sodium, { purpose: 'call', recipient: line }, sealMail()),
    ).toThrow('invalid signature');
  });

  test('is refused when its recipient seals it to a third line', () => {
    const recipient = createLine();
    const signedItem = openSealedItem(sodium, sealMail(), line.keys);
    const forwarded = sealItem(
      sodium,
      signedItem,
      recipient.keys.inbox.publicKey,
    );

    expect(() =>
      openAndVerify(sodium, { purpose: 'mail', recipient }, forwarded),
    ).toThrow('invalid signature');
  });

  test('is not made for a substituted inbox key', () => {
    const { inboxPublicKey } = otherLine.publicLine;

    expect(() => sealMail({ ...line.publicLine, inboxPublicKey })).toThrow(
      'invalid inboxKeySignature',
    );
  });
});

describe('the backup', () => {
  let keyring;
  let recoveryKey;
  let record;

  beforeAll(() => {
    keyring = generateBackupKeyring(sodium);
    recoveryKey = generateRecoveryKey(sodium);
    record = encryptBackupRecord(sodium, keyring, 'persona:1', PLAINTEXT);
  });

  test('keyring unwraps only with its recovery key', () => {
    const wrapped = wrapBackupKeyring(sodium, keyring, recoveryKey);

    expect(unwrapBackupKeyring(sodium, wrapped, recoveryKey)).toEqual(keyring);
    expect(() =>
      unwrapBackupKeyring(sodium, wrapped, flipBit(recoveryKey, 0)),
    ).toThrow(CryptoError);
  });

  test('signing key depends only on the recovery key', () => {
    const keyPair = deriveRecoverySigningKeyPair(sodium, recoveryKey);

    expect(deriveRecoverySigningKeyPair(sodium, recoveryKey)).toEqual(keyPair);
    expect(
      deriveRecoverySigningKeyPair(sodium, flipBit(recoveryKey, 0)),
    ).not.toEqual(keyPair);
  });

  test('record is refused under another label', () => {
    expect(() =>
      decryptBackupRecord(sodium, keyring, 'persona:2', record),
    ).toThrow(CryptoError);
  });

  test('record is refused when changed or truncated', () => {
    expectCorruptionRejected(record, bytes =>
      decryptBackupRecord(sodium, keyring, 'persona:1', bytes),
    );
  });

  test('record stays readable after a key is appended', () => {
    const extendedKeyring = [...keyring, ...generateBackupKeyring(sodium)];

    expect(
      decryptBackupRecord(sodium, extendedKeyring, 'persona:1', record),
    ).toEqual(PLAINTEXT);
  });

  test('record under an appended key does not open with the earlier keyring', () => {
    const newRecord = encryptBackupRecord(
      sodium,
      [...keyring, ...generateBackupKeyring(sodium)],
      'persona:1',
      PLAINTEXT,
    );

    expect(() =>
      decryptBackupRecord(sodium, keyring, 'persona:1', newRecord),
    ).toThrow('no key at index 1');
  });
});

test('a safety number changes with an identity key', () => {
  const own = { lineId: line.id, identityKey: line.keys.identity.publicKey };
  const peer = {
    lineId: otherLine.id,
    identityKey: otherLine.keys.identity.publicKey,
  };
  const impostor = { ...peer, identityKey: flipBit(peer.identityKey, 0) };

  expect(computeSafetyNumber(sodium, own, impostor)).not.toBe(
    computeSafetyNumber(sodium, own, peer),
  );
});
