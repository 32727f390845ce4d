import type { z } from 'zod';
import type { Unsubscribe } from '../../../common/subscription';
import type { SocketEvent, SocketRequest } from '../../../common/wire/socket';

/** `rejected` means that the server does not know this device's key. */
export type ConnectionStatus =
  'offline' | 'connecting' | 'connected' | 'rejected';

export interface SocketClient {
  getStatus(): ConnectionStatus;
  onStatusChange(listener: (status: ConnectionStatus) => void): Unsubscribe;
  /** Runs `task` in the background after each authentication, and retries a retryable failure with backoff. */
  onConnected(task: () => Promise<unknown>): void;
  /** Rejects with an `AppError`: NO_CONNECTION if not connected or not acknowledged in time. */
  request<R extends SocketRequest>(
    request: R,
    payload: z.output<R['payload']>,
  ): Promise<z.output<R['response']>>;
  /** Sends `request` without asking for its answer. Does nothing if not connected. */
  notify<R extends SocketRequest & { isAnswerOptional: true }>(
    request: R,
    payload: z.output<R['payload']>,
  ): void;
  subscribe<E extends SocketEvent>(
    event: E,
    listener: (payload: z.output<E['payload']>) => void,
  ): Unsubscribe;
  /** Connects now, skipping any backoff delay. Does nothing if connected. */
  connect(): void;
  close(): void;
}
