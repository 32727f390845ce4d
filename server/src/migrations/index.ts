import type { Migration } from 'kysely';
import { coreMigration } from './001-core';
import { relayMigration } from './002-relay';

export const migrations: Record<string, Migration> = {
  '001-core': coreMigration,
  '002-relay': relayMigration,
};
