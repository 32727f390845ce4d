import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { newLineSchema } from './lines';
import { numberOfferSchema } from './numbers';
import {
  createBytesSchema,
  emptySchema,
  idSchema,
  personaParamsSchema,
  timestampSchema,
} from './primitives';

const PERSONA_PATH = '/v1/personas/:personaId';

const personaFieldsSchema = z.object({
  /** Name, colour and note under the backup key. */
  encryptedDetails: createBytesSchema(4096),
  expiresAt: timestampSchema.nullable(),
});

const storedLineSchema = newLineSchema.pick({ id: true, encryptedKeys: true });

export const personaRecordSchema = personaFieldsSchema.extend({
  id: idSchema,
  createdAt: timestampSchema,
  number: numberOfferSchema.extend({ line: storedLineSchema }).nullable(),
  /** Stopped addresses are listed too, because their keys still open their mail. */
  addresses: z.array(
    z.object({
      address: z.string(),
      status: z.enum(['active', 'deleted']),
      expiresAt: timestampSchema.nullable(),
      line: storedLineSchema,
    }),
  ),
});

export type PersonaRecord = z.infer<typeof personaRecordSchema>;

export const personaEndpoints = {
  /** Oldest first, as are each persona's addresses. */
  list: {
    method: 'GET',
    path: '/v1/personas',
    response: z.array(personaRecordSchema),
  },
  /** Idempotent by `id`. */
  create: {
    method: 'POST',
    path: '/v1/personas',
    body: personaFieldsSchema.extend({ id: idSchema }),
    response: emptySchema,
  },
  update: {
    method: 'PUT',
    path: PERSONA_PATH,
    params: personaParamsSchema,
    body: personaFieldsSchema,
    response: emptySchema,
  },
  delete: {
    method: 'DELETE',
    path: PERSONA_PATH,
    params: personaParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
