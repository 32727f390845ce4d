import type { ServerContext } from '../../context';
import { createSmppLink } from '../../services/smpp/link';
import {
  buildAddressFields,
  buildSegmentFields,
} from '../../services/smpp/messages';
import type { Receiver } from './incoming/receiver';
import { createDispatcher } from './outgoing/dispatcher';
import type { Outcomes } from './outgoing/outcomes';
import { decryptContent } from './outgoing/queue';
import type { ClaimedText } from './outgoing/queue';

interface Dependencies {
  outcomes: Outcomes;
  receiver: Receiver;
}

/** Joins this process's SMPP bind to the shared queue. */
export function connectSmsCarrier(
  context: ServerContext,
  url: string,
  { outcomes, receiver }: Dependencies,
): void {
  const { config, crypto, lifecycle, logger } = context;

  /** Resumes after the last segment that the carrier is known to have accepted. */
  async function sendText(text: ClaimedText): Promise<void> {
    const content = decryptContent(crypto, text);
    const addressFields = buildAddressFields(content.from, content.to);
    const segments = buildSegmentFields(content.text, text.sequence);
    let { acceptedSegmentCount } = text;
    for (const segment of segments.slice(acceptedSegmentCount)) {
      const carrierId = await link.submitSegment({
        ...addressFields,
        ...segment,
      });
      acceptedSegmentCount += 1;
      const isLast = acceptedSegmentCount === segments.length;
      if (
        !(await outcomes.recordAcceptance(text, {
          carrierId,
          acceptedSegmentCount,
          isLast,
        }))
      ) {
        return;
      }
    }
  }

  const link = createSmppLink({
    url,
    config,
    logger,
    handlers: {
      ...receiver,
      receiveReceipt: ({ carrierId, outcome }) =>
        outcomes.recordReceipt('sms', carrierId, outcome),
    },
    onBound: () => dispatcher.requestDispatch(),
  });
  const dispatcher = createDispatcher(context, outcomes, {
    channel: 'sms',
    windowSize: config.SMPP_WINDOW_SIZE,
    isReady: link.isBound,
    sendText,
  });

  context.metrics.addGauge({
    name: 'smpp_bound',
    help: '1 while this process is bound to the SMS carrier.',
    readValue: () => Number(link.isBound()),
  });
  lifecycle.onStart(() => {
    dispatcher.start();
    link.start();
  });
  lifecycle.onStop(async () => {
    await dispatcher.stop();
    await link.close();
  });
}
