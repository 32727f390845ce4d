type RampStep = 50 | 100 | 200 | 300 | 400 | 500 | 600 | 700 | 800 | 900;

/** Ten steps of one hue, from lightest to darkest. */
export type Ramp = Record<RampStep, string>;

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

function parseChannels(colour: string): number[] {
  return [1, 3, 5].map(offset =>
    parseInt(colour.slice(offset, offset + 2), 16),
  );
}

/** Blends two `#RRGGBB` colours. `ratio` is the share of `overlay`, from 0 to 1. */
export function mixColours(
  base: string,
  overlay: string,
  ratio: number,
): string {
  const overlayChannels = parseChannels(overlay);
  const digits = parseChannels(base)
    .map(
      (channel, index) =>
        channel * (1 - ratio) + overlayChannels[index] * ratio,
    )
    .map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

export function applyOpacity(colour: string, opacity: number): string {
  return `rgba(${parseChannels(colour).join(', ')}, ${opacity})`;
}

export function createRamp(colour: string): Ramp {
  return {
    50: mixColours(colour, WHITE, 0.94),
    100: mixColours(colour, WHITE, 0.88),
    200: mixColours(colour, WHITE, 0.7),
    300: mixColours(colour, WHITE, 0.5),
    400: mixColours(colour, WHITE, 0.25),
    500: colour,
    600: mixColours(colour, BLACK, 0.14),
    700: mixColours(colour, BLACK, 0.32),
    800: mixColours(colour, BLACK, 0.5),
    900: mixColours(colour, BLACK, 0.72),
  };
}
