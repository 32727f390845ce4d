import fc from 'fast-check';

const FRAGMENTS = [
  '',
  '\r\n',
  '\r\n\r\n',
  ':',
  ';',
  '<',
  '"',
  ' ',
  '-1',
  '99999999999',
  '\0',
  '\xff',
  '*',
  '__proto__',
];

/** `text` with up to four ranges replaced by protocol punctuation. */
export const createMutationArbitrary = (text: string) =>
  fc
    .array(
      fc.tuple(
        fc.noBias(fc.nat(text.length)),
        fc.nat(12),
        fc.constantFrom(...FRAGMENTS),
      ),
      { minLength: 1, maxLength: 4 },
    )
    .map(edits =>
      edits.reduce(
        (mutated, [index, length, fragment]) =>
          mutated.slice(0, index) + fragment + mutated.slice(index + length),
        text,
      ),
    );
