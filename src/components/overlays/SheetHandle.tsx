import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../theme';
import { Text } from '../primitives/Text';

interface SheetHandleProps {
  title?: string;
  progress: SharedValue<number>;
  /** The points that the sheet moves as `progress` goes from 1 to 0. */
  travelDistance: number;
  onClose(): void;
}

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** The top of a sheet. Dragging it down closes the sheet. */
export function SheetHandle({
  title,
  progress,
  travelDistance,
  onClose,
}: SheetHandleProps): ReactElement {
  const styles = useStyles();
  const panGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      progress.set(1 - Math.max(event.translationY, 0) / travelDistance);
    },
    onDeactivate: event => {
      'worklet';
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        progress.set(withTiming(1));
      }
    },
  });
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.dragArea}>
        <View style={styles.handle} />
        {title ? (
          <Text role="heading" variant="subhead" align="center">
            {title}
          </Text>
        ) : null}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  dragArea: {
    minHeight: sizes.target,
    gap: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  handle: {
    width: 30,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.border.strong,
  },
}));
