import type { Command } from '../command';
import { messageCommands } from './messages';
import { personaCommands } from './personas';
import { contactCommands } from './contacts';
import { creditCommands } from './credit';
import { mailCommands } from './mail';
import { callCommands } from './calls';
import { recoveryCommands } from './recovery';

export const COMMANDS = new Map<string, Command>(
  Object.entries({
    ...personaCommands,
    ...messageCommands,
    ...contactCommands,
    ...creditCommands,
    ...mailCommands,
    ...callCommands,
    ...recoveryCommands,
  }),
);
