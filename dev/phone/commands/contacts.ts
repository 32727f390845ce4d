import { z } from 'zod';
import { defineCommand } from '../command';
import type { Command } from '../command';

function defineBlockingCommand(method: 'blockParty' | 'unblockParty'): Command {
  return defineCommand(
    { persona: z.string(), party: z.string() },
    async ({ device, modules: { contacts } }, { persona, party }) => {
      await contacts[method](persona, party);
      if (device.network.isOnline()) {
        await contacts.flushScreening();
      }
      return {};
    },
  );
}

export const contactCommands: Record<string, Command> = {
  block: defineBlockingCommand('blockParty'),
  unblock: defineBlockingCommand('unblockParty'),
};
