import { once } from 'node:events';
import { MailParser } from 'mailparser';
import type {
  AttachmentCommon,
  AttachmentStream,
  HeaderLines,
  Headers,
  MessageText,
} from 'mailparser';
import { MAX_MAIL_BODY_BYTES } from '../../../../../common/wire/mailContent';
import { iterateSlices } from '../../../services/timeSlicing';
import { MAX_HEADER_BYTES } from './headerBlock';

const MAX_MIME_PARTS = 200;
/** Base64 with line breaks. */
const ENCODED_BYTES_PER_BYTE = 1.4;

export type MimeAttachment = AttachmentCommon & { content: Buffer };

export interface MimeHeaders {
  headers: Headers;
  headerLines: HeaderLines;
}

interface MimeMessage extends MimeHeaders {
  html: string;
  text: string;
  attachments: MimeAttachment[];
}

/**
 * Rejects with code EMAXLEN past the limits on parts and headers. Unlike
 * `simpleParser`, it also gives up on oversized text, which mailparser would
 * decode in one step that blocks the event loop.
 */
export function parseMime(
  raw: Buffer,
  { convertTextToHtml = false, defaultTextCharset = 'utf-8' } = {},
): Promise<MimeMessage> {
  const parser = new MailParser({
    checksumAlgo: false,
    defaultTextCharset,
    maxChildNodes: MAX_MIME_PARTS,
    maxHeadSize: MAX_HEADER_BYTES,
    skipHtmlToText: true,
    skipTextLinks: true,
    skipTextToHtml: !convertTextToHtml,
  });
  const message: MimeMessage = {
    headers: new Map(),
    headerLines: [],
    html: '',
    text: '',
    attachments: [],
  };
  parser.on('headers', headers => (message.headers = headers));
  parser.on('headerLines', lines => (message.headerLines = lines));
  let estimatedTextBytes = 0;

  parser.on('data', (part: AttachmentStream | MessageText) => {
    if (part.type === 'text') {
      message.html = part.html ?? '';
      message.text = part.text ?? '';
      return;
    }
    const chunks: Buffer[] = [];
    part.content
      .on('data', chunk => {
        chunks.push(chunk);
        estimatedTextBytes -= chunk.length * ENCODED_BYTES_PER_BYTE;
      })
      .on('error', error => parser.destroy(error))
      .on('end', () => {
        message.attachments.push({ ...part, content: Buffer.concat(chunks) });
        part.release?.();
      });
  });

  async function writeSlices(): Promise<void> {
    for await (const slice of iterateSlices(raw)) {
      estimatedTextBytes += slice.length;
      if (estimatedTextBytes > MAX_MAIL_BODY_BYTES) {
        throw new RangeError('the text of raw exceeds MAX_MAIL_BODY_BYTES');
      }
      if (!parser.write(slice)) {
        await once(parser, 'drain');
      }
    }
    parser.end();
  }

  return new Promise((resolve, reject) => {
    parser.on('end', () => resolve(message)).on('error', reject);
    writeSlices().catch(error => parser.destroy(error));
  });
}
