import { randomBytes, subtle } from 'node:crypto';
import { DAY_MS } from '../../../../../common/clock';
import { AppError } from '../../../../../common/errors';
import { TEXT_LINK_LIFETIME_MS } from '../../../../../common/texting';
import type { OutgoingText, TextFile } from '../../../../../common/wire/texts';
import type { ServerContext } from '../../../context';
import type { MmsFile } from '../../../services/mm4/messages';
import type { LiveLine } from '../../lines';
import { fitToMms } from './images';

type AttachedFile = NonNullable<OutgoingText['file']>;

/** In KiB, for each account. */
const UPLOAD_LIMIT = {
  name: 'textFiles',
  maxCount: 512 * 2 ** 10,
  windowMs: DAY_MS,
};
const MIN_COUNTED_KIB = 256;

/** A stored file is this byte, then AES-256-GCM, which a recipient's browser can decrypt. */
const FORMAT_VERSION = Buffer.of(1);
/** A key encrypts one file, so the IV is fixed. */
const ALGORITHM = { name: 'AES-GCM', iv: new Uint8Array(12) };

async function applyCipher(
  operation: 'encrypt' | 'decrypt',
  key: Buffer,
  data: Uint8Array,
): Promise<Buffer> {
  const importedKey = await subtle.importKey('raw', key, ALGORITHM, false, [
    operation,
  ]);
  return Buffer.from(await subtle[operation](ALGORITHM, importedKey, data));
}

/** Files on their way to outside numbers. Each goes when its link expires or its persona is deleted. */
export interface TextFiles {
  storeFile(line: LiveLine, bytes: Uint8Array): Promise<TextFile>;
  getEncryptedFile(id: string): Promise<Uint8Array | null>;
  /** Throws TEXT_ATTACHMENT_UNUSABLE. */
  loadForMms(file: AttachedFile): Promise<MmsFile>;
  buildLink(file: AttachedFile): string;
}

export function createTextFiles({
  blobs,
  clock,
  config,
  database,
  rateLimits,
}: ServerContext): TextFiles {
  async function getEncryptedFile(id: string): Promise<Uint8Array | null> {
    const file = await database
      .selectFrom('textFiles')
      .select('blobId')
      .where('blobId', '=', id)
      .executeTakeFirst();
    return file ? blobs.get(file.blobId) : null;
  }

  return {
    getEncryptedFile,

    async storeFile({ accountId, personaId }, bytes) {
      const count = Math.max(
        MIN_COUNTED_KIB,
        Math.ceil(bytes.length / 2 ** 10),
      );
      await rateLimits.consume(UPLOAD_LIMIT, accountId, { count });
      const key = randomBytes(32);
      const blobId = await blobs.put(
        Buffer.concat([
          FORMAT_VERSION,
          await applyCipher('encrypt', key, bytes),
        ]),
        { expiresAt: clock.now() + TEXT_LINK_LIFETIME_MS },
      );
      await database
        .insertInto('textFiles')
        .values({ blobId, personaId })
        .execute();
      return { id: blobId, key: key.toString('base64') };
    },

    async loadForMms({ id, key, mimeType }) {
      const encrypted = (await getEncryptedFile(id)) ?? FORMAT_VERSION;
      const bytes = await applyCipher(
        'decrypt',
        Buffer.from(key, 'base64'),
        encrypted.subarray(FORMAT_VERSION.length),
      ).catch(() => {
        throw new AppError(
          'TEXT_ATTACHMENT_UNUSABLE',
          'file.key opens no stored file with file.id',
        );
      });
      return fitToMms({ contentType: mimeType, bytes });
    },

    // A browser never sends the fragment, so no proxy log or link preview gets the key.
    buildLink: ({ id, key, mimeType }) =>
      `${config.PUBLIC_URL}/f/${id}#${Buffer.from(key, 'base64').toString('base64url')}/${mimeType}`,
  };
}
