import { MAX_MAIL_ATTACHMENTS } from '../../../../../common/wire/mailContent';
import type {
  MailAttachment,
  MailPart,
} from '../../../../../common/wire/mailContent';
import { toSingleLine } from '../singleLine';
import type { MimeAttachment } from './parseMime';

const MAX_LABEL_LENGTH = 255;
const EXTENDED_FILENAME_PARAMETER = 'filename*=';

export interface ParsedAttachment extends Omit<MailAttachment, keyof MailPart> {
  content: Buffer;
}

/** The undecoded text from each RFC 2231 file name parameter onwards. */
function listExtendedFilenames(raw: Buffer): string[] {
  const values: string[] = [];
  let offset = raw.indexOf(EXTENDED_FILENAME_PARAMETER);
  while (offset >= 0 && values.length < MAX_MAIL_ATTACHMENTS) {
    values.push(raw.toString('latin1', offset, offset + MAX_LABEL_LENGTH));
    offset = raw.indexOf(EXTENDED_FILENAME_PARAMETER, offset + 1);
  }
  return values;
}

/** mailparser turns an unescaped "%" in an RFC 2231 value into "=". */
function restorePercentSigns(filenames: string[], raw: Buffer): string[] {
  if (!filenames.some(filename => filename.includes('='))) {
    return filenames;
  }
  const declaredValues = listExtendedFilenames(raw);
  return filenames.map(filename => {
    const restored = filename.replaceAll('=', '%');
    return declaredValues.some(value => value.includes(`'${restored}`))
      ? restored
      : filename;
  });
}

export function describeAttachments(
  attachments: MimeAttachment[],
  { html, raw }: { html: string; raw: Buffer },
): ParsedAttachment[] {
  const filenames = restorePercentSigns(
    attachments.map(({ filename = '' }) => filename),
    raw,
  );
  return attachments.map(({ contentType, cid, content }, index) => ({
    filename: toSingleLine(filenames[index], MAX_LABEL_LENGTH),
    contentType: toSingleLine(
      contentType || 'application/octet-stream',
      MAX_LABEL_LENGTH,
    ),
    contentId: cid?.slice(0, MAX_LABEL_LENGTH) ?? null,
    isInline: Boolean(cid) && html.includes(`cid:${cid}`),
    content,
  }));
}
