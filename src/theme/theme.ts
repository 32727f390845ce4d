import { createColours } from './colours';
import type { Colours, ColourScheme } from './colours';
import { radii, shadows, sizes, spacing } from './metrics';
import { typography } from './typography';

export interface Theme {
  scheme: ColourScheme;
  isDark: boolean;
  colours: Colours;
  radii: typeof radii;
  shadows: typeof shadows;
  sizes: typeof sizes;
  spacing: typeof spacing;
  typography: typeof typography;
}

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so style sheets can be cached by theme. */
export function getTheme(scheme: ColourScheme, accentColour: string): Theme {
  const cacheKey = `${scheme}:${accentColour}`;
  const theme = themeCache.get(cacheKey) ?? {
    scheme,
    isDark: scheme === 'dark',
    colours: createColours(scheme, accentColour),
    radii,
    shadows,
    sizes,
    spacing,
    typography,
  };
  themeCache.set(cacheKey, theme);
  return theme;
}
