import { z } from 'zod';
import { defineCommand } from '../command';
import type { Command } from '../command';

export const recoveryCommands: Record<string, Command> = {
  exportRecoveryKey: defineCommand({}, async ({ modules: { recovery } }) => {
    const writtenKey = await recovery.revealKey('Export the recovery key');
    await recovery.confirmExport();
    await recovery.flushBackup();
    return writtenKey;
  }),

  restore: defineCommand({ key: z.string() }, (client, { key }) =>
    client.restoreAccount(key),
  ),

  deleteEverything: defineCommand({}, client => client.deleteAccount()),
};
