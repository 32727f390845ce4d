import type { Migration } from 'kysely';
import { coreMigration } from './001-core';
import { relayMigration } from './002-relay';
import { mediaMigration } from './003-media';
import { creditMigration } from './004-credit';
import { textsMigration } from './005-texts';
import { mailMigration } from './006-mail';
import { callsMigration } from './007-calls';
import { recoveryMigration } from './008-recovery';
import { suspensionsMigration } from './009-suspensions';

export const migrations: Record<string, Migration> = {
  '001-core': coreMigration,
  '002-relay': relayMigration,
  '003-media': mediaMigration,
  '004-credit': creditMigration,
  '005-texts': textsMigration,
  '006-mail': mailMigration,
  '007-calls': callsMigration,
  '008-recovery': recoveryMigration,
  '009-suspensions': suspensionsMigration,
};
