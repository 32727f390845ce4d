import type { Sodium } from '../../services/device/sodium';

// Both lengths divide 256, so a random byte picks a letter without bias.
const CONSONANTS = 'bdfghjklmnprstvz';
const VOWELS = 'aeio';

/** Two pronounceable words, such as "bakemi.rolaso": 36 random bits. */
export function suggestLocalPart(sodium: Sodium): string {
  const generateWord = (): string =>
    Array.from(sodium.randombytes_buf(6), (byte, index) => {
      const letters = index % 2 === 0 ? CONSONANTS : VOWELS;
      return letters[byte % letters.length];
    }).join('');
  return `${generateWord()}.${generateWord()}`;
}
