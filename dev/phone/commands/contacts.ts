import type { Command } from '../command';

export const contactCommands: Record<string, Command> = {};
