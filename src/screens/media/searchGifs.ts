import { foldText } from '../../../common/foldText';
import type { Gif } from '../../modules/media/types';

const splitWords = (text: string): string[] =>
  foldText(text)
    .replace(/œ/g, 'oe')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Every word of `query` must start a word of the GIF, in either language. */
export function searchGifs(gifs: Gif[], query: string): Gif[] {
  const terms = splitWords(query);
  return gifs.filter(({ title, category, keywords }) => {
    const words = [title, category, keywords].flatMap(({ en, fr }) =>
      splitWords(`${en} ${fr}`),
    );
    return terms.every(term => words.some(word => word.startsWith(term)));
  });
}
