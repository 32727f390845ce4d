export const creditSettings = {};

export function findCreditProblems(_values: Record<string, string>): string[] {
  return [];
}

export function isTopUpEnabled(_config: object): boolean {
  return false;
}
