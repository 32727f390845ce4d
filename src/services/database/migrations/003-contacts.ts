export const contactsMigration: string[] = [];
