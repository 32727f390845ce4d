const WORD = /[\w+/-]{8,}/g;
const HEADER_LINE = /^[\w-]+: .*/gm;
/** Unrelated messages have equal lengths by chance. */
const LENGTH_HEADER = /^(content-length|command_length):/i;
const BASE64_VALUE = /[A-Za-z\d+/]{40,}/g;
const BLOCK_BYTES = 8;

const listTokens = (transcript: string): string[] => [
  ...(transcript.match(WORD) ?? []),
  ...(transcript.match(HEADER_LINE) ?? []).filter(
    line => !LENGTH_HEADER.test(line),
  ),
];

/** Every run of `length` bytes inside a base64 value, so that a key is found at any offset of an envelope. */
function listByteRuns(transcript: string, length: number): string[] {
  return (transcript.match(BASE64_VALUE) ?? []).flatMap(value => {
    const bytes = Buffer.from(value, 'base64');
    return Array.from({ length: bytes.length - length + 1 }, (_, start) =>
      bytes.toString('hex', start, start + length),
    );
  });
}

function intersectLists(first: string[], second: string[]): string[] {
  const secondItems = new Set(second);
  return [...new Set(first)].filter(item => secondItems.has(item));
}

/** The words, header lines and byte runs that `first` and `second` share, and that the unrelated `control` lacks. */
export function findLinks(
  first: string,
  second: string,
  control: string,
): string[] {
  const controlTokens = new Set(listTokens(control));
  const controlBlocks = new Set(listByteRuns(control, BLOCK_BYTES));
  const sharedRuns = intersectLists(
    listByteRuns(first, 2 * BLOCK_BYTES),
    listByteRuns(second, 2 * BLOCK_BYTES),
  );
  return [
    ...intersectLists(listTokens(first), listTokens(second)).filter(
      token => !controlTokens.has(token),
    ),
    // A run that is half a format's constant bytes could match by chance.
    ...sharedRuns.filter(
      run =>
        !controlBlocks.has(run.slice(0, run.length / 2)) &&
        !controlBlocks.has(run.slice(run.length / 2)),
    ),
  ];
}
