import {
  backupEndpoints,
  recoveryEndpoints,
} from '../../../../common/wire/recovery';
import type { AuthorisationCase } from '../types';

const RECORD_ID = 'ab'.repeat(16);

const uploadRecord = ({ owner }) =>
  owner.request(backupEndpoints.update, {
    body: {
      records: [
        {
          id: RECORD_ID,
          personaId: owner.personaId,
          ciphertext: owner.number.line.encryptedKeys,
        },
      ],
      deletedIds: [],
    },
  });

export const cases: AuthorisationCase[] = [
  {
    endpoint: recoveryEndpoints.findAccount,
    attempt: ({ other }) => other.request(recoveryEndpoints.findAccount),
    expectedResult: 'UNKNOWN_RECOVERY_KEY',
  },
  {
    endpoint: recoveryEndpoints.replaceDevice,
    attempt: ({ owner, other }) =>
      other.request(recoveryEndpoints.replaceDevice, {
        body: {
          devicePublicKey: owner.publicKey,
          revocationSignature: Buffer.alloc(64).toString('base64'),
        },
      }),
    expectedResult: 'UNKNOWN_RECOVERY_KEY',
  },
  {
    endpoint: recoveryEndpoints.getRevocation,
    attempt: ({ other }) => other.request(recoveryEndpoints.getRevocation),
    expectedResult: 'success',
  },
  {
    endpoint: recoveryEndpoints.replaceKey,
    attempt: ({ owner, other }) =>
      other.request(recoveryEndpoints.replaceKey, { body: owner.registration }),
    expectedResult: 'INVALID_REQUEST',
  },
  {
    endpoint: recoveryEndpoints.deleteAccount,
    attempt: ({ other }) => other.request(recoveryEndpoints.deleteAccount),
    expectedResult: 'success',
  },
  {
    endpoint: backupEndpoints.update,
    setUp: uploadRecord,
    attempt: ({ owner, other }) =>
      other.request(backupEndpoints.update, {
        body: {
          records: [
            { id: RECORD_ID, personaId: owner.personaId, ciphertext: 'AAAA' },
          ],
          deletedIds: [RECORD_ID],
        },
      }),
    expectedResult: 'success',
  },
  {
    endpoint: backupEndpoints.getSummary,
    setUp: uploadRecord,
    async attempt({ other }) {
      const summary = await other.request(backupEndpoints.getSummary);
      expect(summary).toEqual({ usedBytes: 0, recordCount: 0 });
    },
    expectedResult: 'success',
  },
  {
    endpoint: backupEndpoints.listRecords,
    setUp: uploadRecord,
    attempt: ({ other }) =>
      other.request(backupEndpoints.listRecords, { body: { afterId: null } }),
    expectedResult: 'success',
  },
];
