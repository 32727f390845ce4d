export const callsSettings = {};

export function findCallsProblems(_values: Record<string, string>): string[] {
  return [];
}

export function isOutsideCallingEnabled(_config: object): boolean {
  return false;
}

export function isAppCallingEnabled(_config: object): boolean {
  return false;
}
