import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { BRAND_COLOUR } from './palette';
import { getTheme } from './theme';
import type { Theme } from './theme';

export const ThemeContext = createContext(getTheme('light', BRAND_COLOUR));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

interface AccentProviderProps {
  /** `#RRGGBB`. While undefined, the enclosing accent applies. */
  colour: string | undefined;
  children: ReactNode;
}

/** Replaces the brand hue with a persona's colour in `children`. */
export function AccentProvider({
  colour,
  children,
}: AccentProviderProps): ReactElement {
  const { scheme, colours } = useTheme();
  return (
    <ThemeContext value={getTheme(scheme, colour ?? colours.accent.fill)}>
      {children}
    </ThemeContext>
  );
}
