import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '../../../../../common/clock';
import { encodeJson } from '../../../../../common/encoding';
import { AppError } from '../../../../../common/errors';
import type { OutgoingMail } from '../../../../../common/wire/mail';
import { MAX_MAIL_RECIPIENTS } from '../../../../../common/wire/mailContent';
import type {
  MailFailure,
  MailSender,
} from '../../../../../common/wire/mailContent';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../services/database';
import type { RateLimit } from '../../../services/rateLimits';
import type { RelayClient } from '../../../services/smtp/relayClient';
import type { LinesModule, LiveLine } from '../../lines';
import type { Delivery, NewMail } from '../mailbox/delivery';
import { hasStoredMail, lockAccounts, updateMail } from '../mailbox/repository';
import type { StoredChunk } from '../tables';
import { createComposer } from './composeMessage';
import { buildDeliveryResult, createOutgoingQueue } from './outgoingQueue';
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

type AddressLine = LiveLine & { address: string };

interface Submission {
  sender: AddressLine;
  mail: OutgoingMail;
  chunks: StoredChunk[];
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
    return { ...line, address: line.address };
  }

  /** Resolves to the id of a blob that holds the MIME message under the server key. */
  async function storeOutsideMessage({
    sender,
    mail,
    chunks,
  }: Submission): Promise<string | null> {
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
    return blobs.put(crypto.encrypt(raw));
  }

  function buildCopy(
    { sender, chunks }: Submission,
    line: LiveLine,
    sealedSummary: string,
  ): NewMail {
    const { address, id: lineId, identityPublicKey } = sender;
    const statement: MailSender = { address, lineId, identityPublicKey };
    return {
      line,
      senderAddress: address,
      isPromotion: false,
      chunks,
      fields: {
        id: randomUUID(),
        sealedSummary: Buffer.from(sealedSummary, 'base64'),
        sealedSender: crypto.sealToInbox(
          line.inboxPublicKey,
          encodeJson(statement),
        ),
      },
    };
  }

  /** Stores the Sent copy and each local recipient's, and resolves to the recipients that failed. */
  async function storeCopies(
    transaction: Transaction,
    submission: Submission,
    recipientLines: LiveLine[],
  ): Promise<MailFailure[]> {
    const { sender, mail } = submission;
    const sentCopy = buildCopy(submission, sender, mail.sealedSummary);
    sentCopy.fields.id = mail.id;
    sentCopy.fields.deliveryStatus = 'sending';
    const copies: NewMail[] = [];
    const failures: MailFailure[] = [];
    for (const { address, lineId, sealedSummary } of mail.localRecipients) {
      const line = recipientLines.find(({ id }) => id === lineId);
      if (line?.address !== address.toLowerCase()) {
        failures.push({ address, code: 'MAIL_ADDRESS_UNKNOWN' });
      } else if (!copies.some(copy => copy.line === line)) {
        copies.push(buildCopy(submission, line, sealedSummary));
      }
    }
    const [sentOutcome, ...outcomes] = await delivery.deliverMails(
      transaction,
      [sentCopy, ...copies],
    );
    if (sentOutcome !== 'stored') {
      throw new AppError(
        sentOutcome === 'full' ? 'MAIL_STORAGE_FULL' : 'MAIL_SENDER_STOPPED',
      );
    }
    outcomes.forEach((outcome, index) => {
      if (outcome !== 'stored') {
        failures.push({
          address: copies[index].line.address!,
          code:
            outcome === 'full' ? 'MAIL_RECIPIENT_FULL' : 'MAIL_ADDRESS_UNKNOWN',
        });
      }
    });
    return failures;
  }

  async function commitSubmission(
    transaction: Transaction,
    submission: Submission,
    blobId: string | null,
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
    const failures = await storeCopies(transaction, submission, recipientLines);
    await deleteUploads(transaction, { lineId: sender.id, mailId: mail.id });
    if (outgoing && blobId) {
      const recipients = [...new Set(mail.outside?.recipients)];
      await outgoing.enqueueMail(transaction, {
        ...key,
        lineId: sender.id,
        blobId,
        envelope: { sender: sender.address, recipients, failures },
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
    const blobId = await storeOutsideMessage(submission);
    await database
      .transaction()
      .execute(transaction =>
        commitSubmission(transaction, submission, blobId),
      );
  }

  return { requireSender, sendMail };
}
