const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets a long address wrap before its `@` instead of mid-word. */
export function formatAddress(address: string): string {
  return address.replace('@', `${ZERO_WIDTH_SPACE}@`);
}
