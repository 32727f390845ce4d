import type { Migration } from 'kysely';

export const callsMigration: Migration = { up: () => Promise.resolve() };
