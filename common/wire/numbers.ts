import { z } from 'zod';
import { COUNTRIES } from '../dialling';
import type { Endpoint } from './endpoint';
import { newLineSchema } from './lines';
import { e164Schema, emptySchema, personaParamsSchema } from './primitives';

export const MAX_NUMBER_OFFERS = 20;

export const numberOfferSchema = z.object({
  e164: e164Schema,
  country: z.enum(COUNTRIES),
  capabilities: z.object({
    voice: z.boolean(),
    sms: z.boolean(),
    mms: z.boolean(),
  }),
});

export type NumberOffer = z.infer<typeof numberOfferSchema>;

export const numberEndpoints = {
  /** A random sample of available numbers whose national number starts with `prefix`. */
  search: {
    method: 'POST',
    path: '/v1/numbers/search',
    body: z.object({
      country: z.enum(COUNTRIES),
      prefix: z.string().regex(/^\d{0,14}$/),
    }),
    response: z.array(numberOfferSchema),
  },
  /** Releases the persona's previous number, if any. Idempotent by `line.id`. */
  assign: {
    method: 'PUT',
    path: '/v1/personas/:personaId/number',
    params: personaParamsSchema,
    body: z.object({ e164: e164Schema, line: newLineSchema }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
