import fc from 'fast-check';
import sharp from 'sharp';
import { detectFormat } from '../../../src/modules/media/formats';
import {
  createBufferedSource,
  createMemorySource,
} from '../../../src/modules/media/formats/segments';
import {
  containsSecret,
  createAnimatedWebp,
  createGif,
  createMovie,
  createPicture,
  MOVIE_CREATION_TIME,
  SECRET_LOCATION,
} from '../../support/mediaFixtures';
import { stripBytes } from '../../support/stripBytes';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
const PICTURES = [
  ['JPEG', () => createPicture('jpeg')],
  ['progressive JPEG', () => createPicture('jpeg', { progressive: true })],
  ['PNG', () => createPicture('png')],
  ['WebP', () => createPicture('webp')],
  ['AVIF', () => createPicture('avif', { effort: 0 })],
  ['GIF', createGif],
  ['animated WebP', createAnimatedWebp],
];
const FIXTURES = [
  ...PICTURES,
  ['MP4', () => createMovie()],
  ['M4A', () => createMovie({ handlerType: 'soun' })],
];

const decodeUpright = bytes =>
  sharp(bytes, { animated: true, autoOrient: true, ignoreIcc: true })
    .raw()
    .toBuffer();

describe.each(FIXTURES)('%s', (_name, createFixture) => {
  let original;
  let format;

  beforeAll(async () => {
    original = await createFixture();
    format = await detectFormat(createMemorySource(original));
  });

  /** Resolves to the output, or to null for a refusal. Any other error fails the test. */
  const stripOrRefuse = bytes =>
    stripBytes(bytes, format).then(
      result => result.bytes,
      error =>
        error.code === 'MEDIA_UNSUPPORTED' ? null : Promise.reject(error),
    );

  test('loses its metadata and trailer', async () => {
    const { bytes } = await stripBytes(original);

    expect([original, bytes].map(containsSecret)).toEqual([true, false]);
  });

  test('is unchanged by a second pass', async () => {
    const { bytes } = await stripBytes(original);

    expect((await stripBytes(bytes)).bytes.equals(bytes)).toBe(true);
  });

  test('is refused, or gives the complete output, when truncated', async () => {
    const expected = (await stripBytes(original)).bytes;
    const property = fc.asyncProperty(fc.nat(original.length), async length => {
      const bytes = await stripOrRefuse(original.subarray(0, length));
      expect(bytes === null || bytes.equals(expected)).toBe(true);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('is refused, or gives output of bounded size, when corrupted', async () => {
    const edit = fc.tuple(
      fc.nat(Math.min(original.length - 1, 1500)),
      fc.nat(255),
    );
    const property = fc.asyncProperty(
      fc.array(edit, { minLength: 1 }),
      async edits => {
        const corrupted = Buffer.from(original);
        edits.forEach(([offset, value]) => corrupted.writeUInt8(value, offset));
        const bytes = await stripOrRefuse(corrupted);
        expect(bytes?.length ?? 0).toBeLessThan(2 * original.length);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each(PICTURES)(
  '%s decodes to the same upright pixels',
  async (_name, createFixture) => {
    const original = await createFixture();
    const withoutTrailer = original.subarray(0, -SECRET_LOCATION.length);

    const { bytes, dimensions } = await stripBytes(original);

    expect(dimensions).toEqual({ width: 40, height: 60 });
    expect(
      (await decodeUpright(bytes)).equals(await decodeUpright(withoutTrailer)),
    ).toBe(true);
  },
);

test('a JPEG keeps its colour transform', async () => {
  const original = await createPicture();
  const decodeToSrgb = bytes => sharp(bytes).raw().toBuffer();

  const { bytes } = await stripBytes(original);

  expect((await decodeToSrgb(bytes)).equals(await decodeToSrgb(original))).toBe(
    true,
  );
});

test('a video keeps its sample offsets, rotation and duration', async () => {
  const original = createMovie();

  const { bytes, ...details } = await stripBytes(original);

  expect(bytes.indexOf('encoded frame')).toBe(
    original.indexOf('encoded frame'),
  );
  expect(details).toEqual({
    mimeType: 'video/mp4',
    dimensions: { width: 40, height: 60 },
    durationMs: 2000,
  });
});

test('a video loses its creation time', async () => {
  const { bytes } = await stripBytes(createMovie());

  expect(bytes.toString('hex')).not.toContain(MOVIE_CREATION_TIME.toString(16));
});

test.each(['', 'The free market', '%PDF-1.7', 'G'.repeat(600)])(
  'text %# is detected as a document',
  async text => {
    expect(
      await detectFormat(createMemorySource(Buffer.from(text))),
    ).toBeNull();
  },
);

test('a buffered source returns the same bytes for any sequence of reads', async () => {
  const bytes = Buffer.alloc(600_000, 'seven b');
  const source = createBufferedSource(createMemorySource(bytes));
  const property = fc.asyncProperty(
    fc.nat(300_000),
    fc.nat(300_000),
    async (offset, length) => {
      const expected = bytes.subarray(offset, offset + length);
      expect(expected.equals(await source.read(offset, length))).toBe(true);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
