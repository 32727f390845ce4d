import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { LabelledAction } from '../primitives/Touchable';
import { Overlay } from './Overlay';
import type { OverlayControlProps } from './Overlay';
import { useDeferredAction } from './useDeferredAction';

export interface ContextMenuItem extends LabelledAction {
  icon: IconComponent;
  destructive?: boolean;
}

interface ContextMenuProps extends OverlayControlProps {
  /** A touch's `pageX` and `pageY`. Defaults to the centre of the window. */
  anchor?: { x: number; y: number };
  /** Rendered above the items. */
  header?: ReactNode;
  /** An item's `onPress` is called after the menu has closed. */
  items: readonly ContextMenuItem[];
}

const MIN_WIDTH = 172;
const WINDOW_MARGIN = 16;

export function ContextMenu({
  visible,
  anchor,
  header,
  items,
  onClose,
}: ContextMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { closeWithAction, runPendingAction } = useDeferredAction(onClose);
  const [menuSize, setMenuSize] = useState({ width: MIN_WIDTH, height: 0 });
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  const { x, y } = anchor ?? {
    x: width / 2,
    y: (height - menuSize.height) / 2,
  };
  const minTop = insets.top + WINDOW_MARGIN;
  const maxBottom = height - insets.bottom - WINDOW_MARGIN;
  const positionStyle = {
    left: clamp(
      x - menuSize.width / 2,
      WINDOW_MARGIN,
      width - WINDOW_MARGIN - menuSize.width,
    ),
    top: clamp(y, minTop, maxBottom - menuSize.height),
    maxWidth: width - 2 * WINDOW_MARGIN,
    maxHeight: maxBottom - minTop,
  };

  return (
    <Overlay
      visible={visible}
      label={t('options')}
      progress={progress}
      scrim="menu"
      onClose={onClose}
      onClosed={runPendingAction}
    >
      <Animated.View
        onLayout={event => setMenuSize(event.nativeEvent.layout)}
        style={[styles.menu, positionStyle, fadeStyle]}
      >
        {header}
        <ScrollView role="menu" alwaysBounceVertical={false}>
          {items.map(({ label, icon, destructive, onPress }) => {
            const tone = destructive ? 'danger' : 'primary';
            return (
              <Touchable
                key={label}
                role="menuitem"
                onPress={() => closeWithAction(onPress)}
                style={styles.item}
              >
                <Icon icon={icon} size={20} tone={tone} />
                <Text variant="row" tone={tone} style={styles.label}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles(
  ({ colours, radii, shadows, sizes, spacing }) => ({
    menu: {
      ...shadows.menu,
      position: 'absolute',
      minWidth: MIN_WIDTH,
      paddingVertical: spacing.xs,
      borderRadius: radii.menu,
      backgroundColor: colours.background.surface,
    },
    item: {
      minHeight: sizes.target,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 12,
      paddingHorizontal: spacing.md,
    },
    label: { flexShrink: 1 },
  }),
);
