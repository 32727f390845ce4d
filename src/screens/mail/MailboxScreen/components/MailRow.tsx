import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, Text } from '../../../../components';
import type { Mail } from '../../../../modules/mail/types';
import { createStyles } from '../../../../theme';
import { MailSummary } from './MailSummary';

interface MailRowProps {
  mail: Mail;
  /** Undefined unless a selection is under way. */
  isSelected: boolean | undefined;
  onOpen(): void;
  onToggle(): void;
  onMove(target: 'origin' | 'trash'): void;
}

const SWIPE_THRESHOLD = 96;

export function MailRow({
  mail,
  isSelected,
  onOpen,
  onToggle,
  onMove,
}: MailRowProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const isTrashed = mail.folder === 'trash';
  const moveLabel = t(isTrashed ? 'actions.restore' : 'actions.trash');
  const moveMail = (): void => onMove(isTrashed ? 'origin' : 'trash');

  function renderSwipeAction(): ReactElement {
    return (
      <View
        aria-hidden
        style={[styles.action, isTrashed && styles.restoreAction]}
      >
        <Text variant="labelStrong" tone="onAccent">
          {moveLabel}
        </Text>
        <Icon icon={isTrashed ? ArchiveRestore : Trash} tone="onAccent" />
      </View>
    );
  }

  return (
    <Swipeable
      // A recycled row must not inherit the offset of a swiped one.
      key={`${mail.id}:${mail.folder}`}
      enabled={!isSelecting}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={renderSwipeAction}
      onSwipeableOpen={moveMail}
      containerStyle={styles.container}
    >
      <View style={[styles.surface, isSelected && styles.selected]}>
        <Pressable
          accessibilityRole="button"
          accessibilityState={{ selected: isSelected }}
          accessibilityActions={[
            { name: 'move', label: moveLabel },
            { name: 'select', label: t('actions.select') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'move' ? moveMail() : onToggle()
          }
          onPress={isSelecting ? onToggle : onOpen}
          onLongPress={onToggle}
          style={({ pressed }) => pressed && styles.pressed}
        >
          <MailSummary mail={mail} isSelected={isSelected} />
        </Pressable>
      </View>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colours, radii, shadows, spacing }) => ({
  container: { ...shadows.card, borderRadius: radii.card },
  surface: { backgroundColor: colours.background.surface },
  selected: { backgroundColor: colours.accent.tint },
  pressed: { opacity: 0.65 },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    // Rounder than the card, so that no colour shows at its corners.
    borderRadius: radii.panel,
    backgroundColor: colours.danger.fill,
  },
  restoreAction: { backgroundColor: colours.success.fill },
}));
