import { createHash, randomUUID } from 'node:crypto';
import { removeSubaddress } from '../../../../../common/addresses';
import { HOUR_MS } from '../../../../../common/clock';
import { encodeJson } from '../../../../../common/encoding';
import { isOperatorAddress } from '../../../../../common/mailRecipients';
import type { ServerContext } from '../../../context';
import { createBatcher } from '../../../services/batcher';
import { getNetwork } from '../../../services/http/network';
import type { Internet } from '../../../services/internet';
import type { RateLimit } from '../../../services/rateLimits';
import { startSmtpListener } from '../../../services/smtp/listener';
import type {
  SmtpListener,
  SmtpTransaction,
} from '../../../services/smtp/listener';
import { getAddressDomain } from '../../../services/smtp/relayClient';
import type { RelayClient } from '../../../services/smtp/relayClient';
import { SmtpRefusal } from '../../../services/smtp/replies';
import { MAX_MESSAGE_BYTES } from '../../../services/smtp/sessionLimits';
import { iterateSlices } from '../../../services/timeSlicing';
import type { LinesModule, LiveLine } from '../../lines';
import type { Delivery, DeliveryOutcome, NewMail } from '../mailbox/delivery';
import { fitsEveryAccount } from '../mailbox/storage';
import { createSenderAuthenticator } from './authenticateSender';
import { encryptMessage } from './encryptMessage';
import { parseMessage } from './parseMessage';

const MAX_CHUNKS_PER_COMMIT = 100;
/** A commit costs far more than a mail in it, and nobody notices this delay in mail. */
const MIN_COMMIT_INTERVAL_MS = 50;
const MAX_ADDRESSES_PER_LOOKUP = 100;

const OPERATOR_MAIL_LIMIT: RateLimit = {
  name: 'operatorMail',
  maxCount: 20,
  windowMs: HOUR_MS,
};

/** A persona's address, or postmaster or abuse. */
type Recipient = LiveLine | 'operator';

interface Dependencies {
  delivery: Delivery;
  internet: Internet;
  lines: LinesModule;
  relayClient: RelayClient | null;
}

/** Each line once, although several of its subaddresses may be recipients. */
function selectLines(recipients: Recipient[]): LiveLine[] {
  const lines = recipients.filter(recipient => recipient !== 'operator');
  return [...new Map(lines.map(line => [line.id, line])).values()];
}

async function hashMessage(raw: Buffer): Promise<string> {
  const hash = createHash('sha256');
  for await (const slice of iterateSlices(raw)) {
    hash.update(slice);
  }
  return hash.digest('base64');
}

/** DATA has one reply for all recipients. After a mixed result, the retry gets a separate answer for each. */
function requireStored(outcomes: DeliveryOutcome[]): void {
  if (new Set(outcomes).size > 1) {
    throw new SmtpRefusal('internalError');
  }
  if (outcomes[0] === 'full') {
    throw new SmtpRefusal('mailboxFull');
  }
  if (outcomes[0] === 'stopped') {
    throw new SmtpRefusal('unknownRecipient');
  }
}

export function startReceiving(
  context: ServerContext,
  { delivery, internet, lines, relayClient }: Dependencies,
): Promise<SmtpListener> {
  const { blobs, config, crypto, database, rateLimits } = context;
  const mailDomain = config.MAIL_DOMAIN;
  const authenticateSender = createSenderAuthenticator({
    internet,
    mailDomain,
  });
  const commits = createBatcher<NewMail, DeliveryOutcome>({
    maxWeight: MAX_CHUNKS_PER_COMMIT,
    minIntervalMs: MIN_COMMIT_INTERVAL_MS,
    getWeight: mail => mail.chunks.length,
    runBatch: mails =>
      database
        .transaction()
        .execute(transaction => delivery.deliverMails(transaction, mails)),
  });
  const lookups = createBatcher<string, LiveLine | undefined>({
    maxWeight: MAX_ADDRESSES_PER_LOOKUP,
    getWeight: () => 1,
    async runBatch(addresses) {
      const liveLines = await lines.listByAddresses(addresses);
      return addresses.map(address =>
        liveLines.find(line => line.address === address),
      );
    },
  });

  async function findRecipient(address: string): Promise<Recipient> {
    if (config.POSTMASTER_ADDRESS && isOperatorAddress(address, mailDomain)) {
      return 'operator';
    }
    if (getAddressDomain(address) !== mailDomain) {
      throw new SmtpRefusal('relayDenied');
    }
    const localPart = address.slice(0, address.lastIndexOf('@'));
    const line = await lookups.add(
      removeSubaddress(`${localPart.toLowerCase()}@${mailDomain}`),
    );
    if (!line) {
      throw new SmtpRefusal('unknownRecipient');
    }
    return line;
  }

  async function acceptRecipient(
    address: string,
    acceptedRecipients: Recipient[],
  ): Promise<Recipient> {
    const recipient = await findRecipient(address);
    if (acceptedRecipients.length === 0) {
      return recipient;
    }
    // An account that the message might not fit needs a reply to DATA of its own.
    const accountIds = selectLines([acceptedRecipients[0], recipient]).map(
      line => line.accountId,
    );
    if (!(await fitsEveryAccount(database, accountIds, MAX_MESSAGE_BYTES))) {
      throw new SmtpRefusal('separateTransaction');
    }
    return recipient;
  }

  async function forwardToOperator(
    raw: Buffer,
    remoteAddress: string,
  ): Promise<void> {
    await rateLimits.consume(OPERATOR_MAIL_LIMIT, getNetwork(remoteAddress));
    // The null sender keeps a failure further on from bouncing to a forged address.
    const refusals = await relayClient!.sendMessage(
      { sender: '', recipients: [config.POSTMASTER_ADDRESS!] },
      raw,
    );
    if (refusals.length > 0) {
      throw new Error('the relay refused mail for POSTMASTER_ADDRESS');
    }
  }

  async function receiveMessage(
    raw: Buffer,
    transaction: SmtpTransaction,
    recipients: Recipient[],
  ): Promise<void> {
    const message = await parseMessage(raw);
    const authentication = await authenticateSender({
      raw,
      fromAddress: message.from.address,
      transaction,
    });
    // Omitting From must not get a sender past a block.
    const senderAddress = message.from.address || transaction.sender;
    const { summary, chunks } = await encryptMessage(
      blobs,
      message,
      authentication,
    );
    const summaryJson = encodeJson(summary);
    // Without a Message-ID, equal bytes need not be the same message.
    const messageHash = message.body.messageId && (await hashMessage(raw));
    const storeCopy = (line: LiveLine): Promise<DeliveryOutcome> =>
      commits.add({
        line,
        senderAddress,
        isPromotion: summary.isPromotion,
        chunks,
        fields: {
          id: randomUUID(),
          sealedSummary: crypto.sealToInbox(line.inboxPublicKey, summaryJson),
          fingerprint:
            messageHash &&
            crypto
              .computeKeyedHash('mail-fingerprint', line.id + messageHash)
              .toString('base64'),
        },
      });
    requireStored(await Promise.all(selectLines(recipients).map(storeCopy)));
    if (recipients.includes('operator')) {
      await forwardToOperator(raw, transaction.remoteAddress);
    }
  }

  return startSmtpListener(context, { acceptRecipient, receiveMessage });
}
