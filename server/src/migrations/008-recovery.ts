import type { Migration } from 'kysely';

export const recoveryMigration: Migration = { up: () => Promise.resolve() };
