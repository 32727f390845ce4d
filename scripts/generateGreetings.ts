// Writes the voicemail greetings. Needs espeak-ng and sox: npx tsx scripts/generateGreetings.ts
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  generateTone,
  SAMPLES_PER_MS,
} from '../server/src/services/media/codecs';

const OUTPUT_DIRECTORY = join(
  __dirname,
  '../server/src/modules/calls/voicemail',
);
const SOX_ARGUMENTS =
  '-V1 -R -t wav - -t ul -r 8000 -c 1 - gain -6 pad 0.4 0.1';
const TONE = generateTone([1000], 400 * SAMPLES_PER_MS);

/** They name neither the number, the persona nor Selvary. */
const GREETINGS = [
  {
    language: 'en',
    voice: 'en-us+f3',
    text: 'Please leave a message after the tone.',
  },
  {
    language: 'fr',
    voice: 'fr+f3',
    text: 'Veuillez laisser un message après le bip.',
  },
];

for (const { language, voice, text } of GREETINGS) {
  const wav = execFileSync('espeak-ng', [
    '-v',
    voice,
    '-s',
    '150',
    '--stdout',
    text,
  ]);
  const speech = execFileSync('sox', SOX_ARGUMENTS.split(' '), { input: wav });
  writeFileSync(
    join(OUTPUT_DIRECTORY, `greeting.${language}.ulaw`),
    Buffer.concat([speech, TONE]),
  );
}
