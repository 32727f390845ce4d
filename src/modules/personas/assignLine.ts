import { getErrorCode, isRetryableError } from '../../../common/errors';
import type { Persona, PersonasModule } from './types';

interface LineAssignment {
  personaId: string;
  sendRequest(): Promise<unknown>;
  isAssigned(persona: Persona): boolean;
}

/**
 * Assigns a number or an address and stores it locally. When the response to
 * an earlier attempt was lost, the server refuses a value that the persona
 * already holds; that counts as success.
 */
export async function assignLine(
  personas: PersonasModule,
  { personaId, sendRequest, isAssigned }: LineAssignment,
): Promise<void> {
  try {
    await sendRequest();
  } catch (error) {
    if (isRetryableError(getErrorCode(error))) {
      throw error;
    }
    await personas.syncPersonas();
    if (!isAssigned(await personas.getPersona(personaId))) {
      throw error;
    }
    return;
  }
  await personas.syncPersonas();
}
