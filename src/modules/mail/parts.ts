import { concatBytes } from '@noble/hashes/utils.js';
import { decodeBase64, encodeBase64 } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { MAIL_CHUNK_BYTES, mailEndpoints } from '../../../common/wire/mail';
import { MAIL_PART_HASH_BYTES } from '../../../common/wire/mailContent';
import type { MailPart } from '../../../common/wire/mailContent';
import type { ClientContext } from '../../app/clientContext';
import { CryptoError, KEY_BYTES } from '../../services/crypto/bytes';
import {
  countStreamChunks,
  createStreamDecryptor,
  createStreamEncryptor,
  getEncryptedStreamLength,
  STREAM_CHUNK_BYTES,
  STREAM_HEADER_BYTES,
} from '../../services/crypto/stream';
import type { Sodium } from '../../services/device/sodium';
import type { Mail } from './types';

/** Above any part that the server accepts. The size comes from the sender, so it is checked. */
const MAX_PART_BYTES = 64 * 2 ** 20;

const hashPart = (sodium: Sodium, plaintext: Uint8Array): string =>
  encodeBase64(
    sodium.crypto_generichash(MAIL_PART_HASH_BYTES, plaintext, null),
  );

/** Every part gets a key of its own, since a shared key would link two mails. */
export const describePart = (
  sodium: Sodium,
  index: number,
  plaintext: Uint8Array,
): MailPart => ({
  index,
  key: encodeBase64(sodium.randombytes_buf(KEY_BYTES)),
  sizeBytes: plaintext.length,
  hash: hashPart(sodium, plaintext),
});

const getSlice = (
  bytes: Uint8Array,
  index: number,
  sliceLength: number,
): Uint8Array => bytes.subarray(index * sliceLength, (index + 1) * sliceLength);

function encryptPart(
  sodium: Sodium,
  part: MailPart,
  plaintext: Uint8Array,
): Uint8Array {
  const encryptor = createStreamEncryptor(sodium, decodeBase64(part.key));
  const length = countStreamChunks(plaintext.length);
  const chunks = Array.from({ length }, (_, index) =>
    encryptor.encryptChunk(
      getSlice(plaintext, index, STREAM_CHUNK_BYTES),
      index === length - 1,
    ),
  );
  return concatBytes(encryptor.header, ...chunks);
}

function decryptPart(
  sodium: Sodium,
  part: MailPart,
  ciphertext: Uint8Array,
): Uint8Array {
  const decryptor = createStreamDecryptor(
    sodium,
    decodeBase64(part.key),
    ciphertext.subarray(0, STREAM_HEADER_BYTES),
    ciphertext.length,
  );
  const chunks = Array.from({ length: decryptor.chunkCount }, (_, index) => {
    const { start, end } = decryptor.getChunkRange(index);
    return decryptor.decryptChunk(index, ciphertext.subarray(start, end));
  });
  const plaintext = concatBytes(...chunks);
  if (part.hash && part.hash !== hashPart(sodium, plaintext)) {
    throw new CryptoError(`part ${part.index} does not match its hash`);
  }
  return plaintext;
}

const countSlices = (part: MailPart): number =>
  Math.ceil(getEncryptedStreamLength(part.sizeBytes) / MAIL_CHUNK_BYTES);

export async function uploadPart(
  { api, device }: ClientContext,
  mail: Mail,
  part: MailPart,
  plaintext: Uint8Array,
): Promise<void> {
  const ciphertext = encryptPart(device.sodium, part, plaintext);
  for (let chunkIndex = 0; chunkIndex < countSlices(part); chunkIndex++) {
    await api.request(mailEndpoints.uploadChunk, {
      params: {
        lineId: mail.lineId,
        mailId: mail.id,
        partIndex: part.index,
        chunkIndex,
      },
      body: getSlice(ciphertext, chunkIndex, MAIL_CHUNK_BYTES),
    });
  }
}

export async function downloadPart(
  { api, device }: ClientContext,
  mailId: string,
  part: MailPart,
): Promise<Uint8Array> {
  if (part.sizeBytes > MAX_PART_BYTES) {
    throw new AppError(
      'MAIL_TOO_LARGE',
      `part.sizeBytes exceeds ${MAX_PART_BYTES}`,
    );
  }
  const slices: Uint8Array[] = [];
  for (let chunkIndex = 0; chunkIndex < countSlices(part); chunkIndex++) {
    slices.push(
      await api.request(mailEndpoints.downloadChunk, {
        params: { mailId, partIndex: part.index, chunkIndex },
      }),
    );
  }
  return decryptPart(device.sodium, part, concatBytes(...slices));
}
