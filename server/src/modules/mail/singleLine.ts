/** Invisible padding, and direction controls that can disguise a name or file extension. */
const INVISIBLE_CHARACTERS =
  /\u034f|[\u00ad\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** `text` on one line, in at most `maxLength` UTF-16 units, without splitting a surrogate pair. */
export const toSingleLine = (text: string, maxLength: number): string =>
  text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}][\s\p{Cc}\u200c]*/gu, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, '');
