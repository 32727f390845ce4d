import { z } from 'zod';
import { defineCommand } from '../command';
import type { Command } from '../command';

export const callCommands: Record<string, Command> = {
  calls: defineCommand(
    { persona: z.string() },
    async ({ modules: { calls, personas } }, { persona }) => {
      const { id } = await personas.getPersona(persona);
      const oldestFirst = (await calls.listCalls(id)).reverse();
      return oldestFirst.map(
        ({ direction, remoteE164, state, seconds, costCents }) => ({
          direction,
          remote: remoteE164,
          state,
          seconds,
          costCents,
        }),
      );
    },
  ),
};
