const COLUMN_WIDTH = 13;

export function printLine(line: string): void {
  process.stdout.write(`${line}\n`);
}

export function printTable(
  header: string[],
  rows: (string | number | null)[][],
): void {
  for (const row of [header, ...rows]) {
    const cells = row.map(cell => String(cell ?? '-').padEnd(COLUMN_WIDTH));
    printLine(cells.join(' ').trimEnd());
  }
}

/** A refused connection to a host with several addresses has a code and no message. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
