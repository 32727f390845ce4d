import type { Migration } from 'kysely';

export const textsMigration: Migration = { up: () => Promise.resolve() };
