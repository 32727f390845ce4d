import type { Command } from '../command';

export const callCommands: Record<string, Command> = {};
