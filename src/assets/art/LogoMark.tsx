import { useId } from 'react';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { AccentProvider, BRAND_COLOUR, useTheme } from '../../theme';
import { AccentGradient } from './AccentGradient';

/** An S of four separate shapes. The app icon, images/logo-mark.svg, has the same geometry. */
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
        <Path d="M46 20a18 18 0 0 0 0 36zM50 40a18 18 0 0 1 0 36z" />
        <Path
          d="M50 20a16 16 0 0 1 16 16H50zM46 76a16 16 0 0 1-16-16h16z"
          fillOpacity={0.6}
        />
      </G>
    </Svg>
  );
}
