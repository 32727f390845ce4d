import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import smpp from 'smpp';
import type { Pdu, Session } from 'smpp';
import type { SendRequest } from './connection';
import { isReceipt, parseIncomingSms } from './messages';
import type { IncomingSms } from './messages';
import { parseReceipt } from './receipts';
import type { Receipt } from './receipts';

const MAX_CONCURRENT_DELIVERIES = 100;
const CONFIRMATION_DELAY_MS = 250;

/** Each method commits before it resolves. A rejection makes the carrier retry. */
export interface SmppHandlers {
  /** Resolves to a delivery id, or to null if nothing was stored. */
  receiveSms(
    sms: IncomingSms,
    sessionId: string,
    closeSignal: AbortSignal,
  ): Promise<string | null>;
  /** The carrier has read the answers to these deliveries and will not repeat them. */
  confirmDeliveries(deliveryIds: string[]): Promise<void>;
  receiveReceipt(receipt: Receipt): Promise<void>;
}

interface Options {
  session: Session;
  sendRequest: SendRequest;
  handlers: SmppHandlers;
  hasDecimalReceiptIds: boolean;
  logger: Logger;
}

/** Answers the carrier's requests. The returned function waits for those in progress. */
export function handleIncomingRequests(options: Options): () => Promise<void> {
  const { session, sendRequest, handlers, logger } = options;
  const sessionId = randomUUID();
  const lastTaskByKey = new Map<string, Promise<void>>();
  const unconfirmedIds: string[] = [];
  let activeCount = 0;
  let confirmationTimer: NodeJS.Timeout | undefined;
  const closure = new AbortController();

  /** TCP keeps order, so an answered enquire_link proves that earlier answers arrived. */
  async function confirmAnswers(): Promise<void> {
    clearTimeout(confirmationTimer);
    confirmationTimer = undefined;
    const deliveryIds = unconfirmedIds.splice(0);
    if (deliveryIds.length === 0 || closure.signal.aborted) {
      return;
    }
    try {
      await sendRequest('enquire_link');
      await handlers.confirmDeliveries(deliveryIds);
    } catch (error) {
      logger.warn({ err: error }, 'SMPP answers were not confirmed');
    }
  }

  async function storeDelivery(pdu: Pdu): Promise<string | null> {
    if (isReceipt(pdu)) {
      const receipt = parseReceipt(pdu, options.hasDecimalReceiptIds);
      if (receipt) {
        await handlers.receiveReceipt(receipt);
      }
      return null;
    }
    const sms = parseIncomingSms(pdu);
    return sms && handlers.receiveSms(sms, sessionId, closure.signal);
  }

  async function answerDelivery(pdu: Pdu): Promise<void> {
    // The carrier repeats unanswered deliveries on its next session.
    if (closure.signal.aborted) {
      return;
    }
    try {
      const deliveryId = await storeDelivery(pdu);
      session.send(pdu.response());
      if (deliveryId) {
        unconfirmedIds.push(deliveryId);
        confirmationTimer ??= setTimeout(
          confirmAnswers,
          CONFIRMATION_DELAY_MS,
        ).unref();
      }
    } catch (error) {
      logger.warn({ err: error }, 'SMPP delivery deferred');
      session.send(
        pdu.response({ command_status: smpp.errors.ESME_RX_T_APPN }),
      );
    }
  }

  /** Deliveries to one number run in order. */
  function enqueueDelivery(pdu: Pdu): void {
    const key = `${isReceipt(pdu)}:${pdu.destination_addr}`;
    activeCount += 1;
    if (activeCount >= MAX_CONCURRENT_DELIVERIES) {
      session.pause();
    }
    const task = (lastTaskByKey.get(key) ?? Promise.resolve()).then(
      async () => {
        await answerDelivery(pdu);
        if (lastTaskByKey.get(key) === task) {
          lastTaskByKey.delete(key);
        }
        activeCount -= 1;
        session.resume();
      },
    );
    lastTaskByKey.set(key, task);
  }

  session.once('close', () => closure.abort());
  session.on('deliver_sm', enqueueDelivery);
  session.on('data_sm', enqueueDelivery);
  // The response to an unknown command is a generic_nack.
  for (const command of ['enquire_link', 'unbind', 'unknown']) {
    session.on(command, (pdu: Pdu) => session.send(pdu.response()));
  }
  session.on('unbind', () => session.close());

  return async () => {
    await Promise.all(lastTaskByKey.values());
    await confirmAnswers();
  };
}
