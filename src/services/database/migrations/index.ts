import { coreMigration } from './001-core';
import { sessionsMigration } from './002-sessions';
import { contactsMigration } from './003-contacts';
import { mediaMigration } from './004-media';
import { messagesMigration } from './005-messages';
import { creditMigration } from './006-credit';
import { mailMigration } from './007-mail';
import { callsMigration } from './008-calls';
import { cardsMigration } from './009-cards';
import { recoveryMigration } from './010-recovery';

/** Each entry runs in one transaction. `user_version` counts the entries applied. */
export const MIGRATIONS: string[][] = [
  coreMigration,
  sessionsMigration,
  contactsMigration,
  mediaMigration,
  messagesMigration,
  creditMigration,
  mailMigration,
  callsMigration,
  cardsMigration,
  recoveryMigration,
];
