export const textsMigration: string[] = [];
