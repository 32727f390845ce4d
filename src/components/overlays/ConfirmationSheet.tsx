import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { IconTile } from '../content/IconTile';
import { Button } from '../controls/Button';
import type { IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { BottomSheet } from './BottomSheet';
import type { OverlayControlProps } from './Overlay';
import { useDeferredAction } from './useDeferredAction';

interface ConfirmationSheetProps extends OverlayControlProps {
  icon: IconComponent;
  title: string;
  message: string;
  confirmLabel: string;
  /** `null` hides the cancel button. */
  cancelLabel?: string | null;
  destructive?: boolean;
  /** Rendered between the message and the buttons. */
  children?: ReactNode;
  /** Called after the sheet has closed. */
  onConfirm(): void;
}

const ICON_DISC_SIZE = 80;
/** Keeps a word of 14 letters on one line. */
const MAX_TITLE_FONT_SCALE = 1.5;

export function ConfirmationSheet({
  visible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  children,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { closeWithAction, runPendingAction } = useDeferredAction(onClose);
  return (
    <BottomSheet
      floating
      accessibilityLabel={title}
      visible={visible}
      onClose={onClose}
      onClosed={runPendingAction}
    >
      <View style={styles.icon}>
        <IconTile
          round
          icon={icon}
          size={ICON_DISC_SIZE}
          tone={destructive ? 'danger' : 'accent'}
        />
      </View>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="heading3"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </View>
      {children}
      <View style={styles.buttons}>
        {cancelLabel !== null && (
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={onClose}
            style={styles.button}
          />
        )}
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => closeWithAction(onConfirm)}
          style={styles.button}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  icon: { alignItems: 'center' },
  texts: { gap: spacing.sm },
  // Buttons that don't fit side by side stack, with the confirm button on top.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
