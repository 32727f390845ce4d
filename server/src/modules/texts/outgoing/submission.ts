import { MINUTE_MS } from '../../../../../common/clock';
import { AppError } from '../../../../../common/errors';
import { requireRecipientNumber } from '../../../../../common/recipients';
import { fitsOneText, planText } from '../../../../../common/texting';
import type { OutgoingText } from '../../../../../common/wire/texts';
import { isMmsEnabled, isTextingEnabled } from '../../../config/texts';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { TextFiles } from '../files/store';
import type { IncomingDelivery, PreparedDelivery } from '../incoming/delivery';
import { listStockedNumbers } from '../numberLines';
import type { NumberLine } from '../numberLines';
import type { CarrierChannel } from '../tables';
import type { TextsDependencies } from '../types';
import { lockAccountTexts } from './outcomes';
import { encryptContent, textQueuedTopic } from './queue';
import type { QueuedContent } from './queue';

/** Counts recipients, for each account. */
export const TEXTS_LIMIT = { name: 'texts', maxCount: 60, windowMs: MINUTE_MS };

type RoutedText =
  | { channel: CarrierChannel; content: QueuedContent }
  /** `delivery` is null if the recipient blocks the sender, who is not told. */
  | { channel: 'internal'; delivery: PreparedDelivery | null };

/** Charges and queues a text for all of its recipients, or for none. */
export type SubmitText = (
  accountId: string,
  lineId: string,
  text: OutgoingText,
) => Promise<void>;

interface Dependencies extends TextsDependencies {
  files: TextFiles;
  incoming: IncomingDelivery;
}

export function createSubmission(
  { bus, clock, config, crypto, database, rateLimits }: ServerContext,
  { credit, files, incoming, lines }: Dependencies,
): SubmitText {
  async function requireNumberLine(
    accountId: string,
    lineId: string,
  ): Promise<NumberLine> {
    const line = await lines.requireOwned(accountId, lineId);
    if (!line.e164) {
      throw new AppError('PERSONA_HAS_NO_NUMBER', 'lineId names an address');
    }
    if (line.isSuspended) {
      throw new AppError('NUMBER_SUSPENDED');
    }
    const [number] = await listStockedNumbers(database, [line.e164]);
    return { ...line, ...number };
  }

  async function routeText(
    sender: NumberLine,
    channel: CarrierChannel,
    content: QueuedContent,
  ): Promise<RoutedText> {
    const recipient = await lines.findByNumber(content.to);
    if (!recipient) {
      return { channel, content };
    }
    const delivery = await incoming.prepareDelivery(recipient, {
      ...content,
      senderLineId: sender.id,
      files: content.file ? [await files.loadForMms(content.file)] : [],
    });
    return { channel: 'internal', delivery };
  }

  async function routeMessage(
    line: NumberLine,
    request: OutgoingText,
  ): Promise<RoutedText[]> {
    const { file } = request;
    // Sorted, so that a retry gives each recipient the same index.
    const recipients = [
      ...new Set(request.to.map(input => requireRecipientNumber(input, line))),
    ].sort();
    if (!isTextingEnabled(config)) {
      throw new AppError('TEXTING_UNAVAILABLE', 'SMPP_URL is not set');
    }
    if (!line.hasSms) {
      throw new AppError('NUMBER_CANNOT_TEXT');
    }
    if (!request.text && !file) {
      throw new AppError('INVALID_REQUEST', 'text is empty and file is null');
    }
    const plan = planText(
      line.hasMms && isMmsEnabled(config),
      recipients.length,
      file,
    );
    const text =
      file && plan.usesLink
        ? `${request.text}\n${files.buildLink(file)}`.trim()
        : request.text;
    if (plan.protocol === 'sms' && !fitsOneText(text)) {
      throw new AppError('TEXT_TOO_LONG');
    }
    await rateLimits.consume(TEXTS_LIMIT, line.accountId, {
      count: recipients.length,
    });
    const routedTexts: RoutedText[] = [];
    for (const to of recipients) {
      routedTexts.push(
        await routeText(line, plan.protocol, {
          from: line.e164,
          to,
          members: plan.isSeparate ? [to] : recipients,
          text,
          file: plan.usesLink ? null : file,
        }),
      );
    }
    return routedTexts;
  }

  async function storeText(
    transaction: Transaction,
    key: {
      accountId: string;
      lineId: string;
      messageId: string;
      recipientIndex: number;
    },
    text: RoutedText,
  ): Promise<void> {
    const { accountId, lineId } = key;
    const now = new Date(clock.now());
    const inserted = await transaction
      .insertInto('outgoingTexts')
      .values({
        ...key,
        channel: text.channel,
        nextAttemptAt: now,
        queuedAt: now,
        ...(text.channel === 'internal'
          ? { state: 'sent' }
          : {
              state: 'queued',
              threadHash: crypto.computeKeyedHash(
                'text-thread',
                lineId + text.content.to,
              ),
              encryptedContent: encryptContent(crypto, text.content),
            }),
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      return;
    }
    if (text.channel === 'internal') {
      await text.delivery?.store(transaction);
    } else {
      await credit.chargeText(
        { accountId, chargeId: inserted.id, e164: text.content.to },
        transaction,
      );
    }
  }

  return async (accountId, lineId, request) => {
    const texts = await routeMessage(
      await requireNumberLine(accountId, lineId),
      request,
    );
    const key = { accountId, lineId, messageId: request.id };
    await database.transaction().execute(async transaction => {
      await lockAccountTexts(transaction, crypto, accountId);
      if (!(await lines.lockLine(transaction, lineId))) {
        throw new AppError('NOT_FOUND', 'lineId was deleted');
      }
      await transaction
        .deleteFrom('outgoingTexts')
        .where('lineId', '=', lineId)
        .where('messageId', '=', request.id)
        .where('state', '=', 'failed')
        .execute();
      for (const [recipientIndex, text] of texts.entries()) {
        await storeText(transaction, { ...key, recipientIndex }, text);
      }
      await bus.publish(textQueuedTopic, null, { transaction });
    });
  };
}
