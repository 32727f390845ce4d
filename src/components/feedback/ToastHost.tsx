import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig } from 'react-native-toast-message';
import type { ToastAction, ToastType } from '../../services/toast';
import { createStyles, useTheme } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ToastContentProps {
  type: ToastType;
  text?: string;
  action?: ToastAction;
  isVisible: boolean;
}

function ToastContent({
  type,
  text,
  action,
  isVisible,
}: ToastContentProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.toast, { backgroundColor: colours.toast[type] }]}
    >
      <Icon
        icon={type === 'error' ? CircleAlert : Check}
        size={20}
        tone="onAccent"
      />
      <Text variant="labelStrong" tone="onAccent" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          disabled={!isVisible}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text
            variant="labelStrong"
            tone="onAccent"
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible, props }) => (
    <ToastContent
      type="info"
      text={text1}
      action={props.action}
      isVisible={isVisible}
    />
  ),
  error: ({ text1, isVisible }) => (
    <ToastContent type="error" text={text1} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      topOffset={insets.top + spacing.sm}
    />
  );
}

const useStyles = createStyles(({ radii, shadows, spacing }) => ({
  toast: {
    ...shadows.menu,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingHorizontal: spacing.md,
    borderRadius: radii.menu,
  },
  text: { flexShrink: 1 },
  action: {
    minHeight: 44,
    minWidth: 44,
    marginVertical: -12,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
