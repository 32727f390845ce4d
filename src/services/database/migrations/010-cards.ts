export const cardsMigration: string[] = [];
