import { gifEndpoints, uploadEndpoints } from '../../../../common/wire/media';
import type { AuthorisationCase, Party } from '../types';

const PART = Uint8Array.of(1, 2, 3);

/** The line id serves as an upload id that differs for each owner. */
const getParams = ({ personaId, number }: Party) => ({
  personaId,
  uploadId: number.line.id,
  partIndex: 0,
});

const startUpload = (caller: Party, owner: Party) =>
  caller.request(uploadEndpoints.start, {
    params: getParams(owner),
    body: { sizeBytes: PART.length },
  });

const putPart = (caller: Party, owner: Party) =>
  caller.request(uploadEndpoints.putPart, {
    params: { ...getParams(owner), personaId: caller.personaId },
    body: PART,
  });

export const cases: AuthorisationCase[] = [
  {
    endpoint: uploadEndpoints.start,
    attempt: ({ owner, other }) => startUpload(other, owner),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: uploadEndpoints.putPart,
    setUp: ({ owner }) => startUpload(owner, owner),
    attempt: ({ owner, other }) => putPart(other, owner),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: uploadEndpoints.delete,
    setUp: ({ owner }) => startUpload(owner, owner),
    attempt: ({ owner, other }) =>
      other.request(uploadEndpoints.delete, { params: getParams(owner) }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: uploadEndpoints.getPart,
    async setUp({ owner }) {
      await startUpload(owner, owner);
      await putPart(owner, owner);
    },
    attempt: ({ owner, other }) =>
      other.request(uploadEndpoints.getPart, { params: getParams(owner) }),
    expectedResult: 'success',
  },
  {
    endpoint: gifEndpoints.list,
    attempt: ({ other }) => other.request(gifEndpoints.list),
    expectedResult: 'success',
  },
  {
    endpoint: gifEndpoints.download,
    attempt: ({ other }) =>
      other.request(gifEndpoints.download, { body: { gifId: 'unknown' } }),
    expectedResult: 'NOT_FOUND',
  },
];
