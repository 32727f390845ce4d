import { mailEndpoints } from '../../../../common/wire/mail';
import { createRandomBase64 } from '../../../support/apiAccount';
import { TEST_MAIL_DOMAIN } from '../../../support/testServer';
import type { AuthorisationCase, Party } from '../types';

/** Mail ids are unique within an account, so every party can use the same one. */
const MAIL_ID = '11111111-1111-4111-8111-111111111111';
const CHUNK = { mailId: MAIL_ID, partIndex: 0, chunkIndex: 0 };
const CHUNK_BYTES = 64;
/** Refused before any look-up or connection. */
const INVALID_URL = 'not a url';

const getAddress = ({ address }: Party) =>
  `${address.localPart}@${TEST_MAIL_DOMAIN}`;

const uploadChunk = (caller: Party, owner: Party) =>
  caller.request(mailEndpoints.uploadChunk, {
    params: { ...CHUNK, lineId: owner.address.line.id },
    body: new Uint8Array(CHUNK_BYTES),
  });

function sendMail(caller: Party, owner: Party) {
  const copy = {
    lineId: owner.address.line.id,
    sealedSummary: createRandomBase64(64),
  };
  return caller.request(mailEndpoints.send, {
    body: {
      ...copy,
      id: MAIL_ID,
      partLengths: [CHUNK_BYTES],
      localRecipients: [{ ...copy, address: getAddress(owner) }],
      outside: null,
    },
  });
}

const moveToTrash = (caller: Party) =>
  caller.request(mailEndpoints.update, {
    body: { updates: [{ id: MAIL_ID, folder: 'trash' }] },
  });

async function storeTrashedMail({ owner }: { owner: Party }) {
  await uploadChunk(owner, owner);
  await sendMail(owner, owner);
  await moveToTrash(owner);
}

export const cases: AuthorisationCase[] = [
  {
    endpoint: mailEndpoints.listChanges,
    setUp: storeTrashedMail,
    attempt: ({ other }) =>
      other.request(mailEndpoints.listChanges, { body: { cursor: 0 } }),
    expectedResult: 'success',
  },
  {
    endpoint: mailEndpoints.getStorage,
    attempt: ({ other }) => other.request(mailEndpoints.getStorage),
    expectedResult: 'success',
  },
  {
    endpoint: mailEndpoints.downloadChunk,
    setUp: storeTrashedMail,
    attempt: ({ other }) =>
      other.request(mailEndpoints.downloadChunk, { params: CHUNK }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: mailEndpoints.update,
    setUp: storeTrashedMail,
    attempt: ({ other }) => moveToTrash(other),
    expectedResult: 'success',
  },
  {
    endpoint: mailEndpoints.delete,
    setUp: storeTrashedMail,
    attempt: ({ other }) =>
      other.request(mailEndpoints.delete, { body: { ids: [MAIL_ID] } }),
    expectedResult: 'success',
  },
  {
    endpoint: mailEndpoints.emptyFolder,
    setUp: storeTrashedMail,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(mailEndpoints.emptyFolder, {
        params: { personaId, folder: 'trash' },
      }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: mailEndpoints.lookUpAddresses,
    attempt: ({ owner, other }) =>
      other.request(mailEndpoints.lookUpAddresses, {
        body: { addresses: [getAddress(owner)] },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: mailEndpoints.uploadChunk,
    setUp: ({ owner }) => uploadChunk(owner, owner),
    attempt: ({ owner, other }) => uploadChunk(other, owner),
    expectedResult: 'MAIL_SENDER_STOPPED',
  },
  {
    endpoint: mailEndpoints.send,
    setUp: ({ owner }) => uploadChunk(owner, owner),
    attempt: ({ owner, other }) => sendMail(other, owner),
    expectedResult: 'MAIL_SENDER_STOPPED',
  },
  {
    endpoint: mailEndpoints.fetchImage,
    attempt: ({ other }) =>
      other.request(mailEndpoints.fetchImage, { body: { url: INVALID_URL } }),
    expectedResult: 'MAIL_IMAGE_UNAVAILABLE',
  },
  {
    endpoint: mailEndpoints.unsubscribe,
    attempt: ({ other }) =>
      other.request(mailEndpoints.unsubscribe, { body: { url: INVALID_URL } }),
    expectedResult: 'MAIL_UNSUBSCRIBE_FAILED',
  },
];
