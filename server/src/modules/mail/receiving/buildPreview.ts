import { Parser } from 'htmlparser2';
import { MAX_MAIL_PREVIEW_LENGTH } from '../../../../../common/wire/mailContent';
import type { MailBody } from '../../../../../common/wire/mailContent';
import { toSingleLine } from '../singleLine';

const MAX_SCANNED_TEXT_LENGTH = 1000;
const MAX_SCANNED_HTML_LENGTH = 50_000;
const HIDDEN_TAGS = new Set(['script', 'style', 'title']);
const INLINE_TAGS = new Set([
  'a',
  'b',
  'em',
  'font',
  'i',
  'span',
  'strong',
  'u',
]);

function extractLeadingText(html: string): string {
  let text = '';
  let isHidden = false;
  const handleTag = (name: string, isOpening: boolean): void => {
    isHidden = isOpening && HIDDEN_TAGS.has(name);
    if (!INLINE_TAGS.has(name) && !text.endsWith(' ')) {
      text += ' ';
    }
  };
  const parser = new Parser({
    onopentagname: name => handleTag(name, true),
    onclosetag: name => handleTag(name, false),
    ontext(fragment: string): void {
      if (!isHidden) {
        text += fragment.replace(/\s+/g, ' ');
      }
      if (text.length > MAX_SCANNED_TEXT_LENGTH) {
        parser.pause();
      }
    },
  });
  parser.end(html.slice(0, MAX_SCANNED_HTML_LENGTH));
  return text;
}

/** The first words of what the reader shows. */
export function buildPreview({
  html,
  text,
}: Pick<MailBody, 'html' | 'text'>): string {
  const words = (html && extractLeadingText(html).trim()) || text || '';
  return toSingleLine(
    words.trimStart().slice(0, MAX_SCANNED_TEXT_LENGTH),
    MAX_MAIL_PREVIEW_LENGTH,
  );
}
