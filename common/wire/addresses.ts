import { z } from 'zod';
import { localPartSchema } from '../addresses';
import type { Endpoint } from './endpoint';
import { newLineSchema } from './lines';
import {
  emptySchema,
  personaParamsSchema,
  timestampSchema,
} from './primitives';

const ADDRESS_PATH = '/v1/personas/:personaId/address';

export const addressEndpoints = {
  checkAvailability: {
    method: 'POST',
    path: '/v1/addresses/availability',
    body: z.object({ localPart: localPartSchema }),
    response: z.object({ isAvailable: z.boolean() }),
  },
  /** Stops the persona's previous address, if any. Idempotent by `line.id`. */
  assign: {
    method: 'PUT',
    path: ADDRESS_PATH,
    params: personaParamsSchema,
    body: z.object({
      localPart: localPartSchema,
      expiresAt: timestampSchema.nullable(),
      line: newLineSchema,
    }),
    response: emptySchema,
  },
  setExpiry: {
    method: 'PATCH',
    path: ADDRESS_PATH,
    params: personaParamsSchema,
    body: z.object({ expiresAt: timestampSchema.nullable() }),
    response: emptySchema,
  },
  delete: {
    method: 'DELETE',
    path: ADDRESS_PATH,
    params: personaParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
