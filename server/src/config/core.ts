import { z } from 'zod';
import { createFixedBytesSchema } from '../../../common/wire/primitives';
import { createListSchema, portSchema } from './primitives';

export const ROLES = ['api', 'mail', 'carrier', 'jobs'] as const;

export type Role = (typeof ROLES)[number];

const serverKeySchema = createFixedBytesSchema(32);

export const coreSettings = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  // Migrations and the job queue each hold one connection while using others.
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(8080),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http(s):// URL' })
    .transform(url => url.replace(/\/+$/, '')),
  MAIL_DOMAIN: z
    .string()
    .toLowerCase()
    .regex(z.regexes.domain, 'expected a domain name'),
  SERVER_KEY: z
    .string()
    .refine(
      key => serverKeySchema.safeParse(key).success,
      'expected base64 of 32 bytes, as printed by `openssl rand -base64 32`',
    ),
  TRUST_PROXY: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
      error: 'expected IP addresses or CIDR ranges',
    }),
  ).default([]),
  ROLES: createListSchema(z.enum(ROLES)).default([...ROLES]),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
};
