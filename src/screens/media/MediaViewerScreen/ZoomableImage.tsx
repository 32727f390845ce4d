import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError(): void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export function ZoomableImage({
  uri,
  label,
  onError,
}: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1, as a fraction of the overflow, so zooming out recentres the picture.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
  });
  const panGesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      const overflow = (scale.get() - 1) / 2;
      if (overflow > 0) {
        panX.set(clamp(panX.get() + event.changeX / (overflow * width), -1, 1));
        panY.set(
          clamp(panY.get() + event.changeY / (overflow * height), -1, 1),
        );
      }
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    onActivate: event => {
      'worklet';
      const isZoomed = scale.get() > 1;
      if (!isZoomed) {
        panX.set(1 - (2 * event.absoluteX) / width);
        panY.set(1 - (2 * event.absoluteY) / height);
      }
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * overflow * width },
        { translateY: panY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
