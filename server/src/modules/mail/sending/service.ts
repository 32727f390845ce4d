import { DAY_MS, HOUR_MS } from '../../../../../common/clock';
import { AppError } from '../../../../../common/errors';
import type { OutgoingMail } from '../../../../../common/wire/mail';
import { MAX_MAIL_RECIPIENTS } from '../../../../../common/wire/mailContent';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { RateLimit } from '../../../services/rateLimits';
import type { RelayClient } from '../../../services/smtp/relayClient';
import { encryptStream } from '../../../services/streamCipher';
import type { LinesModule } from '../../lines';
import type { Delivery } from '../mailbox/delivery';
import { hasStoredMail, lockAccounts, updateMail } from '../mailbox/repository';
import { createComposer } from './composeMessage';
import { buildDeliveryResult, createOutgoingQueue } from './outgoingQueue';
import { storeCopies } from './storeCopies';
import type { AddressLine, Submission } from './storeCopies';
import { deleteUploads, requireUploads } from './uploads';

/** Counted in recipients. */
export const SENDING_LIMITS: RateLimit[] = [
  { name: 'mailRecipientsHourly', maxCount: 50, windowMs: HOUR_MS },
  { name: 'mailRecipientsDaily', maxCount: 200, windowMs: DAY_MS },
];

/** Counted in attempts, because a refused send refunds its recipients but has cost a composition. */
const COMPOSITION_LIMIT: RateLimit = {
  name: 'mailCompositions',
  maxCount: 300,
  windowMs: HOUR_MS,
};

interface StoredMessage {
  blobId: string;
  key: string;
}

export interface SendingService {
  /** Throws MAIL_SENDER_STOPPED unless the line is a live address of the account. */
  requireSender(accountId: string, lineId: string): Promise<AddressLine>;
  sendMail(accountId: string, mail: OutgoingMail): Promise<void>;
}

interface Dependencies {
  delivery: Delivery;
  lines: LinesModule;
  relayClient: RelayClient | null;
}

const countRecipients = ({ localRecipients, outside }: OutgoingMail): number =>
  localRecipients.length + (outside?.recipients.length ?? 0);

export function createSendingService(
  context: ServerContext,
  { delivery, lines, relayClient }: Dependencies,
): SendingService {
  const { blobs, crypto, database, rateLimits } = context;
  const outgoing = relayClient && {
    composeMessage: createComposer(context),
    enqueueMail: createOutgoingQueue(context, delivery, relayClient),
  };

  async function requireSender(
    accountId: string,
    lineId: string,
  ): Promise<AddressLine> {
    const line = await lines.findById(lineId);
    if (line?.accountId !== accountId || !line.address) {
      throw new AppError('MAIL_SENDER_STOPPED');
    }
    if (line.isSuspended) {
      throw new AppError('ADDRESS_SUSPENDED');
    }
    return { ...line, address: line.address };
  }

  async function storeOutsideMessage({
    sender,
    mail,
    chunks,
  }: Submission): Promise<StoredMessage | null> {
    if (!mail.outside) {
      return null;
    }
    if (!outgoing) {
      throw new AppError('MAIL_SENDING_UNAVAILABLE');
    }
    await rateLimits.consume(COMPOSITION_LIMIT, sender.accountId);
    const raw = await outgoing.composeMessage({
      mailId: mail.id,
      senderAddress: sender.address,
      summary: mail.outside.summary,
      chunks,
    });
    const { key, encrypted } = await encryptStream(raw);
    return { blobId: await blobs.put(encrypted), key: key.toString('base64') };
  }

  async function commitSubmission(
    transaction: Transaction,
    submission: Submission,
    message: StoredMessage | null,
  ): Promise<void> {
    const { sender, mail } = submission;
    const key = { accountId: sender.accountId, mailId: mail.id };
    const recipientLines = await lines.listByIds(
      mail.localRecipients.map(({ lineId }) => lineId),
      transaction,
    );
    await lockAccounts(
      transaction,
      [sender, ...recipientLines].map(line => line.accountId),
    );
    if (await hasStoredMail(transaction, key)) {
      return;
    }
    for (const limit of SENDING_LIMITS) {
      const count = countRecipients(mail);
      await rateLimits.consume(limit, key.accountId, { count, transaction });
    }
    const failures = await storeCopies(
      { crypto, delivery },
      transaction,
      submission,
      recipientLines,
    );
    await deleteUploads(transaction, { lineId: sender.id, mailId: mail.id });
    if (outgoing && message) {
      const recipients = [...new Set(mail.outside?.recipients)];
      await outgoing.enqueueMail(transaction, {
        ...key,
        lineId: sender.id,
        blobId: message.blobId,
        envelope: {
          sender: sender.address,
          recipients,
          failures,
          messageKey: message.key,
        },
      });
    } else {
      await updateMail(
        transaction,
        key,
        buildDeliveryResult(crypto, sender.inboxPublicKey, failures),
      );
    }
  }

  async function sendMail(
    accountId: string,
    mail: OutgoingMail,
  ): Promise<void> {
    const { id: mailId, lineId, partLengths } = mail;
    if (countRecipients(mail) === 0) {
      throw new AppError('INVALID_REQUEST', 'the mail has no recipient');
    }
    if (countRecipients(mail) > MAX_MAIL_RECIPIENTS) {
      throw new AppError('MAIL_TOO_MANY_RECIPIENTS');
    }
    if (await hasStoredMail(database, { accountId, mailId })) {
      return;
    }
    const submission = {
      mail,
      sender: await requireSender(accountId, lineId),
      chunks: await requireUploads(database, { lineId, mailId }, partLengths),
    };
    const message = await storeOutsideMessage(submission);
    await database
      .transaction()
      .execute(transaction =>
        commitSubmission(transaction, submission, message),
      );
  }

  return { requireSender, sendMail };
}
