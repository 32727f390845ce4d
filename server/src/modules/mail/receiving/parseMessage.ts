import type { AddressObject } from 'mailparser';
import {
  MAIL_FORMAT_VERSION,
  MAX_MAIL_ADDRESS_LENGTH,
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_BODY_BYTES,
  MAX_MAIL_HEADER_ENTRIES,
  MAX_MAIL_NAME_LENGTH,
  MAX_MAIL_SUBJECT_LENGTH,
} from '../../../../../common/wire/mailContent';
import type {
  MailBody,
  MailParty,
} from '../../../../../common/wire/mailContent';
import { SmtpRefusal } from '../../../services/smtp/replies';
import { toSingleLine } from '../singleLine';
import { describeAttachments } from './attachments';
import type { ParsedAttachment } from './attachments';
import { isPromotion, parseUnsubscribe } from './bulkMail';
import { getHeaderBlock, guessCharset, transcodeHeaders } from './headerBlock';
import { parseMime } from './parseMime';
import type { MimeHeaders } from './parseMime';

/** Leaves room in the body for the header fields and the list of attachments. */
const MAX_TEXT_BYTES = MAX_MAIL_BODY_BYTES - 2 * 2 ** 20;
const MAX_JSON_BYTES_PER_CHARACTER = 6;
const MAX_CONVERTED_TEXT_LENGTH = 250_000;
const CHARSET_SAMPLE_LENGTH = 20_000;
/** What mailparser puts between the parts of `html`. */
const HTML_PART_SEPARATOR = '<br/>\n';

export interface ParsedMessage {
  from: MailParty;
  subject: string;
  isPromotion: boolean;
  body: Omit<MailBody, 'attachments'>;
  attachments: ParsedAttachment[];
}

type Content = Pick<MailBody, 'html' | 'text'> &
  Pick<ParsedMessage, 'attachments'>;

const listParties = ({ headers }: MimeHeaders, key: string): MailParty[] =>
  [(headers.get(key) ?? []) as AddressObject | AddressObject[]]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap(entry => entry.group ?? entry)
    .slice(0, MAX_MAIL_HEADER_ENTRIES)
    .map(({ name, address = '' }) => ({
      name: toSingleLine(name, MAX_MAIL_NAME_LENGTH),
      address: toSingleLine(address, MAX_MAIL_ADDRESS_LENGTH),
    }));

const listStrings = ({ headers }: MimeHeaders, key: string): string[] =>
  [(headers.get(key) || []) as string | string[]].flat();

function buildMessage(
  mime: MimeHeaders,
  { html, text, attachments }: Content,
): ParsedMessage {
  const subject = toSingleLine(
    listStrings(mime, 'subject')[0] ?? '',
    MAX_MAIL_SUBJECT_LENGTH,
  );
  const authors = listParties(mime, 'from');
  return {
    from: authors.find(({ address }) => address) ??
      authors[0] ?? { name: '', address: '' },
    subject,
    isPromotion: isPromotion(mime.headerLines, subject),
    body: {
      version: MAIL_FORMAT_VERSION,
      to: listParties(mime, 'to'),
      cc: listParties(mime, 'cc'),
      replyTo: listParties(mime, 'reply-to'),
      messageId: listStrings(mime, 'message-id')[0] ?? null,
      inReplyTo: listStrings(mime, 'in-reply-to')[0] ?? null,
      references: listStrings(mime, 'references').slice(
        -MAX_MAIL_HEADER_ENTRIES,
      ),
      html,
      text,
      unsubscribe: parseUnsubscribe(mime.headerLines),
    },
    attachments,
  };
}

function fitsInBody(text: string): boolean {
  if (text.length * MAX_JSON_BYTES_PER_CHARACTER <= MAX_TEXT_BYTES) {
    return true;
  }
  return (
    text.length <= MAX_TEXT_BYTES &&
    Buffer.byteLength(JSON.stringify(text)) <= MAX_TEXT_BYTES
  );
}

/** Whether decoding as UTF-8 failed on most of the text's first non-ASCII characters. */
function isInLegacyCharset(decodedText: string): boolean {
  const characters =
    decodedText.slice(0, CHARSET_SAMPLE_LENGTH).match(/\P{ASCII}/gu) ?? [];
  const invalidCount = characters.filter(
    character => character === '\ufffd',
  ).length;
  return invalidCount > characters.length / 2;
}

/** Null if the content does not fit the body format. */
async function parseContent(raw: Buffer): Promise<ParsedMessage | null> {
  let defaultTextCharset: string | undefined;
  let mime = await parseMime(raw);
  if (isInLegacyCharset(mime.html || mime.text)) {
    defaultTextCharset = guessCharset(raw);
    mime = await parseMime(raw, { defaultTextCharset });
  }
  // An empty part is plain text shown beside the HTML. Its conversion is too slow to run on all mail.
  if (
    mime.text &&
    mime.html &&
    mime.html.split(HTML_PART_SEPARATOR).includes('')
  ) {
    if (mime.text.length > MAX_CONVERTED_TEXT_LENGTH) {
      return null;
    }
    mime = await parseMime(raw, {
      convertTextToHtml: true,
      defaultTextCharset,
    });
  }
  const { html, text, attachments } = mime;
  // A multipart message whose boundary never appears parses to nothing, without an error.
  const hasLostContent =
    !html &&
    !text &&
    attachments.length === 0 &&
    raw.toString('latin1', getHeaderBlock(raw).length).trim() !== '';
  if (
    hasLostContent ||
    !fitsInBody(text + html) ||
    attachments.length > MAX_MAIL_ATTACHMENTS
  ) {
    return null;
  }
  return buildMessage(mime, {
    // A blank HTML alternative must not hide the text.
    html: html.trim() ? html : null,
    text: text || null,
    attachments: describeAttachments(attachments, { html, raw }),
  });
}

async function wrapAsAttachment(raw: Buffer): Promise<ParsedMessage> {
  const mime = await parseMime(getHeaderBlock(raw)).catch(() => ({
    headers: new Map(),
    headerLines: [],
  }));
  const attachment = {
    filename: 'message.eml',
    contentType: 'message/rfc822',
    contentId: null,
    isInline: false,
    content: raw,
  };
  return buildMessage(mime, {
    html: null,
    text: null,
    attachments: [attachment],
  });
}

/** A message that does not parse is kept whole, as an attachment. Throws `SmtpRefusal` past the MIME limits. */
export async function parseMessage(raw: Buffer): Promise<ParsedMessage> {
  const message = await parseContent(transcodeHeaders(raw)).catch(error => {
    if (error.code === 'EMAXLEN') {
      throw new SmtpRefusal('tooComplex');
    }
    return null;
  });
  return message ?? wrapAsAttachment(raw);
}
