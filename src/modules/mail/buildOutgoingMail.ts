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
import type { MailSummary } from '../../../common/wire/mailContent';
import type { Sodium } from '../../services/device/sodium';
import { generateId } from '../../services/keys/generateId';
import {
  buildTextPart,
  extractText,
  sanitiseEditorHtml,
} from '../../services/html/editorHtml';
import { describePart } from './parts';
import { isOnDomain, parseRecipients } from '../../../common/mailRecipients';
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

export function buildOutgoingMail(
  sodium: Sodium,
  draft: Draft,
  fromAddress: string,
  mailDomain: string,
): OutgoingContent {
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
    attachments: draft.files.map((file, index) => ({
      ...describePart(sodium, index + 1, file.sizeBytes),
      filename: file.name,
      contentType: file.mimeType,
      contentId: null,
      isInline: false,
    })),
    unsubscribe: { oneClickUrl: null, mailto: null },
  };
  const bodyBytes = encodeJson(body).length;
  requireSizeLimits(draft, bodyBytes);
  const summary: MailSummary = {
    version: MAIL_FORMAT_VERSION,
    from: toParty(fromAddress),
    to: recipients.map(toParty),
    subject: collapseWhitespace(draft.subject),
    preview: buildPreview(html),
    attachmentCount: draft.files.length,
    isPromotion: false,
    authentication: 'verified',
    isEndToEnd: recipients.every(address => isOnDomain(address, mailDomain)),
    body: describePart(sodium, 0, bodyBytes),
  };
  return { id, recipients, summary, body };
}
