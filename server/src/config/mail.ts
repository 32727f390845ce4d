export const mailSettings = {};

export function findMailProblems(_values: Record<string, string>): string[] {
  return [];
}

export function isOutgoingMailEnabled(_config: object): boolean {
  return false;
}
