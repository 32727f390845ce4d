import { createRamp } from './ramps';
import type { Ramp } from './ramps';

export const BRAND_COLOUR = '#6338E8';

/** `gradientStart` is a neighbouring hue that also carries white text at 4.5:1. */
const ACCENTS = [
  { name: 'violet', colour: BRAND_COLOUR, gradientStart: '#9D3FDB' },
  { name: 'blue', colour: '#2563D9', gradientStart: '#0877BE' },
  { name: 'teal', colour: '#0B7A8A', gradientStart: '#0C826C' },
  { name: 'green', colour: '#1B7F4B', gradientStart: '#47801C' },
  { name: 'gold', colour: '#8A6A00', gradientStart: '#807600' },
  { name: 'orange', colour: '#C2490F', gradientStart: '#B85A00' },
  { name: 'red', colour: '#C92A4B', gradientStart: '#CC2E7C' },
  { name: 'magenta', colour: '#B52C8F', gradientStart: '#9F38C7' },
  { name: 'slate', colour: '#52607A', gradientStart: '#6C7094' },
] as const;

export const PERSONA_COLOURS: readonly string[] = ACCENTS.map(
  accent => accent.colour,
);

/** Maps a colour to its key under `colours` in the `common` strings. */
export const PERSONA_COLOUR_NAMES = Object.fromEntries(
  ACCENTS.map(accent => [accent.colour, accent.name]),
);

export function getGradientStart(colour: string): string {
  return (
    ACCENTS.find(accent => accent.colour === colour)?.gradientStart ?? colour
  );
}

export const NEUTRAL: Ramp = {
  50: '#F3F2F6',
  100: '#EAE8EF',
  200: '#DEDCE5',
  300: '#A9A6B6',
  400: '#868394',
  500: '#666470',
  600: '#373443',
  700: '#2A2834',
  800: '#1E1C26',
  900: '#121117',
};
export const DARK_TEXT = '#17151F';
export const LIGHT_TEXT = '#F4F3F8';

export const RED: Ramp = { ...createRamp('#D11A2A'), 300: '#FF8A93' };
export const AMBER: Ramp = {
  ...createRamp('#9A5B00'),
  100: '#FFF0D1',
  300: '#F5C26B',
};
export const GREEN: Ramp = { ...createRamp('#17803D'), 300: '#7BD99A' };
