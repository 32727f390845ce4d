import { setTimeout as sleep } from 'node:timers/promises';
import { stringify } from 'sip';
import type { Headers, NameAddress, Request, Response } from 'sip';
import { signRequest } from 'sip/digest';
import { SECOND_MS } from '../../../../common/clock';
import type { SocketAddress } from '../media/types';
import { createClientTransactions } from './clientTransactions';
import type {
  ClientTransaction,
  OnResponse,
  TransactionContext,
} from './clientTransactions';
import { createToken, parseMessage } from './messages';
import { createServerTransactions } from './serverTransactions';
import type { ServerTransaction } from './serverTransactions';
import { createTimers } from './timers';
import type { Timers } from './timers';
import { createAddressFilter, startTransport } from './transport';
import type { SipOptions } from './types';

const BRANCH_PREFIX = 'z9hG4bK';
const MAX_FORWARDS = 70;
/** Allows for one stale nonce. */
const MAX_CHALLENGE_COUNT = 2;

/** What the requests of one call or registration share. */
export interface RequestSeries {
  callId: string;
  from: NameAddress;
  to: NameAddress;
  uri: Request['uri'];
  route?: NameAddress[];
  target: SocketAddress;
  /** The last CSeq number used. */
  sequence: number;
}

export interface RequestContent {
  method: string;
  headers?: Partial<Headers>;
  content?: string;
}

/** Transport, transactions and digest authentication. */
export interface SipStack {
  options: SipOptions;
  timers: Timers;
  isTrustedAddress(address: string): boolean;
  buildContact(user: string): NameAddress[];
  sendRequest(
    series: RequestSeries,
    content: RequestContent,
    onResponse?: OnResponse,
  ): ClientTransaction;
  sendAck(series: RequestSeries, response: Response): void;
  close(): Promise<void>;
}

function isChallenge({ status, headers }: Response): boolean {
  const challenges =
    (status === 401 && headers['www-authenticate']) ||
    (status === 407 && headers['proxy-authenticate']);
  return Array.isArray(challenges) && Boolean(challenges[0]?.nonce);
}

export async function startSipStack(
  options: SipOptions,
  onTransaction: (transaction: ServerTransaction) => void,
): Promise<SipStack> {
  const { credentials, onError, port, protocol, publicAddress } = options;
  const timers = createTimers();
  const pendingSends = new Set<Promise<void>>();
  let isClosed = false;

  const context: TransactionContext = {
    isReliable: protocol !== 'udp',
    timers,
    sendMessage(message, target, onFailure) {
      if (isClosed) {
        return;
      }
      const sending = transport
        .send(stringify(message), target)
        .catch(error => {
          onError(error);
          onFailure?.();
        })
        .finally(() => pendingSends.delete(sending));
      pendingSends.add(sending);
    },
  };
  const clientTransactions = createClientTransactions(context);
  const handleRequest = createServerTransactions(context, onTransaction);
  const transport = await startTransport(options, (text, source) => {
    try {
      const message = parseMessage(text);
      if (message && 'status' in message) {
        clientTransactions.handleResponse(message);
      } else if (message) {
        handleRequest(message, source);
      }
    } catch (error) {
      onError(error);
    }
  });

  function buildRequest(
    series: RequestSeries,
    { method, headers, content }: RequestContent,
  ): Request {
    const params = { branch: BRANCH_PREFIX + createToken(), rport: null };
    return {
      method,
      uri: series.uri,
      content,
      headers: {
        via: [{ protocol, host: publicAddress, port, params }],
        route: series.route,
        'max-forwards': MAX_FORWARDS,
        from: series.from,
        to: series.to,
        'call-id': series.callId,
        cseq: { seq: series.sequence, method },
        ...headers,
      },
    };
  }

  const sendRequest: SipStack['sendRequest'] = (
    series,
    content,
    onResponse,
  ) => {
    let transaction: ClientTransaction;
    let challengeCount = 0;
    let isCancelled = false;

    function sendAttempt(challenge?: Response): void {
      series.sequence += 1;
      const request = buildRequest(series, content);
      if (challenge && credentials) {
        challengeCount += 1;
        signRequest({}, request, challenge, credentials);
      }
      transaction = clientTransactions.start(
        request,
        series.target,
        response => {
          const canRetry = !isCancelled && challengeCount < MAX_CHALLENGE_COUNT;
          if (credentials && canRetry && isChallenge(response)) {
            sendAttempt(response);
          } else {
            onResponse?.(response);
          }
        },
      );
    }

    sendAttempt();
    return {
      cancel() {
        isCancelled = true;
        transaction.cancel();
      },
    };
  };

  return {
    options,
    timers,
    sendRequest,
    isTrustedAddress: createAddressFilter(options.trustedAddresses),
    buildContact: user => [
      { uri: `sip:${user}@${publicAddress}:${port};transport=${protocol}` },
    ],
    sendAck(series, { headers }) {
      const acknowledged = { ...series, sequence: headers.cseq.seq };
      const ack = buildRequest(acknowledged, { method: 'ACK' });
      context.sendMessage(ack, series.target);
    },
    async close() {
      isClosed = true;
      await Promise.race([
        Promise.all(pendingSends),
        sleep(SECOND_MS, undefined, { ref: false }),
      ]);
      timers.close();
      await transport.close();
    },
  };
}
