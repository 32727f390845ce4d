import type { z } from 'zod';
import type {
  SocketEvent,
  SocketRequest,
} from '../../../../common/wire/socket';
import type { Database } from '../database';
import type { HookSubscriber } from './hooks';

/** An authenticated socket on this process. */
export interface Connection {
  readonly accountId: string;
  emit<Event extends SocketEvent>(
    event: Event,
    payload: z.output<Event['payload']>,
  ): void;
  disconnect(): void;
}

/** Throw an `AppError` to refuse. Handlers start in the order that requests arrive. */
export type SocketRequestHandler<Request extends SocketRequest> = (
  payload: z.output<Request['payload']>,
  connection: Connection,
) => Promise<z.output<Request['response']>>;

export interface Realtime {
  handleRequest<Request extends SocketRequest>(
    request: Request,
    handler: SocketRequestHandler<Request>,
  ): void;
  /** Every request that has a handler. */
  listRequests(): SocketRequest[];
  /** Reaches the phone on any process, at most once. Nothing is queued for an offline phone. */
  emitToAccount<Event extends SocketEvent>(
    accountId: string,
    event: Event,
    payload: z.output<Event['payload']>,
  ): Promise<void>;
  /** Closes the account's socket on any process, when `transaction` (if given) commits. */
  disconnectAccount(accountId: string, transaction?: Database): Promise<void>;
  /** For connections to this process. */
  onConnect: HookSubscriber<Connection>;
  /** Also runs for a replaced connection, whose account is then connected elsewhere. */
  onDisconnect: HookSubscriber<Connection>;
  getConnectionCount(): number;
  /** Closes every socket and refuses new ones. Idempotent; also runs when the server stops. */
  close(): Promise<void>;
}
