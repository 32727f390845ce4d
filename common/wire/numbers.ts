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

const NUMBER_PATH = '/v1/personas/:personaId/number';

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
    path: NUMBER_PATH,
    params: personaParamsSchema,
    body: z.object({ e164: e164Schema, line: newLineSchema }),
    response: emptySchema,
  },
  /** Does nothing if the persona has no number. */
  release: {
    method: 'DELETE',
    path: NUMBER_PATH,
    params: personaParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
