import { voicemailEndpoints } from '../../../../common/wire/calls';
import type { AuthorisationCase, Party } from '../types';

const getParams = (owner: Party) => ({ voicemailId: owner.number.line.id });

const setUp: AuthorisationCase['setUp'] = async ({ server, owner }) => {
  const { blobs, database } = server.context;
  await database
    .insertInto('voicemails')
    .values({
      id: getParams(owner).voicemailId,
      lineId: owner.number.line.id,
      blobId: await blobs.put(Buffer.from('sealed audio')),
    })
    .execute();
};

export const cases: AuthorisationCase[] = [
  {
    endpoint: voicemailEndpoints.download,
    setUp,
    attempt: ({ owner, other }) =>
      other.request(voicemailEndpoints.download, { params: getParams(owner) }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: voicemailEndpoints.delete,
    setUp,
    attempt: ({ owner, other }) =>
      other.request(voicemailEndpoints.delete, { params: getParams(owner) }),
    expectedResult: 'success',
  },
];
