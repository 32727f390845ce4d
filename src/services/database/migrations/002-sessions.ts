export const sessionsMigration: string[] = [];
