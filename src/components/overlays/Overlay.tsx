import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { useConcealmentStore } from '../../store/concealment.store';
import { useTheme } from '../../theme';
import { Concealable } from '../layout/Concealable';

export interface OverlayControlProps {
  visible: boolean;
  /** Asks the owner to set `visible` to false. */
  onClose(): void;
}

interface OverlayProps extends OverlayControlProps {
  label?: string;
  /** Animated by the overlay from 0 (closed) to 1 (open). */
  progress: SharedValue<number>;
  scrim: 'menu' | 'sheet';
  /** Called once the native modal has been dismissed. */
  onClosed?(): void;
  children: ReactNode;
}

const OPEN_SPRING = { duration: 250, dampingRatio: 1 };
const CLOSE_DURATION_MS = 160;

/**
 * `Modal` unmounts its children once it has been dismissed. Its `onDismiss`
 * reports the same moment, but not on Android.
 */
function UnmountListener({ onUnmount }: { onUnmount?(): void }): null {
  const notifyUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

/** The modal, scrim and transitions that sheets and menus share. */
export function Overlay({
  visible,
  label,
  progress,
  scrim,
  onClose,
  onClosed,
  children,
}: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [isPresented, setIsPresented] = useState(false);
  // Owners often clear their selection in onClose, so the exit shows the last open content.
  const [content, setContent] = useState(children);
  if (visible && content !== children) {
    setContent(children);
  }

  // A modal presented under the app lock would be above the lock screen.
  const isConcealed = useConcealmentStore(state => state.isConcealed);
  useEffect(() => {
    if (visible && !isConcealed) {
      Keyboard.dismiss();
      setIsPresented(true);
      progress.set(withSpring(1, OPEN_SPRING));
    }
  }, [visible, isConcealed, progress]);

  const isClosing = isPresented && !visible;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    progress.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
    const timer = setTimeout(() => setIsPresented(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, progress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={isConcealed ? undefined : label}
      visible={isPresented}
      onRequestClose={onClose}
    >
      <Concealable>
        <GestureHandlerRootView
          onAccessibilityEscape={onClose}
          style={[styles.fill, isClosing && styles.closing]}
        >
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colours.scrim[scrim] },
              scrimStyle,
            ]}
          >
            <Pressable
              role="button"
              aria-label={t('close')}
              onPress={onClose}
              style={styles.fill}
            />
          </Animated.View>
          {content}
        </GestureHandlerRootView>
      </Concealable>
      <UnmountListener onUnmount={onClosed} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
});
