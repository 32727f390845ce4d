// Renders the bundled GIF set and its catalogue from designs.tsv.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';
import sharp from 'sharp';
import type { OverlayOptions } from 'sharp';
import { z } from 'zod';
import { BACKDROPS } from './backdrops';
import { MOTIONS } from './motions';

const PROJECT_ROOT = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'server/gifs');
const FONT_PATH = path.join(
  PROJECT_ROOT,
  'src/assets/fonts/BricolageGrotesque-Bold.ttf',
);

const SIDE_PIXELS = 300;
const CAPTION_CENTRE_PIXELS = 256;
const FRAME_COUNT = 18;
const FRAME_DELAY_MS = 60;
const GROUND_COLOURS = [
  '#C9B8FF',
  '#9FE3D0',
  '#FFC2D4',
  '#A9D6FF',
  '#FFD3B0',
  '#C8E9A6',
  '#E9BDF5',
];

const createKeySchema = <Key extends string>(
  table: Record<Key, unknown>,
): z.ZodType<Key> => z.literal(Object.keys(table) as Key[]);

const designSchema = z
  .object({
    motion: createKeySchema(MOTIONS),
    backdrop: createKeySchema(BACKDROPS),
  })
  .catchall(z.string());

type Design = z.infer<typeof designSchema>;

function readDesigns(): Design[] {
  const [columns, ...rows] = readFileSync(
    path.join(__dirname, 'designs.tsv'),
    'utf8',
  )
    .trim()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  return rows.map(row =>
    designSchema.parse(
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    ),
  );
}

async function renderCaption(caption: string): Promise<OverlayOptions> {
  const escapedCaption = caption.replace(/&/g, '&amp;').replace(/</g, '&lt;');
  const { data, info } = await sharp({
    text: {
      text: `<span foreground="#17151F">${escapedCaption}</span>`,
      font: `Bricolage Grotesque Bold ${caption.length > 10 ? 36 : 44}`,
      fontfile: FONT_PATH,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    left: Math.round((SIDE_PIXELS - info.width) / 2),
    top: Math.round(CAPTION_CENTRE_PIXELS - info.height / 2),
  };
}

function drawFrame(
  { backdrop, caption, emoji, motion }: Design,
  groundColour: string,
  phase: number,
): Buffer {
  const placement = caption
    ? 'translate(120 98)'
    : 'translate(120 120) scale(1.15)';
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE_PIXELS}" height="${SIDE_PIXELS}" viewBox="0 0 240 240">
      <rect width="240" height="240" fill="${groundColour}"/>
      <g transform="${placement}">
        <g fill="white" opacity="${backdrop === 'rays' ? 0.3 : 0.6}">${BACKDROPS[backdrop](phase)}</g>
        <g transform="${MOTIONS[motion](phase)} scale(4.2) translate(-16 -16)">${emojiSet.icons[emoji].body}</g>
      </g>
    </svg>`);
}

async function renderGif(
  design: Design,
  groundColour: string,
): Promise<number> {
  const overlays = design.caption ? [await renderCaption(design.caption)] : [];
  const frames = await Promise.all(
    Array.from({ length: FRAME_COUNT }, (_frame, index) =>
      sharp(drawFrame(design, groundColour, index / FRAME_COUNT))
        .composite(overlays)
        .png({ compressionLevel: 0 })
        .toBuffer(),
    ),
  );
  const { size } = await sharp(frames, { join: { animated: true } })
    .gif({
      colours: 32,
      delay: frames.map(() => FRAME_DELAY_MS),
      dither: 0,
      effort: 4,
      interFrameMaxError: 4,
      loop: 0,
    })
    .toFile(path.join(OUTPUT_DIRECTORY, `${design.emoji}.gif`));
  return size;
}

async function generateGifs(): Promise<void> {
  const designs = readDesigns();
  let totalBytes = 0;
  for (const [index, design] of designs.entries()) {
    totalBytes += await renderGif(
      design,
      GROUND_COLOURS[index % GROUND_COLOURS.length],
    );
  }
  const entries = designs.map(design => [
    design.emoji,
    {
      title: { en: design.titleEn, fr: design.titleFr },
      category: { en: design.categoryEn, fr: design.categoryFr },
      keywords: { en: design.keywordsEn, fr: design.keywordsFr },
    },
  ]);
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'catalogue.json'),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
  console.log(`Wrote ${designs.length} GIFs, ${totalBytes} bytes in total`);
}

generateGifs();
