import { getErrorCode, isRetryableError } from '../../../../common/errors';
import type { TextOutcome } from '../../../../common/wire/texts';
import type { ServerContext } from '../../context';
import { createCarrierClient } from '../../services/mm4/client';
import { startMm4Listener } from '../../services/mm4/listener';
import type { Mm4Listener } from '../../services/mm4/listener';
import { MM4_TYPES } from '../../services/mm4/messages';
import type { Mm4Message } from '../../services/mm4/messages';
import type { TextFiles } from './files/store';
import type { Receiver } from './incoming/receiver';
import { createDispatcher } from './outgoing/dispatcher';
import type { Outcomes } from './outgoing/outcomes';
import { decryptContent } from './outgoing/queue';
import type { ClaimedText } from './outgoing/queue';

const WINDOW_SIZE = 4;

const OUTCOME_BY_REPORT_STATUS = new Map<string, TextOutcome>([
  ['retrieved', 'delivered'],
  ['forwarded', 'delivered'],
  ['expired', 'TEXT_EXPIRED'],
  ['rejected', 'TEXT_REJECTED'],
  ['unrecognised', 'TEXT_UNDELIVERABLE'],
]);

interface Dependencies {
  files: TextFiles;
  outcomes: Outcomes;
  receiver: Receiver;
}

function findOutcome({
  type,
  status = '',
}: Mm4Message): TextOutcome | undefined {
  if (type === MM4_TYPES.deliveryReport) {
    return OUTCOME_BY_REPORT_STATUS.get(status.toLowerCase());
  }
  return type === MM4_TYPES.forwardResponse && /^error/i.test(status)
    ? 'TEXT_REJECTED'
    : undefined;
}

/** Joins this process's MM4 listener and client to the shared queue. */
export function connectMmsCarrier(
  context: ServerContext,

  { files, outcomes, receiver }: Dependencies,
): void {
  const { config, crypto, lifecycle, logger } = context;
  const { MM4_TLS_CERT_FILE: certFile, MM4_TLS_KEY_FILE: keyFile } = config;
  const client = createCarrierClient(config);
  let listener: Mm4Listener | undefined;

  /** The ids are the same on a repeat, so that the carrier can drop it. */
  async function sendText(text: ClaimedText): Promise<void> {
    const content = decryptContent(crypto, text);
    await client.sendMessage(
      {
        type: MM4_TYPES.forward,
        transactionId: text.id,
        messageId: text.id,
        responseAddress: client.systemAddress,
        from: content.from,
        to: content.members,
        text: content.text,
        files: content.file ? [await files.loadForMms(content.file)] : [],
      },
      content.to,
    );
    await outcomes.recordAcceptance(text, {
      carrierId: text.id,
      acceptedSegmentCount: 1,
      isLast: true,
    });
  }

  /** If the response cannot be sent, the carrier repeats the request, which is then recognised. */
  async function receiveMessage(
    message: Mm4Message,
    recipients: string[],
  ): Promise<void> {
    const outcome = findOutcome(message);
    if (outcome) {
      await outcomes.recordReceipt('mms', message.messageId, outcome);
    }
    if (message.type === MM4_TYPES.forward) {
      for (const recipient of recipients) {
        await receiver.receiveMms(message, recipient);
      }
    }
    await client.sendResponse(message).catch(error => {
      if (isRetryableError(getErrorCode(error))) {
        throw error;
      }
      logger.warn('the carrier refused an MM4 response');
    });
  }

  const dispatcher = createDispatcher(context, outcomes, {
    channel: 'mms',
    windowSize: WINDOW_SIZE,
    isReady: () => true,
    sendText,
  });

  lifecycle.onStart(async () => {
    listener = await startMm4Listener({
      host: config.MM4_HOST ?? config.HOST,
      port: config.MM4_PORT,
      domain: config.MM4_DOMAIN,
      certificateFiles: certFile && keyFile ? { certFile, keyFile } : undefined,
      allowedNetworks: config.MM4_CARRIER_NETWORKS,
      receiveMessage,
      onError: error => logger.warn({ err: error }, 'MM4 request failed'),
    });
    dispatcher.start();
  });
  lifecycle.onStop(async () => {
    await dispatcher.stop();
    await listener?.close();
  });
}
