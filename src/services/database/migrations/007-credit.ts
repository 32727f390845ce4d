export const creditMigration: string[] = [];
