import { parseUri } from 'sip';
import type { NameAddress, Response } from 'sip';
import { SECOND_MS } from '../../../../common/clock';
import type { RemoteMedia, SocketAddress } from '../media/types';
import {
  CAPABILITY_HEADERS,
  getContactUri,
  isSuccess,
  listTokens,
  SDP_HEADERS,
} from './messages';
import { parseRemoteMedia } from './sdp';
import type { SdpSession } from './sdp';
import type { ServerTransaction } from './serverTransactions';
import {
  buildSessionHeaders,
  MIN_SESSION_SECONDS,
  parseSessionInterval,
} from './sessionTimer';
import type { SessionInterval } from './sessionTimer';
import type { RequestSeries, SipStack } from './stack';
import type { CancelTimer } from './timers';
import type { SipCallListener } from './types';

const DEFAULT_UDP_PORT = 5060;
const GLARE_RETRY_DELAY_MS = 3 * SECOND_MS;

/** An answered call, in either direction. */
export interface Dialog {
  /** Answers a request, the INVITE that creates an incoming dialog included. */
  handleTransaction(transaction: ServerTransaction): void;
  /** Takes the 2xx that creates an outgoing dialog, with the SDP answer that applies. */
  handleAnswer(response: Response, sdp: string): void;
  hangUp(): void;
}

export interface DialogContext {
  stack: SipStack;
  dialogs: Map<string, Dialog>;
}

interface DialogOptions extends SipCallListener {
  series: RequestSeries;
  contact: NameAddress[];
  sdpSession: SdpSession;
}

export const getDialogKey = (
  callId: string,
  local: NameAddress,
  remote: NameAddress,
): string => `${callId} ${local.params?.tag} ${remote.params?.tag}`;

/** The first route or the remote target, if it is a trusted UDP address; otherwise the current path. */
export function findNextHop(
  stack: SipStack,
  series: RequestSeries,
): SocketAddress {
  const uri = parseUri(series.route?.[0]?.uri ?? series.uri);
  return uri &&
    stack.options.protocol === 'udp' &&
    stack.isTrustedAddress(uri.host)
    ? { address: uri.host, port: uri.port || DEFAULT_UDP_PORT }
    : series.target;
}

/** Refuses an INVITE or UPDATE whose extensions, interval or media we cannot accept. */
export function rejectIfUnacceptable({
  request,
  respond,
}: ServerTransaction): boolean {
  const unsupported = listTokens(request, 'require').filter(
    extension => extension !== 'timer',
  );
  const interval = parseSessionInterval(request);
  if (unsupported.length > 0) {
    respond(420, { headers: { unsupported: unsupported.join(', ') } });
  } else if (interval && interval.seconds < MIN_SESSION_SECONDS) {
    respond(422, { headers: { 'min-se': MIN_SESSION_SECONDS } });
  } else if (request.content && !parseRemoteMedia(request.content)) {
    respond(488);
  } else {
    return false;
  }
  return true;
}

export function createDialog(
  { stack, dialogs }: DialogContext,
  { series, contact, sdpSession, onEnded, onRemoteMedia }: DialogOptions,
): Dialog {
  const key = getDialogKey(series.callId, series.from, series.to);
  let remoteMedia: RemoteMedia | null = null;
  let cancelSessionTimer: CancelTimer | undefined;
  let isAwaitingAck = false;
  let isRefreshing = false;
  let isEnded = false;

  function sendBye(): void {
    stack.sendRequest(series, { method: 'BYE' }, () => dialogs.delete(key));
  }

  function hangUp(): void {
    if (!isEnded && !isAwaitingAck) {
      sendBye();
    }
    isEnded = true;
    cancelSessionTimer?.();
  }

  function abortDialog(): void {
    if (!isEnded) {
      hangUp();
      onEnded();
    }
  }

  function applyRemoteSdp(sdp: string): void {
    remoteMedia = parseRemoteMedia(sdp);
    if (!remoteMedia) {
      abortDialog();
    } else if (!isEnded) {
      onRemoteMedia(remoteMedia);
    }
  }

  function setSessionTimer(callback: () => void, delayMs: number): void {
    cancelSessionTimer?.();
    if (!isEnded) {
      cancelSessionTimer = stack.timers.schedule(callback, delayMs);
    }
  }

  function applyInterval(
    interval: SessionInterval | null,
    localRole: SessionInterval['refresher'],
  ): void {
    if (!interval) {
      cancelSessionTimer?.();
    } else if (interval.refresher === localRole) {
      const { seconds } = interval;
      setSessionTimer(() => refreshSession(seconds), (seconds * SECOND_MS) / 2);
    } else {
      setSessionTimer(abortDialog, interval.seconds * SECOND_MS);
    }
  }

  function refreshSession(seconds: number): void {
    const headers = {
      ...CAPABILITY_HEADERS,
      ...SDP_HEADERS,
      contact,
      'session-expires': `${seconds};refresher=uac`,
    };
    const content = sdpSession.buildOffer(remoteMedia);
    isRefreshing = true;
    stack.sendRequest(
      series,
      { method: 'INVITE', headers, content },
      response => {
        const { status } = response;
        isRefreshing = status < 200;
        if (isSuccess(response)) {
          stack.sendAck(series, response);
          handleAnswer(response, response.content ?? '');
        } else if (status === 491) {
          setSessionTimer(() => refreshSession(seconds), GLARE_RETRY_DELAY_MS);
        } else if (status === 408 || status === 481) {
          abortDialog();
        } else if (status >= 300) {
          setSessionTimer(abortDialog, (seconds * SECOND_MS) / 2);
        }
      },
    );
  }

  function handleAnswer(response: Response, sdp: string): void {
    applyInterval(parseSessionInterval(response), 'uac');
    applyRemoteSdp(sdp);
  }

  function awaitAck(transaction: ServerTransaction): void {
    isAwaitingAck = true;
    transaction.onAck = ack => {
      isAwaitingAck = false;
      if (isEnded) {
        if (dialogs.has(key)) {
          sendBye();
        }
      } else if (!ack) {
        abortDialog();
      } else if (!transaction.request.content) {
        applyRemoteSdp(ack.content ?? '');
      }
    };
  }

  function acceptSession(transaction: ServerTransaction): void {
    const { request } = transaction;
    let content = request.content && sdpSession.buildAnswer(request.content);
    if (request.method === 'INVITE') {
      content ||= sdpSession.buildOffer(remoteMedia);
      awaitAck(transaction);
    }
    series.uri = getContactUri(request) ?? series.uri;
    series.target = findNextHop(stack, series);
    transaction.respond(200, {
      content,
      headers: {
        ...CAPABILITY_HEADERS,
        ...(content ? SDP_HEADERS : {}),
        ...buildSessionHeaders(request),
        'record-route': request.headers['record-route'],
        contact,
      },
    });
    applyInterval(parseSessionInterval(request), 'uas');
    if (request.content) {
      applyRemoteSdp(request.content);
    }
  }

  function handleBye(): void {
    dialogs.delete(key);
    cancelSessionTimer?.();
    if (!isEnded) {
      isEnded = true;
      onEnded();
    }
  }

  function handleTransaction(transaction: ServerTransaction): void {
    if (transaction.request.method === 'BYE') {
      transaction.respond(200);
      handleBye();
    } else if (isEnded) {
      transaction.respond(481);
    } else if (isRefreshing) {
      transaction.respond(491);
    } else if (!rejectIfUnacceptable(transaction)) {
      acceptSession(transaction);
    }
  }

  const dialog = { handleTransaction, handleAnswer, hangUp };
  dialogs.set(key, dialog);
  return dialog;
}
