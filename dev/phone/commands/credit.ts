import type { Command } from '../command';

export const creditCommands: Record<string, Command> = {};
