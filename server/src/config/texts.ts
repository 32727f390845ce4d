export const textsSettings = {};

export function findTextsProblems(_values: Record<string, string>): string[] {
  return [];
}

export function isTextingEnabled(_config: object): boolean {
  return false;
}
