import type { Response } from 'sip';
import type { ClientTransaction } from './clientTransactions';
import { createDialog, findNextHop } from './dialog';
import type { Dialog, DialogContext } from './dialog';
import {
  CAPABILITY_HEADERS,
  createToken,
  getContactUri,
  isSuccess,
  SDP_HEADERS,
} from './messages';
import { createSdpSession, parseRemoteMedia } from './sdp';
import {
  DEFAULT_SESSION_SECONDS,
  MIN_SESSION_SECONDS,
  parseSeconds,
} from './sessionTimer';
import type { RequestSeries } from './stack';
import type { OutgoingCallOptions, SipCall } from './types';

export function placeCall(
  context: DialogContext,
  options: OutgoingCallOptions,
): SipCall {
  const { stack } = context;
  const { peer, protocol } = stack.options;
  const callerUri = `sip:${options.from}@${peer.address}`;
  const contact = stack.buildContact(options.from);
  const sdpSession = createSdpSession(options.localMedia);
  const inviteSeries: RequestSeries = {
    callId: createToken(),
    from: { uri: callerUri, params: { tag: createToken() } },
    to: { uri: `sip:${options.to}@${peer.address}` },
    uri: `sip:${options.to}@${peer.address}:${peer.port};transport=${protocol}`,
    target: peer,
    sequence: 0,
  };
  const answeredTags = new Set<unknown>();
  let dialog: Dialog | undefined;
  let earlySdp = '';
  let hasRaisedInterval = false;
  let isEnded = false;
  let transaction = sendInvite(MIN_SESSION_SECONDS);

  function sendInvite(minSessionSeconds: number): ClientTransaction {
    const headers = {
      ...CAPABILITY_HEADERS,
      ...SDP_HEADERS,
      contact,
      'p-asserted-identity': `<${callerUri}>`,
      'session-expires': Math.max(DEFAULT_SESSION_SECONDS, minSessionSeconds),
      'min-se': minSessionSeconds,
    };
    const content = sdpSession.buildOffer(null);
    return stack.sendRequest(
      inviteSeries,
      { method: 'INVITE', headers, content },
      handleResponse,
    );
  }

  function handleSuccess(response: Response): void {
    const { to, 'record-route': recordRoute } = response.headers;
    const series = {
      ...inviteSeries,
      to,
      uri: getContactUri(response) ?? inviteSeries.uri,
      route: recordRoute?.toReversed(),
    };
    series.target = findNextHop(stack, series);
    stack.sendAck(series, response);
    if (answeredTags.has(to.params?.tag)) {
      return;
    }
    answeredTags.add(to.params?.tag);
    // The answer crossed our CANCEL, or a second branch of a fork answered.
    if (isEnded || dialog) {
      stack.sendRequest(series, { method: 'BYE' });
      return;
    }
    const sdp = response.content || earlySdp;
    dialog = createDialog(context, { ...options, series, contact, sdpSession });
    if (parseRemoteMedia(sdp)) {
      options.onAnswered();
      dialog.handleAnswer(response, sdp);
    } else {
      dialog.hangUp();
      options.onRejected(488);
    }
  }

  function handleProvisional({ content = '' }: Response): void {
    const earlyMedia = parseRemoteMedia(content);
    if (earlyMedia && !isEnded) {
      earlySdp = content;
      options.onRemoteMedia(earlyMedia);
    }
  }

  function handleFailure({ status, headers }: Response): void {
    const minSessionSeconds = parseSeconds(headers['min-se']);
    if (status === 422 && minSessionSeconds && !hasRaisedInterval) {
      hasRaisedInterval = true;
      transaction = sendInvite(minSessionSeconds);
    } else {
      isEnded = true;
      options.onRejected(status);
    }
  }

  function handleResponse(response: Response): void {
    if (isSuccess(response)) {
      handleSuccess(response);
    } else if (response.status < 200) {
      handleProvisional(response);
    } else if (!isEnded) {
      handleFailure(response);
    }
  }

  return {
    hangUp() {
      isEnded = true;
      transaction.cancel();
      dialog?.hangUp();
    },
  };
}
