import { z } from 'zod';
import { MAX_PERSONA_NAME_LENGTH, MAX_PERSONA_NOTE_LENGTH } from './limits';

/** Shared by the form and the client. The server sees these fields only as ciphertext. */
export const personaDetailsSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PERSONA_NAME_LENGTH),
  colour: z.string().regex(/^#[0-9A-F]{6}$/i),
  note: z.string().trim().max(MAX_PERSONA_NOTE_LENGTH),
});
