import { removeSubaddress } from '../../../common/addresses';
import { encodeBase64, encodeJson } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import type { PublicLine } from '../../../common/wire/lines';
import { mailEndpoints } from '../../../common/wire/mail';
import {
  MAIL_SUMMARY_PURPOSE,
  mailSummarySchema,
} from '../../../common/wire/mailContent';
import type { MailPart } from '../../../common/wire/mailContent';
import { toPublicLine, verifyPublicLine } from '../../services/crypto/lineKeys';
import { signAndSeal } from '../../services/crypto/signedSeal';
import { getEncryptedStreamLength } from '../../services/crypto/stream';
import { runTransaction } from '../../services/database/transaction';
import type { MailContext } from './dependencies';
import { uploadPart } from './parts';
import { loadAttachment, loadBody } from './reading';
import { isPersonaAddress } from '../../../common/mailRecipients';
import { findMail, getMail } from './repositories/mails';
import { pinIdentityKey } from './repositories/pinnedKeys';
import type { Mail } from './types';

interface LocalRecipient {
  address: string;
  line: PublicLine;
}

/** An address on the server's domain gets encrypted mail or none. Those that don't exist are omitted. */
async function lookUpRecipients(
  { api, database, device }: MailContext,
  mailId: string,
  addresses: string[],
): Promise<LocalRecipient[]> {
  if (addresses.length === 0) {
    return [];
  }
  const lines = await api.request(mailEndpoints.lookUpAddresses, {
    body: { addresses: addresses.map(removeSubaddress) },
  });
  return runTransaction(database, async transaction => {
    // A mail that was deleted during the request must pin nothing.
    const { personaId } = await getMail(transaction, mailId);
    const recipients: LocalRecipient[] = [];
    for (const [index, address] of addresses.entries()) {
      const line = lines[index];
      if (!line) {
        continue;
      }
      const { identityPublicKey } = line;
      const key = {
        mailId,
        personaId,
        address: removeSubaddress(address),
        identityPublicKey,
      };
      if (
        !verifyPublicLine(device.sodium, line) ||
        !(await pinIdentityKey(transaction, key))
      ) {
        throw new AppError('MAIL_KEY_CHANGED');
      }
      recipients.push({ address, line });
    }
    return recipients;
  });
}

/** Resolves with the ciphertext length of each part. */
async function uploadParts(
  context: MailContext,
  mail: Mail,
  bodyPart: MailPart,
): Promise<number[]> {
  const body = await loadBody(context, mail.id);
  await uploadPart(context, mail, bodyPart, encodeJson(body));
  for (const attachment of body.attachments) {
    const fileId = await loadAttachment(context, mail.id, attachment);
    await uploadPart(
      context,
      mail,
      attachment,
      await context.media.readBytes(fileId),
    );
  }
  return [bodyPart, ...body.attachments].map(part =>
    getEncryptedStreamLength(part.sizeBytes),
  );
}

/** Hands a queued mail to the server. It is idempotent. */
export async function transmitMail(
  context: MailContext,
  mailId: string,
): Promise<void> {
  const {
    account,
    api,
    database,
    device: { sodium },
    lines,
  } = context;
  const mail = await findMail(database, mailId);
  if (!mail?.unsentRecipients) {
    return;
  }
  const { mailDomain } = await account.getServerInfo();
  const sender = await lines.getLine(database, mail.lineId);
  const summary = mailSummarySchema.parse(mail);
  const sealSummary = (recipient: PublicLine): string =>
    encodeBase64(
      signAndSeal(
        sodium,
        { purpose: MAIL_SUMMARY_PURPOSE, sender, recipient },
        encodeJson(summary),
      ),
    );
  const outsideAddresses = mail.unsentRecipients.filter(
    address => !isPersonaAddress(address, mailDomain),
  );
  const localAddresses = mail.unsentRecipients.filter(address =>
    isPersonaAddress(address, mailDomain),
  );
  const localRecipients = await lookUpRecipients(
    context,
    mailId,
    localAddresses,
  );
  if (localRecipients.length === 0 && outsideAddresses.length === 0) {
    throw new AppError('MAIL_ADDRESS_UNKNOWN');
  }
  const partLengths = await uploadParts(context, mail, summary.body);

  // The mail may have been discarded during a long upload.
  if ((await findMail(database, mailId))?.deliveryStatus !== 'sending') {
    return;
  }
  await api.request(mailEndpoints.send, {
    body: {
      id: mailId,
      lineId: sender.id,
      partLengths,
      sealedSummary: sealSummary(toPublicLine(sodium, sender.id, sender.keys)),
      localRecipients: localRecipients.map(({ address, line }) => ({
        address,
        lineId: line.id,
        sealedSummary: sealSummary(line),
      })),
      unknownRecipients: localAddresses.filter(
        address =>
          !localRecipients.some(recipient => recipient.address === address),
      ),
      outside:
        outsideAddresses.length > 0
          ? { recipients: outsideAddresses, summary }
          : null,
    },
  });
}
