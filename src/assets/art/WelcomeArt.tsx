import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme';

const WIDTH = 375;
const HEIGHT = 812;
const CENTRE = { cx: WIDTH / 2, cy: 320 };
const RING_RADII = [150, 210, 275, 345];

/** Fills its parent. Dark in both schemes, so text over it uses the `onAccent` tone. */
export function WelcomeArt(): ReactElement {
  const glowId = useId();
  const veilId = useId();
  const { accent, call } = useTheme().colours;
  const frame = { width: WIDTH, height: HEIGHT };
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <RadialGradient
            id={glowId}
            cx={40}
            cy={90}
            r={560}
            gradientUnits="userSpaceOnUse"
          >
            <Stop
              offset={0}
              stopColor={accent.gradientStart}
              stopOpacity={0.75}
            />
            <Stop offset={0.5} stopColor={accent.fill} stopOpacity={0.4} />
            <Stop offset={1} stopColor={accent.fill} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={veilId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.46} stopColor={call.background} stopOpacity={0} />
            <Stop
              offset={0.72}
              stopColor={call.background}
              stopOpacity={0.95}
            />
          </LinearGradient>
        </Defs>
        <Rect {...frame} fill={call.background} />
        <Rect {...frame} fill={`url(#${glowId})`} />
        {RING_RADII.map(radius => (
          <Circle
            key={radius}
            {...CENTRE}
            r={radius}
            fill="none"
            stroke={call.halo}
            strokeWidth={1.5}
          />
        ))}
        <Rect {...frame} fill={`url(#${veilId})`} />
      </Svg>
    </View>
  );
}
