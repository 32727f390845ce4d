import {
  MAIL_FORMAT_VERSION,
  MAX_MAIL_RECIPIENTS,
} from '../../../../../common/wire/mailContent';
import type {
  MailBody,
  MailSummary,
} from '../../../../../common/wire/mailContent';
import type { Blobs } from '../../../services/blobs';
import { encryptPart } from '../chunks';
import type { StoredChunk } from '../tables';
import { buildPreview } from './buildPreview';
import type { ParsedMessage } from './parseMessage';

/** Encrypts each part once. Only `summary`, which leads to their keys, is sealed for each recipient. */
export async function encryptMessage(
  blobs: Blobs,
  message: ParsedMessage,
  authentication: MailSummary['authentication'],
): Promise<{ summary: MailSummary; chunks: StoredChunk[] }> {
  const body: MailBody = { ...message.body, attachments: [] };
  const chunks: StoredChunk[] = [];
  for (const { content, ...description } of message.attachments) {
    const partIndex = body.attachments.length + 1;
    const encrypted = await encryptPart(blobs, partIndex, content);
    body.attachments.push({ ...description, ...encrypted.part });
    chunks.push(...encrypted.chunks);
  }
  if (authentication === 'forged') {
    // Unsubscribing would confirm to the forger that the address is read.
    body.unsubscribe = { oneClickUrl: null, mailto: null };
  }
  const bodyJson = Buffer.from(JSON.stringify(body));
  const encryptedBody = await encryptPart(blobs, 0, bodyJson);
  return {
    summary: {
      version: MAIL_FORMAT_VERSION,
      from: message.from,
      to: body.to.slice(0, MAX_MAIL_RECIPIENTS),
      subject: message.subject,
      preview: buildPreview(body),
      attachmentCount: body.attachments.filter(item => !item.isInline).length,
      isPromotion: message.isPromotion,
      authentication,
      isEndToEnd: false,
      body: encryptedBody.part,
    },
    chunks: [...encryptedBody.chunks, ...chunks],
  };
}
