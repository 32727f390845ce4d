import { createColours } from '../../../src/theme/colours';
import type { Colours } from '../../../src/theme/colours';
import { PERSONA_COLOURS } from '../../../src/theme/palette';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_TONES = ['accent', 'danger', 'warning', 'success'] as const;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(colour: string) {
  const [red, green, blue] = [...Buffer.from(colour.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColours(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({
      foreground,
      background,
      contrast: getContrast(foreground, background),
    })),
  );
}

function listTextCombinations(colours: Colours) {
  const { accent, background, bubble, call, text, toast } = colours;
  return [
    ...combineColours(
      [text.primary, text.muted, ...STATUS_TONES.map(tone => text[tone])],
      [background.ground, background.surface, background.muted],
    ),
    ...STATUS_TONES.flatMap(tone =>
      combineColours(
        [text.primary, text.muted, text[tone]],
        [colours[tone].tint],
      ),
    ),
    ...combineColours(
      [text.onAccent],
      [
        ...STATUS_TONES.map(tone => colours[tone].fill),
        accent.gradientStart,
        toast.info,
        toast.error,
      ],
    ),
    ...combineColours([text.inverse], [background.inverse]),
    ...combineColours([text.muted], [background.disabled]),
    ...combineColours([bubble.sentText], [bubble.sent]),
    ...combineColours([bubble.receivedText], [bubble.received]),
    ...combineColours(
      [call.text, call.mutedText],
      [call.background, call.capsule, call.control],
    ),
    ...combineColours([call.text], [call.answer, call.hangUp]),
    ...combineColours([call.controlActiveText], [call.controlActive]),
  ];
}

test('the contrast formula matches known ratios', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s scheme', scheme => {
  test.each(PERSONA_COLOURS)(
    'keeps all text at 4.5:1 with accent %s',
    accentColour => {
      const failures = listTextCombinations(
        createColours(scheme, accentColour),
      ).filter(
        ({ contrast }) =>
          Number.isNaN(contrast) || contrast < MIN_TEXT_CONTRAST,
      );

      expect(failures).toEqual([]);
    },
  );
});
