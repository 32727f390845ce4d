import { randomUUID } from 'node:crypto';
import { textEndpoints } from '../../../../common/wire/texts';
import type { AuthorisationCase } from '../types';

export const cases: AuthorisationCase[] = [
  {
    endpoint: textEndpoints.send,
    attempt: ({ owner, other }) =>
      other.request(textEndpoints.send, {
        params: { lineId: owner.number.line.id },
        body: {
          id: randomUUID(),
          to: ['+13035550142'],
          text: 'Hello',
          file: null,
        },
      }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: textEndpoints.uploadFile,
    attempt: ({ owner, other }) =>
      other.request(textEndpoints.uploadFile, {
        params: { lineId: owner.number.line.id },
        body: Uint8Array.of(1),
      }),
    expectedResult: 'NOT_FOUND',
  },
  {
    endpoint: textEndpoints.getFilePage,
    attempt: ({ other }) =>
      other.request(textEndpoints.getFilePage, {
        params: { fileId: randomUUID() },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: textEndpoints.getEncryptedFile,
    attempt: async ({ server, other }) =>
      other.request(textEndpoints.getEncryptedFile, {
        params: { fileId: await server.context.blobs.put(Uint8Array.of(1)) },
      }),
    expectedResult: 'NOT_FOUND',
  },
];
