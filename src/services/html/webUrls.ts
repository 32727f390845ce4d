/** Sentence punctuation after a URL is not part of it, and parentheses are only in pairs. */
export const WEB_URL =
  /https?:\/\/(?:[^\s<>"()]|\([^\s<>"()]*\)){0,2048}(?:[^\s<>"().,;:!?\]'’”»]|\([^\s<>"()]*\))/i;

const CAPTURED_WEB_URL = new RegExp(`(${WEB_URL.source})`, 'i');

/** The values, joined, equal `text`. */
export const splitAtUrls = (
  text: string,
): { value: string; isUrl: boolean }[] =>
  text
    .split(CAPTURED_WEB_URL)
    .map((value, index) => ({ value, isUrl: index % 2 === 1 }));
