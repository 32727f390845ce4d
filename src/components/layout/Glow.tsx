import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const HEIGHT = 320;

export function Glow(): ReactElement {
  const gradientId = useId();
  const { glow } = useTheme().colours.accent;
  return (
    <View style={styles.glow} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            fx={0}
            fy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={glow} stopOpacity={0.4} />
            <Stop offset={0.7} stopColor={glow} stopOpacity={0.06} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
});
