import { defineCommand } from '../command';
import type { Command } from '../command';

export const creditCommands: Record<string, Command> = {
  usage: defineCommand({}, async ({ modules: { credit, mail } }) => {
    const [{ textsUsed, minutesUsed, creditCents }, { usedBytes }] =
      await Promise.all([credit.fetchUsage(), mail.getStorageUsage()]);
    return { textsUsed, minutesUsed, creditCents, storageUsedBytes: usedBytes };
  }),
};
