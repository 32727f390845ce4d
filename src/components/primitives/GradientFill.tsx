import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AccentGradient } from '../../assets';
import { useTheme } from '../../theme';

/** Fills its parent with the accent gradient. A rounded parent needs `overflow: 'hidden'`. */
export function GradientFill(): ReactElement {
  const gradientId = useId();
  const sheenId = useId();
  const sheenColour = useTheme().colours.text.onAccent;
  return (
    <View style={styles.fill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <AccentGradient id={gradientId} direction="horizontal" />
        <Defs>
          <LinearGradient id={sheenId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={sheenColour} stopOpacity={0.16} />
            <Stop offset={0.3} stopColor={sheenColour} stopOpacity={0} />
            <Stop offset={0.75} stopColor={sheenColour} stopOpacity={0} />
            <Stop offset={1} stopColor={sheenColour} stopOpacity={0.1} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Rect width={100} height={100} fill={`url(#${sheenId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
