import { randomUUID } from 'node:crypto';
import sodium from 'libsodium-wrappers';
import { CryptoError } from '../../../src/services/crypto/bytes';
import {
  encodeMessage,
  parseMessage,
} from '../../../src/services/crypto/sessions/messageFormat';
import {
  MAX_SESSIONS_PER_PEER,
  recordSessionFailure,
} from '../../../src/services/crypto/sessions/peerRecord';
import {
  generateKemPrekey,
  signPrekey,
} from '../../../src/services/crypto/sessions/prekeys';
import {
  MAX_CLOSED_CHAINS,
  MAX_SKIPPED_KEYS,
  takeSendingKey,
} from '../../../src/services/crypto/sessions/ratchet';
import { flipBit } from '../../support/flipBit';
import {
  createParties,
  createParty,
  decryptText,
  encryptText,
  initiateSession,
  issueBundle,
  transferText,
} from '../../support/sessionParty';

let seller;
let buyer;

beforeEach(async () => {
  await sodium.ready;
  [seller, buyer] = createParties();
});

function dropMessages(party, messageCount) {
  const [session] = party.record.sessions;
  for (let index = 0; index < messageCount; index++) {
    session.ratchet = takeSendingKey(session.ratchet).state;
  }
}

describe('handshake', () => {
  test.each([true, false])(
    'completes when hasOneTimePrekey is %s',
    hasOneTimePrekey => {
      initiateSession(seller, issueBundle(buyer, { hasOneTimePrekey }));

      expect(transferText(seller, buyer, 'For sale')).toBe('For sale');
      expect(transferText(buyer, seller, 'How much?')).toBe('How much?');
    },
  );

  test('is repeated until the peer answers', () => {
    transferText(seller, buyer);
    expect(
      parseMessage(encryptText(seller, buyer, '')).handshake,
    ).not.toBeNull();

    transferText(buyer, seller);
    expect(parseMessage(encryptText(seller, buyer, '')).handshake).toBeNull();
  });

  test('fails with every X25519 secret but without the ML-KEM secret', () => {
    const body = encryptText(seller, buyer, 'For sale');
    buyer.kemPrekey = generateKemPrekey(sodium);

    expect(() => decryptText(buyer, body)).toThrow(
      'ciphertext failed authentication',
    );
  });

  test.each(['signedPrekey', 'kemPrekey'])(
    'refuses a substituted %s',
    field => {
      const bundle = {
        ...issueBundle(buyer),
        [field]: issueBundle(seller)[field],
      };

      expect(() => initiateSession(seller, bundle)).toThrow(
        'invalid prekey signature',
      );
    },
  );

  test('refuses a low-order signed prekey', () => {
    const lowOrderPrekey = {
      ...buyer.signedPrekey,
      publicKey: new Uint8Array(32),
    };
    const signedPrekey = signPrekey(
      sodium,
      lowOrderPrekey,
      buyer.channel.identity,
    );

    expect(() =>
      initiateSession(seller, { ...issueBundle(buyer), signedPrekey }),
    ).toThrow('not a valid X25519 key');
  });

  test.each([
    [0, 'already used'],
    [MAX_SESSIONS_PER_PEER, 'evicted session'],
  ])(
    'cannot be replayed on reusable prekeys after %i newer sessions',
    (sessionCount, expectedError) => {
      initiateSession(seller, issueBundle(buyer, { hasOneTimePrekey: false }));
      const body = encryptText(seller, buyer, 'For sale');
      decryptText(buyer, body);
      for (let index = 0; index < sessionCount; index++) {
        initiateSession(buyer, issueBundle(seller));
      }

      expect(() => decryptText(buyer, body)).toThrow(expectedError);
    },
  );

  test('from both sides at once converges on one session', () => {
    const sellerBody = encryptText(seller, buyer, 'For sale');
    const buyerBody = encryptText(buyer, seller, 'Still available?');

    expect(decryptText(buyer, sellerBody)).toBe('For sale');
    expect(decryptText(seller, buyerBody)).toBe('Still available?');
    transferText(seller, buyer);
    expect(buyer.record.activeSessionId).toBe(seller.record.activeSessionId);
  });
});

describe('authentication', () => {
  test('refuses a message from an identity other than the pinned one', () => {
    transferText(seller, buyer);
    const impostor = createParty(seller.channel.lineId, buyer.channel.lineId);

    expect(() => transferText(impostor, buyer)).toThrow(
      'differs from the pinned key',
    );
  });

  test('refuses a bundle from an identity other than the pinned one', () => {
    transferText(seller, buyer);
    const bundle = issueBundle(
      createParty(seller.channel.lineId, buyer.channel.lineId),
    );

    expect(() => initiateSession(buyer, bundle)).toThrow(
      'differs from the pinned key',
    );
  });

  test.each(['lineId', 'peerLineId'])(
    'refuses a message delivered under another %s',
    field => {
      buyer.channel[field] = randomUUID();

      expect(() => transferText(seller, buyer)).toThrow(
        'label failed authentication',
      );
    },
  );

  test('detects a changed content id without the session', () => {
    const message = parseMessage(encryptText(seller, buyer, 'For sale'));
    message.label.contentId = randomUUID();

    expect(() => decryptText(buyer, encodeMessage(message))).toThrow(
      'label failed authentication',
    );
  });

  test('covers every byte of a message', () => {
    transferText(buyer, seller);
    transferText(seller, buyer);
    const body = encryptText(seller, buyer, 'For sale');

    body.forEach((_, byteIndex) => {
      expect(() => decryptText(buyer, flipBit(body, byteIndex * 8))).toThrow(
        CryptoError,
      );
    });
  });
});

describe('skipped keys', () => {
  beforeEach(() => {
    transferText(seller, buyer);
  });

  test('past the limit are refused', () => {
    dropMessages(seller, MAX_SKIPPED_KEYS + 1);

    expect(() => transferText(seller, buyer)).toThrow('skips more than');
  });

  test('never exceed the limit in storage', () => {
    for (const messageCount of [MAX_SKIPPED_KEYS, 5]) {
      dropMessages(seller, messageCount);
      transferText(seller, buyer);
    }

    expect(buyer.record.sessions[0].ratchet.skippedKeys).toHaveLength(
      MAX_SKIPPED_KEYS,
    );
  });

  test('are deleted once their chain is old', () => {
    dropMessages(seller, 1);
    for (let index = 0; index <= MAX_CLOSED_CHAINS; index++) {
      transferText(buyer, seller);
      transferText(seller, buyer);
    }

    expect(buyer.record.sessions[0].ratchet.skippedKeys).toEqual([]);
  });
});

test('short texts of different lengths have one ciphertext length', () => {
  const { length } = encryptText(seller, buyer, 'No');

  expect(encryptText(seller, buyer, 'x'.repeat(159))).toHaveLength(length);
});

test('repeated failures in one session replace it only once', () => {
  transferText(seller, buyer);
  const failedSessionId = buyer.record.activeSessionId;
  buyer.record = recordSessionFailure(buyer.record, failedSessionId);
  transferText(buyer, seller);

  expect(buyer.record.activeSessionId).not.toBe(failedSessionId);
  expect(recordSessionFailure(buyer.record, failedSessionId)).toBe(
    buyer.record,
  );
});
