import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import smpp from 'smpp';
import type { PduFields } from 'smpp';
import { SECOND_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import type { Config } from '../../config';
import { connectSession, createRequestSender, requestBind } from './connection';
import type { SendRequest } from './connection';
import { handleIncomingRequests } from './incomingRequests';
import type { SmppHandlers } from './incomingRequests';
import { normaliseCarrierId } from './receipts';

const KEEP_ALIVE_INTERVAL_MS = 30 * SECOND_MS;
const MIN_REBIND_DELAY_MS = 250;
const MAX_REBIND_DELAY_MS = 30 * SECOND_MS;
const THROTTLE_PAUSE_MS = SECOND_MS;
const UNBIND_TIMEOUT_MS = 2 * SECOND_MS;

const { errors } = smpp;
const THROTTLING_STATUSES = [errors.ESME_RTHROTTLED, errors.ESME_RMSGQFUL];
const TEMPORARY_STATUSES = [
  ...THROTTLING_STATUSES,
  errors.ESME_RSYSERR,
  errors.ESME_RINVBNDSTS,
  errors.ESME_RX_T_APPN,
];

export interface SmppLink {
  start(): void;
  isBound(): boolean;
  /** Resolves to the carrier's id. An `AppError` is a permanent refusal; any other error is temporary. */
  submitSegment(fields: PduFields): Promise<string>;
  close(): Promise<void>;
}

interface Options {
  url: string;
  config: Config;
  logger: Logger;
  handlers: SmppHandlers;
  onBound(): void;
}

/** One transceiver bind, replaced whenever it closes or stops answering. */
export function createSmppLink(options: Options): SmppLink {
  const { config, logger, handlers } = options;
  let sendBoundRequest: SendRequest | undefined;
  let closeSession: (() => Promise<void>) | undefined;
  let rebindTimer: NodeJS.Timeout | undefined;
  let rebindDelayMs = MIN_REBIND_DELAY_MS;
  let nextSubmitAt = 0;
  let isClosed = false;

  const logFailure = (error: unknown): void =>
    logger.warn({ err: error }, 'SMPP link failed');

  async function bindSession(): Promise<void> {
    const session = connectSession(options.url);
    const sendRequest = createRequestSender(session);
    const finishDeliveries = handleIncomingRequests({
      session,
      sendRequest,
      handlers,
      logger,
      hasDecimalReceiptIds: config.SMPP_DECIMAL_RECEIPT_IDS,
    });
    const keepAliveTimer = setInterval(
      () => sendRequest('enquire_link').catch(logFailure),
      KEEP_ALIVE_INTERVAL_MS,
    );
    function abortSession(error: unknown): void {
      logFailure(error);
      session.destroy();
    }
    session.on('error', abortSession);
    session.once('close', () => {
      clearInterval(keepAliveTimer);
      sendBoundRequest = undefined;
      if (!isClosed) {
        rebindTimer = setTimeout(bindSession, rebindDelayMs);
        rebindDelayMs = Math.min(2 * rebindDelayMs, MAX_REBIND_DELAY_MS);
      }
    });
    closeSession = async () => {
      const timer = setTimeout(() => session.destroy(), UNBIND_TIMEOUT_MS);
      await finishDeliveries();
      await sendBoundRequest?.('unbind').catch(logFailure);
      clearTimeout(timer);
      session.destroy();
      await finishDeliveries();
    };

    try {
      const { command_status: status } = await requestBind(sendRequest, config);
      if (status !== errors.ESME_ROK) {
        logger.error({ status }, 'the carrier refused the SMPP bind');
        session.destroy();
        return;
      }
      rebindDelayMs = MIN_REBIND_DELAY_MS;
      sendBoundRequest = sendRequest;
      options.onBound();
    } catch (error) {
      abortSession(error);
    }
  }

  async function waitForSubmitSlot(): Promise<void> {
    const now = performance.now();
    const delayMs = Math.max(0, nextSubmitAt - now);
    nextSubmitAt = now + delayMs + SECOND_MS / config.SMPP_SUBMITS_PER_SECOND;
    if (delayMs > 0) {
      await sleep(delayMs);
    }
  }

  async function submitSegment(fields: PduFields): Promise<string> {
    await waitForSubmitSlot();
    if (!sendBoundRequest) {
      throw new Error('the SMPP link is not bound');
    }
    const { command_status: status, message_id: carrierId = '' } =
      await sendBoundRequest('submit_sm', {
        ...fields,
        registered_delivery: 1,
      });
    if (status === errors.ESME_ROK) {
      return normaliseCarrierId(carrierId);
    }
    logger.warn({ status }, 'the carrier refused submit_sm');
    if (THROTTLING_STATUSES.includes(status)) {
      nextSubmitAt = Math.max(
        nextSubmitAt,
        performance.now() + THROTTLE_PAUSE_MS,
      );
    }
    if (TEMPORARY_STATUSES.includes(status)) {
      throw new Error('submit_sm_resp has a temporary command_status');
    }
    throw new AppError(
      status === errors.ESME_RINVDSTADR
        ? 'TEXT_UNDELIVERABLE'
        : 'TEXT_REJECTED',
    );
  }

  return {
    start: bindSession,
    isBound: () => sendBoundRequest !== undefined,
    submitSegment,
    async close() {
      isClosed = true;
      clearTimeout(rebindTimer);
      await closeSession?.();
    },
  };
}
