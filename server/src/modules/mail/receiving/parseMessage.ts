import { simpleParser } from 'mailparser';
import type {
  AddressObject,
  ParsedMail,
  SimpleParserOptions,
} from 'mailparser';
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
import { toTimeSlicedInput } from '../../../services/timeSlicing';
import { toSingleLine } from '../singleLine';
import { describeAttachments } from './attachments';
import type { ParsedAttachment } from './attachments';
import { isPromotion, parseUnsubscribe } from './bulkMail';

const MAX_HEADER_BYTES = 128 * 2 ** 10;
const MAX_MIME_PARTS = 200;
/** Leaves room in the body for the header fields and the list of attachments. */
const MAX_TEXT_BYTES = MAX_MAIL_BODY_BYTES - 2 * 2 ** 20;
const MAX_JSON_BYTES_PER_CHARACTER = 6;
const MAX_CONVERTED_TEXT_LENGTH = 250_000;
/** What mailparser puts between the parts of `html`. */
const HTML_PART_SEPARATOR = '<br/>\n';

const PARSER_OPTIONS: SimpleParserOptions = {
  checksumAlgo: false,
  keepCidLinks: true,
  maxChildNodes: MAX_MIME_PARTS,
  maxHeadSize: MAX_HEADER_BYTES,
  skipHtmlToText: true,
  skipTextLinks: true,
  skipTextToHtml: true,
};

export interface ParsedMessage {
  from: MailParty;
  subject: string;
  isPromotion: boolean;
  body: Omit<MailBody, 'attachments'>;
  attachments: ParsedAttachment[];
}

type Content = Pick<MailBody, 'html' | 'text'> &
  Pick<ParsedMessage, 'attachments'>;

const listParties = (
  header: AddressObject | AddressObject[] = [],
): MailParty[] =>
  [header]
    .flat()
    .flatMap(({ value }) => value)
    .flatMap(entry => entry.group ?? entry)
    .slice(0, MAX_MAIL_HEADER_ENTRIES)
    .map(({ name, address = '' }) => ({
      name: toSingleLine(name, MAX_MAIL_NAME_LENGTH),
      address: toSingleLine(address, MAX_MAIL_ADDRESS_LENGTH),
    }));

function buildMessage(
  headers: Partial<ParsedMail>,
  { html, text, attachments }: Content,
): ParsedMessage {
  const { headerLines = [], references = [] } = headers;
  const subject = toSingleLine(headers.subject ?? '', MAX_MAIL_SUBJECT_LENGTH);
  const authors = listParties(headers.from);
  return {
    from: authors.find(({ address }) => address) ??
      authors[0] ?? { name: '', address: '' },
    subject,
    isPromotion: isPromotion(headerLines, subject),
    body: {
      version: MAIL_FORMAT_VERSION,
      to: listParties(headers.to),
      cc: listParties(headers.cc),
      replyTo: listParties(headers.replyTo),
      messageId: headers.messageId || null,
      inReplyTo: headers.inReplyTo || null,
      references: [references].flat().slice(-MAX_MAIL_HEADER_ENTRIES),
      html,
      text,
      unsubscribe: parseUnsubscribe(headerLines),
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

async function parseMimeParts(raw: Buffer): Promise<ParsedMessage> {
  let mail = await simpleParser(toTimeSlicedInput(raw), PARSER_OPTIONS);
  const text = mail.text ?? '';
  if (
    !fitsInBody(text + (mail.html || '')) ||
    mail.attachments.length > MAX_MAIL_ATTACHMENTS
  ) {
    return wrapAsAttachment(raw);
  }
  // An empty part is plain text shown beside the HTML. Its conversion is too slow to run on all mail.
  if (text && mail.html && mail.html.split(HTML_PART_SEPARATOR).includes('')) {
    if (text.length > MAX_CONVERTED_TEXT_LENGTH) {
      return wrapAsAttachment(raw);
    }
    mail = await simpleParser(toTimeSlicedInput(raw), {
      ...PARSER_OPTIONS,
      skipTextToHtml: false,
    });
  }
  const html = mail.html || '';
  return buildMessage(mail, {
    // A blank HTML alternative must not hide the text.
    html: (text ? html.trim() : html) || null,
    text: text || null,
    attachments: describeAttachments(mail.attachments, { html, raw }),
  });
}

async function wrapAsAttachment(raw: Buffer): Promise<ParsedMessage> {
  const headerBlock = raw.subarray(0, Math.max(0, raw.indexOf('\r\n\r\n')));
  const headers = await simpleParser(headerBlock, PARSER_OPTIONS).catch(
    () => ({}),
  );
  const attachment = {
    filename: 'message.eml',
    contentType: 'message/rfc822',
    contentId: null,
    isInline: false,
    content: raw,
  };
  return buildMessage(headers, {
    html: null,
    text: null,
    attachments: [attachment],
  });
}

/** A multipart message whose boundary never appears parses to nothing, without an error. */
function hasLostContent(message: ParsedMessage, raw: Buffer): boolean {
  const { body, attachments } = message;
  if (body.html || body.text || attachments.length > 0) {
    return false;
  }
  const bodyOffset = raw.indexOf('\r\n\r\n');
  return bodyOffset >= 0 && raw.toString('latin1', bodyOffset).trim() !== '';
}

/** A message that does not parse is kept whole, as an attachment. Throws `SmtpRefusal` past the MIME limits. */
export async function parseMessage(raw: Buffer): Promise<ParsedMessage> {
  try {
    const message = await parseMimeParts(raw);
    return hasLostContent(message, raw) ? wrapAsAttachment(raw) : message;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EMAXLEN') {
      throw new SmtpRefusal('tooComplex');
    }
    return wrapAsAttachment(raw);
  }
}
