import { concatBytes } from '@noble/hashes/utils.js';
import { decodeBase64 } from '../../../common/encoding';
import {
  countStreamChunks,
  createStreamDecryptor,
  createStreamEncryptor,
  getEncryptedStreamLength,
  STREAM_CHUNK_BYTES,
  STREAM_HEADER_BYTES,
} from '../../services/crypto/stream';
import type { Device } from '../../services/device';
import type { FileSystem } from '../../services/device/media';
import type { MediaFileRow } from './tables';

type StoreDevice = Pick<Device, 'files' | 'sodium'>;
type StoredFile = Pick<MediaFileRow, 'id' | 'key' | 'sizeBytes'>;

export const getStorePath = (files: FileSystem, fileId: string): string =>
  `${files.storeDirectory}/${fileId}`;

/** The directory that holds the file's decrypted copy. */
export const getPlaintextPath = (files: FileSystem, fileId: string): string =>
  `${files.plaintextDirectory}/${fileId}`;

/** `fillChunk` writes the next plaintext bytes into its argument. */
export async function writeEncryptedFile(
  { files, sodium }: StoreDevice,
  { id, key, sizeBytes }: StoredFile,
  fillChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const encryptor = createStreamEncryptor(sodium, decodeBase64(key));
  const chunkCount = countStreamChunks(sizeBytes);
  const buffer = new Uint8Array(STREAM_CHUNK_BYTES);
  for (let index = 0; index < chunkCount; index++) {
    const chunk = buffer.subarray(0, sizeBytes - index * STREAM_CHUNK_BYTES);
    await fillChunk(chunk);
    const ciphertext = encryptor.encryptChunk(chunk, index === chunkCount - 1);
    await files.append(
      getStorePath(files, id),
      index === 0 ? concatBytes(encryptor.header, ciphertext) : ciphertext,
    );
  }
}

/** Throws `CryptoError` at the first chunk that fails authentication. */
export async function readEncryptedFile(
  { files, sodium }: StoreDevice,
  { id, key, sizeBytes }: StoredFile,
  onChunk: (plaintext: Uint8Array, offset: number) => Promise<void> | void,
): Promise<void> {
  const path = getStorePath(files, id);
  const decryptor = createStreamDecryptor(
    sodium,
    decodeBase64(key),
    await files.readRange(path, 0, STREAM_HEADER_BYTES),
    getEncryptedStreamLength(sizeBytes),
  );
  for (let index = 0; index < decryptor.chunkCount; index++) {
    const { start, end } = decryptor.getChunkRange(index);
    const ciphertext = await files.readRange(path, start, end - start);
    await onChunk(
      decryptor.decryptChunk(index, ciphertext),
      index * STREAM_CHUNK_BYTES,
    );
  }
}

export async function readWholeFile(
  device: StoreDevice,
  file: StoredFile,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.sizeBytes);
  await readEncryptedFile(device, file, (chunk, offset) =>
    bytes.set(chunk, offset),
  );
  return bytes;
}

export async function erasePlaintext(files: FileSystem): Promise<void> {
  await files.delete(files.plaintextDirectory);
  await files.deletePickerLeftovers();
}

/** Needs no open database. */
export async function eraseAllFiles(files: FileSystem): Promise<void> {
  await erasePlaintext(files);
  await files.delete(files.storeDirectory);
}
