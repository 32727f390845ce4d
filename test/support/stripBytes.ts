import { detectFormat, stripMetadata } from '../../src/modules/media/formats';
import {
  createMemorySource,
  readSegments,
} from '../../src/modules/media/formats/segments';

/** Strips a file in memory. `format` is detected if it is omitted. */
export async function stripBytes(bytes, format = undefined) {
  const source = createMemorySource(bytes);
  const { segments, ...details } = await stripMetadata(
    source,
    format ?? (await detectFormat(source)),
  );
  return {
    ...details,
    bytes: Buffer.from(await readSegments(source, segments)),
  };
}
