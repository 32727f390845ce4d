import { addPadding, removePadding } from '../../../common/padding';
import type { Sodium } from '../device/sodium';
import { decryptWithPrefixedNonce, encryptWithRandomNonce } from './aead';
import type { AeadParameters } from './aead';
import {
  addVersion,
  createByteReader,
  CryptoError,
  encodeUint32,
  KEY_BYTES,
  removeVersion,
} from './bytes';
import { deriveKeyringWrappingKey } from './recoveryKey';

const KEYRING_VERSION = 1;
const RECORD_VERSION = 1;

/**
 * Random keys, the last one current. Replacing the recovery key appends one,
 * so old records stay readable and the old recovery key opens no new record.
 */
export type BackupKeyring = Uint8Array[];

export const generateBackupKeyring = (sodium: Sodium): BackupKeyring => [
  sodium.randombytes_buf(KEY_BYTES),
];

export const serialiseBackupKeyring = (keyring: BackupKeyring): Uint8Array =>
  addVersion(KEYRING_VERSION, ...keyring);

export function parseBackupKeyring(bytes: Uint8Array): BackupKeyring {
  const keys = removeVersion('keyring', bytes, KEYRING_VERSION);
  const { readBytes } = createByteReader('keyring', keys);
  const keyCount = Math.max(1, Math.ceil(keys.length / KEY_BYTES));
  return Array.from({ length: keyCount }, () => readBytes(KEY_BYTES));
}

const getWrappingParameters = (
  sodium: Sodium,
  recoveryKey: Uint8Array,
): Omit<AeadParameters, 'nonce'> => ({
  key: deriveKeyringWrappingKey(sodium, recoveryKey),
  associatedData: `selvary-backup-keyring-v${KEYRING_VERSION}`,
});

export const wrapBackupKeyring = (
  sodium: Sodium,
  keyring: BackupKeyring,
  recoveryKey: Uint8Array,
): Uint8Array =>
  addVersion(
    KEYRING_VERSION,
    encryptWithRandomNonce(
      sodium,
      getWrappingParameters(sodium, recoveryKey),
      serialiseBackupKeyring(keyring),
    ),
  );

export const unwrapBackupKeyring = (
  sodium: Sodium,
  wrapped: Uint8Array,
  recoveryKey: Uint8Array,
): BackupKeyring =>
  parseBackupKeyring(
    decryptWithPrefixedNonce(
      sodium,
      getWrappingParameters(sodium, recoveryKey),
      removeVersion('wrapped keyring', wrapped, KEYRING_VERSION),
    ),
  );

function getRecordParameters(
  keyring: BackupKeyring,
  keyIndex: number,
  label: string,
): Omit<AeadParameters, 'nonce'> {
  const key = keyring[keyIndex];
  if (!key) {
    throw new CryptoError(`keyring has no key at index ${keyIndex}`);
  }
  return {
    key,
    associatedData: `selvary-backup-record-v${RECORD_VERSION}\n${label}`,
  };
}

/** `label` names the record, so that the server cannot substitute one record for another. */
export function encryptBackupRecord(
  sodium: Sodium,
  keyring: BackupKeyring,
  label: string,
  plaintext: Uint8Array,
): Uint8Array {
  const keyIndex = keyring.length - 1;
  const parameters = getRecordParameters(keyring, keyIndex, label);
  return addVersion(
    RECORD_VERSION,
    encodeUint32(keyIndex),
    encryptWithRandomNonce(sodium, parameters, addPadding(plaintext)),
  );
}

export function decryptBackupRecord(
  sodium: Sodium,
  keyring: BackupKeyring,
  label: string,
  ciphertext: Uint8Array,
): Uint8Array {
  const reader = createByteReader(
    'backup record',
    removeVersion('backup record', ciphertext, RECORD_VERSION),
  );
  const parameters = getRecordParameters(keyring, reader.readUint32(), label);
  return removePadding(
    decryptWithPrefixedNonce(sodium, parameters, reader.readRemainder()),
  );
}
