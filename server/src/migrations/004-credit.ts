import type { Migration } from 'kysely';

export const creditMigration: Migration = { up: () => Promise.resolve() };
