export const recoveryMigration: string[] = [];
