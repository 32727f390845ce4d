import { z } from 'zod';
import { generateBackupKeyring } from '../crypto/backupKeyring';
import type { BackupKeyring } from '../crypto/backupKeyring';
import { bytesCodec } from '../crypto/bytesCodec';
import { generateRecoveryKey } from '../crypto/recoveryKey';
import { generateSigningKeyPair } from '../crypto/signing';
import type { KeyPair, Sodium } from '../device/sodium';

const DATABASE_KEY_BYTES = 32;

export interface AccountKeys {
  deviceKeyPair: KeyPair;
  databaseKey: Uint8Array;
  recoveryKey: Uint8Array;
  backupKeyring: BackupKeyring;
}

const storedKeysSchema = z.object({
  version: z.literal(1),
  keys: z.object({
    deviceKeyPair: z.object({ publicKey: bytesCodec, privateKey: bytesCodec }),
    databaseKey: bytesCodec,
    recoveryKey: bytesCodec,
    backupKeyring: z.array(bytesCodec),
  }),
});

export function generateAccountKeys(sodium: Sodium): AccountKeys {
  return {
    deviceKeyPair: generateSigningKeyPair(sodium),
    databaseKey: sodium.randombytes_buf(DATABASE_KEY_BYTES),
    recoveryKey: generateRecoveryKey(sodium),
    backupKeyring: generateBackupKeyring(sodium),
  };
}

export const serialiseAccountKeys = (keys: AccountKeys): string =>
  JSON.stringify(storedKeysSchema.encode({ version: 1, keys }));

export const parseAccountKeys = (json: string): AccountKeys =>
  storedKeysSchema.parse(JSON.parse(json)).keys;
