// MM4 (3GPP TS 23.140, section 8.4) is MIME mail with X-Mms headers.
import { simpleParser } from 'mailparser';
import type { Attachment, ParsedMail, StructuredHeader } from 'mailparser';
import MimeNode from 'nodemailer/lib/mime-node';
import { AppError } from '../../../../common/errors';

export interface MmsFile {
  contentType: string;
  bytes: Buffer;
}

export interface Mm4Message {
  /** Such as `MM4_forward.REQ`. */
  type: string;
  transactionId: string;
  messageId: string;
  /** Numbers without `/TYPE=PLMN`, or system mail addresses. */
  from: string;
  to: string[];
  /** Where the sender wants its response, if it wants one. */
  responseAddress?: string;
  /** The request status of a response, or the message status of a delivery report. */
  status?: string;
  text?: string;
  files?: MmsFile[];
}

export const MM4_TYPES = {
  forward: 'MM4_forward.REQ',
  forwardResponse: 'MM4_forward.RES',
  deliveryReport: 'MM4_delivery_report.REQ',
} as const;

const MMS_VERSION = '6.10.0';
const KNOWN_CHARSET = /^(utf-16(be|le)?|iso-8859-1|windows-1252)$/i;
const MAX_HEADER_LENGTH = 250;

export const formatMm4Address = (party: string, domain?: string): string =>
  party.includes('@')
    ? party
    : `${party}/TYPE=PLMN${domain ? `@${domain}` : ''}`;

/** Strips `/TYPE=PLMN` and the domain from a number. A mail address is returned whole. */
export function parseMm4Address(text: string): string {
  const address = (/<([^<>]*)>/.exec(text)?.[1] ?? text)
    .replace(/"/g, '')
    .trim();
  return (
    /^(.*?)\/TYPE=/i.exec(address)?.[1] ??
    /^(\+?\d+)@/.exec(address)?.[1] ??
    address
  );
}

export function buildMm4Message(message: Mm4Message): Promise<Buffer> {
  const { type, responseAddress, status, text, files = [] } = message;
  const isForward = type === MM4_TYPES.forward;
  const root = new MimeNode(isForward ? 'multipart/mixed' : 'text/plain', {
    hostname: 'mm4.invalid',
  });
  files.forEach(({ contentType, bytes }, index) => {
    const filename = `file${index + 1}.${contentType.split('/')[1]}`;
    root
      .createChild(contentType, { filename })
      .setHeader({
        'Content-ID': `<${filename}>`,
        'Content-Location': filename,
      })
      .setContent(bytes);
  });
  if (text) {
    root.createChild('text/plain; charset=utf-8').setContent(Buffer.from(text));
  }
  const statusHeader = type.endsWith('.RES')
    ? 'X-Mms-Request-Status-Code'
    : 'X-Mms-MM-Status-Code';
  // Written here because nodemailer drops addresses that have no domain.
  const headers = Object.entries({
    'X-Mms-3GPP-MMS-Version': MMS_VERSION,
    'X-Mms-Message-Type': type,
    'X-Mms-Transaction-ID': `"${message.transactionId}"`,
    'X-Mms-Message-ID': `"${message.messageId}"`,
    'X-Mms-Message-Class': isForward && 'Personal',
    'X-Mms-Delivery-Report': isForward && 'Yes',
    'X-Mms-Ack-Request': responseAddress && 'Yes',
    'X-Mms-Originator-System': responseAddress,
    [statusHeader]: status,
    Sender: responseAddress,
    From: formatMm4Address(message.from),
    To: message.to.map(party => formatMm4Address(party)).join(', '),
  })
    .filter(([, value]) => value)
    .map(
      ([name, value]) =>
        `${name}: ${String(value).replace(/\p{Cc}/gu, '')}\r\n`,
    );
  return root
    .build()
    .then(body => Buffer.concat([Buffer.from(headers.join('')), body]));
}

const listHeaderValues = (mail: ParsedMail, name: string): string[] =>
  mail.headerLines
    .filter(({ key }) => key === name)
    .map(({ line }) =>
      line
        .slice(line.indexOf(':') + 1)
        .replace(/\s+/g, ' ')
        .trim(),
    );

/** Handsets name their text part as a file, which makes it an attachment. */
const isTextPart = ({ contentType }: Attachment): boolean =>
  contentType === 'text/plain';

function decodeTextPart({ content, headers }: Attachment): string {
  const { charset = '' } =
    (headers.get('content-type') as StructuredHeader | undefined)?.params ?? {};
  return new TextDecoder(
    KNOWN_CHARSET.test(charset) ? charset : 'utf-8',
  ).decode(content);
}

/** Throws INVALID_REQUEST unless `raw` has MM4's mandatory headers. */
export async function parseMm4Message(raw: Buffer): Promise<Mm4Message> {
  const mail = await simpleParser(raw, {
    skipImageLinks: true,
    skipTextToHtml: true,
    skipTextLinks: true,
  }).catch(() => {
    throw new AppError('INVALID_REQUEST', 'the message is not valid MIME');
  });
  const getHeader = (name: string): string =>
    (listHeaderValues(mail, name)[0] ?? '')
      .slice(0, MAX_HEADER_LENGTH)
      .replace(/"/g, '');
  const type = getHeader('x-mms-message-type');
  const transactionId = getHeader('x-mms-transaction-id');
  if (!type || !transactionId) {
    throw new AppError(
      'INVALID_REQUEST',
      'X-Mms-Message-Type and X-Mms-Transaction-ID are required',
    );
  }
  const wantsResponse = /^yes$/i.test(getHeader('x-mms-ack-request'));
  return {
    type:
      Object.values(MM4_TYPES).find(
        known => known.toLowerCase() === type.toLowerCase(),
      ) ?? type,
    transactionId,
    messageId: getHeader('x-mms-message-id') || transactionId,
    from: parseMm4Address(getHeader('from')),
    to: [...listHeaderValues(mail, 'to'), ...listHeaderValues(mail, 'cc')]
      .flatMap(value => value.split(','))
      .map(value => parseMm4Address(value.slice(0, MAX_HEADER_LENGTH))),
    responseAddress: wantsResponse
      ? parseMm4Address(
          getHeader('x-mms-originator-system') || getHeader('sender'),
        )
      : undefined,
    status:
      getHeader('x-mms-request-status-code') ||
      getHeader('x-mms-mm-status-code'),
    text: [
      mail.text ?? '',
      ...mail.attachments.filter(isTextPart).map(decodeTextPart),
    ]
      .join('\n')
      .trim(),
    files: mail.attachments
      .filter(part => !isTextPart(part))
      .filter(
        ({ contentType, size }) =>
          contentType !== 'application/smil' && size > 0,
      )
      .map(({ contentType, content }) => ({ contentType, bytes: content })),
  };
}
