import { foldText } from '../../../../common/foldText';

const CONTEXT_WORD_COUNT = 2;

const splitTerms = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Ignores case, accents and punctuation, so that a number matches however it is spaced. */
export function matchesQuery(text: string, query: string): boolean {
  const terms = splitTerms(query);
  const searchable = splitTerms(text).join('');
  return terms.length > 0 && terms.every(term => searchable.includes(term));
}

/** Starts `text` shortly before its first match, which a one-line preview would otherwise cut off. */
export function getExcerpt(text: string, query: string): string {
  const [term = ''] = splitTerms(query);
  const words = text.split(' ');
  const matchIndex = words.findIndex(word =>
    splitTerms(word).some(part => part.startsWith(term)),
  );
  const startIndex = matchIndex - CONTEXT_WORD_COUNT;
  return startIndex > CONTEXT_WORD_COUNT
    ? `… ${words.slice(startIndex).join(' ')}`
    : text;
}
