import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface WaveformProps {
  /** From 0 to 1. Only the last `BAR_COUNT` are drawn. */
  levels: number[];
  colour: string;
  /** The fraction of the bars that is drawn at full strength. */
  progress?: number;
}

const BAR_COUNT = 32;
const HEIGHT = 26;
const MIN_BAR_HEIGHT = 3;

export function Waveform({
  levels,
  colour,
  progress = 1,
}: WaveformProps): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: BAR_COUNT }, (_bar, index) => {
        const level = levels[levels.length - BAR_COUNT + index] ?? 0;
        return (
          <View
            key={index}
            style={[
              styles.bar,
              index >= progress * BAR_COUNT && styles.unplayed,
              {
                height: Math.max(MIN_BAR_HEIGHT, level * HEIGHT),
                backgroundColor: colour,
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: 2, borderRadius: 1 },
  unplayed: { opacity: 0.4 },
});
