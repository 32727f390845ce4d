import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components';
import type { IconComponent } from '../../../components';
import { applyOpacity, useTheme } from '../../../theme';

interface ActionDiscProps {
  icon: IconComponent;
  /** What the disc is drawn on. */
  ground: 'picture' | 'accent' | 'tint';
  /** Draws a ring, from 0 to 1. */
  progress?: number | null;
}

const SIZE = 44;
const CENTRE = SIZE / 2;
const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_VISIBLE_PROGRESS = 0.04;

export function ActionDisc({
  icon,
  ground,
  progress = null,
}: ActionDiscProps): ReactElement {
  const { colours } = useTheme();
  const colour =
    ground === 'accent' ? colours.accent.fill : colours.text.onAccent;
  const backgroundColor = {
    picture: applyOpacity(colours.call.capsule, 0.6),
    accent: colours.text.onAccent,
    tint: colours.accent.fill,
  }[ground];
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <Icon icon={icon} size={20} colour={colour} />
      {progress !== null && (
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={RING_RADIUS}
            fill="none"
            stroke={colour}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={[
              Math.max(progress, MIN_VISIBLE_PROGRESS) * RING_LENGTH,
              RING_LENGTH,
            ]}
            transform={`rotate(-90 ${CENTRE} ${CENTRE})`}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: SIZE,
    height: SIZE,
    borderRadius: CENTRE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
