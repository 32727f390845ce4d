import type { Request, Response } from 'sip';
import type { SocketAddress } from '../media/types';
import type { TransactionContext } from './clientTransactions';
import { buildResponse, createToken } from './messages';
import type { ResponseContent } from './messages';
import { TRANSACTION_TIMEOUT_MS } from './timers';

const MAX_TRANSACTION_COUNT = 20_000;

export interface ServerTransaction {
  request: Request;
  source: SocketAddress;
  /** The To tag of every response. */
  localTag: string;
  /** Does nothing after a final response. That of an INVITE is repeated until its ACK. */
  respond(status: number, content?: ResponseContent): void;
  /** Gets null if the ACK never arrives. */
  onAck?(ack: Request | null): void;
  onCancel?(): void;
}

interface Entry {
  transaction: ServerTransaction;
  lastResponse?: Response;
}

const getKey = ({ headers }: Request, method = headers.cseq.method): string =>
  `${headers['call-id']} ${headers.via[0].params.branch} ${method}`;

/** The ACK of a 2xx has a branch of its own. */
const getAckKey = ({ headers }: Request): string =>
  `${headers['call-id']} ${headers.from.params?.tag} ${headers.cseq.seq}`;

/** Returns the handler of incoming requests. It absorbs retransmissions, ACK and CANCEL. */
export function createServerTransactions(
  { sendMessage, timers }: TransactionContext,
  onTransaction: (transaction: ServerTransaction) => void,
): (request: Request, source: SocketAddress) => void {
  const entries = new Map<string, Entry>();
  const ackHandlers = new Map<string, (ack: Request) => void>();

  function awaitAck(transaction: ServerTransaction, response: Response): void {
    const ackKey = getAckKey(transaction.request);
    const cancelTimers = [
      timers.retransmit(() => sendMessage(response, transaction.source)),
      timers.schedule(() => handleAck(null), TRANSACTION_TIMEOUT_MS),
    ];
    function handleAck(ack: Request | null): void {
      cancelTimers.forEach(cancelTimer => cancelTimer());
      ackHandlers.delete(ackKey);
      transaction.onAck?.(ack);
    }
    ackHandlers.set(ackKey, handleAck);
  }

  function openTransaction(
    request: Request,
    source: SocketAddress,
    localTag = request.headers.to.params?.tag ?? createToken(),
  ): ServerTransaction {
    const { to } = request.headers;
    const taggedTo = { ...to, params: { ...to.params, tag: localTag } };
    const entry: Entry = {
      transaction: { request, source, localTag, respond },
    };

    function respond(status: number, content: ResponseContent = {}): void {
      if (entry.lastResponse && entry.lastResponse.status >= 200) {
        return;
      }
      entry.lastResponse = buildResponse(request, status, {
        ...content,
        headers: { ...content.headers, to: status === 100 ? to : taggedTo },
      });
      sendMessage(entry.lastResponse, source);
      if (status >= 200) {
        timers.schedule(
          () => entries.delete(getKey(request)),
          TRANSACTION_TIMEOUT_MS,
        );
        if (request.method === 'INVITE') {
          awaitAck(entry.transaction, entry.lastResponse);
        }
      }
    }

    entries.set(getKey(request), entry);
    return entry.transaction;
  }

  return (request, source) => {
    const { params } = request.headers.via[0];
    params.received = source.address;
    if ('rport' in params) {
      params.rport = String(source.port);
    }
    const existing = entries.get(getKey(request));
    if (request.method === 'ACK') {
      ackHandlers.get(getAckKey(request))?.(request);
    } else if (existing) {
      sendMessage(existing.lastResponse ?? buildResponse(request, 100), source);
    } else if (entries.size >= MAX_TRANSACTION_COUNT) {
      sendMessage(buildResponse(request, 503), source);
    } else if (request.method === 'CANCEL') {
      const invite = entries.get(getKey(request, 'INVITE'))?.transaction;
      openTransaction(request, source, invite?.localTag).respond(
        invite ? 200 : 481,
      );
      invite?.onCancel?.();
    } else {
      onTransaction(openTransaction(request, source));
    }
  };
}
