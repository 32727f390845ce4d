import type { Migration } from 'kysely';

export const mediaMigration: Migration = { up: () => Promise.resolve() };
