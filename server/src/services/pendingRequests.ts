import { randomUUID } from 'node:crypto';

/** Matches replies to requests over a channel that only carries messages. */
export interface PendingRequests<Reply> {
  /** Rejects if `transmit` fails or no reply arrives in time. */
  send(transmit: (requestId: string) => unknown): Promise<Reply>;
  /** Ignores a late or repeated reply. */
  resolve(requestId: string, reply: Reply): void;
  rejectAll(error: Error): void;
}

export function createPendingRequests<Reply>(
  timeoutMs: number,
): PendingRequests<Reply> {
  const pending = new Map<
    string,
    { resolve(reply: Reply): void; reject(error: Error): void }
  >();

  return {
    send(transmit) {
      const requestId = randomUUID();
      let timer: NodeJS.Timeout;
      return new Promise<Reply>((resolve, reject) => {
        pending.set(requestId, { resolve, reject });
        timer = setTimeout(
          () => reject(new Error('no reply arrived within timeoutMs')),
          timeoutMs,
        ).unref();
        Promise.resolve(transmit(requestId)).catch(reject);
      }).finally(() => {
        clearTimeout(timer);
        pending.delete(requestId);
      });
    },
    resolve: (requestId, reply) => pending.get(requestId)?.resolve(reply),
    rejectAll: error => pending.forEach(request => request.reject(error)),
  };
}
