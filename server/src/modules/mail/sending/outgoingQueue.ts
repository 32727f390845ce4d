import { z } from 'zod';
import { DAY_MS } from '../../../../../common/clock';
import { decodeJson, encodeJson } from '../../../../../common/encoding';
import type { MailFailure } from '../../../../../common/wire/mailContent';
import type { ServerContext } from '../../../context';
import { toBuffer } from '../../../services/crypto';
import type { ServerCrypto } from '../../../services/crypto';
import type { Transaction } from '../../../services/database';
import { isUnexpired } from '../../../services/database/expiry';
import type {
  RelayClient,
  RelayRefusal,
} from '../../../services/smtp/relayClient';
import { decryptStream } from '../../../services/streamCipher';
import type { Delivery } from '../mailbox/delivery';
import { lockAccounts, updateMail } from '../mailbox/repository';
import type { MailKey, MailsTable } from '../tables';

interface Envelope {
  sender: string;
  /** Those that the relay has neither accepted nor refused for good. */
  recipients: string[];
  failures: MailFailure[];
  /** The base64 STREAM key of the blob that holds the MIME message. */
  messageKey: string;
}

interface QueuedMail extends MailKey {
  lineId: string;
  blobId: string;
  envelope: Envelope;
}

export type EnqueueMail = (
  transaction: Transaction,
  mail: QueuedMail,
) => Promise<void>;

/** The Sent copy's fields once every recipient has a result. */
export function buildDeliveryResult(
  crypto: ServerCrypto,
  inboxPublicKey: string,
  failures: MailFailure[],
): Pick<MailsTable, 'deliveryStatus' | 'sealedFailures'> {
  return failures.length === 0
    ? { deliveryStatus: 'sent', sealedFailures: null }
    : {
        deliveryStatus: 'failed',
        sealedFailures: crypto.sealToInbox(
          inboxPublicKey,
          encodeJson(failures),
        ),
      };
}

function getFailureCode(refusal: RelayRefusal): MailFailure['code'] {
  if (!refusal.isPermanent) {
    return 'MAIL_DELIVERY_TIMEOUT';
  }
  if (/\b5\.1\.(1|2|10)\b/.test(refusal.response)) {
    return 'MAIL_ADDRESS_UNKNOWN';
  }
  return /\b5\.2\.2\b/.test(refusal.response)
    ? 'MAIL_RECIPIENT_FULL'
    : 'MAIL_REJECTED';
}

const toFailure = (refusal: RelayRefusal): MailFailure => ({
  address: refusal.recipient,
  code: getFailureCode(refusal),
});

export function createOutgoingQueue(
  { blobs, clock, crypto, database, jobs, logger }: ServerContext,
  delivery: Delivery,
  relayClient: RelayClient,
): EnqueueMail {
  /** An unreachable relay or blob store counts as a temporary refusal of every recipient. */
  async function attemptDelivery(
    envelope: Envelope,
    blobId: string,
  ): Promise<RelayRefusal[]> {
    try {
      const encryptedMessage = await blobs.get(blobId);
      if (!encryptedMessage) {
        throw new Error('the blob of a queued mail is missing');
      }
      const raw = await decryptStream(
        Buffer.from(envelope.messageKey, 'base64'),
        toBuffer(encryptedMessage),
      );
      return await relayClient.sendMessage(envelope, raw);
    } catch (error) {
      logger.warn({ err: error }, 'mail could not be handed to the relay');
      return envelope.recipients.map(recipient => ({
        recipient,
        isPermanent: false,
        response: '',
      }));
    }
  }

  async function sendQueuedMail(
    key: MailKey,
    { isLastAttempt }: { isLastAttempt: boolean },
  ): Promise<void> {
    const mail = await database
      .selectFrom('queuedMails')
      .where(where =>
        where.and({
          'queuedMails.accountId': key.accountId,
          mailId: key.mailId,
        }),
      )
      .innerJoin('lines', 'lines.id', 'queuedMails.lineId')
      .innerJoin('personas', 'personas.id', 'lines.personaId')
      .where(isUnexpired('personas', clock.now()))
      .selectAll('queuedMails')
      .select(['lines.inboxPublicKey', 'lines.isSuspended'])
      .executeTakeFirst();
    if (!mail) {
      return;
    }
    const { lineId, inboxPublicKey, encryptedEnvelope } = mail;
    const envelope = decodeJson(crypto.decrypt(encryptedEnvelope)) as Envelope;
    if (mail.isSuspended) {
      for (const address of envelope.recipients) {
        envelope.failures.push({ address, code: 'ADDRESS_SUSPENDED' });
      }
    }
    const refusals = mail.isSuspended
      ? []
      : await attemptDelivery(envelope, mail.blobId);
    const canRetry =
      !isLastAttempt && clock.now() < mail.queuedAt.getTime() + DAY_MS;
    envelope.recipients = [];
    for (const refusal of refusals) {
      if (canRetry && !refusal.isPermanent) {
        envelope.recipients.push(refusal.recipient);
      } else {
        envelope.failures.push(toFailure(refusal));
      }
    }

    if (envelope.recipients.length > 0) {
      await database
        .updateTable('queuedMails')
        .set({ encryptedEnvelope: crypto.encrypt(encodeJson(envelope)) })
        .where(where => where.and(key))
        .execute();
      throw new Error(`${envelope.recipients.length} recipients were deferred`);
    }
    await database.transaction().execute(async transaction => {
      await lockAccounts(transaction, [key.accountId]);
      await transaction
        .deleteFrom('queuedMails')
        .where(where => where.and(key))
        .execute();
      await updateMail(
        transaction,
        key,
        buildDeliveryResult(crypto, inboxPublicKey, envelope.failures),
      );
      await delivery.announceChange(transaction, { lineId, isSilent: true });
    });
  }

  const task = jobs.defineTask({
    name: 'sendMail',
    role: 'mail',
    payload: z.object({ accountId: z.string(), mailId: z.string() }),
    run: sendQueuedMail,
  });

  return async (transaction, { envelope, ...mail }) => {
    await transaction
      .insertInto('queuedMails')
      .values({
        ...mail,
        encryptedEnvelope: crypto.encrypt(encodeJson(envelope)),
        queuedAt: new Date(clock.now()),
      })
      .execute();
    const { accountId, mailId } = mail;
    await task.enqueue({ accountId, mailId }, { transaction });
  };
}
