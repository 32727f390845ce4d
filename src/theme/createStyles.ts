import { StyleSheet } from 'react-native';
import type { Theme } from './theme';
import { useTheme } from './ThemeContext';

/** Returns a `useStyles` hook. `buildStyles` runs once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleCache = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles =
      styleCache.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    styleCache.set(theme, styles);
    return styles;
  };
}
