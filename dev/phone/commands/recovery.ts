import type { Command } from '../command';

export const recoveryCommands: Record<string, Command> = {};
