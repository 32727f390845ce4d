import { encodeJson } from '../../../common/encoding';
import { AppError } from '../../../common/errors';
import { MAX_ATTACHMENT_BYTES } from '../../../common/limits';
import {
  buildMessageId,
  MAIL_FORMAT_VERSION,
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_BODY_BYTES,
  MAX_MAIL_PREVIEW_LENGTH,
  MAX_MAIL_SUBJECT_LENGTH,
} from '../../../common/wire/mailContent';
import type {
  MailAttachment,
  MailSummary,
} from '../../../common/wire/mailContent';
import { generateId } from '../../services/keys/generateId';
import {
  buildTextPart,
  extractText,
  sanitiseEditorHtml,
} from '../../services/html/editorHtml';
import type { MailContext } from './dependencies';
import { describePart } from './parts';
import {
  isPersonaAddress,
  parseRecipients,
} from '../../../common/mailRecipients';
import type { Draft, MailBody, MailParty } from './types';

interface OutgoingContent {
  id: string;
  recipients: string[];
  summary: MailSummary;
  body: MailBody;
}

/** Names stay empty: a persona's name, or the user's name for a contact, is private. */
const toParty = (address: string): MailParty => ({ name: '', address });

const collapseWhitespace = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

/** Truncation must not leave half of a surrogate pair. */
const buildPreview = (html: string): string =>
  collapseWhitespace(extractText(html))
    .slice(0, MAX_MAIL_PREVIEW_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '');

function requireSizeLimits({ files, subject }: Draft, bodyBytes: number): void {
  const attachmentBytes = files.reduce(
    (total, file) => total + file.sizeBytes,
    0,
  );
  if (
    attachmentBytes > MAX_ATTACHMENT_BYTES ||
    files.length > MAX_MAIL_ATTACHMENTS ||
    bodyBytes > MAX_MAIL_BODY_BYTES ||
    subject.length > MAX_MAIL_SUBJECT_LENGTH
  ) {
    throw new AppError('MAIL_TOO_LARGE');
  }
}

async function describeAttachments(
  { device, media }: MailContext,
  { files }: Draft,
): Promise<MailAttachment[]> {
  const attachments: MailAttachment[] = [];
  for (const [index, file] of files.entries()) {
    attachments.push({
      ...describePart(device.sodium, index + 1, await media.readBytes(file.id)),
      filename: file.name,
      contentType: file.mimeType,
      contentId: null,
      isInline: false,
    });
  }
  return attachments;
}

export async function buildOutgoingMail(
  context: MailContext,
  draft: Draft,
  fromAddress: string,
  mailDomain: string,
): Promise<OutgoingContent> {
  const { sodium } = context.device;
  const id = generateId(sodium);
  const { to, cc } = parseRecipients(draft);
  const recipients = [...to, ...cc];
  const html = sanitiseEditorHtml(draft.html);
  const body: MailBody = {
    version: MAIL_FORMAT_VERSION,
    to: to.map(toParty),
    cc: cc.map(toParty),
    replyTo: [],
    messageId: buildMessageId(id, mailDomain),
    inReplyTo: draft.inReplyTo,
    references: draft.references,
    html,
    text: buildTextPart(html),
    attachments: await describeAttachments(context, draft),
    unsubscribe: { oneClickUrl: null, mailto: null },
  };
  const bodyJson = encodeJson(body);
  requireSizeLimits(draft, bodyJson.length);
  const summary: MailSummary = {
    version: MAIL_FORMAT_VERSION,
    from: toParty(fromAddress),
    to: recipients.map(toParty),
    subject: collapseWhitespace(draft.subject),
    preview: buildPreview(html),
    attachmentCount: draft.files.length,
    isPromotion: false,
    authentication: 'verified',
    isEndToEnd: recipients.every(address =>
      isPersonaAddress(address, mailDomain),
    ),
    body: describePart(sodium, 0, bodyJson),
  };
  return { id, recipients, summary, body };
}
