const STACK_FRAME = /^ +at .+$/gm;

/** Omits `error.message`, which may quote a number, an address or message text. */
export function logError(error: unknown): void {
  if (!(error instanceof Error)) {
    console.error(`A value of type ${typeof error} was thrown`);
    return;
  }
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME);
  console.error([error.name, ...(frames ?? [])].join('\n'));
}
