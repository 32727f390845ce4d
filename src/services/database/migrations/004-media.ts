export const mediaMigration: string[] = [];
