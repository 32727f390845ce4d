/** `text` as UTF-8, UTF-16 in both byte orders and base64 at each of its three alignments, each also as hex. */
function listEncodings(text: string): Buffer[] {
  const utf8 = Buffer.from(text);
  const base64Forms = [0, 1, 2].map(start => {
    const end = utf8.length - ((utf8.length - start) % 3);
    return Buffer.from(utf8.toString('base64', start, end));
  });
  const utf16 = Buffer.from(text, 'utf16le');
  return [utf8, utf16, Buffer.from(utf16).swap16(), ...base64Forms].flatMap(
    bytes => [bytes, Buffer.from(bytes.toString('hex'))],
  );
}

const encodingsByText = new Map<string, Buffer[]>();

/** Cached, because a walk searches every table for the same texts. */
function getEncodings(text: string): Buffer[] {
  if (!encodingsByText.has(text)) {
    encodingsByText.set(text, listEncodings(text));
  }
  return encodingsByText.get(text)!;
}

/** Returns the `texts` that occur in `data`. Short texts can match ciphertext by chance. */
export function findPlaintexts(
  data: string | Buffer,
  texts: string[],
): string[] {
  const bytes = Buffer.from(data);
  return texts.filter(text =>
    getEncodings(text).some(encoded => bytes.includes(encoded)),
  );
}
