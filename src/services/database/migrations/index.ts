import { coreMigration } from './001-core';
import { sessionsMigration } from './002-sessions';
import { messagesMigration } from './003-messages';

/** Each entry runs in one transaction. `user_version` counts the entries applied. */
export const MIGRATIONS: string[][] = [
  coreMigration,
  sessionsMigration,
  messagesMigration,
];
