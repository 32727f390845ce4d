import { z } from 'zod';
import { localPartSchema } from '../../../common/addresses';
import { systemClock } from '../../../common/clock';
import {
  MAX_PERSONA_NAME_LENGTH,
  MAX_PERSONA_NOTE_LENGTH,
} from '../../../common/limits';

/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .refine(text => Array.from(text).length <= maxLength);

/** A form left open past its date must not save it: that would delete at once. */
const expirySchema = z
  .number()
  .nullable()
  .refine(expiresAt => expiresAt === null || expiresAt > systemClock.now());

const personaBaseSchema = z.object({
  name: createTextSchema(MAX_PERSONA_NAME_LENGTH).min(1),
  colour: z.string(),
  note: createTextSchema(MAX_PERSONA_NOTE_LENGTH),
  expiresAt: expirySchema,
  includeNumber: z.boolean(),
});

export const addressFormSchema = z.object({
  localPart: localPartSchema,
  addressExpiresAt: expirySchema,
});

/** The address fields are validated only while their toggle is on. */
export const personaFormSchema = z.discriminatedUnion('includeAddress', [
  personaBaseSchema.extend({
    includeAddress: z.literal(true),
    ...addressFormSchema.shape,
  }),
  personaBaseSchema.extend({
    includeAddress: z.literal(false),
    localPart: z.string(),
    addressExpiresAt: z.number().nullable(),
  }),
]);

export type PersonaFormValues = z.infer<typeof personaFormSchema>;
export type AddressFormValues = z.infer<typeof addressFormSchema>;
