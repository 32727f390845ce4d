import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, MAX_BAR_FONT_SCALE, useTheme } from '../../theme';
import type { StatusTone } from '../../theme';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { LabelledAction } from '../primitives/Touchable';

interface NoticeProps {
  tone?: StatusTone;
  icon?: IconComponent;
  title?: string;
  message: string;
  action?: LabelledAction;
  /** For a notice that does not scroll away: its text grows only as far as a bar's. */
  pinned?: boolean;
}

const DEFAULT_ICONS: Record<StatusTone, IconComponent> = {
  accent: Info,
  danger: CircleAlert,
  success: CircleCheck,
  warning: TriangleAlert,
};

export function Notice({
  tone = 'accent',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  pinned = false,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const textProps = pinned && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        action && styles.withAction,
        { backgroundColor: colours[tone].tint },
      ]}
    >
      <Icon icon={icon} size={20} tone={tone} />
      <View style={styles.content}>
        {title ? (
          <Text {...textProps} variant="labelStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text {...textProps} variant="label">
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              {...textProps}
              variant="labelStrong"
              tone={tone}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: spacing.md,
    borderRadius: radii.menu,
  },
  withAction: { paddingBottom: 0 },
  content: { flex: 1 },
  action: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
