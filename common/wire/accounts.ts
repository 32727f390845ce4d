import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { createBytesSchema, emptySchema, publicKeySchema } from './primitives';

export const serverInfoSchema = z.object({
  mailDomain: z.string(),
  /** What the operator has configured. */
  features: z.object({
    appCalls: z.boolean(),
    outsideTexts: z.boolean(),
    outsideMms: z.boolean(),
    outsideCalls: z.boolean(),
    outgoingMail: z.boolean(),
  }),
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const accountEndpoints = {
  /** Registers the key that signed the request. Repeating it changes nothing. */
  create: {
    method: 'POST',
    path: '/v1/account',
    body: z.object({
      recoveryPublicKey: publicKeySchema,
      encryptedBackupKeyring: createBytesSchema(16384),
    }),
    response: emptySchema,
  },
  getServerInfo: {
    method: 'GET',
    path: '/v1/server-info',
    response: serverInfoSchema,
  },
} as const satisfies Record<string, Endpoint>;
