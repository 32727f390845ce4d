import type { Migration } from 'kysely';

export const mailMigration: Migration = { up: () => Promise.resolve() };
