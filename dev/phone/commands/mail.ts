import type { Command } from '../command';

export const mailCommands: Record<string, Command> = {};
