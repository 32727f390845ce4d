import { randomUUID } from 'node:crypto';
import sodium from 'libsodium-wrappers';
import { decodeUtf8, encodeBase64, encodeUtf8 } from '../../common/encoding';
import { startSession } from '../../src/services/crypto/sessions/peerRecord';
import {
  generateCurvePrekey,
  generateKemPrekey,
  signPrekey,
  toPublicPrekey,
} from '../../src/services/crypto/sessions/prekeys';
import {
  authenticateLabel,
  decryptMessage,
  encryptMessage,
} from '../../src/services/crypto/sessions/sessionCipher';
import {
  parsePeerRecord,
  serialisePeerRecord,
} from '../../src/services/crypto/sessions/state';
import { generateSigningKeyPair } from '../../src/services/crypto/signing';

/** One side of a conversation as plain data, with no database or server. Await `sodium.ready` first. */
export const createParty = (lineId, peerLineId) => ({
  channel: { lineId, peerLineId, identity: generateSigningKeyPair(sodium) },
  signedPrekey: generateCurvePrekey(sodium),
  kemPrekey: generateKemPrekey(sodium),
  oneTimePrekeys: [],
  record: null,
});

export function createParties() {
  const lineIds = [randomUUID(), randomUUID()];
  return [
    createParty(lineIds[0], lineIds[1]),
    createParty(lineIds[1], lineIds[0]),
  ];
}

export function issueBundle(party, { hasOneTimePrekey = true } = {}) {
  const { identity } = party.channel;
  const oneTimePrekey = generateCurvePrekey(sodium);
  party.oneTimePrekeys = [...party.oneTimePrekeys, oneTimePrekey];
  return {
    identityPublicKey: encodeBase64(identity.publicKey),
    signedPrekey: signPrekey(sodium, party.signedPrekey, identity),
    kemPrekey: signPrekey(sodium, party.kemPrekey, identity),
    oneTimePrekey: hasOneTimePrekey ? toPublicPrekey(oneTimePrekey) : null,
  };
}

/** Every record passes through its stored form, as it does in the app. */
function storeRecord(party, record) {
  party.record = parsePeerRecord(serialisePeerRecord(record));
}

export function initiateSession(party, bundle) {
  storeRecord(
    party,
    startSession(sodium, party.channel.identity, party.record, bundle),
  );
}

export function encryptText(sender, recipient, text) {
  if (!sender.record?.activeSessionId) {
    initiateSession(sender, issueBundle(recipient));
  }
  const { record, body } = encryptMessage(
    sodium,
    sender.channel,
    sender.record,
    { kind: 'message.new', contentId: randomUUID(), resendCount: 0 },
    encodeUtf8(text),
  );
  storeRecord(sender, record);
  return body;
}

export function decryptText(party, body) {
  const labelled = authenticateLabel(sodium, party.channel, party.record, body);
  const oneTimePrekey = party.oneTimePrekeys.find(
    ({ id }) => id === labelled.message.handshake?.oneTimePrekeyId,
  );
  const { record, plaintext } = decryptMessage(
    sodium,
    party.channel,
    labelled,
    {
      signedPrekey: party.signedPrekey.secret,
      kemPrekey: party.kemPrekey.secret,
      oneTimePrekey: oneTimePrekey?.secret ?? null,
    },
  );
  storeRecord(party, record);
  party.oneTimePrekeys = party.oneTimePrekeys.filter(
    prekey => prekey !== oneTimePrekey,
  );
  return decodeUtf8(plaintext);
}

export const transferText = (sender, recipient, text = 'Hello') =>
  decryptText(recipient, encryptText(sender, recipient, text));
