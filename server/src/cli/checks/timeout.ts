import { SECOND_MS } from '../../../../common/clock';

export const PROBE_TIMEOUT_MS = 10 * SECOND_MS;

export async function waitForAnswer<Answer>(
  answer: Promise<Answer>,
): Promise<Answer> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(
      `no answer in ${PROBE_TIMEOUT_MS / SECOND_MS} seconds`,
    );
    timer = setTimeout(reject, PROBE_TIMEOUT_MS, error);
  });
  try {
    return await Promise.race([answer, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
