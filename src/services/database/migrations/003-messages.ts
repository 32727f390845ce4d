export const messagesMigration: string[] = [];
