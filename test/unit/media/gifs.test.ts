import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { loadGifCatalogue } from '../../../server/src/modules/media/gifCatalogue';
import { searchGifs } from '../../../src/screens/media/searchGifs';

const entries = [...loadGifCatalogue(undefined).values()];
const searchGifIds = query =>
  searchGifs(
    entries.map(entry => entry.gif),
    query,
  ).map(gif => gif.id);

function loadWithOperatorFiles(contentsByName) {
  const directory = mkdtempSync(join(tmpdir(), 'selvary-gifs-'));
  try {
    Object.entries(contentsByName).forEach(([name, content]) =>
      writeFileSync(join(directory, name), content),
    );
    return loadGifCatalogue(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('the bundled set has at least 60 animations in under 6 MB', async () => {
  const files = entries.map(entry => readFileSync(entry.path));
  const headers = await Promise.all(files.map(file => sharp(file).metadata()));

  expect(
    headers.filter(header => header.pages > 1).length,
  ).toBeGreaterThanOrEqual(60);
  expect(Buffer.concat(files).length).toBeLessThan(6_000_000);
});

test.each([
  ['birthday cake', 'birthday-cake'],
  ['  GATEAU ', 'birthday-cake'],
  ['félicit', 'party-popper'],
  ['coeur brise', 'broken-heart'],
  ["j'arrive vélo", 'bicycle'],
])('searching for "%s" finds %s', (query, expectedId) => {
  expect(searchGifIds(query)).toEqual([expectedId]);
});

test('an operator GIF without a catalogue entry is titled by its file name', () => {
  const catalogue = loadWithOperatorFiles({
    'happy_dog.GIF': '',
    'notes.txt': '',
  });

  expect(catalogue.size).toBe(entries.length + 1);
  expect(catalogue.get('happy_dog').gif.title.en).toBe('happy dog');
});

test('an invalid operator catalogue is refused with its path and field', () => {
  expect(() =>
    loadWithOperatorFiles({ 'catalogue.json': '{"dog":{"title":"Dog"}}' }),
  ).toThrow(/catalogue\.json is invalid[^]*dog\.title/);
});
