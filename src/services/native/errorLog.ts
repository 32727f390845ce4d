const STACK_FRAME = /^ +at .+$/gm;

/** Omits `error.message`, which may quote a number, an address or message text. */
function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return `A value of type ${typeof error} was thrown`;
  }
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME);
  return [error.name, ...(frames ?? [])].join('\n');
}

export function logError(error: unknown): void {
  console.error(describeError(error));
}

/** React Native copies an uncaught error's message into the system's log and crash report. */
export function redactUncaughtErrors(): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const redactedError = new Error(
      error instanceof Error ? error.name : typeof error,
    );
    redactedError.stack = describeError(error);
    defaultHandler(redactedError, isFatal);
  });
}
