import type { Migration } from 'kysely';
import { coreMigration } from './001-core';

export const migrations: Record<string, Migration> = {
  '001-core': coreMigration,
};
