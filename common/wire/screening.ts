import { z } from 'zod';
import { PARTY_HASH_BYTES, SCREENING_KEY_BYTES } from '../screening';
import type { Endpoint } from './endpoint';
import {
  createFixedBytesSchema,
  emptySchema,
  personaParamsSchema,
} from './primitives';

/** The size limit of each of a persona's two lists. */
export const MAX_SCREENING_HASHES = 5000;

const hashesSchema = z
  .array(createFixedBytesSchema(PARTY_HASH_BYTES))
  .max(MAX_SCREENING_HASHES);

/** Applied in the order of its fields. Hashes come from `hashParty`. */
const listChangeSchema = z.object({
  /** Empties the list first, so that `add` becomes the whole list. */
  replaceExisting: z.boolean().optional(),
  remove: hashesSchema.optional(),
  add: hashesSchema.optional(),
});

const screeningChangeSchema = z.object({
  /** The persona's screening key. A different one empties both lists first. */
  key: createFixedBytesSchema(SCREENING_KEY_BYTES),
  doNotDisturb: z.boolean().optional(),
  contactsOnly: z.boolean().optional(),
  blocked: listChangeSchema.optional(),
  contacts: listChangeSchema.optional(),
});

export type ScreeningListChange = z.infer<typeof listChangeSchema>;
export type ScreeningChange = z.infer<typeof screeningChangeSchema>;

export const screeningEndpoints = {
  /** Atomic and idempotent. Whatever the body omits stays as it is. */
  update: {
    method: 'PATCH',
    path: '/v1/personas/:personaId/screening',
    params: personaParamsSchema,
    body: screeningChangeSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
