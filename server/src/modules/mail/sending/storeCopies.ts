import { randomUUID } from 'node:crypto';
import { removeSubaddress } from '../../../../../common/addresses';
import { encodeJson } from '../../../../../common/encoding';
import { AppError } from '../../../../../common/errors';
import type { OutgoingMail } from '../../../../../common/wire/mail';
import type {
  MailFailure,
  MailSender,
} from '../../../../../common/wire/mailContent';
import type { ServerCrypto } from '../../../services/crypto';
import type { Transaction } from '../../../services/database';
import type { LiveLine } from '../../lines';
import type { Delivery, NewMail } from '../mailbox/delivery';
import type { StoredChunk } from '../tables';

export type AddressLine = LiveLine & { address: string };

export interface Submission {
  sender: AddressLine;
  mail: OutgoingMail;
  chunks: StoredChunk[];
}

function buildCopy(
  crypto: ServerCrypto,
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
export async function storeCopies(
  { crypto, delivery }: { crypto: ServerCrypto; delivery: Delivery },
  transaction: Transaction,
  submission: Submission,
  recipientLines: LiveLine[],
): Promise<MailFailure[]> {
  const { sender, mail } = submission;
  const sentCopy = buildCopy(crypto, submission, sender, mail.sealedSummary);
  sentCopy.fields.id = mail.id;
  sentCopy.fields.deliveryStatus = 'sending';
  const copies: NewMail[] = [];
  const failures = mail.unknownRecipients.map((address): MailFailure => ({
    address,
    code: 'MAIL_ADDRESS_UNKNOWN',
  }));
  for (const { address, lineId, sealedSummary } of mail.localRecipients) {
    const line = recipientLines.find(({ id }) => id === lineId);
    if (line?.address !== removeSubaddress(address.toLowerCase())) {
      failures.push({ address, code: 'MAIL_ADDRESS_UNKNOWN' });
    } else if (!copies.some(copy => copy.line === line)) {
      copies.push(buildCopy(crypto, submission, line, sealedSummary));
    }
  }
  const [sentOutcome, ...outcomes] = await delivery.deliverMails(transaction, [
    sentCopy,
    ...copies,
  ]);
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
