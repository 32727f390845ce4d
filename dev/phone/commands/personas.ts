import { z } from 'zod';
import { COUNTRIES, parseDialledNumber } from '../../../common/dialling';
import { AppError } from '../../../common/errors';
import type { Persona } from '../../../src/modules/personas/types';
import { PERSONA_COLOURS } from '../../../src/theme/palette';
import { assignAnyNumber } from '../assignAnyNumber';
import { defineCommand } from '../command';
import type { Command } from '../command';

function summarisePersona({ id, name, number, address }: Persona): object {
  return {
    id,
    name,
    e164: number?.e164 ?? null,
    address: address?.address ?? null,
  };
}

export const personaCommands: Record<string, Command> = {
  start: defineCommand({}, client => client.createAccount()),

  createPersona: defineCommand(
    {
      name: z.string(),
      country: z.enum(COUNTRIES).nullish(),
      localPart: z.string().nullish(),
    },
    async (
      { modules: { addresses, numbers, personas } },
      { name, country, localPart },
    ) => {
      const { id } = await personas.createPersona({
        name,
        colour: PERSONA_COLOURS[0],
        note: '',
        expiresAt: null,
      });
      try {
        if (typeof localPart === 'string') {
          await addresses.assignAddress(id, { localPart, expiresAt: null });
        }
        if (country) {
          await assignAnyNumber(numbers, id, country);
        }
      } catch (error) {
        // A failed command returns no id, so its persona would be unreachable.
        await personas.deletePersona(id);
        throw error;
      }
      return summarisePersona(await personas.getPersona(id));
    },
  ),

  personas: defineCommand({}, async client =>
    (await client.modules.personas.listPersonas()).map(summarisePersona),
  ),

  deletePersona: defineCommand(
    { persona: z.string() },
    async ({ device, modules: { personas } }, { persona }) => {
      await personas.deletePersona(persona);
      if (device.network.isOnline()) {
        await personas.syncPersonas();
      }
    },
  ),

  checkNumber: defineCommand(
    { persona: z.string(), input: z.string() },
    async (client, { persona, input }) => {
      const { number } = await client.modules.personas.getPersona(persona);
      if (!number) {
        throw new AppError('PERSONA_HAS_NO_NUMBER');
      }
      const dialled = parseDialledNumber(input, number.country);
      return dialled.kind === 'number' ? dialled.e164 : dialled.kind;
    },
  ),
};
