import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const VIDEO_LOCATION = '+48.8584+002.2945/';

/** One blue frame from ffmpeg, tagged with `VIDEO_LOCATION`. */
export const readLocatedVideo = (): Buffer =>
  readFileSync(join(__dirname, 'located.mp4'));
