import { z } from 'zod';

const getBase64Length = (byteCount: number): number =>
  4 * Math.ceil(byteCount / 3);

/** Base64 of between one and `maxBytes` bytes. */
export const createBytesSchema = (maxBytes: number): z.ZodBase64 =>
  z.base64().min(4).max(getBase64Length(maxBytes));

/** Base64 of exactly `byteCount` bytes. */
export function createFixedBytesSchema(byteCount: number): z.ZodString {
  const dataLength = Math.ceil((byteCount * 4) / 3);
  const paddingLength = getBase64Length(byteCount) - dataLength;
  return z
    .string()
    .regex(
      new RegExp(`^[A-Za-z0-9+/]{${dataLength}}={${paddingLength}}$`),
      `expected base64 of ${byteCount} bytes`,
    );
}

/** Lower case only, because ids are compared as strings as well as in PostgreSQL. */
export const idSchema = z.uuid().lowercase();
export const e164Schema = z.string().regex(/^\+[1-9]\d{5,14}$/);
export const publicKeySchema = createFixedBytesSchema(32);
export const signatureSchema = createFixedBytesSchema(64);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

export const emptySchema = z.object({});
export const personaParamsSchema = z.object({ personaId: idSchema });
export const lineParamsSchema = z.object({ lineId: idSchema });
