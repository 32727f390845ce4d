export const mailMigration: string[] = [];
