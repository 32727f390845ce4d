import { z } from 'zod';
import {
  createBytesSchema,
  idSchema,
  publicKeySchema,
  signatureSchema,
} from './primitives';

/** A line is one number or one address, with a random id and keys of its own. */
export const publicLineSchema = z.object({
  id: idSchema,
  identityPublicKey: publicKeySchema,
  inboxPublicKey: publicKeySchema,
  /** The identity key's signature of `inboxPublicKey`. */
  inboxKeySignature: signatureSchema,
});

export const newLineSchema = publicLineSchema.extend({
  /** The private keys under the backup key, stored in the commit that makes the line live. */
  encryptedKeys: createBytesSchema(2048),
});

export type PublicLine = z.infer<typeof publicLineSchema>;
export type NewLine = z.infer<typeof newLineSchema>;
