import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme';

/** An abstract street plan that fills its parent. It depicts no real place and loads nothing. */
export function MapArt(): ReactElement {
  const { colours } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 240 110"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={240} height={110} fill={colours.background.muted} />
      <Path
        d="M0 0h58l-7 34L0 40ZM172 74l68-10v46h-76Z"
        fill={colours.accent.soft}
      />
      <Path
        d="M-5 41 245 14M60-5 34 115M186-5l-24 120"
        stroke={colours.background.surface}
        strokeWidth={8}
      />
      <Path
        d="M-5 96 245 64M112-5l-5 34M100 82l-6 33M214 18l9 48"
        stroke={colours.background.surface}
        strokeWidth={4}
      />
      <Circle
        cx={120}
        cy={68}
        r={20}
        fill={colours.accent.fill}
        opacity={0.18}
      />
      <Path
        d="M120 70c-10-10-15-18-15-25a15 15 0 0 1 30 0c0 7-5 15-15 25Z"
        fill={colours.accent.fill}
      />
      <Circle cx={120} cy={45} r={5.5} fill={colours.text.onAccent} />
    </Svg>
  );
}
