import { getDialogKey, rejectIfUnacceptable } from './dialog';
import type { Dialog } from './dialog';
import { receiveCall } from './incomingCall';
import { CAPABILITY_HEADERS } from './messages';
import { placeCall } from './outgoingCall';
import { startRegistration } from './registration';
import type { ServerTransaction } from './serverTransactions';
import { startSipStack } from './stack';
import type { IncomingSipCall, SipOptions, SipUserAgent } from './types';

const DIALOG_METHODS = ['INVITE', 'UPDATE', 'BYE'];

export async function startSipUserAgent(
  options: SipOptions,
  onIncomingCall: (call: IncomingSipCall) => Promise<void>,
): Promise<SipUserAgent> {
  const dialogs = new Map<string, Dialog>();
  const stack = await startSipStack(options, transaction => {
    try {
      routeTransaction(transaction);
    } catch (error) {
      options.onError(error);
      transaction.respond(500);
    }
  });

  function handleInvite(transaction: ServerTransaction): void {
    const call = receiveCall({ stack, dialogs }, transaction);
    onIncomingCall(call).catch(error => {
      options.onError(error);
      call.reject(503);
    });
  }

  function routeTransaction(transaction: ServerTransaction): void {
    const { method, headers } = transaction.request;
    const dialog = dialogs.get(
      getDialogKey(headers['call-id'], headers.to, headers.from),
    );
    if (headers.to.params?.tag && !dialog) {
      transaction.respond(481);
    } else if (!DIALOG_METHODS.includes(method)) {
      const status = method === 'OPTIONS' ? 200 : 405;
      transaction.respond(status, { headers: CAPABILITY_HEADERS });
    } else if (dialog) {
      dialog.handleTransaction(transaction);
    } else if (method !== 'INVITE') {
      transaction.respond(481);
    } else if (!rejectIfUnacceptable(transaction)) {
      handleInvite(transaction);
    }
  }

  if (options.shouldRegister && options.credentials) {
    startRegistration(stack, options.credentials.user);
  }

  return {
    placeCall: callOptions => placeCall({ stack, dialogs }, callOptions),
    getDialogCount: () => dialogs.size,
    close: stack.close,
  };
}
