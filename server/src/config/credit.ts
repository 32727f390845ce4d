import { X509Certificate, createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const createParsedSchema = <Value>(
  parseValue: (text: string) => Value,
  message: string,
): z.ZodType<Value, string> =>
  z.string().transform((text, context) => {
    try {
      return parseValue(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });

export const creditSettings = {
  CREDIT_CURRENCY: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['USD', 'CAD', 'GBP', 'EUR']))
    .default('USD'),
  /** The value, at the imported rates, of the allowance that all accounts together may use in a UTC day. */
  FREE_TRAFFIC_DAILY_CENTS: z.coerce.number().int().min(0).default(50_000),
  STORE_APP_ID: z.string().default('app.selvary'),
  APP_STORE_ROOT_CERTIFICATE: createParsedSchema(
    path => new X509Certificate(readFileSync(path)),
    'expected the path of a certificate in DER or PEM format',
  ).optional(),
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  PLAY_PUBLIC_KEY: createParsedSchema(
    key =>
      createPublicKey({
        key: Buffer.from(key, 'base64'),
        format: 'der',
        type: 'spki',
      }),
    'expected the base64 RSA public key from Play Console',
  ).optional(),
};

export function findCreditProblems(values: Record<string, string>): string[] {
  return values.APP_STORE_ACCEPT_SANDBOX && !values.APP_STORE_ROOT_CERTIFICATE
    ? ['APP_STORE_ROOT_CERTIFICATE: required with APP_STORE_ACCEPT_SANDBOX']
    : [];
}
