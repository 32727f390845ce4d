import { getErrorCode } from '../../common/errors';

/** How many of `operations` succeeded, and how many failed with each error code. */
export async function countOutcomes(operations: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(operations)) {
    const outcome =
      result.status === 'fulfilled' ? 'success' : getErrorCode(result.reason);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const runConcurrently = <Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
) => Array.from({ length: count }, (_, index) => operation(index));
