import { useId } from 'react';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AccentProvider, BRAND_COLOUR, useTheme } from '../../theme';
import { AccentGradient } from './AccentGradient';

/** An S of two separate halves. The app icon, images/logo-mark.svg, has the same geometry. */
export function LogoMark({ size = 48 }: { size?: number }): ReactElement {
  const gradientId = useId();
  const { colours } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <AccentProvider colour={BRAND_COLOUR}>
        <AccentGradient id={gradientId} />
      </AccentProvider>
      <Rect width={96} height={96} rx={30} fill={`url(#${gradientId})`} />
      <G fill={colours.text.onAccent}>
        <Path
          d="M33 75h21a16.5 16.5 0 0 0 0-33h-6v12h6a4.5 4.5 0 0 1 0 9H33a6 6 0 0 0 0 12z"
          fillOpacity={0.6}
        />
        <Path d="M63 21H42a16.5 16.5 0 0 0 0 33h6a6 6 0 0 0 0-12h-6a4.5 4.5 0 0 1 0-9h21a6 6 0 0 0 0-12z" />
      </G>
    </Svg>
  );
}
