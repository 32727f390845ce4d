import {
  directoryEndpoints,
  prekeyEndpoints,
} from '../../../../common/wire/prekeys';
import { pushEndpoints } from '../../../../common/wire/push';
import { screeningEndpoints } from '../../../../common/wire/screening';
import { createRandomBase64 } from '../../../support/apiAccount';
import { buildPrekeyUpload } from '../../../support/prekeyUpload';
import type { AuthorisationCase, Party } from '../types';

const getLineParams = (party: Party) => ({ lineId: party.number.line.id });

const uploadPrekeys = (caller: Party, owner: Party) =>
  caller.request(prekeyEndpoints.upload, {
    params: getLineParams(owner),
    body: { ...buildPrekeyUpload(1), replaceExisting: true },
  });

const updateScreening = (caller: Party, { personaId }: Party) =>
  caller.request(screeningEndpoints.update, {
    params: { personaId },
    body: {
      key: createRandomBase64(32),
      blocked: { add: [createRandomBase64(32)] },
    },
  });

const registerToken = (caller: Party) =>
  caller.request(pushEndpoints.register, { body: { token: 'same token' } });

export const cases: AuthorisationCase[] = [
  {
    endpoint: prekeyEndpoints.upload,
    setUp: ({ owner }) => uploadPrekeys(owner, owner),
    attempt: ({ owner, other }) => uploadPrekeys(other, owner),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: prekeyEndpoints.count,
    attempt: ({ owner, other }) =>
      other.request(prekeyEndpoints.count, { params: getLineParams(owner) }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: prekeyEndpoints.claimBundle,
    setUp: ({ owner }) => uploadPrekeys(owner, owner),
    attempt: ({ owner, other }) =>
      other.request(prekeyEndpoints.claimBundle, {
        params: getLineParams(owner),
      }),
    expectedResult: 'success',
    changedTables: ['one_time_prekeys'],
  },
  {
    endpoint: directoryEndpoints.lookUpNumber,
    attempt: ({ owner, other }) =>
      other.request(directoryEndpoints.lookUpNumber, {
        body: { e164: owner.number.e164 },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: screeningEndpoints.update,
    setUp: ({ owner }) => updateScreening(owner, owner),
    attempt: ({ owner, other }) => updateScreening(other, owner),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: pushEndpoints.register,
    setUp: ({ owner }) => registerToken(owner),
    attempt: ({ other }) => registerToken(other),
    expectedResult: 'success',
  },
  {
    endpoint: pushEndpoints.unregister,
    setUp: ({ owner }) => registerToken(owner),
    attempt: ({ other }) => other.request(pushEndpoints.unregister),
    expectedResult: 'success',
  },
];
