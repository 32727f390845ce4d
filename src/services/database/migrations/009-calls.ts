export const callsMigration: string[] = [];
