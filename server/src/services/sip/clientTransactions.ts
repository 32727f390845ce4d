import type { Message, Request, Response } from 'sip';
import type { SocketAddress } from '../media/types';
import { buildResponse, isSuccess } from './messages';
import { TRANSACTION_TIMEOUT_MS } from './timers';
import type { Timers } from './timers';

export interface TransactionContext {
  isReliable: boolean;
  timers: Timers;
  sendMessage(
    message: Message,
    target: SocketAddress,
    onFailure?: () => void,
  ): void;
}

/** Gets one final response, except that every 2xx to an INVITE is passed on to be acknowledged. */
export type OnResponse = (response: Response) => void;

export interface ClientTransaction {
  /** For an INVITE. The CANCEL waits for a provisional response, as RFC 3261 requires. */
  cancel(): void;
}

export interface ClientTransactions {
  /** A timeout is reported as status 408, and a transport failure as 503. */
  start(
    request: Request,
    target: SocketAddress,
    onResponse?: OnResponse,
  ): ClientTransaction;
  handleResponse: OnResponse;
}

const getKey = ({ headers }: Message): string =>
  `${headers.via[0].params.branch} ${headers.cseq.method}`;

/** A CANCEL, or the ACK of a failure. Both share the INVITE's branch. */
function buildCompanion(
  { uri, headers }: Request,
  method: string,
  to = headers.to,
): Request {
  return {
    method,
    uri,
    headers: {
      via: headers.via,
      route: headers.route,
      from: headers.from,
      to,
      'call-id': headers['call-id'],
      cseq: { seq: headers.cseq.seq, method },
      'max-forwards': headers['max-forwards'],
    },
  };
}

export function createClientTransactions({
  isReliable,
  sendMessage,
  timers,
}: TransactionContext): ClientTransactions {
  const handlers = new Map<string, OnResponse>();

  const start: ClientTransactions['start'] = (request, target, onResponse) => {
    const isInvite = request.method === 'INVITE';
    let state: 'trying' | 'proceeding' | 'completed' = 'trying';
    let isCancelled = false;

    const transmitRequest = (): void =>
      sendMessage(request, target, () => failTransaction(503));
    const startTimeout = (): (() => void) =>
      timers.schedule(() => failTransaction(408), TRANSACTION_TIMEOUT_MS);
    const stopRetransmitting = isReliable
      ? undefined
      : timers.retransmit(transmitRequest);
    let cancelTimeout = startTimeout();

    function completeTransaction(response: Response): void {
      state = 'completed';
      stopRetransmitting?.();
      cancelTimeout();
      timers.schedule(
        () => handlers.delete(getKey(request)),
        isInvite ? TRANSACTION_TIMEOUT_MS : 0,
      );
      onResponse?.(response);
    }

    function failTransaction(status: number): void {
      if (state !== 'completed') {
        completeTransaction(buildResponse(request, status));
      }
    }

    function sendCancel(): void {
      start(buildCompanion(request, 'CANCEL'), target);
      cancelTimeout = startTimeout();
    }

    function handleProvisional(response: Response): void {
      if (state === 'trying' && isInvite) {
        stopRetransmitting?.();
        cancelTimeout();
        if (isCancelled) {
          sendCancel();
        }
      }
      state = 'proceeding';
      onResponse?.(response);
    }

    handlers.set(getKey(request), response => {
      if (isInvite && response.status >= 300) {
        sendMessage(
          buildCompanion(request, 'ACK', response.headers.to),
          target,
        );
      }
      if (state === 'completed') {
        if (isInvite && isSuccess(response)) {
          onResponse?.(response);
        }
      } else if (response.status < 200) {
        handleProvisional(response);
      } else {
        completeTransaction(response);
      }
    });
    transmitRequest();

    return {
      cancel() {
        if (!isCancelled && state === 'proceeding') {
          sendCancel();
        }
        isCancelled = true;
      },
    };
  };

  return {
    start,
    handleResponse: response => handlers.get(getKey(response))?.(response),
  };
}
