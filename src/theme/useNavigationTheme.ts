import { DefaultTheme } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './ThemeContext';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colours } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colours.text.accent,
        background: colours.background.ground,
        card: colours.background.surface,
        text: colours.text.primary,
        border: colours.border.subtle,
        notification: colours.accent.fill,
      },
    }),
    [isDark, colours],
  );
}
