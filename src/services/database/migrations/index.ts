import { coreMigration } from './001-core';
import { sessionsMigration } from './002-sessions';
import { contactsMigration } from './003-contacts';
import { mediaMigration } from './004-media';
import { messagesMigration } from './005-messages';
import { textsMigration } from './006-texts';
import { creditMigration } from './007-credit';
import { mailMigration } from './008-mail';
import { callsMigration } from './009-calls';
import { cardsMigration } from './010-cards';
import { recoveryMigration } from './011-recovery';

/** Each entry runs in one transaction. `user_version` counts the entries applied. */
export const MIGRATIONS: string[][] = [
  coreMigration,
  sessionsMigration,
  contactsMigration,
  mediaMigration,
  messagesMigration,
  textsMigration,
  creditMigration,
  mailMigration,
  callsMigration,
  cardsMigration,
  recoveryMigration,
];
