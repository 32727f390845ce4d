import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { z } from 'zod';
import { localisedTextSchema } from '../../../../common/wire/media';
import type { Gif } from '../../../../common/wire/media';

export const BUNDLED_GIF_DIRECTORY = join(__dirname, '../../../gifs');
export const CATALOGUE_FILE_NAME = 'catalogue.json';
const DEFAULT_CATEGORY = { en: 'More', fr: 'Autres' };

/** Keyed by file name without the extension. */
const catalogueSchema = z.record(
  z.string(),
  z
    .object({
      title: localisedTextSchema,
      category: localisedTextSchema,
      keywords: localisedTextSchema,
    })
    .partial(),
);

export interface GifEntry {
  gif: Gif;
  path: string;
}

function readCatalogue(directory: string): z.infer<typeof catalogueSchema> {
  const path = join(directory, CATALOGUE_FILE_NAME);
  if (!existsSync(path)) {
    return {};
  }
  try {
    // trim() also removes a byte order mark.
    return catalogueSchema.parse(JSON.parse(readFileSync(path, 'utf8').trim()));
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${path} is invalid: ${reason}`);
  }
}

/** In catalogue order, then by name. A file without an entry is titled by its name. */
function listGifEntries(directory: string): GifEntry[] {
  const catalogue = readCatalogue(directory);
  const paths = new Map(
    readdirSync(directory)
      .filter(name => /^[^.].*\.gif$/i.test(name))
      .map(name => [parse(name).name, join(directory, name)]),
  );
  const ids = new Set([...Object.keys(catalogue), ...paths.keys()]);
  return [...ids].flatMap(id => {
    const path = paths.get(id);
    const title = id.replace(/[-_]+/g, ' ');
    const gif = {
      id,
      title: { en: title, fr: title },
      category: DEFAULT_CATEGORY,
      keywords: { en: '', fr: '' },
      ...catalogue[id],
    };
    return path ? { gif, path } : [];
  });
}

/** A GIF in `operatorDirectory` replaces a bundled one of the same name. */
export function loadGifCatalogue(
  operatorDirectory: string | undefined,
): Map<string, GifEntry> {
  const entries = [
    ...listGifEntries(BUNDLED_GIF_DIRECTORY),
    ...(operatorDirectory ? listGifEntries(operatorDirectory) : []),
  ];
  return new Map(entries.map(entry => [entry.gif.id, entry]));
}
