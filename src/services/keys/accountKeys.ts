import { z } from 'zod';
import { generateBackupKeyring } from '../crypto/backupKeyring';
import type { BackupKeyring } from '../crypto/backupKeyring';
import { bytesCodec } from '../crypto/bytesCodec';
import { generateRecoveryKey } from '../crypto/recoveryKey';
import { generateSigningKeyPair } from '../crypto/signing';
import type { KeyPair, Sodium } from '../device/sodium';

const DATABASE_KEY_BYTES = 32;

export interface RecoveryKeys {
  recoveryKey: Uint8Array;
  backupKeyring: BackupKeyring;
}

export interface AccountKeys extends RecoveryKeys {
  deviceKeyPair: KeyPair;
  databaseKey: Uint8Array;
  /** Confirmed by the user, and not yet acknowledged by the server. */
  pendingReplacement?: RecoveryKeys;
}

export const keyPairSchema = z.object({
  publicKey: bytesCodec,
  privateKey: bytesCodec,
});

const recoveryKeysSchema = z.object({
  recoveryKey: bytesCodec,
  backupKeyring: z.array(bytesCodec),
});

const storedKeysSchema = z.object({
  version: z.literal(1),
  keys: recoveryKeysSchema.extend({
    deviceKeyPair: keyPairSchema,
    databaseKey: bytesCodec,
    pendingReplacement: recoveryKeysSchema.optional(),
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
