import { accountEndpoints } from '../../../../common/wire/accounts';
import { addressEndpoints } from '../../../../common/wire/addresses';
import { numberEndpoints } from '../../../../common/wire/numbers';
import { personaEndpoints } from '../../../../common/wire/personas';
import { sendRequest } from '../../../support/apiAccount';
import type { AuthorisationCase } from '../types';

const personaFields = { encryptedDetails: 'AAAA', expiresAt: null };

const publicCases = [
  '/health',
  '/openapi.json',
  '/ready',
  accountEndpoints.getServerInfo.path,
].map((path): AuthorisationCase => ({
  endpoint: { method: 'GET', path },
  attempt: ({ server }) =>
    sendRequest(server.url, { method: 'GET', path, headers: {} }),
  expectedResult: 'success',
}));

export const cases: AuthorisationCase[] = [
  ...publicCases,
  {
    endpoint: accountEndpoints.create,
    attempt: ({ owner, other }) =>
      other.request(accountEndpoints.create, { body: owner.registration }),
    expectedResult: 'INVALID_REQUEST',
  },
  {
    endpoint: personaEndpoints.list,
    attempt: ({ other }) => other.listPersonas(),
    expectedResult: 'success',
  },
  {
    endpoint: personaEndpoints.create,
    attempt: ({ owner, other }) =>
      other.request(personaEndpoints.create, {
        body: { ...personaFields, id: owner.personaId },
      }),
    expectedResult: 'INVALID_REQUEST',
  },
  {
    endpoint: personaEndpoints.update,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(personaEndpoints.update, {
        params: { personaId },
        body: personaFields,
      }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: personaEndpoints.delete,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(personaEndpoints.delete, { params: { personaId } }),
    expectedResult: 'success',
  },
  {
    endpoint: numberEndpoints.search,
    attempt: ({ other }) =>
      other.request(numberEndpoints.search, {
        body: { country: 'US', prefix: '' },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: numberEndpoints.assign,
    attempt: ({ owner, other }) => other.assignNumber(owner.personaId),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: numberEndpoints.assign,
    attempt: ({ owner, other }) =>
      other.assignNumber(other.personaId, owner.number),
    expectedResult: 'NUMBER_TAKEN',
  },
  {
    endpoint: numberEndpoints.assign,
    attempt: ({ owner, other }) =>
      other.assignNumber(other.personaId, { line: owner.number.line }),
    expectedResult: 'INVALID_REQUEST',
  },
  {
    endpoint: numberEndpoints.release,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(numberEndpoints.release, { params: { personaId } }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: addressEndpoints.checkAvailability,
    attempt: ({ owner, other }) =>
      other.request(addressEndpoints.checkAvailability, {
        body: { localPart: owner.address.localPart },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: addressEndpoints.assign,
    attempt: ({ owner, other }) => other.assignAddress(owner.personaId),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: addressEndpoints.assign,
    attempt: ({ owner, other }) =>
      other.assignAddress(other.personaId, owner.address),
    expectedResult: 'ADDRESS_TAKEN',
  },
  {
    endpoint: addressEndpoints.setExpiry,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(addressEndpoints.setExpiry, {
        params: { personaId },
        body: { expiresAt: Date.UTC(3000, 0) },
      }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: addressEndpoints.delete,
    attempt: ({ owner: { personaId }, other }) =>
      other.request(addressEndpoints.delete, { params: { personaId } }),
    expectedResult: 'NOT_FOUND',
  },
];
