import type { Command } from '../command';
import { messageCommands } from './messages';
import { personaCommands } from './personas';

export const COMMANDS = new Map<string, Command>(
  Object.entries({ ...personaCommands, ...messageCommands }),
);
