import { createDialog } from './dialog';
import type { Dialog, DialogContext } from './dialog';
import { listTokens, SDP_HEADERS } from './messages';
import { getHomeCountry, parseUriNumber } from './numbers';
import { createSdpSession, parseRemoteMedia } from './sdp';
import type { ServerTransaction } from './serverTransactions';
import type { IncomingSipCall, SipCallListener } from './types';

export function receiveCall(
  context: DialogContext,
  transaction: ServerTransaction,
): IncomingSipCall {
  const { request, source, localTag, respond } = transaction;
  const { headers, content: offer = '' } = request;
  // A registered trunk puts our user name in the request URI and the number in To.
  const isAddressedToUser = String(request.uri).includes(
    `:${context.stack.options.credentials?.user}@`,
  );
  const to =
    (isAddressedToUser ? null : parseUriNumber(request.uri)) ??
    parseUriNumber(headers.to.uri);
  const isWithheld = listTokens(request, 'privacy').some(
    level => level === 'id' || level === 'user',
  );
  const contact = context.stack.buildContact(to ?? 'anonymous');
  let listener: Partial<SipCallListener> = {};
  let dialog: Dialog | undefined;
  let isEnded = false;

  function handleRemoteEnd(): void {
    isEnded = true;
    listener.onEnded?.();
  }

  function endCall(status: number): void {
    isEnded = true;
    respond(status);
    dialog?.hangUp();
  }

  transaction.onCancel = () => {
    if (!dialog && !isEnded) {
      respond(487);
      handleRemoteEnd();
    }
  };
  respond(100);

  return {
    from:
      isWithheld || !to
        ? null
        : parseUriNumber(headers.from.uri, getHomeCountry(to)),
    to,
    offeredMedia: parseRemoteMedia(offer),
    isEnded: () => isEnded,
    setListener(newListener) {
      listener = newListener;
    },
    ring(earlyMedia) {
      const dialogHeaders = {
        contact,
        'record-route': headers['record-route'],
      };
      if (earlyMedia && offer) {
        respond(183, {
          headers: { ...dialogHeaders, ...SDP_HEADERS },
          content: createSdpSession(earlyMedia).buildAnswer(offer),
        });
      } else {
        respond(180, { headers: dialogHeaders });
      }
    },
    answer(localMedia) {
      if (isEnded || dialog) {
        return;
      }
      dialog = createDialog(context, {
        series: {
          callId: headers['call-id'],
          from: { ...headers.to, params: { tag: localTag } },
          to: headers.from,
          uri: headers.from.uri,
          route: headers['record-route'],
          target: source,
          sequence: 0,
        },
        contact,
        sdpSession: createSdpSession(localMedia),
        onRemoteMedia: media => listener.onRemoteMedia?.(media),
        onEnded: handleRemoteEnd,
      });
      dialog.handleTransaction(transaction);
    },
    reject: endCall,
    hangUp: () => endCall(480),
  };
}
