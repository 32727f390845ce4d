import type { Request } from 'sip';
import { createDialog } from './dialog';
import type { Dialog, DialogContext } from './dialog';
import { listTokens, SDP_HEADERS } from './messages';
import { getUriUser, isPhoneNumber } from './numbers';
import { createSdpSession, parseRemoteMedia } from './sdp';
import type { ServerTransaction } from './serverTransactions';
import type { IncomingSipCall, SipCallListener } from './types';

/** A registered trunk puts `trunkUser` in the request URI and the number in To. */
function getCalledUser({ uri, headers }: Request, trunkUser?: string): string {
  const user = getUriUser(uri);
  return user !== trunkUser && isPhoneNumber(user)
    ? user
    : getUriUser(headers.to.uri);
}

/** Older switches mark a withheld number only in Remote-Party-ID. */
const isCallerWithheld = (request: Request): boolean =>
  listTokens(request, 'privacy').some(
    level => level === 'id' || level === 'user',
  ) ||
  listTokens(request, 'remote-party-id').some(token =>
    /^privacy=(full|uri)/.test(token),
  );

export function receiveCall(
  context: DialogContext,
  transaction: ServerTransaction,
): IncomingSipCall {
  const { request, source, localTag, respond } = transaction;
  const { headers, content: offer = '' } = request;
  const to = getCalledUser(request, context.stack.options.credentials?.user);
  const contact = context.stack.buildContact(
    isPhoneNumber(to) ? to : 'anonymous',
  );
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
    from: isCallerWithheld(request) ? null : getUriUser(headers.from.uri),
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
