import { randomBytes } from 'node:crypto';
import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import type { z } from 'zod';
import type { Clock } from '../../../../common/clock';
import { AppError, type ErrorBody } from '../../../../common/errors';
import {
  authenticateRequest,
  challengeEvent,
  MAX_PENDING_SOCKET_REQUESTS,
  type SocketAcknowledgement,
  type SocketRequest,
} from '../../../../common/wire/socket';
import type { Database } from '../database';
import { identifyConnection, verifyChallengeResponse } from './authentication';
import type { ConnectionRegistry } from './connectionRegistry';
import { AUTHENTICATED_EVENT } from './transportLimits';
import type { Connection } from './types';

const CHALLENGE_BYTES = 32;

type Acknowledge = (acknowledgement: SocketAcknowledgement<unknown>) => void;

export interface RegisteredHandler {
  request: SocketRequest;
  handlePayload(payload: unknown, connection: Connection): Promise<unknown>;
}

export interface SocketSessionOptions {
  authenticationTimeoutMs: number;
  clock: Clock;
  database: Database;
  handlers: ReadonlyMap<string, RegisteredHandler>;
  logger: Logger;
  registry: ConnectionRegistry;
}

export function parsePayload<Request extends SocketRequest>(
  request: Request,
  payload: unknown,
): z.output<Request['payload']> {
  const result = request.payload.safeParse(payload);
  if (!result.success) {
    const [issue] = result.error.issues;
    const path = ['payload', ...(issue?.path ?? [])].join('.');
    throw new AppError('INVALID_REQUEST', `${path}: ${issue?.message}`);
  }
  return result.data as z.output<Request['payload']>;
}

function buildErrorBody(error: unknown, logger: Logger): ErrorBody {
  if (error instanceof AppError) {
    return { error: error.code, message: error.message };
  }
  logger.error({ err: error }, 'socket request failed');
  return { error: 'INTERNAL_ERROR', message: 'internal error' };
}

/** Challenges a new socket, then dispatches its requests. */
export function startSocketSession(
  socket: Socket,
  options: SocketSessionOptions,
): void {
  const { clock, database, handlers, logger, registry } = options;
  let challenge: string | undefined =
    randomBytes(CHALLENGE_BYTES).toString('base64');
  let connection: Connection | undefined;
  let pendingCount = 0;

  const authenticationTimer = setTimeout(
    () => socket.conn.close(true),
    options.authenticationTimeoutMs,
  );

  async function authenticateSocket(
    payload: unknown,
    acknowledge: Acknowledge,
  ): Promise<void> {
    const response = parsePayload(authenticateRequest, payload);
    const answeredChallenge = challenge;
    challenge = undefined;
    if (!answeredChallenge) {
      throw new AppError('INVALID_REQUEST', 'the challenge is already used');
    }
    const publicKey = verifyChallengeResponse(answeredChallenge, response);
    const identity = await identifyConnection(database, publicKey);
    if (socket.connected) {
      clearTimeout(authenticationTimer);
      socket.conn.emit(AUTHENTICATED_EVENT);
      // The acknowledgement precedes whatever the connect hooks emit.
      acknowledge({ ok: {} });
      connection = registry.register(socket, identity);
    }
  }

  async function dispatchRequest(
    name: string,
    payload: unknown,
    acknowledge: Acknowledge,
  ): Promise<void> {
    if (name === authenticateRequest.name) {
      return authenticateSocket(payload, acknowledge);
    }
    if (!connection || !socket.connected) {
      throw new AppError(
        'INVALID_SIGNATURE',
        'the socket is not authenticated',
      );
    }
    const handler = handlers.get(name);
    if (!handler) {
      throw new AppError('NOT_FOUND', 'no request has this event name');
    }
    if (pendingCount > MAX_PENDING_SOCKET_REQUESTS) {
      throw new AppError(
        'RATE_LIMITED',
        `more than ${MAX_PENDING_SOCKET_REQUESTS} requests are unanswered`,
      );
    }
    acknowledge({ ok: await handler.handlePayload(payload, connection) });
  }

  /** A phone that awaits no answer learns of a failure by having to reconnect. */
  const disconnectOnError: Acknowledge = acknowledgement => {
    if ('error' in acknowledgement) {
      socket.conn.close(true);
    }
  };

  socket.onAny(async (name: string, ...eventArguments: unknown[]) => {
    const hasCallback = typeof eventArguments.at(-1) === 'function';
    if (!hasCallback && !handlers.get(name)?.request.isAnswerOptional) {
      return;
    }
    const acknowledge = hasCallback
      ? (eventArguments.pop() as Acknowledge)
      : disconnectOnError;
    pendingCount += 1;
    try {
      await dispatchRequest(name, eventArguments[0], acknowledge);
    } catch (error) {
      acknowledge(buildErrorBody(error, logger));
    } finally {
      pendingCount -= 1;
    }
  });
  socket.on('disconnect', () => {
    clearTimeout(authenticationTimer);
    // A client that left only the namespace would keep its transport past the timeout.
    socket.conn.close(true);
  });
  socket.emit(challengeEvent.name, { challenge, serverTime: clock.now() });
}
