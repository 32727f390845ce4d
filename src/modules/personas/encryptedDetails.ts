import {
  decodeBase64,
  decodeJson,
  encodeBase64,
  encodeJson,
} from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { personaDetailsSchema } from '../../../common/personaDetails';
import type { ClientContext } from '../../app/clientContext';
import {
  decryptBackupRecord,
  encryptBackupRecord,
} from '../../services/crypto/backupKeyring';
import type { PersonaDetails } from './types';

const getBackupLabel = (personaId: string): string => `persona:${personaId}`;

export function encryptDetails(
  { device, keyStore }: ClientContext,
  personaId: string,
  details: PersonaDetails,
): string {
  const result = personaDetailsSchema.safeParse(details);
  if (!result.success) {
    throw new AppError(
      'INVALID_REQUEST',
      `persona ${result.error.issues[0].path.join('.')} is invalid`,
    );
  }
  return encodeBase64(
    encryptBackupRecord(
      device.sodium,
      keyStore.getKeys().backupKeyring,
      getBackupLabel(personaId),
      encodeJson(result.data),
    ),
  );
}

export function decryptDetails(
  { device, keyStore }: ClientContext,
  personaId: string,
  encryptedDetails: string,
): PersonaDetails {
  const plaintext = decryptBackupRecord(
    device.sodium,
    keyStore.getKeys().backupKeyring,
    getBackupLabel(personaId),
    decodeBase64(encryptedDetails),
  );
  return personaDetailsSchema.parse(decodeJson(plaintext));
}
